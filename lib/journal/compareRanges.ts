import { isBleeding } from '@/lib/cycle/periods';
import { formatCount, formatNumber } from '@/lib/format/text';
import type { Entry } from '@/lib/records/types';
import { getSymptomLabel } from '@/lib/symptoms/catalog';

import { countDayRatings } from './dayRating';
import { countSymptoms } from './symptomCounts';

/** Each range needs this many logged days. */
export const MIN_COMPARED_DAY_COUNT = 3;
const MIN_DAY_COUNT_DIFFERENCE = 2;
const MAX_CHANGE_COUNT = 8;

export interface DayCountChange {
  label: string;
  dayCount: number;
  previousDayCount: number;
}

export interface RangeComparison {
  loggedDayCount: number;
  previousLoggedDayCount: number;
  /** Largest first, or null when either range has too few logged days. */
  changes: DayCountChange[] | null;
}

function countDaysByLabel(entries: Entry[]): Map<string, number> {
  const { good, bad } = countDayRatings(entries);
  return new Map([
    ...countSymptoms(entries).map(
      ({ code, dayCount }) => [getSymptomLabel(code), dayCount] as const,
    ),
    ['Good mood', good],
    ['Bad mood', bad],
    ['Bleeding', entries.filter((entry) => isBleeding(entry.flow)).length],
  ]);
}

function listChanges(entries: Entry[], previousEntries: Entry[]): DayCountChange[] {
  const counts = countDaysByLabel(entries);
  const previousCounts = countDaysByLabel(previousEntries);

  function getProportionDifference({ dayCount, previousDayCount }: DayCountChange): number {
    return dayCount / entries.length - previousDayCount / previousEntries.length;
  }

  // A count that moved against its proportion of the logged days only reflects more or less logging.
  function isReportableChange(change: DayCountChange): boolean {
    const difference = change.dayCount - change.previousDayCount;
    return (
      Math.abs(difference) >= MIN_DAY_COUNT_DIFFERENCE &&
      Math.sign(difference) === Math.sign(getProportionDifference(change))
    );
  }

  return [...new Set([...counts.keys(), ...previousCounts.keys()])]
    .map((label) => ({
      label,
      dayCount: counts.get(label) ?? 0,
      previousDayCount: previousCounts.get(label) ?? 0,
    }))
    .filter(isReportableChange)
    .sort((a, b) => Math.abs(getProportionDifference(b)) - Math.abs(getProportionDifference(a)))
    .slice(0, MAX_CHANGE_COUNT);
}

export function compareRanges(entries: Entry[], previousEntries: Entry[]): RangeComparison {
  const isComparable = Math.min(entries.length, previousEntries.length) >= MIN_COMPARED_DAY_COUNT;
  return {
    loggedDayCount: entries.length,
    previousLoggedDayCount: previousEntries.length,
    changes: isComparable ? listChanges(entries, previousEntries) : null,
  };
}

/** Headache: 3 days, down from 8 */
export function formatChange({ label, dayCount, previousDayCount }: DayCountChange): string {
  const direction = dayCount > previousDayCount ? 'up' : 'down';
  return `${label}: ${formatCount(dayCount, 'day')}, ${direction} from ${formatNumber(previousDayCount)}`;
}
