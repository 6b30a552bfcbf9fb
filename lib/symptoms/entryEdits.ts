import type { EntryFields, Flow, Intensity, SexActivity, SexLog } from '@/lib/records/types';

import { findEntrySymptom, type SymptomFields } from './entrySymptoms';

/** Returns the fields to write. Codes that an edit does not name, unknown ones included, stay. */
export type EntryEdit = (entry: EntryFields) => Partial<EntryFields>;

const DEFAULT_INTENSITY: Intensity = 1;

export function toggleFlow(entry: EntryFields, flow: Flow): Partial<EntryFields> {
  return { flow: entry.flow === flow ? null : flow };
}

export function toggleMood({ moods }: EntryFields, code: string): Partial<EntryFields> {
  return { moods: moods.includes(code) ? moods.filter((mood) => mood !== code) : [...moods, code] };
}

function removeSymptom({ body, conditionSymptoms }: SymptomFields, code: string): SymptomFields {
  return {
    body: body.filter((bodyCode) => bodyCode !== code),
    conditionSymptoms: conditionSymptoms.filter((symptom) => symptom.code !== code),
  };
}

export function toggleBodySymptom(entry: EntryFields, code: string): Partial<EntryFields> {
  if (findEntrySymptom(entry, code)) return removeSymptom(entry, code);
  return { body: [...entry.body, code] };
}

export function toggleConditionSymptom(entry: EntryFields, code: string): Partial<EntryFields> {
  if (findEntrySymptom(entry, code)) return removeSymptom(entry, code);
  return setSymptomIntensity(entry, code, DEFAULT_INTENSITY);
}

export function setSymptomIntensity(
  { conditionSymptoms }: EntryFields,
  code: string,
  intensity: Intensity,
): Partial<EntryFields> {
  const otherSymptoms = conditionSymptoms.filter((symptom) => symptom.code !== code);
  return { conditionSymptoms: [...otherSymptoms, { code, intensity }] };
}

function updateSexLog({ sex }: EntryFields, changes: Partial<SexLog>): Partial<EntryFields> {
  const sexLog = { activity: null, libido: null, ...sex, ...changes };
  return { sex: sexLog.activity === null && sexLog.libido === null ? null : sexLog };
}

export function toggleSexActivity(entry: EntryFields, activity: SexActivity): Partial<EntryFields> {
  return updateSexLog(entry, { activity: entry.sex?.activity === activity ? null : activity });
}

export function toggleLibido(entry: EntryFields, libido: Intensity): Partial<EntryFields> {
  return updateSexLog(entry, { libido: entry.sex?.libido === libido ? null : libido });
}
