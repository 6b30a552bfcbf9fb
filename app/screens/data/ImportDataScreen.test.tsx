import { screen } from '@testing-library/react-native';

import { createHistory } from '@/dev/demo/createHistory';
import { buildClueExport } from '@/dev/testing/buildClueExport';
import { createTestDevice, DEFAULT_TEST_NOW } from '@/dev/testing/createTestDevice';
import { readImportFixture } from '@/dev/testing/readImportFixture';
import { renderApp } from '@/dev/testing/renderApp';
import { selectAccountRecords } from '@/store/import/exportSelectors';
import { shareJsonExport } from '@/store/import/exportThunks';
import { saveEntries, saveEntry } from '@/store/records/thunks';

const CLUE_FILE = readImportFixture('clue-measurements.json');
const LONG_WAIT = { timeout: 60_000 };

async function openImport(options = {}) {
  const app = await renderApp({ now: '2027-01-12T12:00:00Z', ...options });
  await app.openTab('Settings');
  await app.press(/^Import/);
  return app;
}

async function chooseFile(app, file) {
  app.services.filePicker.setNextFile(file);
  await app.press(/^Choose (a|another) file/);
  await screen.findByRole('button', { name: /^(Import|Choose another file)$/ }, LONG_WAIT);
}

async function confirmImport(app) {
  await app.press('Import');
  await screen.findByText('Your history is in', {}, LONG_WAIT);
  await app.applyChange();
}

function listJournal(device) {
  const { entries } = selectAccountRecords(device.getState());
  return entries.map(({ id, updatedAt, fieldUpdatedAt, ...entry }) => entry);
}

it('opens from the empty Journal', async () => {
  const app = await renderApp();
  await app.openTab('Journal');
  await app.press('Import');
  expect(screen.getByText('Bring your history with you')).toBeOnTheScreen();
});

it('shows the steps for the chosen app', async () => {
  const app = await openImport();
  await app.press('drip', 'radio');
  expect(screen.getByText(/^In drip, open Settings/)).toBeOnTheScreen();
});

it('stays on the instructions when the picker is cancelled', async () => {
  const app = await openImport();
  await app.press('Choose a file');
  expect(screen.getByText('Get your file')).toBeOnTheScreen();
});

