import { getDaysBetween, type CalendarDate } from '@/lib/dates/calendarDate';
import { getLocalDate } from '@/lib/dates/timeZone';
import type { Formatters } from '@/lib/format/createFormatters';

import type { ScheduledDose } from './types';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Formats instants on the device's clock, relative to today. */
export interface DoseText {
  isToday(instant: number): boolean;
  /** 9:00 PM */
  formatTime(instant: number): string;
  /** Tue, Jan 12 */
  formatDate(instant: number): string;
  /** "today", or "Tue, Jan 12" beyond yesterday and tomorrow. */
  formatDay(instant: number): string;
  /** today at 9:00 PM */
  formatDayAndTime(instant: number): string;
  /** "today’s pill", or "the pill for Tue, Jan 12". */
  formatDoseName(dose: Pick<ScheduledDose, 'dueAt'>): string;
}

export function createDoseText(
  today: CalendarDate,
  timeZone: string,
  formatters: Formatters,
): DoseText {
  const getDayName = (instant: number): string | undefined =>
    RELATIVE_DAY_NAMES[getDaysBetween(today, getLocalDate(instant, timeZone))];
  const formatTime = (instant: number): string => formatters.formatInstantTime(instant, timeZone);
  const formatDate = (instant: number): string =>
    formatters.formatDate(getLocalDate(instant, timeZone), 'medium');
  const formatDay = (instant: number): string => getDayName(instant) ?? formatDate(instant);

  return {
    isToday: (instant) => getLocalDate(instant, timeZone) === today,
    formatTime,
    formatDate,
    formatDay,
    formatDayAndTime: (instant) => `${formatDay(instant)} at ${formatTime(instant)}`,
    formatDoseName({ dueAt }) {
      const dayName = getDayName(dueAt);
      return dayName === undefined ? `the pill for ${formatDate(dueAt)}` : `${dayName}’s pill`;
    },
  };
}
