import type { EntryFields, Intensity } from '@/lib/records/types';
import { isWellnessCode } from '@/lib/symptoms/catalog';
import { listEntrySymptoms } from '@/lib/symptoms/entrySymptoms';

export interface SymptomCount {
  code: string;
  dayCount: number;
  /** A day without an intensity is only in `dayCount`. */
  dayCountByIntensity: Record<Intensity, number>;
}

function sumIntensities({ dayCountByIntensity: counts }: SymptomCount): number {
  return counts[1] + 2 * counts[2] + 3 * counts[3];
}

function compareCounts(a: SymptomCount, b: SymptomCount): number {
  return (
    b.dayCount - a.dayCount || sumIntensities(b) - sumIntensities(a) || (a.code < b.code ? -1 : 1)
  );
}

/** Returns the symptoms, most frequent and then most severe first, without the wellness items. */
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
  return [...countsByCode.values()].filter(({ code }) => !isWellnessCode(code)).sort(compareCounts);
}
