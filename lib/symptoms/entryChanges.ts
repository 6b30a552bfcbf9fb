import type { EntryFields } from '@/lib/records/types';

import { normalizeNote } from './noteDraft';

/** Returns values that are equal when the fields are, whatever the order of their lists. */
function toComparableValues(entry: EntryFields): Record<keyof EntryFields, string | null> {
  const ratedCodes = entry.conditionSymptoms.map(({ code, intensity }) => `${code}:${intensity}`);
  return {
    flow: entry.flow,
    moods: [...entry.moods].sort().join(),
    body: [...entry.body].sort().join(),
    sex: [entry.sex?.activity, entry.sex?.libido].join(),
    conditionSymptoms: ratedCodes.sort().join(),
    note: normalizeNote(entry.note),
  };
}

/** Returns the fields of `editedEntry` that differ from `originalEntry`. */
export function getEntryChanges(
  originalEntry: EntryFields,
  editedEntry: EntryFields,
): Partial<EntryFields> {
  const originalValues = toComparableValues(originalEntry);
  const editedValues = toComparableValues(editedEntry);
  const normalizedEntry = { ...editedEntry, note: normalizeNote(editedEntry.note) };
  const fieldNames = Object.keys(editedValues) as (keyof EntryFields)[];
  return Object.fromEntries(
    fieldNames
      .filter((fieldName) => editedValues[fieldName] !== originalValues[fieldName])
      .map((fieldName) => [fieldName, normalizedEntry[fieldName]]),
  );
}
