import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import {
  CALENDAR_HINT_DAYS,
  listPatternHints,
  TODAY_HINT_DAYS,
  type PatternHint,
} from '@/lib/cycle/patternHints';
import {
  findSymptomPatterns,
  listPatternCycleRanges,
  MIN_MATCHING_CYCLE_COUNT,
  type CycleEntries,
} from '@/lib/cycle/patterns';
import { getMonth, listDates, type CalendarDate } from '@/lib/dates/calendarDate';
import { selectToday } from '@/store/clock/selectors';
import { selectEntriesByMonth } from '@/store/records/selectors';
import type { RootState } from '@/store/types';

import { createStableListSelector } from './createStableSelector';
import { selectPeriodPrediction, selectPeriods } from './selectors';

const selectPatternCycleRanges = createStableListSelector([selectPeriods], listPatternCycleRanges);

const listCycleDates = weakMapMemoize((startDate: CalendarDate, endDate: CalendarDate) =>
  listDates({ startDate, endDate }),
);

const selectPatternCycleDates = createSelector([selectPatternCycleRanges], (ranges) =>
  ranges.map(({ startDate, endDate }) => listCycleDates(startDate, endDate)),
);

// Today's entry is in no completed cycle, so a tap keeps this result and the patterns memoized.
const selectPatternCycles = createStableListSelector(
  [selectPatternCycleDates, selectEntriesByMonth],
  (cycleDates, entriesByMonth): CycleEntries[] =>
    cycleDates.map((dates) => dates.map((date) => entriesByMonth[getMonth(date)]?.[date])),
);

const selectSymptomPatterns = createSelector([selectPatternCycles], findSymptomPatterns);

export function selectHasEnoughCyclesForPatterns(state: RootState): boolean {
  return selectPatternCycleDates(state).length >= MIN_MATCHING_CYCLE_COUNT;
}

function createHintSelector(daysAhead: number): (state: RootState) => PatternHint[] {
  return createStableListSelector(
    [selectSymptomPatterns, selectPeriodPrediction, selectToday],
    (patterns, prediction, today) =>
      prediction ? listPatternHints(patterns, prediction, today, daysAhead) : [],
  );
}

export const selectTodayHints = createHintSelector(TODAY_HINT_DAYS);
export const selectWeekHints = createHintSelector(CALENDAR_HINT_DAYS);
