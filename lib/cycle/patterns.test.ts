import { buildPeriods } from '@/dev/testing/buildPeriods';
import { EMPTY_ENTRY_FIELDS } from '@/lib/records/entryFields';

import { findSymptomPatterns, listPatternCycleRanges } from './patterns';

function buildCycle(cycleDays, fields = { body: ['headache'] }) {
  return Array.from({ length: 28 }, (_, dayOffset) =>
    cycleDays.includes(dayOffset + 1) ? { ...EMPTY_ENTRY_FIELDS, ...fields } : undefined,
  );
}

test('finds a symptom logged on the same cycle day in two of three cycles', () => {
  expect(findSymptomPatterns([buildCycle([14]), buildCycle([]), buildCycle([14])])).toEqual([
    {
      code: 'headache',
      firstCycleDay: 14,
      lastCycleDay: 14,
      matchingCycleCount: 2,
      comparedCycleCount: 3,
    },
  ]);
});

test('ignores a symptom logged on different cycle days', () => {
  expect(findSymptomPatterns([buildCycle([13]), buildCycle([14]), buildCycle([15])])).toEqual([]);
});

test('joins consecutive days into one pattern', () => {
  expect(
    findSymptomPatterns([buildCycle([14]), buildCycle([14, 15]), buildCycle([15])]),
  ).toMatchObject([{ firstCycleDay: 14, lastCycleDay: 15, matchingCycleCount: 3 }]);
});

test('keeps separate days as separate patterns', () => {
  const patterns = findSymptomPatterns([buildCycle([2, 14]), buildCycle([2, 14])]);
  expect(patterns.map((pattern) => pattern.firstCycleDay)).toEqual([2, 14]);
});

test('a symptom stored in both fields of one entry is not a repeat', () => {
  const fields = { body: ['nausea'], conditionSymptoms: [{ code: 'nausea', intensity: 2 }] };
  expect(findSymptomPatterns([buildCycle([5], fields), buildCycle([])])).toEqual([]);
});

test('includes negative moods, but neither other moods nor wellness items', () => {
  const cycle = buildCycle([26], { moods: ['irritable', 'happy', 'okay'], body: ['exercise'] });
  expect(findSymptomPatterns([cycle, cycle]).map((pattern) => pattern.code)).toEqual(['irritable']);
});

test('compares the last three completed cycles', () => {
  expect(listPatternCycleRanges(buildPeriods([30, 31, 28, 31], '2027-04-01'))).toEqual([
    { startDate: '2027-01-01', endDate: '2027-01-31' },
    { startDate: '2027-02-01', endDate: '2027-02-28' },
    { startDate: '2027-03-01', endDate: '2027-03-31' },
  ]);
});
