import type { MappedValue } from '../types';
import { createNameLookup } from '../untrustedValues';

/** Returns the lookup for an event category's subcategories. */
export const getFloCategory = createNameLookup({
  Symptom: createNameLookup<MappedValue>({
    DrawingPain: { body: ['cramps'] },
    Cramps: { body: ['cramps'] },
    Headache: { body: ['headache'] },
    Backache: { body: ['backache'] },
    TenderBreasts: { body: ['tender_breasts'] },
    Acne: { body: ['acne'] },
    Bloating: { body: ['bloating'] },
    Fatigue: { body: ['fatigue'] },
    Nausea: { body: ['nausea'] },
    Insomnia: { body: ['insomnia'] },
    Cravings: { body: ['cravings'] },
    Diarrhea: { body: ['diarrhea'] },
    Constipation: { body: ['constipation'] },
    Dizziness: { body: ['dizziness'] },
  }),
  Mood: createNameLookup<MappedValue>({
    Happy: { moods: ['happy'] },
    Calm: { moods: ['calm'] },
    Energetic: { moods: ['energetic'] },
    Sad: { moods: ['sad'] },
    Angry: { moods: ['angry'] },
    Anxious: { moods: ['anxious'] },
    Irritated: { moods: ['irritable'] },
    Swings: { moods: ['mood_swings'] },
    Apathetic: { moods: ['apathetic'] },
    Neutral: { moods: ['okay'], approximates: 'Neutral' },
    Depressed: { moods: ['sad'], approximates: 'Depressed' },
    // This is a mood in Flo, not a panic attack.
    Panic: { moods: ['anxious'], approximates: 'Panic' },
  }),
  Sex: createNameLookup<MappedValue>({
    SexNone: { activity: 'none' },
    SexProtected: { activity: 'protected' },
    SexUnprotected: { activity: 'unprotected' },
    HighDrive: { libido: 3 },
    LowDrive: { libido: 1 },
  }),
  Fluid: createNameLookup<MappedValue>({
    Bloody: { flow: 'spotting', approximates: 'Bloody discharge' },
    Spotting: { flow: 'spotting' },
  }),
});
