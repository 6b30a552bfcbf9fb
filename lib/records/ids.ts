import { v5 as createUuidV5 } from 'uuid';

import type { CalendarDate } from '@/lib/dates/calendarDate';

// These ids are derived, so that two offline devices create the same id for the same record.

export function getEntryId(userId: string, date: CalendarDate): string {
  return createUuidV5(`entry:${date}`, userId);
}

export function getDoseId(packId: string, dayIndex: number): string {
  return createUuidV5(`dose:${dayIndex}`, packId);
}

export function getNextPackId(previousPackId: string, startDate: CalendarDate): string {
  return createUuidV5(`pack:${startDate}`, previousPackId);
}
