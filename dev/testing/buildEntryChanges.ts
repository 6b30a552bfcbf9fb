import { addDays } from '@/lib/dates/calendarDate';
import type { EntryChanges } from '@/store/records/thunks';

/** Returns a note for each of `entryCount` consecutive days that end on 2026-12-31. */
export function buildEntryChanges(entryCount: number, note = 'Imported note'): EntryChanges[] {
  return Array.from({ length: entryCount }, (_, index) => ({
    date: addDays('2026-12-31', index + 1 - entryCount),
    changes: { note },
  }));
}
