import { DAY_MS } from '@/lib/dates/durations';

import type { ScheduledDose } from './types';

/** A pill displaced across the date line is taken up to two days before its `dueAt`. */
export function getEarliestTakenAt(dose: ScheduledDose): number {
  return Math.min(dose.dueAt - DAY_MS, dose.displacedAt ?? Infinity);
}

/** Returns the message for a time that the user entered, or null if it is valid. */
export function getTakenAtError(dose: ScheduledDose, takenAt: number, now: number): string | null {
  if (takenAt > now) return 'That time hasn’t come yet. Choose an earlier one.';
  if (takenAt < getEarliestTakenAt(dose)) return 'That’s more than a day before this pill was due.';
  return null;
}
