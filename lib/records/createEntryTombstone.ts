import { EMPTY_ENTRY_FIELDS } from './entryFields';
import { ENTRY_FIELD_GROUPS } from './tables';
import type { Entry, Timestamp } from './types';

/** Returns the entry with every field cleared as of `deletedAt`. */
export function createEntryTombstone(
  { id, date }: Pick<Entry, 'id' | 'date'>,
  deletedAt: Timestamp,
): Entry {
  const timestamps = Object.keys(ENTRY_FIELD_GROUPS).map((groupName) => [groupName, deletedAt]);
  return {
    id,
    date,
    ...EMPTY_ENTRY_FIELDS,
    updatedAt: deletedAt,
    fieldUpdatedAt: Object.fromEntries(timestamps),
  };
}
