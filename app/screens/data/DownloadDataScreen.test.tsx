import { screen } from '@testing-library/react-native';

import { buildPackFields, TEST_PACK_ID } from '@/dev/testing/buildPack';
import { renderApp } from '@/dev/testing/renderApp';
import { markDoseTaken } from '@/store/pill/doseThunks';
import { deleteEntry, saveEntry, savePack } from '@/store/records/thunks';

function seedRecords({ dispatch }) {
  dispatch(savePack(TEST_PACK_ID, buildPackFields({ startDate: '2027-02-10' })));
  dispatch(markDoseTaken(TEST_PACK_ID, 0));
  dispatch(saveEntry('2027-02-09', { note: '=tired 😴' }));
  dispatch(saveEntry('2027-02-08', { note: 'Deleted later' }));
  dispatch(deleteEntry('2027-02-08'));
}

async function openDownload(options = { seed: seedRecords }) {
  const app = await renderApp(options);
  await app.openTab('Settings');
  await app.press(/^Download my data/);
  return app;
}

it('shares the profile, packs, doses and entries as JSON', async () => {
  const app = await openDownload();
  await app.press('Save complete copy');
  const [{ fileName, content }] = app.services.fileExporter.getSharedFiles();
  expect(fileName).toBe('Daypearl-data-2027-02-10.json');
  expect(JSON.parse(content)).toMatchObject({
    version: 1,
    profile: { email: 'test@example.com', homeTimeZone: 'UTC' },
    packs: [{ id: TEST_PACK_ID, startDate: '2027-02-10' }],
    doses: [{ dayIndex: 0, takenAt: '2027-02-10T12:00:00.000Z' }],
    entries: [{ date: '2027-02-09', note: '=tired 😴' }],
  });
});

it('shares the journal as CSV', async () => {
  const app = await openDownload();
  await app.press('Save spreadsheet');
  expect(app.services.fileExporter.getSharedFiles()).toEqual([
    {
      fileName: 'Daypearl-journal-2027-02-10.csv',
      mimeType: 'text/csv',
      content: expect.stringContaining(`"'=tired 😴"`),
    },
  ]);
});

it('works without a subscription', async () => {
  const app = await renderApp({ isSubscribed: false });
  await app.press(/Settings/);
  await app.press(/^Download my data/);
  await app.press('Save complete copy');
  expect(app.services.fileExporter.getSharedFiles()).toHaveLength(1);
});

it('says that an empty journal has no spreadsheet', async () => {
  const app = await openDownload({});
  await app.press('Save spreadsheet');
  expect(screen.getByText(/^Your journal is empty/)).toBeOnTheScreen();
});

it('says when the file cannot be written', async () => {
  const app = await openDownload();
  app.services.fileExporter.setFailing(true);
  await app.press('Save complete copy');
  expect(screen.getByText(/^The file couldn’t be created/)).toBeOnTheScreen();
});

it('warns that an offline copy may lack changes from other devices', async () => {
  const app = await openDownload();
  await app.applyChange(() => app.services.network.setOnline(false));
  expect(screen.getByText('Not synced right now')).toBeOnTheScreen();
});
