import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';

import { hasMarkedDose } from './scheduledDoses';
import { findPackOnDate, getCurrentPack } from './scheduledPacks';
import type { PillData } from './types';

/** True when neither the current pack nor the whole pack that it follows has a mark. */
export function isPillUseInDoubt(pillData: PillData, today: CalendarDate): boolean {
  const pack = getCurrentPack(pillData, today);
  const previousPack = pack && findPackOnDate(pillData, addDays(pack.startDate, -1));
  return (
    pack !== null &&
    previousPack !== null &&
    previousPack.startedAt === pack.startedAt &&
    previousPack.trackingStartDate === null &&
    !hasMarkedDose(pillData, previousPack) &&
    !hasMarkedDose(pillData, pack)
  );
}
