import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';

import { findDoseOnDate, hasMarkedDose } from './scheduledDoses';
import type { PillData, ScheduledPack } from './types';

/** Today, unless the user has already taken an active pill for today. */
export function getDefaultStartDate(pillData: PillData, today: CalendarDate): CalendarDate {
  const dose = findDoseOnDate(pillData, today);
  return dose?.isActive && dose.takenAt !== null ? addDays(today, 1) : today;
}

/** A pack that has yet to start, or a following pack without a mark, is still unopened. */
export function getPacksOnHandAfter(
  pillData: PillData,
  pack: ScheduledPack,
  today: CalendarDate,
): number {
  const isUnusedFollower =
    pack.previousPackId !== null &&
    pack.trackingStartDate === null &&
    !hasMarkedDose(pillData, pack);
  const isUnopened = pack.startDate > today || isUnusedFollower;
  return Math.max(0, pack.packsOnHand - (isUnopened ? 0 : 1));
}
