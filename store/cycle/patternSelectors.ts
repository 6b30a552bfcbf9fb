import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import {
  CALENDAR_HINT_DAYS,
  listPatternHints,
  TODAY_HINT_DAYS,
  type PatternHint,
} from '@/lib/cycle/patternHints';
import {
  findSymptomPatterns,
  listPatternCycleDates,
  MIN_MATCHING_CYCLE_COUNT,
  type CycleEntries,
} from '@/lib/cycle/patterns';
import { getMonth } from '@/lib/dates/calendarDate';
import { selectToday } from '@/store/clock/selectors';
import { selectEntriesByMonth } from '@/store/records/selectors';
import type { RootState } from '@/store/types';

import { createStableSelector } from './createStableSelector';
import { selectPeriodPrediction, selectPeriods } from './selectors';

const selectPatternCycleDates = createSelector([selectPeriods], listPatternCycleDates);

function areCyclesEqual(cycles: CycleEntries[], otherCycles: CycleEntries[]): boolean {
  return (
    cycles.length === otherCycles.length &&
    cycles.every((entries, cycleIndex) => shallowEqual(entries, otherCycles[cycleIndex]))
  );
}

// Today's entry is in no completed cycle, so a tap keeps this result and the patterns memoized.
const selectPatternCycles = createStableSelector(
  [selectPatternCycleDates, selectEntriesByMonth],
  (cycleDates, entriesByMonth): CycleEntries[] =>
    cycleDates.map((dates) => dates.map((date) => entriesByMonth[getMonth(date)]?.[date])),
  { memoizeOptions: { resultEqualityCheck: areCyclesEqual } },
);

const selectSymptomPatterns = createSelector([selectPatternCycles], findSymptomPatterns);

export function selectHasEnoughCyclesForPatterns(state: RootState): boolean {
  return selectPatternCycleDates(state).length >= MIN_MATCHING_CYCLE_COUNT;
}

function createHintSelector(daysAhead: number): (state: RootState) => PatternHint[] {
  return createStableSelector(
    [selectSymptomPatterns, selectPeriodPrediction, selectToday],
    (patterns, prediction, today) =>
      prediction ? listPatternHints(patterns, prediction, today, daysAhead) : [],
  );
}

export const selectTodayHints = createHintSelector(TODAY_HINT_DAYS);
export const selectWeekHints = createHintSelector(CALENDAR_HINT_DAYS);
