import { normalizeSearchText } from '@/lib/format/normalizeSearchText';
import { memoizeByObject } from '@/lib/memoize/memoizeByObject';
import type { EntryFields } from '@/lib/records/types';

/** How many words of the note precede the first match in an excerpt. */
const LEADING_WORD_COUNT = 4;
const MAX_EXCERPT_WORD_COUNT = 40;

export interface ExcerptWord {
  text: string;
  isMatch: boolean;
}

// Entries are immutable, so each note is normalized once and not on every keystroke.
const getSearchText = memoizeByObject((entry: EntryFields) => normalizeSearchText(entry.note));

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => word !== '');
}

export function parseSearchTerms(query: string): string[] {
  return splitWords(normalizeSearchText(query));
}

/** True when the note contains every one of `terms`, in any order. */
export function matchesSearchTerms(entry: EntryFields, terms: string[]): boolean {
  if (terms.length === 0) return true;
  if (entry.note === '') return false;
  const searchText = getSearchText(entry);
  return terms.every((term) => searchText.includes(term));
}

/** Returns the words of `note` from shortly before its first match, or else from its start. */
export function getNoteExcerpt(note: string, terms: string[]): ExcerptWord[] {
  const words = splitWords(note).map((text) => ({
    text,
    isMatch: terms.some((term) => normalizeSearchText(text).includes(term)),
  }));
  const firstMatchIndex = words.findIndex((word) => word.isMatch);
  const startIndex = Math.max(0, firstMatchIndex - LEADING_WORD_COUNT);
  const endIndex = startIndex + MAX_EXCERPT_WORD_COUNT;
  const ellipsis = { text: '…', isMatch: false };
  return [
    ...(startIndex > 0 ? [ellipsis] : []),
    ...words.slice(startIndex, endIndex),
    ...(endIndex < words.length ? [ellipsis] : []),
  ];
}
