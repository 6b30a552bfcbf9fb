import type { EntryFields } from './types';

/** Counted in Unicode code points, as the server counts them. */
export const MAX_NOTE_LENGTH = 2000;

export const EMPTY_ENTRY_FIELDS: EntryFields = {
  flow: null,
  moods: [],
  body: [],
  sex: null,
  conditionSymptoms: [],
  note: '',
};

/** A deleted entry stays stored with every field empty, as its own tombstone. */
export function isEntryEmpty(entry: EntryFields): boolean {
  return (
    entry.flow === null &&
    entry.moods.length === 0 &&
    entry.body.length === 0 &&
    entry.sex === null &&
    entry.conditionSymptoms.length === 0 &&
    entry.note === ''
  );
}

export function getNoteLength(note: string): number {
  return Array.from(note).length;
}
