import type { MoodCode } from '@/constants/moods';
import type { SymptomCode } from '@/constants/symptoms';
import type { ConditionSymptom, EntryFields, Flow } from '@/lib/records/types';

import type { Random } from './createRandom';

const PERIOD_FLOWS: Flow[] = ['medium', 'heavy', 'medium', 'light', 'spotting'];
const POSITIVE_MOODS: MoodCode[] = ['happy', 'calm', 'energetic', 'confident', 'grateful'];
const NEGATIVE_MOODS: MoodCode[] = ['irritable', 'sad', 'anxious', 'stressed'];

const SYMPTOM_PATTERNS: { code: SymptomCode; cycleDays: number[] }[] = [
  { code: 'cramps', cycleDays: [1, 2, 3] },
  { code: 'fatigue', cycleDays: [1, 2] },
  { code: 'headache', cycleDays: [16, 17] },
  { code: 'insomnia', cycleDays: [19] },
  { code: 'tender_breasts', cycleDays: [24, 25] },
  { code: 'bloating', cycleDays: [25, 26, 27, 28] },
];
const OCCASIONAL_CODES: SymptomCode[] = ['exercise', 'slept_well', 'backache', 'acne', 'cravings'];

const GOOD_DAY_NOTES = [
  'Long walk after work. Slept well.',
  'Yoga in the morning, steady energy all day.',
  'Dinner with friends 🍜',
  'Finished the project early and read in the park.',
];
const BAD_DAY_NOTES = [
  'Hot water bottle and an early night.',
  'Hard to focus after lunch.\nBetter by the evening.',
  'Skipped breakfast, which did not help.',
  'Ask about these headaches at the next appointment.',
];

function createMigraineSymptoms(random: Random): ConditionSymptom[] {
  return [
    { code: 'migraine', intensity: random.pickItem([1, 2, 2, 3] as const) },
    { code: 'light_sensitivity', intensity: random.pickItem([1, 2] as const) },
  ];
}

/** Returns a plausible day, or null for a day that she did not log. */
export function createDemoEntryFields(cycleDay: number, random: Random): EntryFields | null {
  const flow = PERIOD_FLOWS[cycleDay - 1] ?? null;
  if (flow === null && random.isBelow(0.1)) return null;

  const isBadDay = random.isBelow(cycleDay <= 2 || cycleDay >= 26 ? 0.7 : 0.14);
  const moodChoices = isBadDay ? NEGATIVE_MOODS : POSITIVE_MOODS;
  const moods = Array.from({ length: random.getInteger(1, 3) }, () => random.pickItem(moodChoices));
  const patternCodes = SYMPTOM_PATTERNS.filter(
    ({ cycleDays }) => cycleDays.includes(cycleDay) && random.isBelow(0.8),
  ).map(({ code }) => code);

  return {
    flow,
    moods: random.isBelow(0.08) ? ['okay'] : [...new Set(moods)],
    body: random.isBelow(0.15)
      ? [...patternCodes, random.pickItem(OCCASIONAL_CODES)]
      : patternCodes,
    sex:
      flow === null && random.isBelow(0.15)
        ? { activity: 'protected', libido: random.pickItem([2, 3] as const) }
        : null,
    conditionSymptoms: cycleDay >= 27 && random.isBelow(0.6) ? createMigraineSymptoms(random) : [],
    note: random.isBelow(0.25) ? random.pickItem(isBadDay ? BAD_DAY_NOTES : GOOD_DAY_NOTES) : '',
  };
}
