import { addDays, type CalendarDate, type DateRange } from '@/lib/dates/calendarDate';

import { filterCountedLengths, listCountedCycles, listRecentCycles } from './cycles';
import type { Period } from './periods';
import { getMean, getSampleStandardDeviation } from './statistics';

export const DEFAULT_CYCLE_LENGTH = 28;
export const MIN_CYCLE_COUNT = 2;
const DEFAULT_PERIOD_LENGTH = 5;
const MIN_MARGIN_DAYS = 2;
const MARGIN_STANDARD_DEVIATIONS = 1.5;
const MAX_REGULAR_SPREAD_DAYS = 9;

export interface PeriodPrediction {
  lastPeriodStartDate: CalendarDate;
  startDate: CalendarDate;
  /** The dates on which the period may start. */
  startRange: DateRange;
  cycleLength: number;
  periodLength: number;
  /** Below `MIN_CYCLE_COUNT`, `cycleLength` is the fallback length. */
  countedCycleCount: number;
  /** The counted cycles differ by more than 9 days. */
  isIrregular: boolean;
}

/** Returns the mean in whole days. */
export function getAverageLength(lengths: number[]): number {
  return Math.round(getMean(lengths));
}

/** `cycleLengths` is oldest first. */
export function estimateCycleLength(cycleLengths: number[], fallbackLength: number): number {
  const countedLengths = filterCountedLengths(cycleLengths);
  if (countedLengths.length < MIN_CYCLE_COUNT) return fallbackLength;
  return getAverageLength(countedLengths);
}

function getStartRange(
  startDate: CalendarDate,
  cycleLengths: number[],
  lastPeriod: Period,
): DateRange {
  const deviationDays = MARGIN_STANDARD_DEVIATIONS * getSampleStandardDeviation(cycleLengths);
  const marginDays = Math.max(MIN_MARGIN_DAYS, Math.round(deviationDays));
  const earliestDate = addDays(startDate, -marginDays);
  return {
    // A margin can exceed the cycle length, and the next period cannot precede the last one.
    startDate:
      earliestDate > lastPeriod.startDate ? earliestDate : addDays(lastPeriod.startDate, 1),
    endDate: addDays(startDate, marginDays),
  };
}

/** Returns null when `periods` is empty. Reads only the recent periods. */
export function predictNextPeriod(
  periods: Period[],
  fallbackLength: number,
): PeriodPrediction | null {
  const lastPeriod = periods.at(-1);
  if (lastPeriod === undefined) return null;

  const recentLengths = listRecentCycles(periods).map((cycle) => cycle.length);
  const cycleLength = estimateCycleLength(recentLengths, fallbackLength);
  const startDate = addDays(lastPeriod.startDate, cycleLength);

  const countedCycles = listCountedCycles(periods);
  const lengths = countedCycles.map((cycle) => cycle.length);
  const bleedingDayCounts = countedCycles.map((cycle) => cycle.bleedingDayCount);
  return {
    lastPeriodStartDate: lastPeriod.startDate,
    startDate,
    startRange: getStartRange(startDate, lengths, lastPeriod),
    cycleLength,
    periodLength:
      countedCycles.length === 0 ? DEFAULT_PERIOD_LENGTH : getAverageLength(bleedingDayCounts),
    countedCycleCount: countedCycles.length,
    isIrregular: Math.max(...lengths) - Math.min(...lengths) > MAX_REGULAR_SPREAD_DAYS,
  };
}
