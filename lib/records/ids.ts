import { v5 as createUuidV5 } from 'uuid';

import type { CalendarDate } from '@/lib/dates/calendarDate';

// These ids are derived, so that two offline devices create the same id for the same record.

/** Passes `parentId` as bytes, because uuid rejects a string without version and variant bits. */
function deriveId(parentId: string, name: string): string {
  const hexBytes = parentId.match(/[0-9a-f]{2}/gi) ?? [];
  const namespace = Uint8Array.from(hexBytes, (hexByte) => parseInt(hexByte, 16));
  return createUuidV5(name, namespace);
}

export function getEntryId(userId: string, date: CalendarDate): string {
  return deriveId(userId, `entry:${date}`);
}

export function getDoseId(packId: string, dayIndex: number): string {
  return deriveId(packId, `dose:${dayIndex}`);
}

export function getNextPackId(previousPackId: string, startDate: CalendarDate): string {
  return deriveId(previousPackId, `pack:${startDate}`);
}
