import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';
import { MINUTE_MS } from '@/lib/dates/durations';
import { getLocalDate } from '@/lib/dates/timeZone';
import { memoizeByObject } from '@/lib/memoize/memoizeByObject';

import { getDoseStatus, ON_TIME_WINDOW_MS } from './doseStatus';
import { getSavedPacks } from './savedPacks';
import { findDoseOnDate, listScheduledDoses } from './scheduledDoses';
import { getTakeAt } from './takeBy';
import type { PillData, ScheduledDose } from './types';

/** Zones differ by up to 26 hours, and a dose stays pending for up to 24 more. */
export const NEARBY_DAY_COUNT = 3;

const listDosesAroundDate = memoizeByObject((pillData: PillData, date: CalendarDate) =>
  listScheduledDoses(pillData, {
    startDate: addDays(date, -NEARBY_DAY_COUNT),
    endDate: addDays(date, NEARBY_DAY_COUNT),
  }),
);

/** Returns every dose that can be pending or due around `now`. The array is shared: do not mutate it. */
export function listNearbyDoses(
  pillData: PillData,
  now: number,
  timeZone: string,
): ScheduledDose[] {
  return listDosesAroundDate(pillData, getLocalDate(now, timeZone));
}

/** True for a dose to take by the end of the local day or within 2 hours, or was displaced. */
export function isDoseReached(dose: ScheduledDose, now: number, timeZone: string): boolean {
  const takeAt = getTakeAt(dose);
  return (
    takeAt <= now + ON_TIME_WINDOW_MS ||
    dose.displacedAt !== null ||
    getLocalDate(takeAt, timeZone) <= getLocalDate(now, timeZone)
  );
}

/**
 * Returns the dose that Today shows: the earliest one still pending, else the latest one reached.
 * Returns null on no pill and while a pack has yet to start.
 */
export function getCurrentDose(
  pillData: PillData,
  now: number,
  timeZone: string,
): ScheduledDose | null {
  if (getSavedPacks(pillData).followedPack === null) return null;
  const doses = listNearbyDoses(pillData, now, timeZone);
  const reachedDoses = doses.filter((dose) => isDoseReached(dose, now, timeZone));
  const dose =
    reachedDoses.find((candidate) => getDoseStatus(candidate, now) === 'pending') ??
    reachedDoses.at(-1);
  // The last dose of a stopped pack has no dose on the following day.
  return dose && findDoseOnDate(pillData, addDays(dose.date, 1)) ? dose : null;
}

/** Returns the first active pill after `dose`. */
export function findNextActiveDose(pillData: PillData, dose: ScheduledDose): ScheduledDose | null {
  const range = { startDate: addDays(dose.date, 1), endDate: addDays(dose.pack.lastDate, 1) };
  return listScheduledDoses(pillData, range).find((candidate) => candidate.isActive) ?? null;
}

/** True when the previous dose was marked in the last minute and `dose` is not yet due. */
export function isRepeatedMark(pillData: PillData, dose: ScheduledDose, now: number): boolean {
  const previousTakenAt = findDoseOnDate(pillData, addDays(dose.date, -1))?.takenAt ?? null;
  return previousTakenAt !== null && now - previousTakenAt < MINUTE_MS && now < dose.dueAt;
}
