import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';
import { DAY_MS, MINUTE_MS } from '@/lib/dates/durations';
import { getLocalDate } from '@/lib/dates/timeZone';

import { listNearbyDoses, NEARBY_DAY_COUNT } from './currentDose';
import { getDoseStatus } from './doseStatus';
import { getMissThresholdMs } from './regimen';
import { findDoseOnDate, hasMarkedDose, listScheduledDoses } from './scheduledDoses';
import { findPackOnDate, getCurrentPack } from './scheduledPacks';
import type { PillData, ScheduledDose } from './types';

/** At an hour a day, this covers an edit of 24 hours together with a trip of 26. */
const MAX_SHIFT_DAY_COUNT = 50;
const EXCEEDED_WARNING_MS = 2 * DAY_MS;

export interface IntervalLimit {
  earlyDose: ScheduledDose;
  /** The latest time for the next pill that keeps the two within `maxIntervalMs`. */
  takeBy: number;
  maxIntervalMs: number;
  /** `exceeded` means that the next pill was taken after `takeBy`. */
  status: 'ahead' | 'overdue' | 'exceeded';
}

/** Returns the pending dose whose time an edit or a zone change put in the past. */
export function findDisplacedDose(
  pillData: PillData,
  now: number,
  timeZone: string,
): ScheduledDose | null {
  return (
    listNearbyDoses(pillData, now, timeZone).find(
      (dose) => dose.displacedAt !== null && getDoseStatus(dose, now) === 'pending',
    ) ?? null
  );
}

function isShiftStep(dose: ScheduledDose): boolean {
  return dose.dueAt < dose.targetAt;
}

/** Returns the doses left in a stepped shift, through the first at the new time, or none. */
export function listShiftSteps(pillData: PillData, now: number, timeZone: string): ScheduledDose[] {
  if (!listNearbyDoses(pillData, now, timeZone).some(isShiftStep)) return [];
  const today = getLocalDate(now, timeZone);
  const doses = listScheduledDoses(pillData, {
    startDate: addDays(today, -NEARBY_DAY_COUNT),
    endDate: addDays(today, MAX_SHIFT_DAY_COUNT),
  }).filter((dose) => dose.takenAt === null && dose.missedAt >= now);
  const firstIndex = doses.findIndex(isShiftStep);
  const lastIndex = doses.findLastIndex(isShiftStep);
  return firstIndex === -1 ? [] : doses.slice(firstIndex, lastIndex + 2);
}

function getIntervalLimit(
  earlyDose: ScheduledDose,
  nextDose: ScheduledDose,
  pillData: PillData,
  now: number,
): IntervalLimit | null {
  if (!earlyDose.isActive || earlyDose.takenAt === null || !nextDose.isActive) return null;
  const maxIntervalMs = DAY_MS + getMissThresholdMs(nextDose.pack.pillType, pillData.guidanceTable);
  const takeBy = earlyDose.takenAt + maxIntervalMs;
  // A missed next dose gets missed-pill advice instead.
  if (takeBy >= nextDose.dueAt || getDoseStatus(nextDose, now) === 'missed') return null;

  const limit = { earlyDose, takeBy, maxIntervalMs };
  if (nextDose.takenAt === null) return { ...limit, status: now > takeBy ? 'overdue' : 'ahead' };
  const isWarningCurrent =
    nextDose.takenAt > takeBy && now < nextDose.takenAt + EXCEEDED_WARNING_MS;
  return isWarningCurrent ? { ...limit, status: 'exceeded' } : null;
}

/** Finds the latest pill taken so early that the next one is too far from it even when on time. */
export function findIntervalLimit(
  pillData: PillData,
  now: number,
  timeZone: string,
): IntervalLimit | null {
  const limits = listNearbyDoses(pillData, now, timeZone).flatMap((dose, index, doses) => {
    const nextDose = doses[index + 1];
    return (nextDose && getIntervalLimit(dose, nextDose, pillData, now)) ?? [];
  });
  return limits.at(-1) ?? null;
}

/** True when neither the current pack nor the whole pack that it follows has a mark. */
export function isPillUseInDoubt(pillData: PillData, today: CalendarDate): boolean {
  const pack = getCurrentPack(pillData, today);
  const previousPack = pack && findPackOnDate(pillData, addDays(pack.startDate, -1));
  return (
    pack !== null &&
    previousPack !== null &&
    previousPack.startedAt === pack.startedAt &&
    previousPack.trackingStartDate === null &&
    !hasMarkedDose(pillData, previousPack) &&
    !hasMarkedDose(pillData, pack)
  );
}

/** True when the previous dose was marked in the last minute and `dose` is not yet due. */
export function isRepeatedMark(pillData: PillData, dose: ScheduledDose, now: number): boolean {
  const previousTakenAt = findDoseOnDate(pillData, addDays(dose.date, -1))?.takenAt ?? null;
  return previousTakenAt !== null && now - previousTakenAt < MINUTE_MS && now < dose.dueAt;
}
