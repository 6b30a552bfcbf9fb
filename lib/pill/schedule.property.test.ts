import * as fc from 'fast-check';

import {
  createPillScenario,
  getMaxGapMs,
  listScenarioDoses,
  PROPERTY_PARAMETERS,
} from '@/dev/testing/pillScenario';
import { getDaysBetween } from '@/lib/dates/calendarDate';
import { HOUR_MS } from '@/lib/dates/durations';

import { getCurrentDose } from './currentDose';
import { getDoseStatus } from './doseStatus';

const listPairs = (items) => items.slice(1).map((item, index) => [items[index], item]);

/** `isViolation` takes the doses of two consecutive days and the state. */
function expectNoViolatingPair(isViolation) {
  const property = fc.property(createPillScenario(), (states) => {
    for (const state of states) {
      const pairs = listPairs(listScenarioDoses(state));
      expect(pairs.find(([previous, dose]) => isViolation(previous, dose, state))).toBeUndefined();
    }
  });
  fc.assert(property, PROPERTY_PARAMETERS);
}

test('every day has exactly one dueAt, in order', () => {
  expectNoViolatingPair(
    (previous, dose) =>
      getDaysBetween(previous.date, dose.date) !== 1 || dose.dueAt <= previous.dueAt,
  );
});

test('no gap from the previous dueAt over 24 hours plus the threshold goes without a miss', () => {
  expectNoViolatingPair((previous, dose, { now }) => {
    const isLongGap = dose.isActive && (dose.takenAt ?? now) - previous.dueAt > getMaxGapMs(dose);
    return isLongGap && getDoseStatus(dose, now) !== 'missed';
  });
});

test('a pill taken within 2 hours of its dueAt is never missed', () => {
  expectNoViolatingPair((_previous, dose) => dose.missedAt < dose.dueAt + 2 * HOUR_MS);
});

test('a past dueAt never moves', () => {
  const property = fc.property(createPillScenario(), (states) => {
    for (const [before, after] of listPairs(states)) {
      const pastDoses = listScenarioDoses(before).filter((dose) => dose.dueAt <= after.now);
      const dosesAfter = listScenarioDoses(after).slice(0, pastDoses.length);
      expect(dosesAfter.map((dose) => dose.dueAt)).toEqual(pastDoses.map((dose) => dose.dueAt));
    }
  });
  fc.assert(property, PROPERTY_PARAMETERS);
});

test('Today never passes over a pending pill that is due', () => {
  const property = fc.property(createPillScenario(), (states) => {
    for (const state of states) {
      const { pillData, now, timeZone } = state;
      const dueDose = listScenarioDoses(state).find(
        (dose) => dose.dueAt <= now && getDoseStatus(dose, now) === 'pending',
      );
      if (dueDose) expect(getCurrentDose(pillData, now, timeZone).id).toBe(dueDose.id);
    }
  });
  fc.assert(property, PROPERTY_PARAMETERS);
});
