import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';

import { projectNextPack } from './projectNextPack';
import { getTabletCount } from './regimen';
import { getLatestPack } from './scheduledPacks';
import type { PillData } from './types';

export const MAX_PACKS_ON_HAND = 99;
export const MAX_REFILL_ALERT_DAYS = 60;

export interface Refill {
  /** The final pack on hand. Its id stays the same from projection to record. */
  packId: string;
  lastPillDate: CalendarDate;
  /** Null when the refill alert is off. */
  alertDate: CalendarDate | null;
}

/** Returns null on no pill. With 0 packs on hand, the current pack is the final one. */
export function getRefill(pillData: PillData, today: CalendarDate): Refill | null {
  let finalPack = getLatestPack(pillData, today);
  if (finalPack === null) return null;
  while (finalPack.packsOnHand > 1) finalPack = projectNextPack(finalPack, pillData.guidanceTable);

  const { id, startDate, dayCount, pillType, refillAlertDaysBefore } = finalPack;
  const lastPillDate = addDays(startDate, Math.min(dayCount, getTabletCount(pillType)) - 1);
  return {
    packId: id,
    lastPillDate,
    alertDate: refillAlertDaysBefore === 0 ? null : addDays(lastPillDate, -refillAlertDaysBefore),
  };
}
