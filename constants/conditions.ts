import type { IconName } from './icons';
import type { SymptomCode } from './symptoms';

export type ConditionId =
  | 'migraine'
  | 'digestive'
  | 'perimenopause'
  | 'pcos'
  | 'sleep'
  | 'depression'
  | 'anxiety'
  | 'panic'
  | 'semaglutide';

export interface Condition {
  /** Stored in the profile's `enabledConditions`. */
  id: ConditionId;
  label: string;
  summary: string;
  icon: IconName;
  /** In display order. A symptom that several sets list has one code. */
  symptomCodes: readonly SymptomCode[];
}

export const CONDITIONS: readonly Condition[] = [
  {
    id: 'migraine',
    label: 'Migraine',
    summary: 'Head pain, aura, sensitivity',
    icon: 'head-flash-outline',
    symptomCodes: [
      'migraine',
      'aura',
      'light_sensitivity',
      'sound_sensitivity',
      'nausea',
      'smell_sensitivity',
      'neck_pain',
      'dizziness',
      'brain_fog',
      'vomiting',
    ],
  },
  {
    id: 'digestive',
    label: 'Digestive issues',
    summary: 'Stomach pain, bloating, reflux',
    icon: 'stomach',
    symptomCodes: [
      'stomach_pain',
      'bloating',
      'gas',
      'diarrhea',
      'constipation',
      'heartburn',
      'nausea',
      'vomiting',
      'bowel_urgency',
      'early_fullness',
    ],
  },
  {
    id: 'perimenopause',
    label: 'Perimenopause',
    summary: 'Hot flashes, sweats, brain fog',
    icon: 'sun-thermometer-outline',
    symptomCodes: [
      'hot_flashes',
      'night_sweats',
      'brain_fog',
      'night_waking',
      'vaginal_dryness',
      'joint_pain',
      'palpitations',
      'bladder_urgency',
      'weight_change',
      'fatigue',
    ],
  },
  {
    id: 'pcos',
    label: 'PCOS',
    summary: 'Skin, hair, pelvic pain',
    icon: 'flower-outline',
    symptomCodes: [
      'acne',
      'excess_hair',
      'hair_loss',
      'pelvic_pain',
      'weight_change',
      'oily_skin',
      'dark_patches',
      'cravings',
      'fatigue',
      'bloating',
    ],
  },
  {
    id: 'sleep',
    label: 'Sleep irregularity',
    summary: 'Insomnia, waking, sleepiness',
    icon: 'sleep',
    symptomCodes: [
      'insomnia',
      'night_waking',
      'early_waking',
      'oversleeping',
      'daytime_sleepiness',
      'nightmares',
      'restless_legs',
      'night_sweats',
      'snoring',
      'racing_thoughts',
    ],
  },
  {
    id: 'depression',
    label: 'Depression',
    summary: 'Low mood, interest, energy',
    icon: 'weather-pouring',
    symptomCodes: [
      'low_mood',
      'loss_of_interest',
      'hopelessness',
      'fatigue',
      'poor_focus',
      'guilt',
      'withdrawal',
      'low_appetite',
      'insomnia',
      'oversleeping',
    ],
  },
  {
    id: 'anxiety',
    label: 'Anxiety',
    summary: 'Worry, tension, restlessness',
    icon: 'thought-bubble-outline',
    symptomCodes: [
      'worry',
      'racing_thoughts',
      'restlessness',
      'muscle_tension',
      'dread',
      'poor_focus',
      'avoidance',
      'palpitations',
      'insomnia',
      'stomach_pain',
    ],
  },
  {
    id: 'panic',
    label: 'Panic attacks',
    summary: 'Attacks and how they feel',
    icon: 'alarm-light-outline',
    symptomCodes: [
      'panic_attack',
      'palpitations',
      'shortness_of_breath',
      'chest_tightness',
      'trembling',
      'sweating',
      'dizziness',
      'tingling',
      'detachment',
      'dread',
    ],
  },
  {
    id: 'semaglutide',
    label: 'Semaglutide side effects',
    summary: 'Nausea, appetite, digestion',
    icon: 'needle',
    symptomCodes: [
      'nausea',
      'vomiting',
      'diarrhea',
      'constipation',
      'low_appetite',
      'stomach_pain',
      'heartburn',
      'burping',
      'fatigue',
      'injection_site_reaction',
    ],
  },
];
