import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { getLocalDate } from '@/lib/dates/timeZone';
import type { RootState } from '@/store/types';

export function selectNow(state: RootState): number {
  return state.clock.now;
}

export function selectTimeZone(state: RootState): string {
  return state.clock.timeZone;
}

// The default memoizer would keep one result for every value of `now`.
export const selectToday = createSelector([selectNow, selectTimeZone], getLocalDate, {
  memoize: lruMemoize,
});
