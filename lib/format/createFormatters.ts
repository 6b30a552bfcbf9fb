import type { CalendarDate, ClockTime, DateRange } from '@/lib/dates/calendarDate';
import { getLocalDate, getLocalTime } from '@/lib/dates/timeZone';

export interface LocaleSettings {
  /** ISO 3166 code such as `US`. */
  regionCode: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

const DATE_STYLES = {
  /** Tuesday, January 12 */
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Tuesday, January 12, 2027 */
  fullWithYear: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  /** Tue, Jan 12 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Jan 12 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 12, 2027 */
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Jan */
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  formatDate(date: CalendarDate, style: DateStyle): string;
  formatDateRange(range: DateRange, style?: DateStyle): string;
  formatTime(time: ClockTime): string;
  formatInstantTime(instant: number, timeZone: string): string;
  /** Jan 12, 9:00 PM */
  formatInstant(instant: number, timeZone: string): string;
}

/** Words are English; their order and the 12 or 24 hour clock follow the device. */
export function createFormatters({ regionCode, uses24HourClock }: LocaleSettings): Formatters {
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatDate(date: CalendarDate, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(`en-${regionCode}`, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    return dateFormats[style].format(new Date(date));
  }

  function formatDateRange({ startDate, endDate }: DateRange, style: DateStyle = 'short'): string {
    const start = formatDate(startDate, style);
    return startDate === endDate ? start : `${start} to ${formatDate(endDate, style)}`;
  }

  function formatTime(time: ClockTime): string {
    if (uses24HourClock) return time;
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
  }

  function formatInstantTime(instant: number, timeZone: string): string {
    return formatTime(getLocalTime(instant, timeZone));
  }

  function formatInstant(instant: number, timeZone: string): string {
    const date = formatDate(getLocalDate(instant, timeZone), 'short');
    return `${date}, ${formatInstantTime(instant, timeZone)}`;
  }

  return { formatDate, formatDateRange, formatTime, formatInstantTime, formatInstant };
}
