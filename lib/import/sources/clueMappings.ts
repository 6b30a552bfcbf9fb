import type { MappedValue } from '../types';
import { createNameLookup } from '../untrustedValues';

// An option that is absent here has no safe equivalent and is reported as not imported.

const getFeeling = createNameLookup<MappedValue>({
  happy: { moods: ['happy'] },
  sad: { moods: ['sad'] },
  angry: { moods: ['angry'] },
  anxious: { moods: ['anxious'] },
  irritable: { moods: ['irritable'] },
  sensitive: { moods: ['sensitive'] },
  confident: { moods: ['confident'] },
  grateful: { moods: ['grateful'] },
  mood_swings: { moods: ['mood_swings'] },
  fine: { moods: ['okay'] },
  indifferent: { moods: ['apathetic'], approximates: 'Indifferent' },
});

const getSexLife = createNameLookup<MappedValue>({
  protected_sex: { activity: 'protected' },
  protected: { activity: 'protected' },
  unprotected_sex: { activity: 'unprotected' },
  unprotected: { activity: 'unprotected' },
  // Unprotected is the cautious reading, since no barrier was used.
  withdrawal: { activity: 'unprotected', approximates: 'Withdrawal' },
  no_sex_today: { activity: 'none' },
  high_sex_drive: { libido: 3 },
  low_sex_drive: { libido: 1 },
});

const getStool = createNameLookup<MappedValue>({
  constipation: { body: ['constipation'] },
  constipated: { body: ['constipation'] },
  diarrhea: { body: ['diarrhea'] },
});

/** Returns the lookup for a category's options. It covers the names in both of Clue's formats. */
export const getClueCategory = createNameLookup({
  period: createNameLookup<MappedValue>({
    none: { flow: 'none' },
    spotting: { flow: 'spotting' },
    light: { flow: 'light' },
    medium: { flow: 'medium' },
    heavy: { flow: 'heavy' },
    very_heavy: { flow: 'heavy', approximates: 'Very heavy' },
  }),
  spotting: createNameLookup<MappedValue>({
    red: { flow: 'spotting' },
    brown: { flow: 'spotting' },
  }),
  pain: createNameLookup<MappedValue>({
    period_cramps: { body: ['cramps'] },
    cramps: { body: ['cramps'] },
    lower_back: { body: ['backache'] },
    breast_tenderness: { body: ['tender_breasts'] },
    tender_breasts: { body: ['tender_breasts'] },
    headache: { body: ['headache'] },
    migraine: { body: ['migraine'] },
    migraine_with_aura: { body: ['migraine', 'aura'] },
    ovulation: { body: ['ovulation_pain'] },
    ovulation_pain: { body: ['ovulation_pain'] },
    pain_free: { body: ['pain_free'] },
  }),
  feelings: getFeeling,
  mood: getFeeling,
  energy: createNameLookup<MappedValue>({
    exhausted: { body: ['fatigue'], approximates: 'Exhausted' },
    tired: { body: ['fatigue'], approximates: 'Tired' },
    energetic: { moods: ['energetic'] },
    fully_energized: { moods: ['energetic'] },
  }),
  sex_life: getSexLife,
  sex: getSexLife,
  digestion: createNameLookup<MappedValue>({
    nauseous: { body: ['nausea'] },
    nauseated: { body: ['nausea'] },
    bloated: { body: ['bloating'] },
    gassy: { body: ['gas'] },
  }),
  stool: getStool,
  poop: getStool,
  skin: createNameLookup<MappedValue>({ acne: { body: ['acne'] } }),
  sleep_quality: createNameLookup<MappedValue>({ night_sweats: { body: ['night_sweats'] } }),
});
