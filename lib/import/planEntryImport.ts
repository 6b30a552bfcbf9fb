import { type CalendarDate, getMonth } from '@/lib/dates/calendarDate';
import type { EntriesByMonth, Entry, EntryFields } from '@/lib/records/types';

import { isImportTimestamp, mergeImportedEntry } from './mergeImportedEntry';
import type { ImportedEntry } from './types';

export interface EntryImportPlan {
  writes: { date: CalendarDate; changes: Partial<EntryFields> }[];
  /** The days on which a value in the file gives way to the journal. */
  keptDayCount: number;
}

function findEntry(entriesByMonth: EntriesByMonth, date: CalendarDate): Entry | undefined {
  return entriesByMonth[getMonth(date)]?.[date];
}

/** True when an earlier import, on any device, wrote to one of the days in `entries`. */
export function overlapsEarlierImport(
  entries: ImportedEntry[],
  entriesByMonth: EntriesByMonth,
): boolean {
  return entries.some(({ date }) =>
    Object.values(findEntry(entriesByMonth, date)?.fieldUpdatedAt ?? {}).some(isImportTimestamp),
  );
}

export function planEntryImport(
  entries: ImportedEntry[],
  entriesByMonth: EntriesByMonth,
  isRepeatImport: boolean,
): EntryImportPlan {
  const plan: EntryImportPlan = { writes: [], keptDayCount: 0 };
  for (const entry of entries) {
    const storedEntry = findEntry(entriesByMonth, entry.date);
    const { changes, hasKeptValue } = mergeImportedEntry(storedEntry, entry, isRepeatImport);
    if (Object.keys(changes).length > 0) plan.writes.push({ date: entry.date, changes });
    if (hasKeptValue) plan.keptDayCount += 1;
  }
  return plan;
}
