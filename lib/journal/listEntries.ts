import { getMonth, type CalendarDate, type DateRange } from '@/lib/dates/calendarDate';
import { isEntryEmpty } from '@/lib/records/entryFields';
import type { EntriesByMonth, Entry } from '@/lib/records/types';

function listMonthEntries(entriesByDate: Record<CalendarDate, Entry> = {}): Entry[] {
  return Object.values(entriesByDate)
    .filter((entry) => !isEntryEmpty(entry))
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}

/** Returns the entries in `range`, oldest first, without tombstones. */
export function listEntries(entriesByMonth: EntriesByMonth, range: DateRange): Entry[] {
  const { startDate, endDate } = range;
  return Object.keys(entriesByMonth)
    .filter((month) => month >= getMonth(startDate) && month <= getMonth(endDate))
    .sort()
    .flatMap((month) => listMonthEntries(entriesByMonth[month]))
    .filter(({ date }) => date >= startDate && date <= endDate);
}

export function findFirstEntryDate(entriesByMonth: EntriesByMonth): CalendarDate | null {
  for (const month of Object.keys(entriesByMonth).sort()) {
    const [firstEntry] = listMonthEntries(entriesByMonth[month]);
    if (firstEntry !== undefined) return firstEntry.date;
  }
  return null;
}
