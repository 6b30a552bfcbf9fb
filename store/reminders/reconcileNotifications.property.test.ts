import * as fc from 'fast-check';

import { buildPillType, PROGESTIN_ONLY_PILL } from '@/dev/testing/buildPack';
import { createDeviceWithPack } from '@/dev/testing/reminderHelpers';
import { DAY_MS, MINUTE_MS } from '@/lib/dates/durations';
import { getLocalTime } from '@/lib/dates/timeZone';
import { listNearbyDoses } from '@/lib/pill/currentDose';
import { isAwaitingMark } from '@/lib/pill/doseStatus';
import { sortReminderTimes } from '@/lib/pill/reminderTimes';
import { findDose } from '@/lib/pill/scheduledDoses';
import { markDoseTaken, unmarkDose } from '@/store/pill/doseThunks';
import { readPillContext } from '@/store/pill/readPillContext';
import { changeReminderTimes } from '@/store/pill/scheduleThunks';
import { selectCurrentDose } from '@/store/pill/selectors';

import { reconciliationRequested } from './remindersSlice';
import { selectHasReconciliationFailed } from './selectors';

const timeZones = fc.constantFrom(
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/New_York',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
);

const reminderTimes = fc
  .array(fc.nat(95), { minLength: 1, maxLength: 3, size: 'max' })
  .map((quarterHours) =>
    sortReminderTimes(quarterHours.map((count) => getLocalTime(count * 15 * MINUTE_MS, 'UTC'))),
  );

const pillTypes = fc.oneof(
  fc.constant(PROGESTIN_ONLY_PILL),
  fc
    .record({
      activeDays: fc.integer({ min: 1, max: 91 }),
      placeboDays: fc.integer({ min: 1, max: 7 }),
      breakType: fc.constantFrom('placebo', 'pill_free'),
    })
    .map(buildPillType),
);

const packs = fc.record({
  timeZone: timeZones,
  pillType: pillTypes,
  reminderTimes,
  startDate: fc.constantFrom('2027-02-20', '2027-03-08', '2027-03-12'),
  travelMode: fc.constantFrom('local', 'home'),
  packsOnHand: fc.nat(2),
  refillAlertDaysBefore: fc.nat(14),
});

const steps = fc.oneof(
  fc.record({ type: fc.constant('advanceClock'), minutes: fc.integer({ min: 1, max: 1440 }) }),
  fc.record({ type: fc.constant('advanceClock'), minutes: fc.integer({ min: 1, max: 14_400 }) }),
  fc.record({ type: fc.constant('changeTimeZone'), timeZone: timeZones }),
  fc.record({ type: fc.constant('editTimes'), reminderTimes }),
  fc.record({ type: fc.constant('delayDelivery'), minutes: fc.constantFrom(0, 60, 14_400) }),
  fc.record({ type: fc.constant('setLifecycle'), state: fc.constantFrom('active', 'background') }),
  fc.record({ type: fc.constantFrom('mark', 'unmark', 'snooze') }),
);

async function applyStep(device, step) {
  const { clock, lifecycle, notifier } = device.services;
  const dose = selectCurrentDose(device.getState());
  const reminder = notifier.getDisplayed().find((displayed) => displayed.dose !== null);
  const operations = {
    advanceClock: () => clock.advance(step.minutes * MINUTE_MS),
    changeTimeZone: () => clock.setTimeZone(step.timeZone),
    editTimes: () => device.dispatch(changeReminderTimes(step.reminderTimes)),
    delayDelivery: () => notifier.setDeliveryDelay(step.minutes * MINUTE_MS),
    setLifecycle: () => lifecycle.setState(step.state),
    mark: () => dose && device.dispatch(markDoseTaken(dose.packId, dose.dayIndex)),
    unmark: () => dose && device.dispatch(unmarkDose(dose.packId, dose.dayIndex)),
    snooze: () => reminder && notifier.pressAction(reminder.id, 'snooze'),
  };
  await operations[step.type]();
  await device.flush();
}

/** Calls `assertInvariant` after each step of random regimens, zones, trips, edits and marks. */
function checkProperty(assertInvariant) {
  const stepLists = fc.array(steps, { minLength: 4, maxLength: 14 });
  const property = fc.asyncProperty(packs, stepLists, async (pack, stepList) => {
    const device = await createDeviceWithPack('2027-03-08T12:00Z', pack);
    device.services.network.setOnline(false);
    for (const step of stepList) {
      await applyStep(device, step);
      await assertInvariant(device);
    }
    device.stop();
  });
  return fc.assert(property, { seed: 20270308, numRuns: 60 });
}

test('no notification is scheduled in the past or over the cap', () =>
  checkProperty((device) => {
    // The fake notifier rejects both, which fails the reconciliation.
    expect(selectHasReconciliationFailed(device.getState())).toBe(false);
    expect(device.services.notifier.getPending().length).toBeLessThanOrEqual(50);
  }));

test('reconciling twice changes nothing', () =>
  checkProperty(async (device) => {
    device.dispatch(reconciliationRequested());
    await device.flush();
    const onChange = jest.fn();
    const unsubscribe = device.services.notifier.subscribe(onChange);

    device.dispatch(reconciliationRequested());
    await device.flush();

    unsubscribe();
    expect(onChange).not.toHaveBeenCalled();
  }));

test('every unmarked tablet due within two days has a reminder at its dueAt', () =>
  checkProperty((device) => {
    const { pillData, now, timeZone } = device.dispatch(readPillContext());
    const dueTimes = listNearbyDoses(pillData, now, timeZone)
      .filter((dose) => isAwaitingMark(dose) && dose.displacedAt === null)
      .map(({ dueAt }) => dueAt)
      .filter((dueAt) => dueAt > now && dueAt < now + 2 * DAY_MS);

    const pendingTimes = device.services.notifier.getPending().map(({ fireAt }) => fireAt);
    expect(pendingTimes).toEqual(expect.arrayContaining(dueTimes));
  }));

test('no notification remains for a marked dose', () =>
  checkProperty((device) => {
    const { pillData, today } = device.dispatch(readPillContext());
    const { notifier } = device.services;

    const markedDoses = [...notifier.getPending(), ...notifier.getDisplayed()]
      .flatMap(({ dose }) => (dose === null ? [] : [findDose(pillData, dose, today)]))
      .filter((dose) => dose.takenAt !== null);
    expect(markedDoses).toEqual([]);
  }));
