import { createSelector } from '@reduxjs/toolkit';

import { isPillUseInDoubt } from '@/lib/pill/pillUse';
import { listShiftSteps } from '@/lib/pill/shiftSteps';
import { findDisplacedDose, findDoseNeededEarly } from '@/lib/pill/urgentDoses';
import { selectToday } from '@/store/clock/selectors';
import type { RootState } from '@/store/types';

import { createScheduleSelector, selectCurrentPack, selectPillData } from './selectors';

export const selectDisplacedDose = createScheduleSelector(findDisplacedDose);

export const selectDoseNeededEarly = createScheduleSelector(findDoseNeededEarly);

export const selectShiftSteps = createScheduleSelector(listShiftSteps);

const selectIsPillUseInDoubt = createSelector([selectPillData, selectToday], isPillUseInDoubt);

/** Asks once for each pack. */
export function selectShouldConfirmPillUse(state: RootState): boolean {
  return (
    selectIsPillUseInDoubt(state) && selectCurrentPack(state)?.id !== state.pill.confirmedPackId
  );
}
