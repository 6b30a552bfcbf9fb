import { DAY_MS, HOUR_MS } from '@/lib/dates/durations';

import type { ScheduledDose } from './types';

/** The time left before `takeBy` when the user is asked to take a pill ahead of its `dueAt`. */
const TAKE_BY_MARGIN_MS = HOUR_MS;

/** `previousTakenAt` belongs to the active pill of the day before, and is null without one. */
export function getTakeBy(
  missedAt: number,
  previousTakenAt: number | null,
  thresholdMs: number,
): number {
  return Math.min(missedAt, (previousTakenAt ?? Infinity) + DAY_MS + thresholdMs);
}

/** Returns when to take the pill: its `dueAt`, unless that is too long after the previous pill. */
export function getTakeAt({ dueAt, takeBy }: Pick<ScheduledDose, 'dueAt' | 'takeBy'>): number {
  return Math.min(dueAt, takeBy - TAKE_BY_MARGIN_MS);
}

export function isNeededEarly(dose: ScheduledDose): boolean {
  return getTakeAt(dose) < dose.dueAt;
}
