import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { listBleedingDates } from '@/lib/cycle/bleedingDates';
import { listCycleHistory } from '@/lib/cycle/cycles';
import { extendPeriods, getCycleDay } from '@/lib/cycle/periods';
import { DEFAULT_CYCLE_LENGTH, predictNextPeriod } from '@/lib/cycle/prediction';
import { getMonth } from '@/lib/dates/calendarDate';
import { getRegimenLength } from '@/lib/pill/regimen';
import { selectToday } from '@/store/clock/selectors';
import { selectCurrentPack } from '@/store/pill/selectors';
import { selectEntriesByMonth } from '@/store/records/selectors';
import type { RootState } from '@/store/types';

import { createStableSelector } from './createStableSelector';

// The history is split at the current month, so that a tap on Today rereads only that month.

const listMonthBleedingDates = weakMapMemoize(listBleedingDates);

const selectEarlierMonthEntries = createStableSelector(
  [selectEntriesByMonth, selectToday],
  (entriesByMonth, today) => {
    const currentMonth = getMonth(today);
    return Object.keys(entriesByMonth)
      .filter((month) => month < currentMonth)
      .map((month) => entriesByMonth[month] ?? {});
  },
);

const selectEarlierBleedingDates = createStableSelector([selectEarlierMonthEntries], (months) =>
  months.flatMap((entriesByDate) => listMonthBleedingDates(entriesByDate)).sort(),
);

const selectEarlierPeriods = createSelector([selectEarlierBleedingDates], (bleedingDates) =>
  extendPeriods([], bleedingDates),
);

const selectCurrentBleedingDates = createStableSelector(
  [selectEntriesByMonth, selectToday],
  (entriesByMonth, today) =>
    listBleedingDates(entriesByMonth[getMonth(today)] ?? {}).filter((date) => date <= today),
);

/** Oldest first. Keeps its identity until a day starts or stops being a bleeding day. */
export const selectPeriods = createSelector(
  [selectEarlierPeriods, selectCurrentBleedingDates],
  extendPeriods,
);

export const selectCycleHistory = createSelector([selectPeriods], listCycleHistory);

/** Null until a period is logged. */
export const selectCycleDay = createSelector([selectPeriods, selectToday], getCycleDay);

function selectFallbackCycleLength(state: RootState): number {
  const pillType = selectCurrentPack(state)?.pillType;
  return pillType ? getRegimenLength(pillType) : DEFAULT_CYCLE_LENGTH;
}

export const selectPeriodPrediction = createSelector(
  [selectPeriods, selectFallbackCycleLength],
  predictNextPeriod,
);
