import type { SymptomAppearance } from './symptoms';

/** A mood's contribution to the day's mood score. The values are model-labelled. */
export type Valence = -1 | 0 | 1;

export interface Mood extends SymptomAppearance {
  valence: Valence;
  /** Replaces an adjective `label` as the subject of a pattern hint. */
  noun?: string;
}

/** In display order. Keys are stored in entries and synced: never rename or reuse one. */
export const MOODS = {
  happy: { label: 'Happy', icon: 'emoticon-happy-outline', valence: 1 },
  calm: { label: 'Calm', icon: 'meditation', valence: 1 },
  energetic: { label: 'Energetic', icon: 'flash-outline', valence: 1 },
  sad: { label: 'Sad', noun: 'Sadness', icon: 'emoticon-sad-outline', valence: -1 },
  anxious: { label: 'Anxious', noun: 'Anxiety', icon: 'emoticon-confused-outline', valence: -1 },
  confident: { label: 'Confident', icon: 'emoticon-cool-outline', valence: 1 },
  loving: { label: 'Loving', icon: 'emoticon-kiss-outline', valence: 1 },
  okay: { label: 'Okay', icon: 'emoticon-neutral-outline', valence: 0 },
  irritable: {
    label: 'Irritable',
    noun: 'Irritability',
    icon: 'emoticon-frown-outline',
    valence: -1,
  },
  stressed: { label: 'Stressed', noun: 'Stress', icon: 'weather-tornado', valence: -1 },
  grateful: { label: 'Grateful', icon: 'hand-heart-outline', valence: 1 },
  sensitive: { label: 'Sensitive', icon: 'feather', valence: 0 },
  mood_swings: { label: 'Mood swings', shortLabel: 'Swings', icon: 'swap-vertical', valence: -1 },
  angry: { label: 'Angry', noun: 'Anger', icon: 'emoticon-angry-outline', valence: -1 },
  apathetic: { label: 'Apathetic', noun: 'Apathy', icon: 'weather-cloudy', valence: -1 },
} as const satisfies Record<string, Mood>;

export type MoodCode = keyof typeof MOODS;

export const MOOD_CODES = Object.keys(MOODS) as MoodCode[];
