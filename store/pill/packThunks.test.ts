import {
  buildPackFields,
  buildPillType,
  PROGESTIN_ONLY_PILL,
  TEST_PACK_ID,
} from '@/dev/testing/buildPack';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { findDoseOnDate } from '@/lib/pill/scheduledDoses';
import { savePack } from '@/store/records/thunks';
import { syncNow } from '@/store/sync/thunks';

import { markDoseTaken } from './doseThunks';
import {
  confirmActivePack,
  restoreBreak,
  setUpPack,
  skipBreak,
  startNextPack,
  stopTakingPill,
} from './packThunks';
import {
  selectCurrentPack,
  selectMissedPillAdvice,
  selectPillData,
  selectSavedPacks,
} from './selectors';

const SETTINGS = {
  pillType: buildPillType(),
  startDate: '2027-02-10',
  reminderTimes: ['21:00'],
  packsOnHand: 2,
  refillAlertDaysBefore: 0,
  hasTakenEarlierPills: true,
};

/** The pack starts on 1 February, and every pill before the day of `now` counts as taken. */
async function createDeviceWithPack(now, options = {}) {
  const device = await createTestDevice({ now });
  const fields = buildPackFields({ trackingStartDate: now.slice(0, 10), ...options });
  device.dispatch(savePack(TEST_PACK_ID, fields));
  return device;
}

const getDose = (device, date) => findDoseOnDate(selectPillData(device.getState()), date);
const getCurrentPack = (device) => selectCurrentPack(device.getState());

describe('markDoseTaken', () => {
  test('refuses a time in the future', async () => {
    const device = await createDeviceWithPack('2027-02-10T12:00Z');
    const takenAt = Date.parse('2027-02-10T12:01Z');

    expect(device.dispatch(markDoseTaken(TEST_PACK_ID, 9, { takenAt }))).toBe(false);
    expect(getDose(device, '2027-02-10').takenAt).toBeNull();
  });

  test('keeps the first time when repeated', async () => {
    const device = await createDeviceWithPack('2027-02-10T12:00Z');
    device.dispatch(markDoseTaken(TEST_PACK_ID, 9));
    device.services.clock.advance(60_000);

    device.dispatch(markDoseTaken(TEST_PACK_ID, 9));

    expect(getDose(device, '2027-02-10').takenAt).toBe(Date.parse('2027-02-10T12:00Z'));
  });

  test('on two offline devices saves one projected pack', async () => {
    const phone = await createDeviceWithPack('2027-03-01T21:00Z');
    await phone.flush();
    const tablet = await createTestDevice({ server: phone.server, clock: phone.services.clock });

    for (const device of [phone, tablet]) {
      device.dispatch(markDoseTaken(getCurrentPack(device).id, 0));
    }
    for (const device of [phone, tablet, phone]) await device.dispatch(syncNow());

    const { timeline, conflictingPacks } = selectSavedPacks(phone.getState());
    expect(timeline.map((pack) => pack.status)).toEqual(['finished', 'active']);
    expect(conflictingPacks).toEqual([]);
  });
});

describe('startNextPack', () => {
  test('ends the current pack the day before and uses a pack on hand', async () => {
    const device = await createDeviceWithPack('2027-02-24T12:00Z');

    device.dispatch(startNextPack({ startDate: '2027-02-24', hasTakenEarlierPills: false }));

    expect(selectSavedPacks(device.getState()).timeline).toMatchObject([
      { status: 'finished', lastDate: '2027-02-23' },
      { status: 'active', startDate: '2027-02-24', packsOnHand: 2 },
    ]);
  });

  describe('two days after the break ended', () => {
    async function startLate() {
      const device = await createDeviceWithPack('2027-02-25T12:00Z');
      device.services.clock.setNow(Date.parse('2027-03-03T09:00Z'));
      device.dispatch(startNextPack({ startDate: '2027-03-03', hasTakenEarlierPills: false }));
      return device;
    }

    test('advises 7 days of backup', async () => {
      const advice = selectMissedPillAdvice((await startLate()).getState());

      expect(advice).toMatchObject({ isLateStart: true, backup: { untilDate: '2027-03-10' } });
    });

    test('uses one pack on hand, not two', async () => {
      expect(getCurrentPack(await startLate()).packsOnHand).toBe(2);
    });
  });
});

