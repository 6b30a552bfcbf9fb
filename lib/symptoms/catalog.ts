import { MOODS, type Mood, type Valence } from '@/constants/moods';
import { SYMPTOMS, WELLNESS_CODES, type SymptomAppearance } from '@/constants/symptoms';
import { capitalizeFirstLetter } from '@/lib/format/text';

const MOODS_BY_CODE = new Map<string, Mood>(Object.entries(MOODS));
const APPEARANCES_BY_CODE = new Map<string, SymptomAppearance>([
  ...Object.entries(SYMPTOMS),
  ...MOODS_BY_CODE,
]);

/** Accepts mood and symptom codes. An unknown code such as `ear_ache` is labelled "Ear ache". */
export function getSymptomAppearance(code: string): SymptomAppearance {
  const appearance = APPEARANCES_BY_CODE.get(code);
  if (appearance !== undefined) return appearance;
  const words = code.replace(/[_.-]+/g, ' ').trim();
  return { label: capitalizeFirstLetter(words), icon: 'tag-outline' };
}

export function getSymptomLabel(code: string): string {
  return getSymptomAppearance(code).label;
}

export function getSymptomNoun(code: string): string {
  return MOODS_BY_CODE.get(code)?.noun ?? getSymptomLabel(code);
}

/** An unknown code is neutral. */
export function getMoodValence(code: string): Valence {
  return MOODS_BY_CODE.get(code)?.valence ?? 0;
}

export function isWellnessCode(code: string): boolean {
  return WELLNESS_CODES.some((wellnessCode) => wellnessCode === code);
}
