import type { NotificationAction } from './types';

/** Android's limit for an app's pending triggers. The limit on iOS is 64. */
export const MAX_PENDING_NOTIFICATIONS = 50;
export const PLANNED_DAY_COUNT = 14;
export const SNOOZE_MINUTES = 15;
export const TEST_NOTIFICATION_ID = 'test';
export const ACTION_FAILED_NOTIFICATION_ID = 'actionFailed';
export const LATE_MARK_NOTIFICATION_ID = 'lateMark';

export const ACTION_LABELS: Record<NotificationAction, string> = {
  taken: 'Taken',
  snooze: `Snooze ${SNOOZE_MINUTES} min`,
};
