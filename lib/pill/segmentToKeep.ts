import { getInstant, getLocalDate } from '@/lib/dates/timeZone';
import type { PackFields, ScheduleSegment } from '@/lib/records/types';

import { getLatestSegment, getSegment, isSameTarget } from './dueTimes';
import { findDoseOnDate } from './scheduledDoses';
import type { PillData } from './types';

/**
 * Returns the current schedule as a new pack's first segment when the pack's own first time has
 * passed, else null. Its own time then applies as an edit, so that today's dose keeps its `dueAt`.
 */
export function findSegmentToKeep(
  pillData: PillData,
  fields: PackFields,
  now: number,
  timeZone: string,
): ScheduleSegment | null {
  const newSegment = getLatestSegment(fields);
  const dose = findDoseOnDate(pillData, getLocalDate(now, timeZone));
  const firstTargetAt = getInstant(fields.startDate, newSegment.reminderTime, newSegment.timeZone);
  if (dose === null || firstTargetAt > now) return null;
  const segment = getSegment(dose.pack.scheduleSegments, dose.dayIndex);
  return isSameTarget(segment, newSegment)
    ? null
    : { ...segment, firstDayIndex: 0, changedAt: null };
}
