import { buildPackFields, TEST_PACK_ID } from '@/dev/testing/buildPack';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { getLocalTime } from '@/lib/dates/timeZone';
import { BUNDLED_GUIDANCE_TABLE } from '@/lib/guidance/table';
import { findDoseOnDate } from '@/lib/pill/scheduledDoses';
import { savePack, saveProfile } from '@/store/records/thunks';

import { markDoseTaken } from './doseThunks';
import { changeHomeTimeZone } from './scheduleThunks';
import { selectBackupAdviceRecords, selectGuidanceTable, selectPillData } from './selectors';

describe('a zone change', () => {
  const PHOENIX = 'America/Phoenix';
  const CHICAGO = 'America/Chicago';

  async function createPhoenixDevice(travelMode) {
    const device = await createTestDevice({ now: '2027-07-10T16:00Z', timeZone: PHOENIX });
    device.dispatch(saveProfile({ travelMode, homeTimeZone: PHOENIX }));
    device.dispatch(
      savePack(TEST_PACK_ID, buildPackFields({ startDate: '2027-07-10', timeZone: PHOENIX })),
    );
    await device.flush();
    return device;
  }

  function getChicagoTime(device) {
    const { dueAt } = findDoseOnDate(selectPillData(device.getState()), '2027-07-10');
    return getLocalTime(dueAt, CHICAGO);
  }

  test.each([
    ['local', '21:00'],
    ['home', '23:00'],
  ])('in %s mode puts a 21:00 Phoenix pill at %s in Chicago', async (travelMode, expected) => {
    const device = await createPhoenixDevice(travelMode);

    device.services.clock.setTimeZone(CHICAGO);

    expect(getChicagoTime(device)).toBe(expected);
  });

  test('while the app is closed is recorded by a headless launch', async () => {
    const device = await createPhoenixDevice('local');
    device.stop();
    device.services.clock.setTimeZone(CHICAGO);

    expect(getChicagoTime(await device.restart('background'))).toBe('21:00');
  });

  test('is not undone by a tablet left at home', async () => {
    const phone = await createPhoenixDevice('local');
    const tablet = await createTestDevice({
      server: phone.server,
      now: '2027-07-10T16:00Z',
      timeZone: PHOENIX,
    });
    phone.services.clock.setTimeZone(CHICAGO);
    await phone.flush();

    const restartedTablet = await tablet.restart();
    restartedTablet.services.clock.advance(60_000);
    await restartedTablet.flush();

    expect(getChicagoTime(restartedTablet)).toBe('21:00');
  });

  test('of the home zone moves the schedule in home mode', async () => {
    const device = await createPhoenixDevice('home');

    device.dispatch(changeHomeTimeZone(CHICAGO));

    expect(getChicagoTime(device)).toBe('21:00');
  });
});

describe('the guidance table', () => {
  const newerTable = { ...BUNDLED_GUIDANCE_TABLE, version: BUNDLED_GUIDANCE_TABLE.version + 1 };

  function createDeviceServing(table) {
    return createTestDevice({
      configureServices(services) {
        const transport = services.apiTransport;
        services.apiTransport = {
          baseUrl: transport.baseUrl,
          fetch: async (request) =>
            request.url.endsWith('/guidance')
              ? new Response(JSON.stringify(table))
              : transport.fetch(request),
        };
      },
    });
  }

  test('is replaced by a newer download, which also serves an offline launch', async () => {
    const device = await createDeviceServing(newerTable);
    device.services.apiTransport.fetch = () =>
      Promise.reject(new TypeError('Network request failed'));

    const restartedDevice = await device.restart();

    expect(selectGuidanceTable(restartedDevice.getState())).toEqual(newerTable);
  });

  test('stays bundled after a less cautious download', async () => {
    const device = await createDeviceServing({ ...newerTable, afterBreakBackupDays: 1 });

    expect(selectGuidanceTable(device.getState())).toBe(BUNDLED_GUIDANCE_TABLE);
  });
});

describe('BackupAdvice', () => {
  async function createDeviceWithTwoMisses() {
    const device = await createTestDevice({ now: '2027-02-03T09:00Z' });
    device.dispatch(savePack(TEST_PACK_ID, buildPackFields()));
    await device.flush();
    return device;
  }

  test('records the advice with its guidanceVersion', async () => {
    const device = await createDeviceWithTwoMisses();

    expect(selectBackupAdviceRecords(device.getState())).toEqual([
      {
        id: expect.any(String),
        packId: TEST_PACK_ID,
        createdAt: '2027-02-03T09:00:00.000Z',
        missedCount: 2,
        backupUntil: '2027-02-10',
        text: expect.stringContaining('Use backup for 7 days'),
        guidanceVersion: String(BUNDLED_GUIDANCE_TABLE.version),
      },
    ]);
  });

  test('adds no record while the count and the end date stay the same', async () => {
    const device = await createDeviceWithTwoMisses();

    device.services.clock.advance(60_000);
    device.dispatch(markDoseTaken(TEST_PACK_ID, 1));
    await device.flush();

    expect(selectBackupAdviceRecords(device.getState())).toHaveLength(1);
  });
});
