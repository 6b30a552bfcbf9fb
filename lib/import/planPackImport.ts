import { v5 as createUuidV5 } from 'uuid';

import { addDays, type CalendarDate, toDayNumber } from '@/lib/dates/calendarDate';
import { toTimestamp } from '@/lib/dates/timeZone';
import { getSavedPacks } from '@/lib/pill/savedPacks';
import type { PillData } from '@/lib/pill/types';
import type { Pack } from '@/lib/records/types';

import type { ImportedDose, ImportedPack } from './types';

export interface PackImportPlan {
  /** Finished packs that are new to the account, oldest first. */
  packs: ImportedPack[];
  /** Marked doses that neither the account nor `packs` holds. */
  skippedDoseCount: number;
}

/** It differs from the original id, so that an import can never merge into a pack that is in use. */
function getImportedPackId(packId: string): string {
  return createUuidV5('import', packId);
}

function listMarkedDoses(pack: ImportedPack): ImportedDose[] {
  return pack.doses.filter((dose) => dose.takenAt !== null);
}

/** Returns each pack's last day, after overlaps are resolved as they were in the original account. */
function getLastDates(packs: ImportedPack[], pillData: PillData): Map<string, CalendarDate> {
  const records = packs.map(({ id, fields }): [string, Pack] => [
    id,
    { ...fields, id, updatedAt: toTimestamp(0), fieldUpdatedAt: {} },
  ]);
  const { timeline } = getSavedPacks({ ...pillData, packs: Object.fromEntries(records) });
  return new Map(timeline.map(({ id, lastDate }) => [id, lastDate]));
}

/** Days after the file's last marked pill would show as missed, and her own packs come first. */
function getHistoryEndDayNumber(
  packs: ImportedPack[],
  pillData: PillData,
  today: CalendarDate,
): number {
  const lastMarkedDayNumbers = packs.map((pack) => {
    const dayIndexes = listMarkedDoses(pack).map(({ dayIndex }) => dayIndex);
    return toDayNumber(pack.fields.startDate) + Math.max(...dayIndexes);
  });
  const importedIds = new Set(packs.map(({ id }) => getImportedPackId(id)));
  const ownStartDayNumbers = Object.values(pillData.packs)
    .filter(({ id }) => !importedIds.has(id))
    .map(({ startDate }) => toDayNumber(startDate));
  return Math.min(
    Math.max(...lastMarkedDayNumbers),
    Math.min(...ownStartDayNumbers) - 1,
    toDayNumber(today),
  );
}

function toFinishedPack(pack: ImportedPack, lastDayIndex: number): ImportedPack {
  const id = getImportedPackId(pack.id);
  return {
    id,
    fields: {
      ...pack.fields,
      status: 'finished',
      endDate: addDays(pack.fields.startDate, lastDayIndex),
      previousPackId: null,
      // Without startedAt, a pack gives way to any pack that the user sets up.
      startedAt: null,
    },
    doses: listMarkedDoses(pack)
      .filter(({ dayIndex }) => dayIndex <= lastDayIndex)
      .map((dose) => ({ ...dose, packId: id })),
  };
}

/** Imports packs as history only: none is active, so none brings reminders or a new missed pill. */
export function planPackImport(
  packs: ImportedPack[],
  pillData: PillData,
  today: CalendarDate,
): PackImportPlan {
  const lastDates = getLastDates(packs, pillData);
  const historyEndDayNumber = getHistoryEndDayNumber(packs, pillData, today);
  const plan: PackImportPlan = { packs: [], skippedDoseCount: 0 };

  for (const pack of packs) {
    const markedDoses = listMarkedDoses(pack);
    const storedPackId = [pack.id, getImportedPackId(pack.id)].find((id) => id in pillData.packs);
    if (storedPackId !== undefined) {
      const storedDoses = pillData.dosesByPack[storedPackId] ?? {};
      plan.skippedDoseCount += markedDoses.filter(
        ({ dayIndex }) => !(dayIndex in storedDoses),
      ).length;
      continue;
    }

    const lastDate = lastDates.get(pack.id);
    const lastDayNumber = lastDate
      ? Math.min(toDayNumber(lastDate), historyEndDayNumber)
      : -Infinity;
    const lastDayIndex = lastDayNumber - toDayNumber(pack.fields.startDate);
    const finishedPack = lastDayIndex >= 0 ? toFinishedPack(pack, lastDayIndex) : null;
    if (finishedPack !== null) plan.packs.push(finishedPack);
    plan.skippedDoseCount += markedDoses.length - (finishedPack?.doses.length ?? 0);
  }
  return plan;
}
