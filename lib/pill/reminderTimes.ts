import type { ClockTime } from '@/lib/dates/calendarDate';
import { DAY_MS } from '@/lib/dates/durations';

import type { ScheduledDose } from './types';

export const MAX_REMINDER_COUNT = 3;

function toMsAfterMidnight(time: ClockTime): number {
  return Date.parse(`1970-01-01T${time}:00Z`);
}

export function addToClockTime(time: ClockTime, durationMs: number): ClockTime {
  return new Date(toMsAfterMidnight(time) + durationMs).toISOString().slice(11, 16);
}

/** Later reminder times follow the first, across midnight too. */
export function getReminderOffsetMs(firstTime: ClockTime, time: ClockTime): number {
  return (toMsAfterMidnight(time) - toMsAfterMidnight(firstTime) + DAY_MS) % DAY_MS;
}

/** Keeps the first time first, and orders the others by how long after it they come. */
export function sortReminderTimes(times: ClockTime[]): ClockTime[] {
  const [firstTime] = times;
  if (firstTime === undefined) return [];
  return [...new Set(times)].sort(
    (first, second) =>
      getReminderOffsetMs(firstTime, first) - getReminderOffsetMs(firstTime, second),
  );
}

export function listReminderOffsetsMs(times: ClockTime[]): number[] {
  return times.map((time) => getReminderOffsetMs(times[0] ?? time, time));
}

/** Returns the dose's 1 to 3 reminder instants by `reminderIndex`. The first is its `dueAt`. */
export function listReminderInstants(dose: ScheduledDose): number[] {
  return listReminderOffsetsMs(dose.pack.reminderTimes).map((offsetMs) => dose.dueAt + offsetMs);
}
