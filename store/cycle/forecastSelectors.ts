import { createSelector } from '@reduxjs/toolkit';

import { getForecast, type ForecastInput } from '@/lib/cycle/forecast';
import { findNextPackBreak } from '@/lib/cycle/packBreak';
import { selectToday } from '@/store/clock/selectors';
import { selectCurrentPack, selectPillData } from '@/store/pill/selectors';
import type { RootState } from '@/store/types';

import { createStableSelector } from './createStableSelector';
import { selectPeriodPrediction } from './selectors';

const selectPackBreak = createStableSelector([selectPillData, selectToday], findNextPackBreak);

function selectHasActivePack(state: RootState): boolean {
  return selectCurrentPack(state) !== null;
}

export const selectForecastInput = createSelector(
  [selectPeriodPrediction, selectPackBreak, selectHasActivePack, selectToday],
  (prediction, packBreak, hasActivePack, today): ForecastInput => ({
    prediction,
    packBreak,
    hasActivePack,
    today,
  }),
);

export const selectForecast = createSelector([selectForecastInput], getForecast);
