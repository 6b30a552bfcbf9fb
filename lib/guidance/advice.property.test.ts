import * as fc from 'fast-check';

import { buildPillType } from '@/dev/testing/buildPack';
import {
  createPillScenario,
  getMaxGapMs,
  listScenarioDoses,
  PROPERTY_PARAMETERS,
} from '@/dev/testing/pillScenario';
import { addDays } from '@/lib/dates/calendarDate';
import { HOUR_MS } from '@/lib/dates/durations';
import { getLocalDate } from '@/lib/dates/timeZone';
import { planNotifications } from '@/lib/reminders/planNotifications';

import { getMissedPillAdvice } from './advice';

const combinationPillWithBreak = fc
  .record({
    activeDays: fc.integer({ min: 8, max: 26 }),
    placeboDays: fc.integer({ min: 1, max: 7 }),
  })
  .map((regimen) => buildPillType(regimen));

// These helpers restate the specification's table without the app's rules.

const isCombination = (dose) => dose.pack.pillType.kind === 'combination';

function isMissedBySpec(dose, now) {
  const thresholdHours = isCombination(dose) ? 24 : 3;
  return dose?.isActive && (dose.takenAt ?? now) > dose.dueAt + thresholdHours * HOUR_MS;
}

/** Backup counts from the first pill taken at or after `doses[index]`, or from now. */
function getSpecBackupUntil(doses, index, { now, timeZone }) {
  const dose = doses[index];
  if (!isMissedBySpec(dose, now)) return null;
  if (isCombination(dose) && !isMissedBySpec(doses[index - 1], now)) return null;
  const takenTimes = doses
    .slice(index)
    .filter((later) => later.isActive && later.takenAt !== null)
    .map((later) => later.takenAt);
  return addDays(getLocalDate(Math.min(now, ...takenTimes), timeZone), isCombination(dose) ? 7 : 2);
}

/** `checkState` returns whether its precondition held, so that no property passes vacuously. */
function assertInEveryState(checkState, pillType) {
  let checkedCount = 0;
  const property = fc.property(createPillScenario(pillType), (states) => {
    for (const state of states) {
      const advice = getMissedPillAdvice(state.pillData, state.now, state.timeZone);
      const today = getLocalDate(state.now, state.timeZone);
      if (checkState({ ...state, today, advice, doses: listScenarioDoses(state) }))
        checkedCount += 1;
    }
  });
  fc.assert(property, PROPERTY_PARAMETERS);
  expect(checkedCount).toBeGreaterThan(50);
}

test('backup lasts at least as long as the specification requires', () => {
  assertInEveryState((state) => {
    const { doses, today, advice } = state;
    const dates = doses.flatMap((_dose, index) => getSpecBackupUntil(doses, index, state) ?? []);
    const requiredDate = dates.sort().at(-1);
    if (requiredDate === undefined || requiredDate < today) return false;
    expect(advice.backup.untilDate >= requiredDate).toBe(true);
    return true;
  });
});

test('a missed pill with no pill taken since is to be taken now', () => {
  assertInEveryState(({ doses, now, advice }) => {
    const lastTakenIndex = doses.findLastIndex((dose) => dose.isActive && dose.takenAt !== null);
    const missedDose = doses
      .slice(lastTakenIndex + 1)
      .findLast((dose) => isMissedBySpec(dose, now));
    if (missedDose === undefined) return false;
    expect(advice.doseToTake.date >= missedDose.date).toBe(true);
    return true;
  });
});

test('a combination pill missed in the last active week means skipping the coming break', () => {
  assertInEveryState(({ doses, now, today, advice }) => {
    const breakDose = doses.find((dose) => !dose.isActive && dose.date > today);
    if (breakDose === undefined || !isCombination(breakDose)) return false;
    const { activeDays } = breakDose.pack.pillType;
    const isLastWeekMissed = doses.some(
      (dose) =>
        dose.packId === breakDose.packId &&
        dose.dayIndex >= activeDays - 7 &&
        isMissedBySpec(dose, now),
    );
    if (breakDose.dayIndex !== activeDays || !isLastWeekMissed) return false;
    expect(advice.breakToSkip.id).toBe(breakDose.id);
    return true;
  }, combinationPillWithBreak);
});

describe('the time between active pills, by takenAt', () => {
  /** Returns each gap that no break falls in, with the dose that was next when it began. */
  function listGaps({ doses, now }) {
    const takenDoses = doses
      .filter((dose) => dose.isActive && dose.takenAt !== null)
      .sort((first, second) => first.takenAt - second.takenAt);
    return takenDoses.flatMap(({ takenAt }, index) => {
      const lastTakenIndex = doses.findLastIndex(
        (dose) => dose.isActive && dose.takenAt !== null && dose.takenAt <= takenAt,
      );
      const dose = doses[lastTakenIndex + 1];
      if (!dose?.isActive) return [];
      const endAt = takenDoses[index + 1]?.takenAt;
      const deadline = takenAt + getMaxGapMs(dose);
      return [{ dose, deadline, endAt: endAt ?? now, isOpen: endAt === undefined }];
    });
  }

  test('is a missed pill to take, once over 24 hours plus the threshold', () => {
    assertInEveryState((state) => {
      const gap = listGaps(state).find(({ isOpen, deadline }) => isOpen && state.now > deadline);
      if (gap === undefined) return false;
      expect(state.advice.doseToTake.date >= gap.dose.date).toBe(true);
      return true;
    });
  });

  test('means 2 days of backup on a progestin-only pill, once over 27 hours', () => {
    assertInEveryState((state) => {
      const gap = listGaps(state).findLast(({ deadline, endAt }) => endAt > deadline);
      if (gap === undefined || isCombination(gap.dose)) return false;
      const requiredDate = addDays(getLocalDate(gap.endAt, state.timeZone), 2);
      if (requiredDate < state.today) return false;
      expect(state.advice.backup.untilDate >= requiredDate).toBe(true);
      return true;
    });
  });

  test('has a reminder at least an hour before it is too long', () => {
    const options = { snoozes: [], isDiscreet: false, isForeground: false };
    assertInEveryState((state) => {
      const gap = listGaps(state).find(({ isOpen }) => isOpen);
      if (gap === undefined || gap.dose.dueAt <= state.now) return false;
      const { due, upcoming } = planNotifications(
        state.pillData,
        options,
        state.now,
        state.timeZone,
      );
      const reminder = [...due, ...upcoming].find(
        ({ dose }) => dose?.packId === gap.dose.packId && dose.dayIndex === gap.dose.dayIndex,
      );
      expect(reminder.fireAt).toBeLessThanOrEqual(gap.deadline - HOUR_MS);
      return true;
    });
  });
});
