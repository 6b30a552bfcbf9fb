import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';
import { DAY_MS } from '@/lib/dates/durations';
import { getInstant, getLocalDate } from '@/lib/dates/timeZone';
import { NEARBY_DAY_COUNT } from '@/lib/pill/currentDose';
import { isAwaitingMark } from '@/lib/pill/doseStatus';
import { getRefill } from '@/lib/pill/refill';
import { MAX_REMINDER_COUNT } from '@/lib/pill/reminderTimes';
import { listScheduledDoses } from '@/lib/pill/scheduledDoses';
import { getCurrentPack } from '@/lib/pill/scheduledPacks';
import type { PillData } from '@/lib/pill/types';

import { PLANNED_DAY_COUNT } from './constants';
import { getWording, SCHEDULE_EXPIRY_MESSAGE, type Wording } from './messages';
import {
  isReminderExpired,
  planEarlyReminder,
  planMissedAlert,
  planReminders,
  planSnooze,
  planTakeNowAlert,
} from './planDoseNotifications';
import type { LocalNotification, NotificationPlan, Snooze } from './types';

const MAX_UPCOMING_REMINDERS = PLANNED_DAY_COUNT * MAX_REMINDER_COUNT;
const MAX_UPCOMING_MISSED_ALERTS = 2;
const MAX_UPCOMING_SNOOZES = 3;
/** How long an unread missed-pill alert stays displayed. */
const PAST_DAY_COUNT = 7;
const REFILL_TIME = '09:00';
const SCHEDULE_EXPIRY_TIME = '12:00';

export const EMPTY_PLAN: NotificationPlan = { upcoming: [], due: [] };

export interface PlanOptions {
  snoozes: Snooze[];
  isDiscreet: boolean;
  /** In the foreground, a banner replaces the take-it-now notification. */
  isForeground: boolean;
}

function planRefillAlert(
  pillData: PillData,
  today: CalendarDate,
  timeZone: string,
  wording: Wording,
): LocalNotification[] {
  const refill = getRefill(pillData, today);
  if (refill === null || refill.alertDate === null) return [];
  const fireAt = getInstant(refill.alertDate, REFILL_TIME, timeZone);
  return [{ ...wording.refill, id: `refill:${refill.packId}`, kind: 'refill', fireAt, dose: null }];
}

/** Fires on the last day that the plan covers in full. Each day's plan postpones it. */
function planScheduleExpiry(today: CalendarDate, timeZone: string): LocalNotification {
  return {
    ...SCHEDULE_EXPIRY_MESSAGE,
    id: `scheduleExpiry:${today}`,
    kind: 'scheduleExpiry',
    fireAt: getInstant(addDays(today, PLANNED_DAY_COUNT - 1), SCHEDULE_EXPIRY_TIME, timeZone),
    dose: null,
  };
}

function sortByFireAt(notifications: LocalNotification[]): LocalNotification[] {
  return [...notifications].sort((first, second) => first.fireAt - second.fireAt);
}

/** Returns the notifications that should exist at `now`. */
export function planNotifications(
  pillData: PillData,
  { snoozes, isDiscreet, isForeground }: PlanOptions,
  now: number,
  timeZone: string,
): NotificationPlan {
  const today = getLocalDate(now, timeZone);
  if (getCurrentPack(pillData, today) === null) return EMPTY_PLAN;

  const wording = getWording(isDiscreet);
  const planEnd = now + PLANNED_DAY_COUNT * DAY_MS;
  const doses = listScheduledDoses(pillData, {
    startDate: addDays(today, -PAST_DAY_COUNT),
    endDate: addDays(today, PLANNED_DAY_COUNT + NEARBY_DAY_COUNT),
  }).filter(isAwaitingMark);

  function limitUpcoming(notifications: LocalNotification[], limit: number): LocalNotification[] {
    const upcoming = notifications.filter(({ fireAt }) => fireAt > now && fireAt <= planEnd);
    const due = notifications.filter(({ fireAt }) => fireAt <= now);
    return [...due, ...sortByFireAt(upcoming).slice(0, limit)];
  }

  const reminders = doses.flatMap((dose) => [
    ...planEarlyReminder(dose, wording),
    ...planReminders(dose, wording),
  ]);
  const snoozedReminders = doses.flatMap((dose) => planSnooze(dose, snoozes, wording));
  const missedAlerts = doses.flatMap((dose) => planMissedAlert(dose, now, wording));
  const notifications = sortByFireAt([
    ...[
      ...limitUpcoming(reminders, MAX_UPCOMING_REMINDERS),
      ...limitUpcoming(snoozedReminders, MAX_UPCOMING_SNOOZES),
    ].filter(({ fireAt }) => !isReminderExpired(fireAt, now)),
    ...limitUpcoming(missedAlerts, MAX_UPCOMING_MISSED_ALERTS),
    ...(isForeground ? [] : doses.flatMap((dose) => planTakeNowAlert(dose, now, wording))),
    ...planRefillAlert(pillData, today, timeZone, wording),
    planScheduleExpiry(today, timeZone),
  ]);

  return {
    upcoming: notifications.filter(({ fireAt }) => fireAt > now),
    due: notifications.filter(({ fireAt }) => fireAt <= now),
  };
}
