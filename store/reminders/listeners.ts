import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { clockUpdated } from '@/store/clock/clockSlice';
import { selectTimeZone, selectToday } from '@/store/clock/selectors';
import { createCoalescingQueue } from '@/store/createCoalescingQueue';
import {
  appBackgrounded,
  appForegrounded,
  localDataWiped,
  storeRehydrated,
} from '@/store/lifecycle/actions';
import { packSetUp } from '@/store/pill/pillSlice';
import { selectPillData } from '@/store/pill/selectors';
import { selectHasDiscreetNotifications } from '@/store/privacy/selectors';
import type { AppStartListening, RootState } from '@/store/types';

import { reconcileNotifications } from './reconcileNotifications';
import { permissionRequested, reconciliationRequested } from './remindersSlice';
import {
  selectAreRemindersEnabled,
  selectHasReconciliationFailed,
  selectSnoozes,
} from './selectors';
import { setDeviceRemindersEnabled } from './thunks';

const isReconciliationTrigger = isAnyOf(
  storeRehydrated,
  appForegrounded,
  appBackgrounded,
  localDataWiped,
  permissionRequested,
  reconciliationRequested,
);

/** A local edit and a sync both change these. Journal entries are not among them. */
const PLAN_INPUT_SELECTORS = [
  selectPillData,
  selectSnoozes,
  selectAreRemindersEnabled,
  selectHasDiscreetNotifications,
  selectToday,
  selectTimeZone,
];

function needsReconciliation(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  return (
    isReconciliationTrigger(action) ||
    (clockUpdated.match(action) && selectHasReconciliationFailed(state)) ||
    PLAN_INPUT_SELECTORS.some((selectInput) => selectInput(previousState) !== selectInput(state))
  );
}

export function registerRemindersListeners(startListening: AppStartListening): void {
  const enqueue = createCoalescingQueue();

  startListening({
    predicate: needsReconciliation,
    effect: (_action, { dispatch }) => enqueue(() => dispatch(reconcileNotifications())),
  });

  startListening({
    actionCreator: packSetUp,
    effect: (_action, { dispatch }) => dispatch(setDeviceRemindersEnabled(true)),
  });
}
