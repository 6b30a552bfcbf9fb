import { isCycleLeftOut, type CycleHistoryItem } from '@/lib/cycle/cycles';
import { addDays, getDaysBetween, type DateRange } from '@/lib/dates/calendarDate';
import { formatList } from '@/lib/format/text';
import type { EntriesByMonth, Entry } from '@/lib/records/types';
import { getSymptomLabel } from '@/lib/symptoms/catalog';
import { findEntrySymptom } from '@/lib/symptoms/entrySymptoms';

import { listEntries } from './listEntries';
import { countSymptoms } from './symptomCounts';

export const MIN_FREQUENCY_CYCLE_COUNT = 2;
/** A shorter range reaches back to this many cycles, because one cycle shows no frequency. */
const DEFAULT_CYCLE_COUNT = 3;
const MAX_CYCLE_COUNT = 12;
const MAX_SYMPTOM_COUNT = 3;

export interface SymptomFrequency {
  code: string;
  /** For each cycle day from day 1, the number of cycles with the symptom. */
  cycleCounts: number[];
  /** The index of the first maximum of `cycleCounts`. */
  peakIndex: number;
}

export interface CycleDayFrequency {
  cycleCount: number;
  /** For each cycle day from day 1, the number of cycles with an entry. 0 is a gap. */
  loggedCycleCounts: number[];
  /** Most frequent first. */
  symptoms: SymptomFrequency[];
}

function chooseCycles(history: CycleHistoryItem[], range: DateRange): CycleHistoryItem[] {
  return history
    .filter((cycle) => cycle.startDate <= range.endDate && !isCycleLeftOut(cycle))
    .filter((cycle, index) => index < DEFAULT_CYCLE_COUNT || cycle.startDate >= range.startDate)
    .slice(0, MAX_CYCLE_COUNT);
}

function groupEntriesByCycleDay(
  entriesByMonth: EntriesByMonth,
  cycles: CycleHistoryItem[],
): Entry[][] {
  const dayCount = Math.max(0, ...cycles.map((cycle) => cycle.length));
  const entriesByDayIndex = Array.from({ length: dayCount }, (): Entry[] => []);
  for (const { startDate, length } of cycles) {
    const endDate = addDays(startDate, length - 1);
    for (const entry of listEntries(entriesByMonth, { startDate, endDate })) {
      entriesByDayIndex[getDaysBetween(startDate, entry.date)]?.push(entry);
    }
  }
  return entriesByDayIndex;
}

/** Uses the completed cycles that start in `range`. `history` is newest first. */
export function getCycleDayFrequency(
  entriesByMonth: EntriesByMonth,
  history: CycleHistoryItem[],
  range: DateRange,
): CycleDayFrequency {
  const cycles = chooseCycles(history, range);
  const entriesByDayIndex = groupEntriesByCycleDay(entriesByMonth, cycles);
  const topSymptoms = countSymptoms(entriesByDayIndex.flat()).slice(0, MAX_SYMPTOM_COUNT);
  return {
    cycleCount: cycles.length,
    loggedCycleCounts: entriesByDayIndex.map((entries) => entries.length),
    symptoms: topSymptoms.map(({ code }) => {
      const cycleCounts = entriesByDayIndex.map(
        (entries) => entries.filter((entry) => findEntrySymptom(entry, code)).length,
      );
      return { code, cycleCounts, peakIndex: cycleCounts.indexOf(Math.max(...cycleCounts)) };
    }),
  };
}

/** Most often: cramps on day 1 (3 of 3 cycles) and headache on day 14 (2 of 3 cycles). */
export function formatPeakDays({ cycleCount, symptoms }: CycleDayFrequency): string {
  const peaks = symptoms
    .filter(({ cycleCounts, peakIndex }) => (cycleCounts[peakIndex] ?? 0) > 1)
    .map(({ code, cycleCounts, peakIndex }) => {
      const label = getSymptomLabel(code).toLowerCase();
      return `${label} on day ${peakIndex + 1} (${cycleCounts[peakIndex]} of ${cycleCount} cycles)`;
    });
  if (peaks.length === 0) return 'No symptom has come back on the same cycle day.';
  return `Most often: ${formatList(peaks)}.`;
}
