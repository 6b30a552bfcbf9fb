import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { JournalData } from '@/lib/journal/JournalData';
import { selectNow, selectToday } from '@/store/clock/selectors';
import { selectCycleHistory, selectPeriods } from '@/store/cycle/selectors';
import { selectPillData } from '@/store/pill/selectors';
import { selectEntriesByMonth } from '@/store/records/selectors';

/** Only collects references: the screens derive from it when they render. */
export const selectJournalData = createSelector(
  [selectEntriesByMonth, selectPeriods, selectCycleHistory, selectPillData, selectNow, selectToday],
  (entriesByMonth, periods, cycleHistory, pillData, now, today): JournalData => ({
    entriesByMonth,
    periods,
    cycleHistory,
    pillData,
    now,
    today,
  }),
  // The default cache would keep one result for each value of `now`.
  { memoize: lruMemoize },
);
