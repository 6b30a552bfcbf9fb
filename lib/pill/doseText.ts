import { getDoseStatus } from './doseStatus';
import { BREAK_DAY_LABELS } from './regimen';
import type { DoseStatus, ScheduledDose } from './types';

const STATUS_LABELS: Record<Exclude<DoseStatus, 'placebo'>, string> = {
  pending: 'Not taken yet',
  taken: 'Taken',
  late: 'Taken late',
  missed: 'Missed',
};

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
