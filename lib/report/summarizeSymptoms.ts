import { INTENSITY_LABELS } from '@/constants/entryOptions';
import { formatCount, formatNumber } from '@/lib/format/text';
import { countDayRatings, formatDayRatings, getRatedDayCount } from '@/lib/journal/dayRating';
import type { SymptomCount } from '@/lib/journal/symptomCounts';
import type { Entry } from '@/lib/records/types';
import { getSymptomLabel } from '@/lib/symptoms/catalog';

import type { ReportSection } from './types';

const MAX_SYMPTOM_COUNT = 8;

/** Returns " (1 severe, 2 mild, 1 not rated)", or an empty string when no day is rated. */
function formatSeverity({ dayCount, dayCountByIntensity }: SymptomCount): string {
  const ratedDayCount = Object.values(dayCountByIntensity).reduce((sum, count) => sum + count);
  if (ratedDayCount === 0) return '';
  const parts = [
    ...([3, 2, 1] as const).map((intensity) => ({
      count: dayCountByIntensity[intensity],
      label: INTENSITY_LABELS[intensity].toLowerCase(),
    })),
    { count: dayCount - ratedDayCount, label: 'not rated' },
  ];
  const phrases = parts
    .filter(({ count }) => count > 0)
    .map(({ count, label }) => `${formatNumber(count)} ${label}`);
  return ` (${phrases.join(', ')})`;
}

function getFootnote(symptomCounts: SymptomCount[]): string {
  if (symptomCounts.length === 0) return 'No symptom was logged on these dates.';
  const otherCounts = symptomCounts.slice(MAX_SYMPTOM_COUNT);
  if (otherCounts.length === 0) return '';
  // A rare symptom such as aura can matter most, so the summary names every one.
  const others = otherCounts.map(
    ({ code, dayCount }) => `${getSymptomLabel(code).toLowerCase()} (${formatNumber(dayCount)})`,
  );
  return `Also logged, with days: ${others.join(', ')}.`;
}

/** `symptomCounts` is most frequent first. */
export function summarizeSymptoms(
  symptomCounts: SymptomCount[],
  loggedDayCount: number,
): ReportSection {
  const total = formatCount(loggedDayCount, 'logged day');
  return {
    title: 'Top symptoms',
    facts: symptomCounts.slice(0, MAX_SYMPTOM_COUNT).map((count) => ({
      label: getSymptomLabel(count.code),
      value: `${formatNumber(count.dayCount)} of ${total}${formatSeverity(count)}`,
    })),
    footnote: getFootnote(symptomCounts),
  };
}

export function summarizeMood(entries: Entry[]): ReportSection {
  const counts = countDayRatings(entries);
  if (getRatedDayCount(counts) === 0) {
    return { title: 'Mood', facts: [], footnote: 'No mood was logged on these dates.' };
  }
  return {
    title: 'Mood',
    facts: [{ label: 'Days', value: formatDayRatings(counts) }],
    footnote: 'A good day has more positive than negative moods logged; a bad day has fewer.',
  };
}
