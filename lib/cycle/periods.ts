import { getDaysBetween, type CalendarDate } from '@/lib/dates/calendarDate';
import type { Flow } from '@/lib/records/types';

const MIN_FLOW_FREE_DAYS = 2;
/** Bleeding up to this many days after a period's start belongs to that period. */
const SAME_PERIOD_MAX_DAYS = 10;

export interface Period {
  startDate: CalendarDate;
  /** The last bleeding day. */
  endDate: CalendarDate;
  bleedingDayCount: number;
}

/** Spotting and unlogged days are flow-free. */
export function isBleeding(flow: Flow | null | undefined): boolean {
  return flow === 'light' || flow === 'medium' || flow === 'heavy';
}

function isNewPeriod(previousPeriod: Period, bleedingDate: CalendarDate): boolean {
  const flowFreeDayCount = getDaysBetween(previousPeriod.endDate, bleedingDate) - 1;
  return (
    flowFreeDayCount >= MIN_FLOW_FREE_DAYS &&
    getDaysBetween(previousPeriod.startDate, bleedingDate) > SAME_PERIOD_MAX_DAYS
  );
}

/** `bleedingDates` must be ascending and later than every date in `earlierPeriods`. */
export function extendPeriods(earlierPeriods: Period[], bleedingDates: CalendarDate[]): Period[] {
  const periods = earlierPeriods.slice();
  for (const date of bleedingDates) {
    const lastPeriod = periods.at(-1);
    if (lastPeriod === undefined || isNewPeriod(lastPeriod, date)) {
      periods.push({ startDate: date, endDate: date, bleedingDayCount: 1 });
    } else {
      const bleedingDayCount = lastPeriod.bleedingDayCount + 1;
      periods[periods.length - 1] = { ...lastPeriod, endDate: date, bleedingDayCount };
    }
  }
  return periods;
}

/** Returns the periods oldest first. */
export function findPeriods(flowByDate: Record<string, Flow>): Period[] {
  const bleedingDates = Object.keys(flowByDate).filter((date) => isBleeding(flowByDate[date]));
  return extendPeriods([], bleedingDates.sort());
}

/** Returns ascending `YYYY-MM-DD` dates. */
export function findPeriodStarts(flowByDate: Record<string, Flow>): string[] {
  return findPeriods(flowByDate).map((period) => period.startDate);
}

/** A period's start is day 1. Returns null when no period starts on or before `date`. */
export function getCycleDay(periods: Period[], date: CalendarDate): number | null {
  const period = periods.findLast(({ startDate }) => startDate <= date);
  return period === undefined ? null : getDaysBetween(period.startDate, date) + 1;
}