it('previews the source, dates, counts, assumptions and what is left out', async () => {
  await chooseFile(await openImport(), readImportFixture('flo.json'));
  for (const text of [
    'From Flo',
    '5 items can’t be imported. See why below.',
    '8 days to add',
    'Oct 17, 2026 to Dec 16, 2026',
    'Period days saved as medium',
    'Medication · Discharge type · Water',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('writes nothing before the user confirms', async () => {
  const app = await openImport();
  await chooseFile(app, CLUE_FILE);
  expect(listJournal(app)).toEqual([]);
});

it('says how many days keep what the user logged', async () => {
  const seed = (device) => device.dispatch(saveEntry('2026-10-17', { flow: 'light' }));
  await chooseFile(await openImport({ seed }), CLUE_FILE);
  expect(screen.getByText(/^On 1 day, the file differs/)).toBeOnTheScreen();
});

it('says that pills are imported as finished packs', async () => {
  await chooseFile(await openImport(), readImportFixture('daypearl-v1.json'));
  expect(screen.getByText(/added as finished packs/)).toBeOnTheScreen();
});

it.each([
  ['clue-measurements.json', 10],
  ['clue-backup.cluedata', 4],
  ['flo.json', 8],
  ['drip.csv', 5],
  ['daypearl-v1.json', 3],
  ['daypearl-journal.csv', 3],
])('imports %s', async (name, dayCount) => {
  const app = await openImport();
  await chooseFile(app, readImportFixture(name));
  await confirmImport(app);
  expect(listJournal(app)).toHaveLength(dayCount);
});

it('shows a prediction on Today as soon as three periods are imported', async () => {
  const app = await openImport();
  await chooseFile(app, CLUE_FILE);
  await confirmImport(app);
  await app.press('Go to Today');
  expect(screen.getByText('Period likely in 3 days')).toBeOnTheScreen();
});

it('imports our JSON export into an empty account with an equal journal', async () => {
  const original = await createTestDevice();
  const { entries } = createHistory({
    now: Date.parse(DEFAULT_TEST_NOW),
    timeZone: 'UTC',
    dayCount: 183,
  });
  original.dispatch(saveEntries(entries.map((entry) => ({ date: entry.date, changes: entry }))));
  await original.dispatch(shareJsonExport());
  const [{ fileName, content }] = original.services.fileExporter.getSharedFiles();

  const app = await openImport({ now: DEFAULT_TEST_NOW });
  await chooseFile(app, { name: fileName, content });
  await confirmImport(app);
  expect(listJournal(app)).toHaveLength(entries.length);
  expect(listJournal(app)).toEqual(listJournal(original));
});

it('offers no import when the file has nothing new', async () => {
  const app = await openImport();
  await chooseFile(app, CLUE_FILE);
  await confirmImport(app);
  await app.press('Go to Today');
  await app.openTab('Settings');
  await app.press(/^Import/);
  await chooseFile(app, CLUE_FILE);
  expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

describe('ten years', () => {
  const file = {
    name: 'measurements.json',
    content: buildClueExport({ startDate: '2017-01-12', endDate: '2027-01-11' }),
  };

  it('sync through POST /entries/batch', async () => {
    const app = await openImport();
    const fetchSpy = jest.spyOn(app.server.transport, 'fetch');
    await chooseFile(app, file);
    await confirmImport(app);

    const uploads = fetchSpy.mock.calls
      .map(([request]) => request)
      .filter(({ method }) => method !== 'GET');
    expect(new Set(uploads.map(({ method, url }) => `${method} ${new URL(url).pathname}`))).toEqual(
      new Set(['POST /entries/batch']),
    );
    expect(uploads.length).toBeLessThan(20);
    expect(listJournal(await createTestDevice({ server: app.server }))).toHaveLength(3652);
  });

  it('show their sync progress', async () => {
    const app = await openImport();
    await app.applyChange(() => app.services.network.setOnline(false));
    await chooseFile(app, file);
    await confirmImport(app);
    expect(screen.getByText('0 of 3,652 changes synced')).toBeOnTheScreen();
  });
});

describe.each([
  [
    'a truncated file',
    { ...CLUE_FILE, content: CLUE_FILE.content.slice(0, 900) },
    'This file is incomplete',
  ],
  ['a ZIP', { name: 'Clue.ZIP', content: new Error('Not text') }, 'Unzip this file first'],
  [
    'a workbook',
    { name: 'Journal.xlsx', content: new Error('Not text') },
    'Save this file as CSV first',
  ],
  [
    'an unreadable file',
    { name: 'export', content: new Error('Not text') },
    'This file won’t open',
  ],
  ['a file over 20 MB', { ...CLUE_FILE, sizeBytes: 21_000_000 }, 'This file is too large'],
])('%s', (_, file, title) => {
  it('is rejected with its cause, and leaves no entry or cached copy', async () => {
    const app = await openImport();
    await chooseFile(app, file);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(listJournal(app)).toEqual([]);
    expect(app.services.filePicker.getCachedCopyCount()).toBe(0);
  });
});

it('checks the size before reading', async () => {
  const app = await openImport();
  await chooseFile(app, { ...CLUE_FILE, sizeBytes: 21_000_000 });
  expect(app.services.filePicker.getReadCount()).toBe(0);
});

it('deletes the cached copy once it is read', async () => {
  const app = await openImport();
  await chooseFile(app, CLUE_FILE);
  expect(app.services.filePicker.getCachedCopyCount()).toBe(0);
});

it('says when the device cannot store the import', async () => {
  const app = await openImport();
  await chooseFile(app, CLUE_FILE);
  app.services.keyValueStorage.failWritesAfter(0);
  await confirmImport(app);
  expect(screen.getByText('This phone couldn’t store it')).toBeOnTheScreen();
});
