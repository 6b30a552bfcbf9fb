import { DAY_MS, MINUTE_MS } from '@/lib/dates/durations';
import { listReminderInstants } from '@/lib/pill/reminderTimes';
import { getTakeAt, isNeededEarly } from '@/lib/pill/takeBy';
import type { ScheduledDose } from '@/lib/pill/types';

import { getReminderMessage, type Wording } from './messages';
import type { DoseReference, LocalNotification, Snooze } from './types';

// Each function takes doses that await a mark, so marking a dose removes all of its notifications.

/** An older reminder is dismissed, so that its Taken action is not mistaken for today's. */
const REMINDER_LIFETIME_MS = DAY_MS;
/** A dose is missed after its threshold, not at it. */
const MISSED_ALERT_DELAY_MS = MINUTE_MS;

export function isSameDose(first: DoseReference, second: DoseReference): boolean {
  return first.packId === second.packId && first.dayIndex === second.dayIndex;
}

function toDoseReference({ packId, dayIndex }: DoseReference): DoseReference {
  return { packId, dayIndex };
}

export function isReminderExpired(fireAt: number, now: number): boolean {
  return fireAt <= now - REMINDER_LIFETIME_MS;
}

function isMissedAt(dose: ScheduledDose, instant: number): boolean {
  return dose.isActive && instant > dose.takeBy;
}

function getReminderTitle(dose: ScheduledDose, reminderIndex: number, wording: Wording): string {
  if (reminderIndex > 0) return wording.repeatReminderTitle;
  return dose.dayIndex === 0 ? wording.newPackReminderTitle : wording.reminderTitle;
}

export function planReminders(dose: ScheduledDose, wording: Wording): LocalNotification[] {
  if (dose.displacedAt !== null) return [];
  return listReminderInstants(dose).map((fireAt, reminderIndex) => ({
    id: `reminder:${dose.id}:${reminderIndex}`,
    kind: 'reminder',
    fireAt,
    title: getReminderTitle(dose, reminderIndex, wording),
    text: isMissedAt(dose, fireAt)
      ? wording.overdueReminderText
      : getReminderMessage(dose.date, reminderIndex),
    dose: toDoseReference(dose),
  }));
}

export function planEarlyReminder(dose: ScheduledDose, wording: Wording): LocalNotification[] {
  if (!isNeededEarly(dose)) return [];
  return [
    {
      ...wording.earlyReminder,
      id: `reminder:${dose.id}:early`,
      kind: 'reminder',
      fireAt: getTakeAt(dose),
      dose: toDoseReference(dose),
    },
  ];
}

export function planSnooze(
  dose: ScheduledDose,
  snoozes: Snooze[],
  wording: Wording,
): LocalNotification[] {
  return snoozes
    .filter((snooze) => isSameDose(snooze, dose))
    .map(({ snoozedUntil }) => ({
      id: `snooze:${dose.id}`,
      kind: 'snooze',
      fireAt: snoozedUntil,
      title: wording.snooze.title,
      text: isMissedAt(dose, snoozedUntil) ? wording.overdueReminderText : wording.snooze.text,
      dose: toDoseReference(dose),
    }));
}

export function planTakeNowAlert(
  dose: ScheduledDose,
  now: number,
  wording: Wording,
): LocalNotification[] {
  if (dose.displacedAt === null || now > dose.missedAt) return [];
  return [
    {
      ...wording.takeNow,
      id: `takeNow:${dose.id}`,
      kind: 'takeNow',
      fireAt: dose.displacedAt,
      dose: toDoseReference(dose),
    },
  ];
}

/** The alert has no Taken action, because the user must read the guidance first. */
export function planMissedAlert(
  dose: ScheduledDose,
  now: number,
  wording: Wording,
): LocalNotification[] {
  if (!dose.isActive) return [];
  // An early mark can arrive from the case or another device after the `takeBy` that it sets.
  const deadline = dose.takeBy + MISSED_ALERT_DELAY_MS > now ? dose.takeBy : dose.missedAt;
  return [
    {
      ...wording.missedPill,
      id: `missedPill:${dose.id}`,
      kind: 'missedPill',
      fireAt: deadline + MISSED_ALERT_DELAY_MS,
      dose: null,
    },
  ];
}
