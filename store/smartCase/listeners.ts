import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { MINUTE_MS } from '@/lib/dates/durations';
import { selectNow } from '@/store/clock/selectors';
import { createCoalescingQueue } from '@/store/createCoalescingQueue';
import { appForegrounded } from '@/store/lifecycle/actions';
import type { AppStartListening, RootState } from '@/store/types';

import { selectCaseConnectionStatus, selectCaseFailure, selectPairedCase } from './selectors';
import { casePaired, caseSyncRequested } from './smartCaseSlice';
import { syncCase } from './syncCase';

const isSyncTrigger = isAnyOf(appForegrounded, casePaired, caseSyncRequested);

function selectMinuteNumber(state: RootState): number {
  return Math.floor(selectNow(state) / MINUTE_MS);
}

/** A dropped link or a failed sync is retried once a minute. */
function isRetryDue(state: RootState, previousState: RootState): boolean {
  return (
    selectMinuteNumber(state) !== selectMinuteNumber(previousState) &&
    (selectCaseConnectionStatus(state) === 'disconnected' || selectCaseFailure(state) !== null)
  );
}

function needsSync(action: UnknownAction, state: RootState, previousState: RootState): boolean {
  return (
    selectPairedCase(state) !== null && (isSyncTrigger(action) || isRetryDue(state, previousState))
  );
}

export function registerSmartCaseListeners(startListening: AppStartListening): void {
  const enqueue = createCoalescingQueue();

  startListening({
    predicate: needsSync,
    effect: (_action, { dispatch }) => enqueue(() => dispatch(syncCase())),
  });
}
