import type { EntryCategory } from '@/constants/entryOptions';
import type { Entry } from '@/lib/records/types';

import { getDayRating } from './dayRating';
import { matchesSearchTerms } from './noteSearch';

export type JournalCategory = EntryCategory | 'good' | 'bad';

export interface EntryFilter {
  /** Null matches every entry. */
  category: JournalCategory | null;
  /** The result of `parseSearchTerms`. */
  searchTerms: string[];
}

const CATEGORY_PREDICATES: Record<JournalCategory, (entry: Entry) => boolean> = {
  flow: (entry) => entry.flow !== null && entry.flow !== 'none',
  mood: (entry) => entry.moods.length > 0,
  body: (entry) => entry.body.length > 0,
  sex: (entry) => entry.sex !== null,
  conditions: (entry) => entry.conditionSymptoms.length > 0,
  note: (entry) => entry.note !== '',
  good: (entry) => getDayRating(entry) === 'good',
  bad: (entry) => getDayRating(entry) === 'bad',
};

export function isFilterActive({ category, searchTerms }: EntryFilter): boolean {
  return category !== null || searchTerms.length > 0;
}

/** Takes `entries` oldest first and returns the matches newest first. */
export function filterEntries(entries: Entry[], { category, searchTerms }: EntryFilter): Entry[] {
  return entries
    .filter(
      (entry) =>
        (category === null || CATEGORY_PREDICATES[category](entry)) &&
        matchesSearchTerms(entry, searchTerms),
    )
    .reverse();
}
