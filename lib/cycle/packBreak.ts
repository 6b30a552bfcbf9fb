import { addDays, type CalendarDate, type DateRange } from '@/lib/dates/calendarDate';
import { findPackOnDate, getCurrentPack } from '@/lib/pill/scheduledPacks';
import type { PillData, ScheduledPack } from '@/lib/pill/types';

/** Returns null when the regimen has no break or the pack was cut short before it. */
function getBreakRange(pack: ScheduledPack | null): DateRange | null {
  if (pack === null || pack.dayCount <= pack.pillType.activeDays) return null;
  return { startDate: addDays(pack.startDate, pack.pillType.activeDays), endDate: pack.lastDate };
}

/** Returns the current pack's break or, when that one is skipped, the next pack's. */
export function findNextPackBreak(pillData: PillData, today: CalendarDate): DateRange | null {
  const pack = getCurrentPack(pillData, today);
  if (pack === null) return null;
  return getBreakRange(pack) ?? getBreakRange(findPackOnDate(pillData, addDays(pack.lastDate, 1)));
}
