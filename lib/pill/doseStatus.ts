import { HOUR_MS } from '@/lib/dates/durations';

import type { DoseStatus, ScheduledDose } from './types';

/** A dose taken no later than this after its `dueAt` is on time. */
export const ON_TIME_WINDOW_MS = 2 * HOUR_MS;

export function getDoseStatus(dose: ScheduledDose, now: number): DoseStatus {
  if (!dose.isActive) return 'placebo';
  if (!dose.isTracked) return 'taken';
  if ((dose.takenAt ?? now) > dose.missedAt) return 'missed';
  if (dose.takenAt === null) return 'pending';
  return dose.takenAt > dose.dueAt + ON_TIME_WINDOW_MS ? 'late' : 'taken';
}

/** True for a tablet, active or not, that the user has yet to mark. */
export function isAwaitingMark(dose: ScheduledDose): boolean {
  return dose.hasTablet && dose.isTracked && dose.takenAt === null;
}
