import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { getMissedPillAdvice } from '@/lib/guidance/advice';
import type { BackupAdvice } from '@/lib/guidance/BackupAdvice';
import { BUNDLED_GUIDANCE_TABLE, isTableUpgrade } from '@/lib/guidance/table';
import { getCurrentDose } from '@/lib/pill/currentDose';
import { getRefill } from '@/lib/pill/refill';
import { getSavedPacks } from '@/lib/pill/savedPacks';
import { listPackDoses } from '@/lib/pill/scheduledDoses';
import { getCurrentPack, getLatestPack, listProjectedPacks } from '@/lib/pill/scheduledPacks';
import type { PillData } from '@/lib/pill/types';
import type { TravelMode } from '@/lib/records/types';
import { selectNow, selectTimeZone, selectToday } from '@/store/clock/selectors';
import {
  selectDosesByPack,
  selectEntriesByMonth,
  selectPacks,
  selectProfile,
} from '@/store/records/selectors';
import type { RootState } from '@/store/types';

/** An app update can bundle a table that replaces the downloaded one, so it is checked again. */
export const selectGuidanceTable = createSelector(
  [(state: RootState) => state.pill.downloadedGuidanceTable],
  (table) => (isTableUpgrade(table, BUNDLED_GUIDANCE_TABLE) ? table : BUNDLED_GUIDANCE_TABLE),
);

export function selectHomeTimeZone(state: RootState): string {
  return selectProfile(state).homeTimeZone;
}

export function selectTravelMode(state: RootState): TravelMode {
  return selectProfile(state).travelMode;
}

/** The zone whose clock the reminder times follow when this device writes a schedule. */
export function selectScheduleTimeZone(state: RootState): string {
  return selectTravelMode(state) === 'home' ? selectHomeTimeZone(state) : selectTimeZone(state);
}

export const selectPillData = createSelector(
  [selectPacks, selectDosesByPack, selectGuidanceTable, selectHomeTimeZone],
  (packs, dosesByPack, guidanceTable, homeTimeZone): PillData => ({
    packs,
    dosesByPack,
    guidanceTable,
    homeTimeZone,
  }),
);

export const selectSavedPacks = createSelector([selectPillData], getSavedPacks);

/** Null on no pill. */
export const selectCurrentPack = createSelector([selectPillData, selectToday], getCurrentPack);

/** The first dose of the current pack, or null on no pill. */
export const selectFirstDose = createSelector(
  [selectPillData, selectCurrentPack],
  (pillData, pack) => pack && (listPackDoses(pillData, pack)[0] ?? null),
);

export const selectLatestPack = createSelector([selectPillData, selectToday], getLatestPack);

/** Newest first. */
export const selectEarlierPacks = createSelector(
  [selectPillData, selectToday, selectCurrentPack],
  (pillData, today, currentPack) =>
    [...getSavedPacks(pillData).timeline, ...listProjectedPacks(pillData, today)]
      .filter((pack) => currentPack === null || pack.startDate < currentPack.startDate)
      .reverse(),
);

export const selectRefill = createSelector([selectPillData, selectToday], getRefill);

/** The result keeps its identity while it is shallowly equal, so a clock tick renders nothing. */
export function createScheduleSelector<Result>(
  compute: (pillData: PillData, now: number, timeZone: string) => Result,
): (state: RootState) => Result {
  return createSelector([selectPillData, selectNow, selectTimeZone], compute, {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  });
}

export const selectCurrentDose = createScheduleSelector(getCurrentDose);

export const selectMissedPillAdvice = createScheduleSelector(getMissedPillAdvice);

/** An account with a pack or an entry was set up on another device. */
export const selectHasCompletedOnboarding = createSelector(
  [selectPacks, selectEntriesByMonth, (state: RootState) => state.pill.isOnboardingSkipped],
  (packs, entriesByMonth, isOnboardingSkipped) =>
    isOnboardingSkipped || Object.keys(packs).length > 0 || Object.keys(entriesByMonth).length > 0,
);

export function selectIsSetupCardDismissed(state: RootState): boolean {
  return state.pill.isSetupCardDismissed;
}

export function selectBackupAdviceRecords(state: RootState): BackupAdvice[] {
  return state.pill.backupAdviceRecords;
}
