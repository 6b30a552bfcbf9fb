import type { MappedValue } from '../types';
import { createNameLookup } from '../untrustedValues';

/** The boolean columns that stand for one mood or symptom. */
export const getDripFlagValue = createNameLookup<MappedValue>({
  'pain.cramps': { body: ['cramps'] },
  'pain.ovulationPain': { body: ['ovulation_pain'] },
  'pain.headache': { body: ['headache'] },
  'pain.backache': { body: ['backache'] },
  'pain.nausea': { body: ['nausea'] },
  'pain.tenderBreasts': { body: ['tender_breasts'] },
  'pain.migraine': { body: ['migraine'] },
  'mood.happy': { moods: ['happy'] },
  'mood.sad': { moods: ['sad'] },
  'mood.stressed': { moods: ['stressed'] },
  'mood.balanced': { moods: ['calm'], approximates: 'Balanced' },
  'mood.fine': { moods: ['okay'] },
  'mood.anxious': { moods: ['anxious'] },
  'mood.energetic': { moods: ['energetic'] },
  'mood.fatigue': { body: ['fatigue'] },
  'mood.angry': { moods: ['angry'] },
});

/** `sex.note` is absent on purpose: reports include notes by default, and leave sex out. */
export const getDripNotePrefix = createNameLookup({
  'note.value': '',
  'pain.note': 'Pain: ',
  'mood.note': 'Mood: ',
});

export const DRIP_CONTRACEPTIVE_COLUMNS = [
  'sex.condom',
  'sex.pill',
  'sex.iud',
  'sex.patch',
  'sex.ring',
  'sex.implant',
  'sex.diaphragm',
];

/** Columns that share a label count as one skipped value in a row. */
export const getDripColumnLabel = createNameLookup({
  'temperature.value': 'Temperature',
  'temperature.exclude': 'Temperature',
  'temperature.time': 'Temperature',
  'temperature.note': 'Temperature notes',
  'mucus.feeling': 'Cervical mucus',
  'mucus.texture': 'Cervical mucus',
  'mucus.value': 'Cervical mucus',
  'mucus.exclude': 'Cervical mucus',
  'cervix.opening': 'Cervix',
  'cervix.firmness': 'Cervix',
  'cervix.position': 'Cervix',
  'cervix.exclude': 'Cervix',
  'sex.other': 'Other contraceptive',
  'sex.note': 'Sex notes',
  'pain.other': 'Other pain',
  'mood.other': 'Other mood',
});
