import { buildEntry } from '@/dev/testing/buildEntry';

import { countSymptoms } from './symptomCounts';

test('a symptom stored in both fields counts as one day', () => {
  const entry = buildEntry('2027-02-01', {
    body: ['nausea'],
    conditionSymptoms: [{ code: 'nausea', intensity: 3 }],
  });

  expect(countSymptoms([entry])).toEqual([
    { code: 'nausea', dayCount: 1, dayCountByIntensity: { 1: 0, 2: 0, 3: 1 } },
  ]);
});

test('wellness items are not symptoms', () => {
  expect(countSymptoms([buildEntry('2027-02-01', { body: ['exercise'] })])).toEqual([]);
});

test('the most frequent symptom comes first', () => {
  const entries = [
    buildEntry('2027-02-01', { body: ['acne', 'headache'] }),
    buildEntry('2027-02-02', { body: ['headache'] }),
  ];

  expect(countSymptoms(entries).map(({ code }) => code)).toEqual(['headache', 'acne']);
});

test('of two equally frequent symptoms, the more severe comes first', () => {
  const entry = buildEntry('2027-02-01', {
    body: ['acne'],
    conditionSymptoms: [{ code: 'migraine', intensity: 2 }],
  });

  expect(countSymptoms([entry]).map(({ code }) => code)).toEqual(['migraine', 'acne']);
});
