import type { LocalNotification, NotificationKind, Snooze } from '@/lib/reminders/types';
import type { NotificationPermission } from '@/services/notifier/Notifier';
import { selectCurrentPack } from '@/store/pill/selectors';
import type { RootState } from '@/store/types';

import type { SystemStatus } from './remindersSlice';

/** Whether this device reminds the user, or else the first thing that prevents it. */
export type ReminderStatus =
  'noPack' | 'unanswered' | 'off' | 'notPermitted' | 'failed' | 'inexact' | 'on';

export function selectAreRemindersEnabled(state: RootState): boolean {
  return state.reminders.isEnabled === true;
}

export function selectHasRequestedPermission(state: RootState): boolean {
  return state.reminders.hasRequestedPermission;
}

export function selectSnoozes(state: RootState): Snooze[] {
  return state.reminders.snoozes;
}

/** Null until the first reconciliation of this process has read it. */
export function selectSystemStatus(state: RootState): SystemStatus | null {
  return state.reminders.transient.systemStatus;
}

export function selectNotificationPermission(state: RootState): NotificationPermission | null {
  return selectSystemStatus(state)?.permission ?? null;
}

export function selectPendingNotifications(state: RootState): LocalNotification[] {
  return state.reminders.transient.pendingNotifications;
}

export function selectHasReconciliationFailed(state: RootState): boolean {
  return state.reminders.transient.hasReconciliationFailed;
}

export function selectPressedNotificationKind(state: RootState): NotificationKind | null {
  return state.reminders.transient.pressedKind;
}

export function selectReminderStatus(state: RootState): ReminderStatus {
  const { isEnabled } = state.reminders;
  const systemStatus = selectSystemStatus(state);
  if (selectCurrentPack(state) === null) return 'noPack';
  if (isEnabled === null) return 'unanswered';
  if (!isEnabled) return 'off';
  if (systemStatus !== null && systemStatus.permission !== 'granted') return 'notPermitted';
  if (selectHasReconciliationFailed(state)) return 'failed';
  return systemStatus?.areExactAlarmsAllowed === false ? 'inexact' : 'on';
}
