import { getDaysBetween, type CalendarDate } from '@/lib/dates/calendarDate';

import type { Period } from './periods';
import { getLowerMedian } from './statistics';

export const MAX_CYCLE_LENGTH = 120;
const RECENT_CYCLE_COUNT = 6;
const OUTLIER_MEDIAN_RATIO = 1.75;

/** The days from one period's start up to the day before the next. */
export interface Cycle {
  startDate: CalendarDate;
  length: number;
  bleedingDayCount: number;
}

/**
 * A cycle's part in the length estimate. `too_long` is over `MAX_CYCLE_LENGTH`, `outlier` probably
 * spans an unlogged period, and `older` precedes the recent cycles.
 */
export type CycleUsage = 'counted' | 'too_long' | 'outlier' | 'older';

export interface CycleHistoryItem extends Cycle {
  usage: CycleUsage;
}

export function isCycleLeftOut({ usage }: CycleHistoryItem): boolean {
  return usage === 'too_long' || usage === 'outlier';
}

function* iterateCyclesNewestFirst(periods: Period[]): Generator<Cycle> {
  for (let index = periods.length - 1; index > 0; index -= 1) {
    const period = periods[index - 1];
    const nextPeriod = periods[index];
    if (period === undefined || nextPeriod === undefined) return;
    const { startDate, bleedingDayCount } = period;
    yield { startDate, length: getDaysBetween(startDate, nextPeriod.startDate), bleedingDayCount };
  }
}

/** Returns the last six completed cycles within `MAX_CYCLE_LENGTH`, oldest first. */
export function listRecentCycles(periods: Period[]): Cycle[] {
  const cycles: Cycle[] = [];
  for (const cycle of iterateCyclesNewestFirst(periods)) {
    if (cycle.length <= MAX_CYCLE_LENGTH) cycles.unshift(cycle);
    if (cycles.length === RECENT_CYCLE_COUNT) break;
  }
  return cycles;
}

/** Returns the lengths that the estimate averages. `cycleLengths` is oldest first. */
export function filterCountedLengths(cycleLengths: number[]): number[] {
  const recentLengths = cycleLengths
    .filter((length) => length <= MAX_CYCLE_LENGTH)
    .slice(-RECENT_CYCLE_COUNT);
  const outlierThreshold = OUTLIER_MEDIAN_RATIO * getLowerMedian(recentLengths);
  const typicalLengths = recentLengths.filter((length) => length <= outlierThreshold);
  return typicalLengths.length > recentLengths.length / 2 ? typicalLengths : recentLengths;
}

/** Returns the recent cycles without their outliers, oldest first. */
export function listCountedCycles(periods: Period[]): Cycle[] {
  const recentCycles = listRecentCycles(periods);
  const countedLengths = filterCountedLengths(recentCycles.map((cycle) => cycle.length));
  return recentCycles.filter((cycle) => countedLengths.includes(cycle.length));
}

/** Returns every completed cycle, newest first. The last period's cycle is still in progress. */
export function listCycleHistory(periods: Period[]): CycleHistoryItem[] {
  const recentStartDates = listRecentCycles(periods).map((cycle) => cycle.startDate);
  const countedStartDates = listCountedCycles(periods).map((cycle) => cycle.startDate);

  function getUsage({ startDate, length }: Cycle): CycleUsage {
    if (length > MAX_CYCLE_LENGTH) return 'too_long';
    if (countedStartDates.includes(startDate)) return 'counted';
    return recentStartDates.includes(startDate) ? 'outlier' : 'older';
  }

  return Array.from(iterateCyclesNewestFirst(periods), (cycle) => ({
    ...cycle,
    usage: getUsage(cycle),
  }));
}
