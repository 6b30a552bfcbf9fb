import type { IconName } from './icons';

export interface SymptomAppearance {
  /** Stands alone, as in the journal and the report. */
  label: string;
  /** Replaces `label` under an icon, where five items share a row. */
  shortLabel?: string;
  icon: IconName;
}

/** Keys are stored in entries and synced: never rename or reuse one. */
export const SYMPTOMS = {
  cramps: { label: 'Cramps', icon: 'lightning-bolt-outline' },
  headache: { label: 'Headache', icon: 'head-alert-outline' },
  bloating: { label: 'Bloating', icon: 'balloon' },
  tender_breasts: { label: 'Tender breasts', icon: 'circle-double' },
  fatigue: { label: 'Fatigue', icon: 'battery-low' },
  backache: { label: 'Backache', icon: 'seat-recline-normal' },
  acne: { label: 'Acne', icon: 'scatter-plot-outline' },
  nausea: { label: 'Nausea', icon: 'emoticon-sick-outline' },
  cravings: { label: 'Cravings', icon: 'cookie-outline' },
  insomnia: { label: 'Insomnia', icon: 'sleep-off' },
  ovulation_pain: { label: 'Ovulation pain', icon: 'egg-outline' },
  discharge: { label: 'Discharge', icon: 'water-opacity' },
  dizziness: { label: 'Dizziness', icon: 'rotate-orbit' },
  joint_pain: { label: 'Joint pain', icon: 'bone' },
  diarrhea: { label: 'Diarrhea', icon: 'paper-roll-outline' },
  constipation: { label: 'Constipation', shortLabel: 'Hard stool', icon: 'timer-sand' },
  cold_or_flu: { label: 'Cold or flu', icon: 'thermometer' },
  pain_free: { label: 'Pain-free', icon: 'check-decagram-outline' },
  slept_well: { label: 'Slept well', icon: 'bed-outline' },
  exercise: { label: 'Exercise', icon: 'run' },

  migraine: { label: 'Migraine', shortLabel: 'Head pain', icon: 'head-flash-outline' },
  aura: { label: 'Migraine aura', shortLabel: 'Aura', icon: 'eye-outline' },
  light_sensitivity: { label: 'Light sensitivity', shortLabel: 'Light', icon: 'brightness-5' },
  sound_sensitivity: { label: 'Sound sensitivity', shortLabel: 'Sound', icon: 'volume-high' },
  smell_sensitivity: { label: 'Smell sensitivity', shortLabel: 'Smell', icon: 'scent' },
  neck_pain: { label: 'Neck pain', icon: 'account-alert-outline' },
  brain_fog: { label: 'Brain fog', icon: 'weather-fog' },
  vomiting: { label: 'Vomiting', icon: 'pail-outline' },

  stomach_pain: { label: 'Stomach pain', icon: 'stomach' },
  gas: { label: 'Gas', icon: 'weather-windy' },
  heartburn: { label: 'Acid reflux', icon: 'fire' },
  bowel_urgency: { label: 'Bowel urgency', shortLabel: 'Urgency', icon: 'toilet' },
  early_fullness: { label: 'Feeling full quickly', shortLabel: 'Full quickly', icon: 'gauge-full' },

  hot_flashes: { label: 'Hot flashes', icon: 'sun-thermometer-outline' },
  night_sweats: { label: 'Night sweats', icon: 'water-thermometer-outline' },
  vaginal_dryness: { label: 'Vaginal dryness', icon: 'water-minus-outline' },
  palpitations: { label: 'Racing heart', icon: 'heart-pulse' },
  bladder_urgency: { label: 'Bladder urgency', icon: 'water-alert-outline' },
  weight_change: { label: 'Weight change', icon: 'scale-bathroom' },

  excess_hair: { label: 'Extra hair growth', shortLabel: 'Hair growth', icon: 'razor-double-edge' },
  hair_loss: { label: 'Hair loss', icon: 'hair-dryer-outline' },
  pelvic_pain: { label: 'Pelvic pain', icon: 'target' },
  oily_skin: { label: 'Oily skin', icon: 'face-woman-shimmer-outline' },
  dark_patches: { label: 'Dark skin patches', shortLabel: 'Dark patches', icon: 'blur' },

  night_waking: { label: 'Waking at night', shortLabel: 'Woke at night', icon: 'weather-night' },
  early_waking: { label: 'Waking early', shortLabel: 'Woke early', icon: 'weather-sunset-up' },
  oversleeping: { label: 'Oversleeping', shortLabel: 'Overslept', icon: 'alarm-snooze' },
  daytime_sleepiness: { label: 'Daytime sleepiness', shortLabel: 'Sleepy by day', icon: 'sleep' },
  nightmares: { label: 'Bad dreams', icon: 'ghost-outline' },
  restless_legs: { label: 'Restless legs', icon: 'shoe-print' },
  snoring: { label: 'Snoring', icon: 'account-voice' },

  low_mood: { label: 'Low mood', icon: 'weather-pouring' },
  loss_of_interest: {
    label: 'Loss of interest',
    shortLabel: 'No interest',
    icon: 'heart-broken-outline',
  },
  hopelessness: { label: 'Hopelessness', shortLabel: 'Hopeless', icon: 'weather-sunny-off' },
  guilt: { label: 'Guilt or self-blame', shortLabel: 'Guilt', icon: 'weight' },
  poor_focus: { label: 'Poor focus', icon: 'head-question-outline' },
  withdrawal: { label: 'Avoiding people', icon: 'account-off-outline' },
  low_appetite: { label: 'Low appetite', icon: 'food-off-outline' },

  worry: { label: 'Worry', icon: 'thought-bubble-outline' },
  racing_thoughts: { label: 'Racing thoughts', icon: 'head-sync-outline' },
  restlessness: { label: 'Restlessness', shortLabel: 'Restless', icon: 'sine-wave' },
  muscle_tension: { label: 'Muscle tension', icon: 'arm-flex-outline' },
  dread: { label: 'Dread', icon: 'weather-lightning' },
  avoidance: { label: 'Avoiding things', icon: 'door-closed' },

  panic_attack: { label: 'Panic attack', icon: 'alarm-light-outline' },
  shortness_of_breath: {
    label: 'Shortness of breath',
    shortLabel: 'Short of breath',
    icon: 'lungs',
  },
  chest_tightness: {
    label: 'Chest tightness',
    shortLabel: 'Tight chest',
    icon: 'arrow-collapse-horizontal',
  },
  trembling: { label: 'Shaking', icon: 'vibrate' },
  sweating: { label: 'Sweating', icon: 'waves-arrow-up' },
  tingling: { label: 'Tingling', icon: 'hand-wave-outline' },
  detachment: { label: 'Feeling detached', shortLabel: 'Detached', icon: 'blur-radial' },

  burping: { label: 'Burping', icon: 'chart-bubble' },
  injection_site_reaction: {
    label: 'Injection site reaction',
    shortLabel: 'Injection site',
    icon: 'needle',
  },
} as const satisfies Record<string, SymptomAppearance>;

export type SymptomCode = keyof typeof SYMPTOMS;

/** Body items that record wellness. They are logged like symptoms but are not complaints. */
export const WELLNESS_CODES: readonly SymptomCode[] = ['pain_free', 'slept_well', 'exercise'];

/** In display order. */
export const BODY_CODES: readonly SymptomCode[] = [
  'cramps',
  'headache',
  'bloating',
  'tender_breasts',
  'fatigue',
  'backache',
  'acne',
  'nausea',
  'cravings',
  'insomnia',
  'ovulation_pain',
  'discharge',
  'dizziness',
  'joint_pain',
  'diarrhea',
  'constipation',
  'cold_or_flu',
  ...WELLNESS_CODES,
];