describe('setUpPack over an existing pack', () => {
  test('steps from the previous pill’s time', async () => {
    const device = await createDeviceWithPack('2027-02-10T06:00Z', { reminderTimes: ['08:00'] });

    device.dispatch(setUpPack({ ...SETTINGS, pillType: PROGESTIN_ONLY_PILL }, 'home'));

    expect(getDose(device, '2027-02-10').dueAt).toBe(Date.parse('2027-02-10T09:00Z'));
  });

  describe('with a time that has already passed today', () => {
    const settings = { ...SETTINGS, pillType: PROGESTIN_ONLY_PILL, reminderTimes: ['08:00'] };

    test('keeps today’s pending dueAt and moves tomorrow’s', async () => {
      const device = await createDeviceWithPack('2027-02-10T15:00Z');

      device.dispatch(setUpPack(settings, 'local'));

      expect(getDose(device, '2027-02-10').dueAt).toBe(Date.parse('2027-02-10T21:00Z'));
      expect(getDose(device, '2027-02-11').dueAt).toBe(Date.parse('2027-02-11T08:00Z'));
    });

    test('does not turn a pill taken on time into a miss', async () => {
      const device = await createDeviceWithPack('2027-02-10T21:00Z');
      device.dispatch(markDoseTaken(TEST_PACK_ID, 9));

      device.dispatch(setUpPack(settings, 'local'));

      expect(selectMissedPillAdvice(device.getState())).toBeNull();
    });
  });

  test('replaces an unmarked first pack of the same pill, leaving no false miss', async () => {
    const device = await createDeviceWithPack('2027-02-10T12:00Z', { trackingStartDate: null });

    device.dispatch(setUpPack({ ...SETTINGS, startDate: '2027-02-05' }, 'local'));

    expect(selectSavedPacks(device.getState()).timeline).toMatchObject([
      { startDate: '2027-02-05' },
    ]);
  });

  test('keeps the missed pills of a different pill', async () => {
    const device = await createDeviceWithPack('2027-02-10T12:00Z', { trackingStartDate: null });

    device.dispatch(setUpPack({ ...SETTINGS, pillType: PROGESTIN_ONLY_PILL }, 'home'));

    expect(selectMissedPillAdvice(device.getState()).backup.days).toBe(7);
  });

  test('keeps the old pill until a future start', async () => {
    const device = await createDeviceWithPack('2027-02-10T12:00Z');
    const settings = { ...SETTINGS, pillType: PROGESTIN_ONLY_PILL, startDate: '2027-03-05' };

    device.dispatch(setUpPack(settings, 'home'));

    expect(getDose(device, '2027-03-04').pack.pillType.name).toBe('Sprintec');
    expect(getDose(device, '2027-03-05').pack.pillType.name).toBe('Camila');
  });

  test('keeps a mark, and its backup, on a day that the new pack replaces', async () => {
    const options = { pillType: PROGESTIN_ONLY_PILL, reminderTimes: ['08:00'] };
    const device = await createDeviceWithPack('2027-02-10T12:00Z', options);
    device.dispatch(markDoseTaken(TEST_PACK_ID, 9));
    device.services.clock.setNow(Date.parse('2027-02-11T07:00Z'));

    device.dispatch(setUpPack({ ...SETTINGS, ...options, startDate: '2027-02-02' }, 'home'));

    expect(selectMissedPillAdvice(device.getState()).backup.untilDate).toBe('2027-02-12');
  });
});

describe('skipBreak', () => {
  test.each([
    ['2027-02-10T12:00Z', '2027-02-22'],
    ['2027-02-24T12:00Z', '2027-02-24'],
  ])('on %s starts the next pack on %s', async (now, expectedDate) => {
    const device = await createDeviceWithPack(now);

    device.dispatch(skipBreak(TEST_PACK_ID));

    expect(getDose(device, expectedDate)).toMatchObject({ dayIndex: 0, isActive: true });
  });

  test('can be undone', async () => {
    const device = await createDeviceWithPack('2027-02-10T12:00Z');
    device.dispatch(skipBreak(TEST_PACK_ID));

    device.dispatch(restoreBreak(TEST_PACK_ID));

    expect(getDose(device, '2027-02-22').isActive).toBe(false);
  });
});

describe('stopTakingPill', () => {
  test('keeps today’s mark and leaves no later dose', async () => {
    const device = await createDeviceWithPack('2027-02-10T12:00Z');
    device.dispatch(markDoseTaken(TEST_PACK_ID, 9));

    device.dispatch(stopTakingPill());

    expect(getCurrentPack(device)).toBeNull();
    expect(selectSavedPacks(device.getState()).timeline[0].lastDate).toBe('2027-02-10');
  });

  test('does not leave today’s unmarked pill to be missed', async () => {
    const device = await createDeviceWithPack('2027-02-10T12:00Z');

    device.dispatch(stopTakingPill());

    expect(getDose(device, '2027-02-10')).toBeNull();
  });
});

describe('two active packs after sync', () => {
  async function createConflict() {
    const phone = await createTestDevice({ now: '2027-02-10T12:00Z' });
    const tablet = await createTestDevice({ server: phone.server, clock: phone.services.clock });
    phone.services.network.setOnline(false);
    phone.dispatch(setUpPack(SETTINGS, 'local'));
    phone.services.clock.advance(60_000);
    tablet.dispatch(setUpPack({ ...SETTINGS, startDate: '2027-02-08' }, 'local'));
    await tablet.flush();
    phone.services.network.setOnline(true);
    await phone.flush();
    return phone;
  }

  test('follow the one started last', async () => {
    expect(getCurrentPack(await createConflict()).startDate).toBe('2027-02-08');
  });

  test('become one when the user chooses the other', async () => {
    const phone = await createConflict();
    const [otherPack] = selectSavedPacks(phone.getState()).conflictingPacks;

    phone.dispatch(confirmActivePack(otherPack.id));

    expect(getCurrentPack(phone).startDate).toBe('2027-02-10');
    expect(selectSavedPacks(phone.getState()).conflictingPacks).toEqual([]);
  });
});
