import type { NotificationChanges } from '@/lib/reminders/diffNotifications';
import type { AlertTimes } from '@/lib/reminders/types';
import type { Clock } from '@/services/clock/Clock';
import type { Notifier } from '@/services/notifier/Notifier';

interface ApplyResult {
  hasFailed: boolean;
  /** Omits the alerts that the OS did not receive, so that the next run sends them. */
  alertTimes: AlertTimes;
}

/** Attempts every change, so that one failure cannot silence the rest. */
export async function applyNotificationChanges(
  changes: NotificationChanges,
  notifier: Notifier,
  clock: Clock,
): Promise<ApplyResult> {
  const result: ApplyResult = { hasFailed: false, alertTimes: { ...changes.alertTimes } };
  function recordUnsent(id: string): void {
    result.hasFailed = true;
    delete result.alertTimes[id];
  }

  for (const id of changes.idsToCancel) {
    await notifier.cancel(id).catch(() => (result.hasFailed = true));
  }
  for (const { id, text, kind, title, dose } of changes.toDisplay) {
    await notifier.display(id, text, { kind, title, dose }).catch(() => recordUnsent(id));
  }
  for (const { id, fireAt, text, ...details } of changes.toSchedule) {
    // `fireAt` can pass while the earlier calls run.
    if (fireAt <= clock.getNow()) continue;
    await notifier.schedule(id, fireAt, text, details).catch(() => recordUnsent(id));
  }
  return result;
}
