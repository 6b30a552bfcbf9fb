import type { CalendarDate, DateRange } from '@/lib/dates/calendarDate';
import type { GuidanceTable } from '@/lib/guidance/tableSchema';
import type { Dose } from '@/lib/records/types';

import { listDueTimes } from './dueTimes';
import { memoizeByObject } from './memoizeByObject';
import { getMissThresholdMs, getTabletCount } from './regimen';
import { findPackById, listScheduledPacks } from './scheduledPacks';
import type { PillData, ScheduledDose, ScheduledPack } from './types';

const listUnmarkedDoses = memoizeByObject(
  (pack: ScheduledPack, guidanceTable: GuidanceTable): ScheduledDose[] =>
    listDueTimes(pack, pack.dayCount, guidanceTable).map((dueTime, dayIndex) => ({
      ...dueTime,
      id: `${pack.id}:${dayIndex}`,
      packId: pack.id,
      pack,
      dayIndex,
      takenAt: null,
      source: 'manual',
      isActive: dayIndex < pack.pillType.activeDays,
      hasTablet: dayIndex < getTabletCount(pack.pillType),
      isTracked: pack.trackingStartDate === null || dueTime.date >= pack.trackingStartDate,
    })),
);

/** A marked dose keeps the `dueAt` of its record, whatever schedule a later merge brings. */
const applyRecord = memoizeByObject(
  (dose: ScheduledDose, record: Dose | undefined, thresholdMs: number): ScheduledDose => {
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
  },
);

const listMarkedDoses = memoizeByObject(
  (
    pack: ScheduledPack,
    records: Record<number, Dose> | undefined,
    guidanceTable: GuidanceTable,
  ): ScheduledDose[] => {
    const thresholdMs = getMissThresholdMs(pack.pillType, guidanceTable);
    return listUnmarkedDoses(pack, guidanceTable).map((dose) =>
      applyRecord(dose, records?.[dose.dayIndex], thresholdMs),
    );
  },
);

/** Returns one dose for each day of `pack`. The array is shared: do not mutate it. */
export function listPackDoses(pillData: PillData, pack: ScheduledPack): ScheduledDose[] {
  return listMarkedDoses(pack, pillData.dosesByPack[pack.id], pillData.guidanceTable);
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
