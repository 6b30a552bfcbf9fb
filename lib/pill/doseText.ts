import { getDaysBetween } from '@/lib/dates/calendarDate';
import { getLocalDate } from '@/lib/dates/timeZone';
import type { Formatters } from '@/lib/format/createFormatters';

import { getDoseStatus } from './doseStatus';
import { BREAK_DAY_LABELS } from './regimen';
import type { DoseStatus, ScheduledDose } from './types';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

const STATUS_LABELS: Record<Exclude<DoseStatus, 'placebo'>, string> = {
  pending: 'Not taken yet',
  taken: 'Taken',
  late: 'Taken late',
  missed: 'Missed',
};

/** "yesterday", "today" or "tomorrow" on the device's calendar, else null. */
export function getRelativeDayName(instant: number, now: number, timeZone: string): string | null {
  const dayOffset = getDaysBetween(getLocalDate(now, timeZone), getLocalDate(instant, timeZone));
  return RELATIVE_DAY_NAMES[dayOffset] ?? null;
}

/** "today", or "Tue, Jan 12". */
export function formatDay(
  instant: number,
  now: number,
  timeZone: string,
  { formatDate }: Formatters,
): string {
  return (
    getRelativeDayName(instant, now, timeZone) ??
    formatDate(getLocalDate(instant, timeZone), 'medium')
  );
}

/** "today’s pill", or "the pill for Tue, Jan 12". */
export function formatDoseName(
  dose: ScheduledDose,
  now: number,
  timeZone: string,
  formatters: Formatters,
): string {
  const dayName = getRelativeDayName(dose.dueAt, now, timeZone);
  return dayName === null
    ? `the pill for ${formatDay(dose.dueAt, now, timeZone, formatters)}`
    : `${dayName}’s pill`;
}

/** "Pill 12", or "Day 24" on a pill-free day. */
export function formatDoseTitle(dose: ScheduledDose): string {
  return `${dose.hasTablet ? 'Pill' : 'Day'} ${dose.dayIndex + 1}`;
}

/** A break day is labeled by its pack's `breakType`. */
export function getDoseStatusLabel(dose: ScheduledDose, now: number): string {
  const status = getDoseStatus(dose, now);
  return status === 'placebo'
    ? BREAK_DAY_LABELS[dose.pack.pillType.breakType]
    : STATUS_LABELS[status];
}
