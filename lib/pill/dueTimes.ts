import { listDates, addDays, type CalendarDate } from '@/lib/dates/calendarDate';
import { DAY_MS, HOUR_MS } from '@/lib/dates/durations';
import { getInstant } from '@/lib/dates/timeZone';
import type { GuidanceTable } from '@/lib/guidance/tableSchema';
import type { PackFields, ScheduleSegment } from '@/lib/records/types';

import { ON_TIME_WINDOW_MS } from './doseStatus';
import { getMissThresholdMs } from './regimen';

/** Keeps doses in order when the time moves earlier by about a day, as across the date line. */
const MIN_DOSE_INTERVAL_MS = HOUR_MS;

export interface DueTime {
  date: CalendarDate;
  timeZone: string;
  targetAt: number;
  dueAt: number;
  missedAt: number;
  displacedAt: number | null;
}

export type Target = Pick<ScheduleSegment, 'reminderTime' | 'timeZone'>;

export function isSameTarget(first: Target, second: Target): boolean {
  return first.reminderTime === second.reminderTime && first.timeZone === second.timeZone;
}

export function getSegment(segments: ScheduleSegment[], dayIndex: number): ScheduleSegment {
  const segment =
    segments.findLast(({ firstDayIndex }) => firstDayIndex <= dayIndex) ?? segments[0];
  if (segment === undefined) throw new RangeError('segments must not be empty');
  return segment;
}

export function getLatestSegment(pack: PackFields): ScheduleSegment {
  return getSegment(pack.scheduleSegments, Infinity);
}

/** Returns the time of a change that came before `dueAt` but after the new time on `date`. */
function findDisplacedAt(
  laterSegments: ScheduleSegment[],
  date: CalendarDate,
  dueAt: number,
): number | null {
  for (const segment of laterSegments) {
    if (segment.changedAt === null) continue;
    const changedAt = Date.parse(segment.changedAt);
    if (
      changedAt < dueAt &&
      getInstant(date, segment.reminderTime, segment.timeZone) <= changedAt
    ) {
      return changedAt;
    }
  }
  return null;
}

/** `dayCount` may exceed the pack's length; those days match the packs projected from it. */
export function listDueTimes(
  pack: PackFields,
  dayCount: number,
  guidanceTable: GuidanceTable,
): DueTime[] {
  const { startDate, scheduleSegments } = pack;
  const thresholdMs = getMissThresholdMs(pack.pillType, guidanceTable);
  const maxIntervalMs = DAY_MS + thresholdMs - ON_TIME_WINDOW_MS;
  const dates = listDates({ startDate, endDate: addDays(startDate, dayCount - 1) });
  let previousDueAt = pack.previousDueAt === null ? null : Date.parse(pack.previousDueAt);

  return dates.map((date, dayIndex) => {
    const { reminderTime, timeZone } = getSegment(scheduleSegments, dayIndex);
    const targetAt = getInstant(date, reminderTime, timeZone);
    previousDueAt ??= targetAt - DAY_MS;
    const dueAt = Math.min(
      Math.max(targetAt, previousDueAt + MIN_DOSE_INTERVAL_MS),
      previousDueAt + maxIntervalMs,
    );
    const missedAt = Math.min(dueAt, previousDueAt + DAY_MS) + thresholdMs;
    const laterSegments = scheduleSegments.filter(({ firstDayIndex }) => firstDayIndex > dayIndex);
    const displacedAt = findDisplacedAt(laterSegments, date, dueAt);
    previousDueAt = dueAt;
    return { date, timeZone, targetAt, dueAt, missedAt, displacedAt };
  });
}
