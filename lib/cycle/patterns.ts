import { addDays, type DateRange } from '@/lib/dates/calendarDate';
import { memoizeByObject } from '@/lib/memoize/memoizeByObject';
import type { EntryFields } from '@/lib/records/types';
import { getMoodValence, isWellnessCode } from '@/lib/symptoms/catalog';
import { listEntrySymptoms } from '@/lib/symptoms/entrySymptoms';

import { listRecentCycles } from './cycles';
import type { Period } from './periods';

const PATTERN_CYCLE_COUNT = 3;
export const MIN_MATCHING_CYCLE_COUNT = 2;

/** One cycle's entries. Index 0 is cycle day 1, and an unlogged day is undefined. */
export type CycleEntries = (EntryFields | undefined)[];

/** Consecutive cycle days, on each of which `code` was logged in at least two cycles. */
export interface SymptomPattern {
  code: string;
  firstCycleDay: number;
  lastCycleDay: number;
  /** The cycles in which `code` was logged on one or more of these days. */
  matchingCycleCount: number;
  comparedCycleCount: number;
}

/** Returns the date ranges of the last three completed cycles. */
export function listPatternCycleRanges(periods: Period[]): DateRange[] {
  return listRecentCycles(periods)
    .slice(-PATTERN_CYCLE_COUNT)
    .map(({ startDate, length }) => ({ startDate, endDate: addDays(startDate, length - 1) }));
}

/** Symptoms and negative moods are what self-care can be planned for. */
const listPatternCodes = memoizeByObject((entry: EntryFields): string[] => {
  const symptomCodes = listEntrySymptoms(entry).map((symptom) => symptom.code);
  return [
    ...symptomCodes.filter((code) => !isWellnessCode(code)),
    ...entry.moods.filter((code) => getMoodValence(code) < 0),
  ];
});

/** For each code, returns a sparse array from cycle day to the indexes of the cycles that have it. */
function indexOccurrences(cycles: CycleEntries[]): Map<string, Set<number>[]> {
  const occurrencesByCode = new Map<string, Set<number>[]>();
  cycles.forEach((entries, cycleIndex) => {
    entries.forEach((entry, dayOffset) => {
      for (const code of entry ? listPatternCodes(entry) : []) {
        const occurrences = occurrencesByCode.get(code) ?? [];
        (occurrences[dayOffset + 1] ??= new Set()).add(cycleIndex);
        occurrencesByCode.set(code, occurrences);
      }
    });
  });
  return occurrencesByCode;
}

interface DayRun {
  firstCycleDay: number;
  lastCycleDay: number;
  cycleIndexes: number[];
}

function findRecurringRuns(occurrences: Set<number>[]): DayRun[] {
  const runs: DayRun[] = [];
  occurrences.forEach((cycleIndexes, cycleDay) => {
    if (cycleIndexes.size < MIN_MATCHING_CYCLE_COUNT) return;
    const lastRun = runs.at(-1);
    if (lastRun?.lastCycleDay === cycleDay - 1) {
      lastRun.lastCycleDay = cycleDay;
      lastRun.cycleIndexes.push(...cycleIndexes);
    } else {
      runs.push({
        firstCycleDay: cycleDay,
        lastCycleDay: cycleDay,
        cycleIndexes: [...cycleIndexes],
      });
    }
  });
  return runs;
}

export function findSymptomPatterns(cycles: CycleEntries[]): SymptomPattern[] {
  return [...indexOccurrences(cycles)].flatMap(([code, occurrences]) =>
    findRecurringRuns(occurrences).map(({ cycleIndexes, ...cycleDays }) => ({
      code,
      ...cycleDays,
      matchingCycleCount: new Set(cycleIndexes).size,
      comparedCycleCount: cycles.length,
    })),
  );
}
