import { formatCount, formatList, formatNumber } from '@/lib/format/text';
import type { EntryFields } from '@/lib/records/types';
import { getMoodValence } from '@/lib/symptoms/catalog';

export type DayRating = 'good' | 'neutral' | 'bad';
export type DayRatingCounts = Record<DayRating, number>;

/** Returns positive minus negative moods, or null when no mood is logged. */
export function getMoodScore({ moods }: EntryFields): number | null {
  if (moods.length === 0) return null;
  return moods.reduce((score, code) => score + getMoodValence(code), 0);
}

export function rateMoodScore(score: number): DayRating {
  if (score === 0) return 'neutral';
  return score > 0 ? 'good' : 'bad';
}

export function getDayRating(entry: EntryFields): DayRating | null {
  const score = getMoodScore(entry);
  return score === null ? null : rateMoodScore(score);
}

export function countDayRatings(entries: EntryFields[]): DayRatingCounts {
  const counts = { good: 0, neutral: 0, bad: 0 };
  for (const entry of entries) {
    const rating = getDayRating(entry);
    if (rating !== null) counts[rating] += 1;
  }
  return counts;
}

export function getRatedDayCount({ good, neutral, bad }: DayRatingCounts): number {
  return good + neutral + bad;
}

/** 19 good, 7 bad and 2 neutral, of 28 days with a mood */
export function formatDayRatings(counts: DayRatingCounts): string {
  const ratings = (['good', 'bad', 'neutral'] as const)
    .filter((rating) => counts[rating] > 0)
    .map((rating) => `${formatNumber(counts[rating])} ${rating}`);
  return `${formatList(ratings)}, of ${formatCount(getRatedDayCount(counts), 'day')} with a mood`;
}
