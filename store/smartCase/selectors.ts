import { createSelector } from '@reduxjs/toolkit';

import { listConfirmableDoses } from '@/lib/smartCase/matchOpening';
import type { SmartCaseFailure } from '@/lib/smartCase/SmartCaseError';
import { selectNow, selectTimeZone } from '@/store/clock/selectors';
import { selectPillData } from '@/store/pill/selectors';
import type { RootState } from '@/store/types';

import type { ConnectionStatus, PairedCase, StoredCaseEvent } from './smartCaseSlice';

const LOW_BATTERY_PCT = 15;

export function selectPairedCase(state: RootState): PairedCase | null {
  return state.smartCase.pairedCase;
}

export function selectCaseConnectionStatus(state: RootState): ConnectionStatus {
  return state.smartCase.transient.connectionStatus;
}

/** Why the last sync failed, or null when it succeeded. */
export function selectCaseFailure(state: RootState): SmartCaseFailure | null {
  return state.smartCase.transient.failure;
}

export function selectIsCaseBatteryLow(state: RootState): boolean {
  const batteryPct = selectPairedCase(state)?.batteryPct ?? null;
  return batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
}

export function selectCaseEvents(state: RootState): StoredCaseEvent[] {
  return state.smartCase.events;
}

/** Newest first. */
export const selectUnconfirmedCaseEvents = createSelector([selectCaseEvents], (events) =>
  events
    .filter(({ consumed }) => !consumed)
    .sort((first, second) => Date.parse(second.openedAt) - Date.parse(first.openedAt)),
);

/** Whether an unconfirmed opening could account for an unmarked dose. */
export function selectHasConfirmableOpening(state: RootState): boolean {
  return selectUnconfirmedCaseEvents(state).some(({ openedAt }) => {
    const pillData = selectPillData(state);
    const now = selectNow(state);
    return (
      listConfirmableDoses(pillData, Date.parse(openedAt), now, selectTimeZone(state)).length > 0
    );
  });
}
