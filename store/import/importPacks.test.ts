import { createHistory } from '@/dev/demo/createHistory';
import { buildPackFields, TEST_PACK_ID } from '@/dev/testing/buildPack';
import { createTestDevice, DEFAULT_TEST_NOW } from '@/dev/testing/createTestDevice';
import { importFile } from '@/dev/testing/importFile';
import { readImportFixture } from '@/dev/testing/readImportFixture';
import { getDoseStatus } from '@/lib/pill/doseStatus';
import { listScheduledDoses } from '@/lib/pill/scheduledDoses';
import { selectCurrentPack, selectMissedPillAdvice, selectPillData } from '@/store/pill/selectors';
import { selectPacks } from '@/store/records/selectors';
import { saveDose, savePack } from '@/store/records/thunks';
import { selectSyncStatus } from '@/store/sync/selectors';

import { shareJsonExport } from './exportThunks';

const NOW = Date.parse(DEFAULT_TEST_NOW);
/** An active pack from December 16, with its first three pills taken. */
const EXPORT_FILE = readImportFixture('daypearl-v1.json').content;

function getStatusesByDate(device, endDate = '2027-02-09') {
  const doses = listScheduledDoses(selectPillData(device.getState()), {
    startDate: '2026-01-01',
    endDate,
  });
  return Object.fromEntries(doses.map((dose) => [dose.date, getDoseStatus(dose, NOW)]));
}

async function createDeviceWithHistory() {
  const history = createHistory({ now: NOW, timeZone: 'UTC', dayCount: 120 });
  const device = await createTestDevice();
  for (const { id, ...fields } of history.packs) device.dispatch(savePack(id, fields));
  for (const dose of history.doses) device.dispatch(saveDose(dose));
  await device.dispatch(shareJsonExport());
  return { device, exportFile: device.services.fileExporter.getSharedFiles()[0].content };
}

it('ends the imported history at the last marked pill', async () => {
  const device = await createTestDevice();
  await importFile(device, EXPORT_FILE);
  expect(getStatusesByDate(device)).toEqual({
    '2026-12-16': 'taken',
    '2026-12-17': 'taken',
    '2026-12-18': 'taken',
  });
});

it('starts neither a pack nor missed-pill advice', async () => {
  const device = await createTestDevice();
  await importFile(device, EXPORT_FILE);
  await device.flush();
  expect(selectCurrentPack(device.getState())).toBeNull();
  expect(selectMissedPillAdvice(device.getState())).toBeNull();
});

it('gives every day the status that it had in the original account', async () => {
  const original = await createDeviceWithHistory();
  const device = await createTestDevice();
  await importFile(device, original.exportFile);
  expect(getStatusesByDate(device)).toEqual(getStatusesByDate(original.device));
});

it('syncs the imported packs and doses', async () => {
  const phone = await createTestDevice();
  await importFile(phone, EXPORT_FILE);
  await phone.flush();
  const tablet = await createTestDevice({ server: phone.server });
  expect(selectSyncStatus(phone.getState())).toBe('synced');
  expect(getStatusesByDate(tablet)).toEqual(getStatusesByDate(phone));
});

it('adds nothing to the account that the file came from', async () => {
  const { device, exportFile } = await createDeviceWithHistory();
  expect(await importFile(device, exportFile)).toMatchObject({ packCount: 0, skipped: [] });
});

describe('with a pack of her own from December 18', () => {
  async function importBesideOwnPack() {
    const device = await createTestDevice({ now: '2026-12-20T12:00:00Z' });
    const fields = buildPackFields({ startDate: '2026-12-18', trackingStartDate: '2026-12-20' });
    device.dispatch(savePack(TEST_PACK_ID, fields));
    return { device, preview: await importFile(device, EXPORT_FILE) };
  }

  it('leaves her pack as the only active one', async () => {
    const { device } = await importBesideOwnPack();
    const activePacks = Object.values(selectPacks(device.getState())).filter(
      ({ status }) => status === 'active',
    );
    expect(activePacks.map(({ id }) => id)).toEqual([TEST_PACK_ID]);
  });

  it('gives no missed-pill advice', async () => {
    const { device } = await importBesideOwnPack();
    expect(selectMissedPillAdvice(device.getState())).toBeNull();
  });

  it('reports the pill that overlaps it', async () => {
    const { preview } = await importBesideOwnPack();
    expect(preview).toMatchObject({
      doseCount: 2,
      skipped: [{ reason: 'overlapping_dose', count: 1 }],
    });
  });
});
