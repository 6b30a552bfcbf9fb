import {
  addDays,
  getDaysBetween,
  type CalendarDate,
  type DateRange,
} from '@/lib/dates/calendarDate';
import { formatCount, formatNumber } from '@/lib/format/text';

/** `recent` and `all` end today, so they follow the clock. */
export type RangeSelection =
  { kind: 'recent'; dayCount: number } | { kind: 'all' } | { kind: 'custom'; range: DateRange };

export const RANGE_PRESETS: RangeSelection[] = [
  ...[7, 30, 90, 180, 365].map((dayCount) => ({ kind: 'recent', dayCount }) as const),
  { kind: 'all' },
];
export const DEFAULT_RANGE_SELECTION: RangeSelection = { kind: 'recent', dayCount: 30 };

export function getSelectionLabel(selection: RangeSelection): string {
  if (selection.kind !== 'recent') return selection.kind === 'all' ? 'All time' : 'Custom';
  return selection.dayCount === 365 ? '1 year' : formatCount(selection.dayCount, 'day');
}

/** `firstDate` is the date of the oldest record, or null when there is none. */
export function resolveRange(
  selection: RangeSelection,
  today: CalendarDate,
  firstDate: CalendarDate | null,
): DateRange {
  switch (selection.kind) {
    case 'recent':
      return { startDate: addDays(today, 1 - selection.dayCount), endDate: today };
    case 'all':
      return {
        startDate: firstDate !== null && firstDate < today ? firstDate : today,
        endDate: today,
      };
    case 'custom':
      return selection.range;
  }
}

export function getDayCount({ startDate, endDate }: DateRange): number {
  return getDaysBetween(startDate, endDate) + 1;
}

/** Returns the range of the same length that ends the day before `range`. */
export function getPreviousRange(range: DateRange): DateRange {
  return {
    startDate: addDays(range.startDate, -getDayCount(range)),
    endDate: addDays(range.startDate, -1),
  };
}

/** 28 of 30 days logged */
export function formatLoggedDays(loggedDayCount: number, range: DateRange): string {
  return `${formatNumber(loggedDayCount)} of ${formatCount(getDayCount(range), 'day')} logged`;
}
