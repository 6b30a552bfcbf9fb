import { CONDITIONS } from '@/constants/conditions';
import { MOOD_CODES, MOODS } from '@/constants/moods';
import { DEFAULT_SELF_CARE_IDEA } from '@/constants/selfCareIdeas';
import { BODY_CODES, SYMPTOMS } from '@/constants/symptoms';

import { getMoodValence, getSymptomLabel, isWellnessCode } from './catalog';
import { getSelfCareIdea } from './selfCare';

const symptomCodes = Object.keys(SYMPTOMS);
const items = [...Object.values(SYMPTOMS), ...Object.values(MOODS)];

test('has at least 12 moods', () => {
  expect(MOOD_CODES.length).toBeGreaterThanOrEqual(12);
});

test('has at least 16 body items', () => {
  expect(new Set(BODY_CODES).size).toBeGreaterThanOrEqual(16);
});

test('has nine condition sets of ten distinct symptoms', () => {
  expect(CONDITIONS.map(({ symptomCodes }) => new Set(symptomCodes).size)).toEqual(
    Array(9).fill(10),
  );
});

test('every symptom is in the body list or a condition set', () => {
  const listedCodes = [...BODY_CODES, ...CONDITIONS.flatMap(({ symptomCodes }) => symptomCodes)];
  expect(new Set(listedCodes)).toEqual(new Set(symptomCodes));
});

test('no code is both a mood and a symptom', () => {
  expect(MOOD_CODES.filter((code) => symptomCodes.includes(code))).toEqual([]);
});

test.each(['label', 'icon'])('every item has its own %s', (property) => {
  expect(new Set(items.map((item) => item[property])).size).toBe(items.length);
});

test('no word under an icon is longer than nine letters', () => {
  const words = items.flatMap(({ label, shortLabel = label }) => shortLabel.split(' '));
  expect(words.filter((word) => word.length > 9)).toEqual([]);
});

test('every code that can become a pattern hint has a specific self-care idea', () => {
  const patternCodes = [
    ...symptomCodes.filter((code) => !isWellnessCode(code)),
    ...MOOD_CODES.filter((code) => getMoodValence(code) < 0),
  ];
  expect(patternCodes.filter((code) => getSelfCareIdea(code) === DEFAULT_SELF_CARE_IDEA)).toEqual(
    [],
  );
});

test.each([
  ['ear_ache', 'Ear ache'],
  ['constructor', 'Constructor'],
])('labels the unknown code %s as %s', (code, expectedLabel) => {
  expect(getSymptomLabel(code)).toBe(expectedLabel);
});

test('an unknown mood is neutral', () => {
  expect(getMoodValence('wistful')).toBe(0);
});
