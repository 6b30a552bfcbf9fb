import { buildClueExport } from '@/dev/testing/buildClueExport';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { importFile } from '@/dev/testing/importFile';
import { readImportFixture } from '@/dev/testing/readImportFixture';
import { parseImportFile } from '@/lib/import/parseImportFile';
import { selectEntriesByMonth, selectEntry } from '@/store/records/selectors';
import { deleteEntry, saveEntry } from '@/store/records/thunks';
import { signOut } from '@/store/session/thunks';
import { syncNow } from '@/store/sync/thunks';

import { applyImport } from './importThunks';

const CLUE_FILE = readImportFixture('clue-measurements.json').content;
/** In the file: heavy flow, cramps and backache. */
const DATE = '2026-10-17';
const LONG_IMPORT = parseImportFile(
  buildClueExport({ startDate: '2025-01-01', endDate: '2026-12-31' }),
  '2027-02-10',
);

it.each([
  'clue-measurements.json',
  'flo.json',
  'drip.csv',
  'daypearl-v1.json',
  'daypearl-journal.csv',
])('changes nothing when %s is imported again after a sync', async (name) => {
  const device = await createTestDevice();
  await importFile(device, readImportFixture(name).content);
  await device.flush();
  const { records } = device.getState();
  await importFile(device, readImportFixture(name).content);
  expect(device.getState().records).toBe(records);
});

it('adds to a list that the user logged', async () => {
  const device = await createTestDevice();
  device.dispatch(saveEntry(DATE, { body: ['acne'] }));
  await importFile(device, CLUE_FILE);
  expect(selectEntry(device.getState(), DATE).body).toEqual(['acne', 'cramps', 'backache']);
});

it('does not restore a symptom that the user removed on another device', async () => {
  const phone = await createTestDevice();
  await importFile(phone, CLUE_FILE);
  phone.dispatch(saveEntry(DATE, { body: ['backache'] }));
  await phone.flush();

  const tablet = await createTestDevice({ server: phone.server });
  await importFile(tablet, CLUE_FILE);
  expect(selectEntry(tablet.getState(), DATE).body).toEqual(['backache']);
});

it('does not restore a deleted day', async () => {
  const device = await createTestDevice();
  await importFile(device, CLUE_FILE);
  device.dispatch(deleteEntry(DATE));
  await importFile(device, CLUE_FILE);
  expect(selectEntry(device.getState(), DATE)).toMatchObject({ flow: null, body: [] });
});

it('loses to an earlier edit that another device has yet to sync', async () => {
  const phone = await createTestDevice();
  const tablet = await createTestDevice({ server: phone.server });
  tablet.services.network.setOnline(false);
  tablet.dispatch(saveEntry(DATE, { flow: 'light' }));

  phone.services.clock.advance(60_000);
  await importFile(phone, CLUE_FILE);
  await phone.flush();
  tablet.services.network.setOnline(true);
  await tablet.flush();
  await phone.dispatch(syncNow());

  expect(selectEntry(phone.getState(), DATE)).toMatchObject({
    flow: 'light',
    body: ['cramps', 'backache'],
  });
});

it('reports progress after each chunk', async () => {
  const device = await createTestDevice();
  const onProgress = jest.fn();
  await device.dispatch(applyImport(LONG_IMPORT, onProgress));
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

it('keeps an edit that is made between two chunks', async () => {
  const device = await createTestDevice();
  await device.dispatch(
    applyImport(LONG_IMPORT, (fraction) => {
      if (fraction === 0.25) device.dispatch(saveEntry('2026-12-31', { flow: 'spotting' }));
    }),
  );
  expect(selectEntry(device.getState(), '2026-12-31').flow).toBe('spotting');
});

it('leaves nothing behind when the user signs out during an import', async () => {
  const device = await createTestDevice();
  await Promise.all([
    device.dispatch(applyImport(LONG_IMPORT, jest.fn())),
    device.dispatch(signOut()),
  ]);
  expect(selectEntriesByMonth(device.getState())).toEqual({});
});

it('has stored the entries when it resolves', async () => {
  const device = await createTestDevice();
  device.services.network.setOnline(false);
  await importFile(device, CLUE_FILE);
  const restartedDevice = await device.restart();
  expect(selectEntry(restartedDevice.getState(), DATE).flow).toBe('heavy');
});
