import type { CalendarDate, DateRange } from '@/lib/dates/calendarDate';

import type { Formatters } from './createFormatters';

export function isSameYear(firstDate: CalendarDate, secondDate: CalendarDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

/** Omits the year when `date` is in the year of `contextDate`. */
export function formatShortDate(
  date: CalendarDate,
  contextDate: CalendarDate,
  { formatDate }: Formatters,
): string {
  return formatDate(date, isSameYear(date, contextDate) ? 'short' : 'shortWithYear');
}

/** Dec 3 to Dec 29, 2026 */
export function formatShortRange(
  { startDate, endDate }: DateRange,
  today: CalendarDate,
  formatters: Formatters,
): string {
  const end = formatShortDate(endDate, today, formatters);
  return startDate === endDate
    ? end
    : `${formatShortDate(startDate, endDate, formatters)} to ${end}`;
}
