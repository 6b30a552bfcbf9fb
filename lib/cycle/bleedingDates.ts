import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { Entry } from '@/lib/records/types';

import { isBleeding } from './periods';

/** Returns ascending dates. */
export function listBleedingDates(entriesByDate: Record<CalendarDate, Entry>): CalendarDate[] {
  return Object.values(entriesByDate)
    .filter((entry) => isBleeding(entry.flow))
    .map((entry) => entry.date)
    .sort();
}
