import { addDays, getMonth, listDates, type CalendarDate } from '@/lib/dates/calendarDate';
import { EMPTY_ENTRY_FIELDS } from '@/lib/records/entryFields';
import { getEntryId } from '@/lib/records/ids';
import type { EntriesByMonth, Entry, EntryFields } from '@/lib/records/types';

const USER_ID = '00000000-0000-4000-8000-000000000001';

export function buildEntry(date: CalendarDate, fields: Partial<EntryFields> = {}): Entry {
  const updatedAt = `${date}T12:00:00.000Z`;
  return {
    ...EMPTY_ENTRY_FIELDS,
    ...fields,
    id: getEntryId(USER_ID, date),
    date,
    updatedAt,
    fieldUpdatedAt: Object.fromEntries(Object.keys(fields).map((field) => [field, updatedAt])),
  };
}

/** Returns `periodLength` days of medium flow from each of `startDates`. */
export function buildPeriodEntries(startDates: CalendarDate[], periodLength = 4): Entry[] {
  return startDates
    .flatMap((startDate) => listDates({ startDate, endDate: addDays(startDate, periodLength - 1) }))
    .map((date) => buildEntry(date, { flow: 'medium' }));
}

export function buildEntriesByMonth(entries: Entry[]): EntriesByMonth {
  const entriesByMonth: EntriesByMonth = {};
  for (const entry of entries) {
    (entriesByMonth[getMonth(entry.date)] ??= {})[entry.date] = entry;
  }
  return entriesByMonth;
}
