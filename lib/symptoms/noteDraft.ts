import type { CalendarDate } from '@/lib/dates/calendarDate';
import { removeUnstorableCharacters } from '@/lib/records/removeUnstorableCharacters';

export interface NoteDraft {
  date: CalendarDate;
  text: string;
  /** The entry's note when the draft was opened or last saved. */
  baseNote: string;
}

/** A blank note becomes empty, so that it does not mark its day as logged. */
export function normalizeNote(note: string): string {
  const storableNote = removeUnstorableCharacters(note);
  return storableNote.trim() === '' ? '' : storableNote;
}

/** Returns the draft's text, combined with `storedNote` if another device has changed that. */
export function mergeNoteDraft({ text, baseNote }: NoteDraft, storedNote: string): string {
  if (storedNote === baseNote || text.includes(storedNote)) return text;
  if (storedNote.includes(text)) return storedNote;
  return `${storedNote}\n${text}`;
}
