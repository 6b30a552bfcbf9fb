import { getDaysBetween, type CalendarDate, type DateRange } from '@/lib/dates/calendarDate';
import type { GuidanceTable } from '@/lib/guidance/tableSchema';
import { memoizeByObject } from '@/lib/memoize/memoizeByObject';
import type { Dose } from '@/lib/records/types';

import { listDueTimes } from './dueTimes';
import { getMissThresholdMs, getTabletCount } from './regimen';
import { findPackById, listScheduledPacks } from './scheduledPacks';
import { getTakeBy } from './takeBy';
import type { PillData, ScheduledDose, ScheduledPack } from './types';

const listUnmarkedDoses = memoizeByObject(
  (pack: ScheduledPack, guidanceTable: GuidanceTable): ScheduledDose[] =>
    listDueTimes(pack, pack.dayCount, guidanceTable).map((dueTime, dayIndex) => ({
      ...dueTime,
      id: `${pack.id}:${dayIndex}`,
      packId: pack.id,
      pack,
      dayIndex,
      takeBy: dueTime.missedAt,
      takenAt: null,
      source: 'manual',
      isActive: dayIndex < pack.pillType.activeDays,
      hasTablet: dayIndex < getTabletCount(pack.pillType),
      isTracked: pack.trackingStartDate === null || dueTime.date >= pack.trackingStartDate,
    })),
);

/** A marked dose keeps the `dueAt` of its record, whatever schedule a later merge brings. */
function applyRecord(
  dose: ScheduledDose,
  record: Dose | undefined,
  thresholdMs: number,
): ScheduledDose {
  if (record === undefined || record.takenAt === null) return dose;
  const dueAt = Date.parse(record.dueAt);
  return {
    ...dose,
    dueAt,
    missedAt: dueAt === dose.dueAt ? dose.missedAt : dueAt + thresholdMs,
    takenAt: Date.parse(record.takenAt),
    source: record.source,
    isTracked: true,
  };
}

const applyMarks = memoizeByObject(
  (
    unmarkedDose: ScheduledDose,
    record: Dose | undefined,
    previousTakenAt: number | null,
    thresholdMs: number,
  ): ScheduledDose => {
    const dose = applyRecord(unmarkedDose, record, thresholdMs);
    const takeBy = getTakeBy(dose.missedAt, dose.isActive ? previousTakenAt : null, thresholdMs);
    return takeBy === dose.takeBy ? dose : { ...dose, takeBy };
  },
);

const listMarkedDoses = memoizeByObject(
  (
    pack: ScheduledPack,
    records: Record<number, Dose> | undefined,
    previousPackTakenAt: number | null,
    guidanceTable: GuidanceTable,
  ): ScheduledDose[] => {
    const thresholdMs = getMissThresholdMs(pack.pillType, guidanceTable);
    let previousTakenAt = previousPackTakenAt;
    return listUnmarkedDoses(pack, guidanceTable).map((unmarkedDose) => {
      const record = records?.[unmarkedDose.dayIndex];
      const dose = applyMarks(unmarkedDose, record, previousTakenAt, thresholdMs);
      previousTakenAt = dose.takenAt;
      return dose;
    });
  },
);

/** Returns the `takenAt` of the day before `pack` starts, if that day had an active pill. */
function getPreviousPackTakenAt(pillData: PillData, pack: ScheduledPack): number | null {
  const previousPack = pack.previousPackId === null ? null : pillData.packs[pack.previousPackId];
  if (!previousPack) return null;
  const dayIndex = getDaysBetween(previousPack.startDate, pack.startDate) - 1;
  const takenAt = pillData.dosesByPack[previousPack.id]?.[dayIndex]?.takenAt;
  return takenAt && dayIndex < previousPack.pillType.activeDays ? Date.parse(takenAt) : null;
}

/** Returns one dose for each day of `pack`. The array is shared: do not mutate it. */
export function listPackDoses(pillData: PillData, pack: ScheduledPack): ScheduledDose[] {
  const { dosesByPack, guidanceTable } = pillData;
  const previousPackTakenAt = getPreviousPackTakenAt(pillData, pack);
  return listMarkedDoses(pack, dosesByPack[pack.id], previousPackTakenAt, guidanceTable);
}

/** Returns at most one dose for each date in `range`, in order, projected packs included. */
export function listScheduledDoses(pillData: PillData, range: DateRange): ScheduledDose[] {
  return listScheduledPacks(pillData, range)
    .flatMap((pack) => listPackDoses(pillData, pack))
    .filter((dose) => dose.date >= range.startDate && dose.date <= range.endDate);
}

export function findDoseOnDate(pillData: PillData, date: CalendarDate): ScheduledDose | null {
  return listScheduledDoses(pillData, { startDate: date, endDate: date })[0] ?? null;
}

export function findDose(
  pillData: PillData,
  { packId, dayIndex }: Pick<ScheduledDose, 'packId' | 'dayIndex'>,
  today: CalendarDate,
): ScheduledDose | null {
  const pack = findPackById(pillData, packId, today);
  return pack && (listPackDoses(pillData, pack)[dayIndex] ?? null);
}

export function hasMarkedDose(pillData: PillData, pack: ScheduledPack): boolean {
  return listPackDoses(pillData, pack).some((dose) => dose.takenAt !== null);
}
