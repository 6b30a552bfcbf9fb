import type { EntryFields, Intensity } from '@/lib/records/types';
import { isWellnessCode } from '@/lib/symptoms/catalog';
import { listEntrySymptoms } from '@/lib/symptoms/entrySymptoms';

export interface SymptomCount {
  code: string;
  dayCount: number;
  /** A day without an intensity is only in `dayCount`. */
  dayCountByIntensity: Record<Intensity, number>;
}

/** Returns the symptoms of `entries`, most frequent first, without the wellness items. */
export function countSymptoms(entries: EntryFields[]): SymptomCount[] {
  const countsByCode = new Map<string, SymptomCount>();
  for (const entry of entries) {
    for (const { code, intensity } of listEntrySymptoms(entry)) {
      let count = countsByCode.get(code);
      if (count === undefined) {
        count = { code, dayCount: 0, dayCountByIntensity: { 1: 0, 2: 0, 3: 0 } };
        countsByCode.set(code, count);
      }
      count.dayCount += 1;
      if (intensity !== null) count.dayCountByIntensity[intensity] += 1;
    }
  }
  return [...countsByCode.values()]
    .filter(({ code }) => !isWellnessCode(code))
    .sort((a, b) => b.dayCount - a.dayCount || (a.code < b.code ? -1 : 1));
}
