import { isBleeding } from '@/lib/cycle/periods';
import { getMean } from '@/lib/cycle/statistics';
import {
  addDays,
  getMonth,
  getMonthRange,
  type CalendarDate,
  type DateRange,
} from '@/lib/dates/calendarDate';
import type { Entry } from '@/lib/records/types';

import { getMoodScore } from './dayRating';
import { getDayCount } from './rangeSelection';

export type BucketUnit = 'day' | 'week' | 'month' | 'year';

export interface MoodBucket {
  range: DateRange;
  /** The mean over the days with a mood, or null when there is none. */
  score: number | null;
  hasBleeding: boolean;
}

export interface MoodSeries {
  unit: BucketUnit;
  /** Oldest first, covering the whole range. */
  buckets: MoodBucket[];
  /** The largest absolute score, and at least 1. */
  maxMagnitude: number;
}

/** The limits keep a chart under about 70 bars, which stay distinct on a 320 dp screen. */
function chooseUnit(dayCount: number): BucketUnit {
  if (dayCount <= 62) return 'day';
  if (dayCount <= 366) return 'week';
  return dayCount <= 6 * 365 ? 'month' : 'year';
}

/** Weeks count back from the end of the range, so that the latest one is complete. */
function getBucketStartDate(endDate: CalendarDate, unit: BucketUnit): CalendarDate {
  switch (unit) {
    case 'day':
      return endDate;
    case 'week':
      return addDays(endDate, -6);
    case 'month':
      return getMonthRange(getMonth(endDate)).startDate;
    case 'year':
      return `${endDate.slice(0, 4)}-01-01`;
  }
}

function createBucket(range: DateRange, entries: Entry[]): MoodBucket {
  const scores = entries.map(getMoodScore).filter((score) => score !== null);
  return {
    range,
    score: scores.length === 0 ? null : getMean(scores),
    hasBleeding: entries.some((entry) => isBleeding(entry.flow)),
  };
}

/** `entries` must be the entries in `range`, oldest first. */
export function getMoodSeries(entries: Entry[], range: DateRange): MoodSeries {
  const unit = chooseUnit(getDayCount(range));
  const buckets: MoodBucket[] = [];
  const remainingEntries = entries.slice();
  let endDate = range.endDate;
  while (endDate >= range.startDate) {
    const unitStartDate = getBucketStartDate(endDate, unit);
    const startDate = unitStartDate > range.startDate ? unitStartDate : range.startDate;
    const firstIndex = remainingEntries.findLastIndex((entry) => entry.date < startDate) + 1;
    buckets.unshift(createBucket({ startDate, endDate }, remainingEntries.splice(firstIndex)));
    endDate = addDays(startDate, -1);
  }
  const maxMagnitude = Math.max(1, ...buckets.map(({ score }) => Math.abs(score ?? 0)));
  return { unit, buckets, maxMagnitude };
}

/** Null for `day`, where a bar is not an average. */
export const AVERAGE_LABELS: Record<BucketUnit, string | null> = {
  day: null,
  week: 'Weekly average',
  month: 'Monthly average',
  year: 'Yearly average',
};
