import { DAY_MS } from '@/lib/dates/durations';

import {
  ACTION_FAILED_NOTIFICATION_ID,
  LATE_MARK_NOTIFICATION_ID,
  MAX_PENDING_NOTIFICATIONS,
  TEST_NOTIFICATION_ID,
} from './constants';
import type { AlertTimes, LocalNotification, NotificationKind, NotificationPlan } from './types';

/** These are displayed once: at their time, or immediately if it passed before they were planned. */
const ONE_TIME_KINDS: NotificationKind[] = ['refill', 'takeNow'];
/** These are sent outside the plan, so their absence from it does not cancel them. */
const UNPLANNED_IDS = [
  TEST_NOTIFICATION_ID,
  ACTION_FAILED_NOTIFICATION_ID,
  LATE_MARK_NOTIFICATION_ID,
];
/** Longer than the longest pack. */
const ALERT_TIME_RETENTION_MS = 400 * DAY_MS;

export interface DeviceNotifications {
  pending: LocalNotification[];
  displayedIds: string[];
  alertTimes: AlertTimes;
  isPermitted: boolean;
  /** True when the OS's alarms may differ from `pending`, so that every one must be set again. */
  shouldRescheduleAll: boolean;
}

export interface NotificationChanges {
  idsToCancel: string[];
  toSchedule: LocalNotification[];
  toDisplay: LocalNotification[];
  /** The value of `alertTimes` once the changes are applied. */
  alertTimes: AlertTimes;
}

function isOneTimeAlert({ kind }: LocalNotification): boolean {
  return ONE_TIME_KINDS.includes(kind);
}

/** An id determines the kind and the dose, so only the remaining fields are compared. */
function isUnchanged(planned: LocalNotification, pending: LocalNotification | undefined): boolean {
  return (
    pending?.fireAt === planned.fireAt &&
    pending.title === planned.title &&
    pending.text === planned.text
  );
}

function getPastAlertTimes(alertTimes: AlertTimes, now: number): AlertTimes {
  return Object.fromEntries(
    Object.entries(alertTimes).filter(
      ([, fireAt]) => fireAt <= now && fireAt > now - ALERT_TIME_RETENTION_MS,
    ),
  );
}

/** Returns the changes that make the device's notifications match `plan`. */
export function diffNotifications(
  plan: NotificationPlan,
  device: DeviceNotifications,
  now: number,
): NotificationChanges {
  const pastAlertTimes = getPastAlertTimes(device.alertTimes, now);
  const dueIds = new Set(plan.due.map(({ id }) => id));
  const pendingById = new Map(device.pending.map((pending) => [pending.id, pending]));

  // An inexact alarm stays pending for a while after its time. Cancelling it would silence it.
  const retainedIds = device.pending
    .filter(({ id, fireAt }) => UNPLANNED_IDS.includes(id) || (dueIds.has(id) && fireAt <= now))
    .map(({ id }) => id);
  const upcoming = plan.upcoming
    .filter(({ id }) => !(id in pastAlertTimes))
    .slice(0, MAX_PENDING_NOTIFICATIONS - retainedIds.length);

  const validPendingIds = new Set([...retainedIds, ...upcoming.map(({ id }) => id)]);
  const validDisplayedIds = new Set([...validPendingIds, ...dueIds, ...UNPLANNED_IDS]);
  const idsToCancel = [
    ...new Set([
      ...[...pendingById.keys()].filter((id) => !validPendingIds.has(id)),
      ...device.displayedIds.filter((id) => !validDisplayedIds.has(id)),
    ]),
  ];
  if (!device.isPermitted) {
    return { idsToCancel, toSchedule: [], toDisplay: [], alertTimes: pastAlertTimes };
  }

  const toSchedule = upcoming.filter(
    (planned) => device.shouldRescheduleAll || !isUnchanged(planned, pendingById.get(planned.id)),
  );
  const toDisplay = plan.due.filter(isOneTimeAlert).filter(({ id }) => !(id in pastAlertTimes));
  const alertTimes = {
    ...pastAlertTimes,
    ...Object.fromEntries(upcoming.filter(isOneTimeAlert).map(({ id, fireAt }) => [id, fireAt])),
    ...Object.fromEntries(toDisplay.map(({ id }) => [id, now])),
  };
  return { idsToCancel, toSchedule, toDisplay, alertTimes };
}
