import { isTimeZone } from '@/lib/dates/timeZone';
import type { TableRecord } from '@/lib/records/tables';
import type { Entry } from '@/lib/records/types';

import type { components } from './generated/schema';

// These assignments make the compiler check the response types against lib/records/types.ts.
// The API client's request bodies check the opposite direction.

type Schemas = components['schemas'];

/** Ignores a `homeTimeZone` that is newer than this release's zone data. */
export function toProfile(payload: Schemas['Profile']): TableRecord {
  if (isTimeZone(payload.homeTimeZone)) return { table: 'profile', payload };
  // The merge skips a field that has no timestamp.
  const { homeTimeZone: _timestamp, ...fieldUpdatedAt } = payload.fieldUpdatedAt;
  return { table: 'profile', payload: { ...payload, fieldUpdatedAt } };
}

/** Omits the schedule segments whose zone is newer than this release's zone data. */
export function toPack(payload: Schemas['Pack']): TableRecord {
  const scheduleSegments = payload.scheduleSegments.filter(({ timeZone }) => isTimeZone(timeZone));
  return { table: 'packs', payload: { ...payload, scheduleSegments } };
}

export function toDose(payload: Schemas['Dose']): TableRecord {
  return { table: 'doses', payload };
}

export function toEntry(payload: Schemas['Entry']): TableRecord {
  // OpenAPI types intensity and libido as numbers; the server stores only 1 to 3.
  const { sex, conditionSymptoms, ...otherFields } = payload;
  const levelFields = { sex, conditionSymptoms } as Pick<Entry, 'sex' | 'conditionSymptoms'>;
  return { table: 'entries', payload: { ...otherFields, ...levelFields } };
}

export function listPageRecords(page: Schemas['ChangesPage']): TableRecord[] {
  return [
    ...(page.profile ? [toProfile(page.profile)] : []),
    ...page.packs.map(toPack),
    ...page.doses.map(toDose),
    ...page.entries.map(toEntry),
  ];
}
