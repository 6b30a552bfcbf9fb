import type { ClockTime } from '@/lib/dates/calendarDate';
import { DAY_MS, HOUR_MS } from '@/lib/dates/durations';

import { getLatestSegment } from './dueTimes';
import type { ScheduledDose, ScheduledPack } from './types';

export const MAX_REMINDER_COUNT = 3;
export const DEFAULT_REMINDER_TIME = '21:00';

function toMsAfterMidnight(time: ClockTime): number {
  return Date.parse(`1970-01-01T${time}:00Z`);
}

function addToClockTime(time: ClockTime, durationMs: number): ClockTime {
  return new Date(toMsAfterMidnight(time) + durationMs).toISOString().slice(11, 16);
}

/** Later reminder times follow the first, across midnight too. */
function getReminderOffsetMs(firstTime: ClockTime, time: ClockTime): number {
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

function listReminderOffsetsMs(times: ClockTime[]): number[] {
  return sortReminderTimes(times).map((time) => getReminderOffsetMs(times[0] ?? time, time));
}

/** Returns the dose's 1 to 3 reminder instants by `reminderIndex`. The first is its `dueAt`. */
export function listReminderInstants(dose: ScheduledDose): number[] {
  return listReminderOffsetsMs(dose.pack.reminderTimes).map((offsetMs) => dose.dueAt + offsetMs);
}

/** Starts from the schedule's time, which a merge can leave different from `reminderTimes[0]`. */
export function getReminderTimes(pack: ScheduledPack): ClockTime[] {
  const { reminderTime } = getLatestSegment(pack);
  return listReminderOffsetsMs(pack.reminderTimes).map((offsetMs) =>
    addToClockTime(reminderTime, offsetMs),
  );
}

export function listTimesAfterThreshold(times: ClockTime[], thresholdMs: number): ClockTime[] {
  return times.filter((time) => getReminderOffsetMs(times[0] ?? time, time) > thresholdMs);
}

/** Returns the first whole number of hours after the last time that is not yet in `times`. */
export function suggestReminderTime(times: ClockTime[]): ClockTime {
  let time = times.at(-1) ?? DEFAULT_REMINDER_TIME;
  while (times.includes(time)) time = addToClockTime(time, HOUR_MS);
  return time;
}
