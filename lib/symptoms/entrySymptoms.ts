import { INTENSITY_LABELS } from '@/constants/entryOptions';
import type { EntryFields, Intensity } from '@/lib/records/types';

import { getSymptomLabel } from './catalog';

// A code can be stored in `body` (without an intensity), in `conditionSymptoms` (with one), or in
// both, because the two fields sync separately. It is one symptom wherever it is stored.

export type SymptomFields = Pick<EntryFields, 'body' | 'conditionSymptoms'>;

export interface LoggedSymptom {
  code: string;
  /** Null when the code is only in `body`. */
  intensity: Intensity | null;
}

/** Returns each logged code once, wellness codes included. */
export function listEntrySymptoms({ body, conditionSymptoms }: SymptomFields): LoggedSymptom[] {
  const symptomsByCode = new Map<string, LoggedSymptom>();
  for (const code of body) symptomsByCode.set(code, { code, intensity: null });
  for (const symptom of conditionSymptoms) symptomsByCode.set(symptom.code, symptom);
  return [...symptomsByCode.values()];
}

export function findEntrySymptom(fields: SymptomFields, code: string): LoggedSymptom | undefined {
  const ratedSymptom = fields.conditionSymptoms.find((symptom) => symptom.code === code);
  return ratedSymptom ?? (fields.body.includes(code) ? { code, intensity: null } : undefined);
}

/** For example, "Migraine (severe)". */
export function formatSymptom({ code, intensity }: LoggedSymptom): string {
  const label = getSymptomLabel(code);
  return intensity === null ? label : `${label} (${INTENSITY_LABELS[intensity].toLowerCase()})`;
}
