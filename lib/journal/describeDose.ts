import { getLocalDate } from '@/lib/dates/timeZone';
import type { Formatters } from '@/lib/format/createFormatters';
import { getDoseStatus } from '@/lib/pill/doseStatus';
import type { ScheduledDose } from '@/lib/pill/types';

export interface DoseDescription {
  status: 'taken' | 'late' | 'missed';
  /** Follows the word "Pill", as in "taken late, 11:40 PM". */
  text: string;
}

function formatTakenAt(takenAt: number, dose: ScheduledDose, formatters: Formatters): string {
  return getLocalDate(takenAt, dose.timeZone) === dose.date
    ? formatters.formatInstantTime(takenAt, dose.timeZone)
    : formatters.formatInstant(takenAt, dose.timeZone);
}

/** Returns null for a dose without an outcome: pending, a break day, or before tracking began. */
export function describeDose(
  dose: ScheduledDose,
  now: number,
  formatters: Formatters,
): DoseDescription | null {
  const status = getDoseStatus(dose, now);
  if (status === 'pending' || status === 'placebo' || !dose.isTracked) return null;
  if (dose.takenAt === null) return { status, text: 'missed' };
  const prefix = { taken: 'taken', late: 'taken late,', missed: 'missed, taken' }[status];
  return { status, text: `${prefix} ${formatTakenAt(dose.takenAt, dose, formatters)}` };
}
