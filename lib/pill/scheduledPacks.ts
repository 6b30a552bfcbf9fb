import { addDays, type CalendarDate, type DateRange } from '@/lib/dates/calendarDate';

import { projectNextPack } from './projectNextPack';
import { getSavedPacks } from './savedPacks';
import type { PillData, ScheduledPack } from './types';

/** Returns the projected packs that start on or before `endDate`, oldest first. */
export function listProjectedPacks(pillData: PillData, endDate: CalendarDate): ScheduledPack[] {
  const projectedPacks: ScheduledPack[] = [];
  let pack = getSavedPacks(pillData).followedPack;
  while (pack !== null && pack.lastDate < endDate) {
    pack = projectNextPack(pack, pillData.guidanceTable);
    projectedPacks.push(pack);
  }
  return projectedPacks;
}

/** Returns the saved and projected packs that have a day in `range`, oldest first. */
export function listScheduledPacks(pillData: PillData, range: DateRange): ScheduledPack[] {
  return [
    ...getSavedPacks(pillData).timeline,
    ...listProjectedPacks(pillData, range.endDate),
  ].filter((pack) => pack.lastDate >= range.startDate && pack.startDate <= range.endDate);
}

export function findPackOnDate(pillData: PillData, date: CalendarDate): ScheduledPack | null {
  return listScheduledPacks(pillData, { startDate: date, endDate: date })[0] ?? null;
}

/** Returns the pack that covers `today`, else the one that has yet to start, or null on no pill. */
export function getCurrentPack(pillData: PillData, today: CalendarDate): ScheduledPack | null {
  const { followedPack } = getSavedPacks(pillData);
  return followedPack && (findPackOnDate(pillData, today) ?? followedPack);
}

/** Finds a saved pack, or a projected one that starts within a year of `today`. */
export function findPackById(
  pillData: PillData,
  packId: string,
  today: CalendarDate,
): ScheduledPack | null {
  const hasId = (pack: ScheduledPack): boolean => pack.id === packId;
  return (
    getSavedPacks(pillData).timeline.findLast(hasId) ??
    listProjectedPacks(pillData, today).find(hasId) ??
    listProjectedPacks(pillData, addDays(today, 365)).find(hasId) ??
    null
  );
}

/**
 * Returns the pack that later packs take their settings from. It is the current pack, unless the
 * user has set up a pack with a future start.
 */
export function getLatestPack(pillData: PillData, today: CalendarDate): ScheduledPack | null {
  return listProjectedPacks(pillData, today).at(-1) ?? getSavedPacks(pillData).followedPack;
}
