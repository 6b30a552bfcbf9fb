import type { MoodCode } from './moods';
import type { SymptomCode } from './symptoms';

interface SelfCareIdea {
  codes: (SymptomCode | MoodCode)[];
  text: string;
}

export const DEFAULT_SELF_CARE_IDEA = 'Leave a little room in your day to rest.';

/** Comfort measures only: no idea names a medicine or a dose. */
export const SELF_CARE_IDEAS: readonly SelfCareIdea[] = [
  { codes: ['cramps', 'pelvic_pain', 'ovulation_pain'], text: 'Keep a heating pad within reach.' },
  { codes: ['headache', 'migraine'], text: 'Keep meals, water and sleep regular.' },
  {
    codes: ['aura', 'light_sensitivity', 'sound_sensitivity', 'smell_sensitivity'],
    text: 'Plan for a dark, quiet place to take a break.',
  },
  {
    codes: ['backache', 'joint_pain', 'neck_pain', 'muscle_tension', 'restless_legs'],
    text: 'Make time for gentle stretching or a warm bath.',
  },
  {
    codes: ['bloating', 'gas', 'burping'],
    text: 'Try a short walk after meals and skip fizzy drinks.',
  },
  { codes: ['tender_breasts'], text: 'A soft, supportive bra may feel better.' },
  {
    codes: ['fatigue', 'daytime_sleepiness', 'cold_or_flu'],
    text: 'Plan a lighter day and an early night.',
  },
  { codes: ['acne', 'oily_skin', 'dark_patches'], text: 'Keep your skin care simple and gentle.' },
  {
    codes: ['nausea', 'stomach_pain', 'early_fullness', 'low_appetite'],
    text: 'Small, plain meals may sit better.',
  },
  {
    codes: ['vomiting', 'diarrhea', 'bowel_urgency', 'dizziness'],
    text: 'Keep water nearby and sip it often.',
  },
  { codes: ['constipation'], text: 'Add some water, fiber and a walk to your day.' },
  { codes: ['heartburn'], text: 'Try an earlier, lighter dinner.' },
  {
    codes: ['cravings', 'weight_change'],
    text: 'Keep meals regular, with filling snacks on hand.',
  },
  {
    codes: ['insomnia', 'night_waking', 'early_waking', 'nightmares'],
    text: 'Wind down early and skip afternoon caffeine.',
  },
  { codes: ['oversleeping'], text: 'Get some daylight soon after you wake.' },
  { codes: ['snoring'], text: 'Try sleeping on your side.' },
  {
    codes: ['hot_flashes', 'night_sweats', 'sweating'],
    text: 'Wear light layers and keep your bedroom cool.',
  },
  {
    codes: ['discharge', 'vaginal_dryness'],
    text: 'Choose breathable cotton and skip scented washes.',
  },
  { codes: ['bladder_urgency'], text: 'Going easy on caffeine may help.' },
  { codes: ['brain_fog', 'poor_focus'], text: 'Write things down and take one task at a time.' },
  {
    codes: ['excess_hair', 'hair_loss', 'injection_site_reaction'],
    text: 'Add a note about what you see, for your next appointment.',
  },
  {
    codes: ['palpitations', 'shortness_of_breath', 'chest_tightness', 'tingling'],
    text: 'Take things slowly, and tell your clinician that this repeats.',
  },
  {
    codes: ['sad', 'apathetic', 'low_mood', 'loss_of_interest', 'withdrawal', 'guilt'],
    text: 'Plan something small with someone you like.',
  },
  {
    codes: ['hopelessness'],
    text: 'Tell someone you trust, or your clinician, how these days feel.',
  },
  {
    codes: [
      'anxious',
      'stressed',
      'worry',
      'racing_thoughts',
      'restlessness',
      'dread',
      'avoidance',
    ],
    text: 'Set aside a few minutes for slow breathing.',
  },
  {
    codes: ['panic_attack', 'trembling', 'detachment'],
    text: 'Practice a grounding exercise while you feel calm.',
  },
  {
    codes: ['irritable', 'angry', 'mood_swings'],
    text: 'Leave some time to yourself, outdoors if you can.',
  },
];
