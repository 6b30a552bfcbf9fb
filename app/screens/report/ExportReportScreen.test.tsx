import { screen } from '@testing-library/react-native';

import { buildEntry } from '@/dev/testing/buildEntry';
import { renderApp } from '@/dev/testing/renderApp';
import { renderJournal } from '@/dev/testing/renderJournal';
import { saveEntry } from '@/store/records/thunks';

const ENTRIES = [
  buildEntry('2027-01-11', { body: ['acne'], note: 'One day too early' }),
  buildEntry('2027-01-12', { body: ['cramps'], note: 'Hot water bottle' }),
  buildEntry('2027-02-10', {
    body: ['headache'],
    sex: { activity: 'protected', libido: 2 },
    note: 'After lunch',
  }),
];

async function openExport(entries = ENTRIES) {
  const app = await renderJournal(entries);
  await app.press('Export');
  return app;
}

function getSharedFile(app) {
  return app.services.fileExporter.getSharedFiles().at(-1);
}

test('acceptance check 10: exporting the last 30 days shares a file with dates, symptoms and notes', async () => {
  const app = await openExport();

  await app.press('Share PDF');

  const { fileName, mimeType, content } = getSharedFile(app);
  expect(fileName).toBe('Daypearl-report-2027-01-12-to-2027-02-10.pdf');
  expect(mimeType).toBe('application/pdf');
  expect(content).toMatch(/Jan 12, 2027.*Cramps.*Hot water bottle/);
  expect(content).toMatch(/Feb 10, 2027.*Headache.*After lunch/);
  expect(content).not.toContain('One day too early');
});

test('opens with the range that the Journal shows', async () => {
  const app = await renderJournal(ENTRIES);
  await app.press(/^Date range/);
  await app.press('All time', 'radio');

  await app.press('Export');

  expect(screen.getByRole('radio', { name: 'All time' })).toBeChecked();
});

test('the text format shares a text file', async () => {
  const app = await openExport();

  await app.press('Text', 'radio');
  await app.press('Share text');

  expect(getSharedFile(app)).toEqual({
    fileName: 'Daypearl-report-2027-01-12-to-2027-02-10.txt',
    mimeType: 'text/plain',
    content: expect.stringContaining('Jan 12, 2027\n  Body: Cramps\n  Note: Hot water bottle'),
  });
});

test('sex is left out by default', async () => {
  const app = await openExport();

  await app.press('Share PDF');

  expect(getSharedFile(app).content).not.toMatch(/sex|libido/i);
});

test('sex is included once it is switched on', async () => {
  const app = await openExport();

  await app.press(/^Sex and libido/, 'switch');
  await app.press('Share PDF');

  expect(getSharedFile(app).content).toContain('Protected sex, medium libido');
});

test('notes are left out once they are switched off', async () => {
  const app = await openExport();

  await app.press(/^Notes/, 'switch');
  await app.press('Share PDF');

  expect(getSharedFile(app).content).not.toContain('After lunch');
});

test('starts from the range that the Journal shows', async () => {
  const app = await renderJournal(ENTRIES);
  await app.press(/^Date range/);
  await app.press('90 days', 'radio');

  await app.press('Export');

  expect(screen.getByRole('radio', { name: '90 days' })).toBeChecked();
});

test('a range without records says so and shares nothing', async () => {
  const app = await openExport(ENTRIES.slice(0, 1));

  await app.press('Share PDF');

  expect(screen.getByRole('alert')).toHaveTextContent(/nothing to report/);
  expect(getSharedFile(app)).toBeUndefined();
});

test('a failed export shows an error and can be retried', async () => {
  const app = await openExport();
  app.services.fileExporter.setFailing(true);
  await app.press('Share PDF');
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be created/);

  app.services.fileExporter.setFailing(false);
  await app.press('Share PDF');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(getSharedFile(app)).toBeDefined();
});

test('a report can be exported without a subscription', async () => {
  const app = await renderApp({
    isSubscribed: false,
    seed: ({ dispatch }) => dispatch(saveEntry('2027-02-01', { note: 'Still mine' })),
  });

  await app.press(/Settings/);
  await app.press(/report/i);
  await app.press('Share PDF');

  expect(getSharedFile(app).content).toContain('Still mine');
});
