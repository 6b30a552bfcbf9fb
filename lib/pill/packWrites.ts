import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';
import { getLocalDate, toTimestamp } from '@/lib/dates/timeZone';
import type { PackFields } from '@/lib/records/types';

import { getCurrentDose, listNearbyDoses } from './currentDose';
import { planProjectedPackWrites } from './projectedPackWrites';
import { getSavedPacks } from './savedPacks';
import { findDoseOnDate, hasMarkedDose, listPackDoses } from './scheduledDoses';
import { listProjectedPacks } from './scheduledPacks';
import type { PackWrite, PillData, ScheduledDose, ScheduledPack } from './types';

/** Finishes each of `packs` that is active, and cuts short each that runs past `endDate`. */
function planEndWrites(packs: ScheduledPack[], endDate: CalendarDate): PackWrite[] {
  return packs
    .filter((pack) => pack.status === 'active' || pack.lastDate > endDate)
    .map((pack) => ({
      id: pack.id,
      changes: { status: 'finished', ...(pack.lastDate > endDate && { endDate }) },
      origin: 'user',
    }));
}

function listAllSavedPacks(pillData: PillData): ScheduledPack[] {
  const { timeline, conflictingPacks } = getSavedPacks(pillData);
  return [...timeline, ...conflictingPacks];
}

/** Returns the writes that create the pack and end every other pack the day before it starts. */
export function planStartWrites(pillData: PillData, id: string, fields: PackFields): PackWrite[] {
  const endDate = addDays(fields.startDate, -1);
  const previousDose = findDoseOnDate(pillData, endDate);
  const changes: PackFields = {
    ...fields,
    previousPackId: previousDose?.packId ?? null,
    previousDueAt: previousDose && toTimestamp(previousDose.dueAt),
  };
  const otherPacks = [...listAllSavedPacks(pillData), ...listProjectedPacks(pillData, endDate)];
  return [
    ...planProjectedPackWrites(pillData, endDate),
    { id, changes, origin: 'user' },
    ...planEndWrites(otherPacks, endDate),
  ];
}

/**
 * Returns the write that removes the user's only pack when `fields` corrects it: it has no mark, and
 * it has yet to start or is the same pill with a start date that has come.
 */
export function planCorrectionWrites(
  pillData: PillData,
  fields: Pick<PackFields, 'pillType' | 'startDate'>,
  today: CalendarDate,
): PackWrite[] {
  const { timeline, followedPack: pack } = getSavedPacks(pillData);
  if (pack === null || timeline.length > 1 || hasMarkedDose(pillData, pack)) return [];
  const correctsStart =
    pack.pillType.id === fields.pillType.id && fields.startDate <= today && today <= pack.lastDate;
  return pack.startDate > today || correctsStart
    ? planEndWrites([pack], addDays(pack.startDate, -1))
    : [];
}

/** Keeps the marked and missed days. A projected pack has no mark, so it is not saved. */
export function planStopWrites(pillData: PillData, now: number, timeZone: string): PackWrite[] {
  const doses = listNearbyDoses(pillData, now, timeZone);
  const lastSettledDose = doses.findLast(
    (dose) => dose.takenAt !== null || !dose.isTracked || dose.missedAt < now,
  );
  const endDate =
    lastSettledDose?.date ?? addDays(doses[0]?.date ?? getLocalDate(now, timeZone), -1);
  return planEndWrites(listAllSavedPacks(pillData), endDate);
}

/** Returns the writes that leave `pack` as the only active pack after a sync conflict. */
export function planConfirmWrites(
  pillData: PillData,
  pack: ScheduledPack,
  now: number,
): PackWrite[] {
  const otherPacks = listAllSavedPacks(pillData).filter(({ id }) => id !== pack.id);
  return [
    { id: pack.id, changes: { startedAt: toTimestamp(now) }, origin: 'user' },
    ...planEndWrites(otherPacks, addDays(pack.startDate, -1)),
  ];
}

/** Returns the break day on which the next pack would start, or null if none is left to skip. */
export function findFirstSkippableDose(
  pillData: PillData,
  pack: ScheduledPack,
  now: number,
  timeZone: string,
): ScheduledDose | null {
  if (pack.status !== 'active') return null;
  const currentDate = getCurrentDose(pillData, now, timeZone)?.date ?? pack.startDate;
  return (
    listPackDoses(pillData, pack).find(
      (dose) => !dose.isActive && dose.date >= currentDate && dose.missedAt > now,
    ) ?? null
  );
}

/** The pack stays active with an `endDate`, so the next pack is projected from the day after. */
export function planSkipBreakWrites(
  pillData: PillData,
  firstSkippedDose: ScheduledDose,
): PackWrite[] {
  const { packId, date } = firstSkippedDose;
  return [
    ...planProjectedPackWrites(pillData, date),
    { id: packId, changes: { endDate: addDays(date, -1) }, origin: 'user' },
  ];
}
