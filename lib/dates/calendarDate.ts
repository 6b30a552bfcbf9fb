import { DAY_MS } from './durations';

/** `YYYY-MM-DD`, without a time zone. String comparison orders these chronologically. */
export type CalendarDate = string;
/** `YYYY-MM`. */
export type CalendarMonth = string;
/** `HH:mm`, 24-hour. */
export type ClockTime = string;

/** An inclusive range of dates. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Returns the number of days since 1970-01-01. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

function fromDayNumber(dayNumber: number): CalendarDate {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

export function isCalendarDate(text: string): boolean {
  const dayNumber = /^\d{4}-\d{2}-\d{2}$/.test(text) ? toDayNumber(text) : NaN;
  return !Number.isNaN(dayNumber) && fromDayNumber(dayNumber) === text;
}

export function isClockTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Negative when `endDate` is before `startDate`. */
export function getDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

export function listDates({ startDate, endDate }: DateRange): CalendarDate[] {
  const firstDayNumber = toDayNumber(startDate);
  const length = Math.max(0, toDayNumber(endDate) - firstDayNumber + 1);
  return Array.from({ length }, (_, offset) => fromDayNumber(firstDayNumber + offset));
}

/** 0 is Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

export function getMonthRange(month: CalendarMonth): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}
