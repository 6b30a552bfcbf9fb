import { buildPeriods } from '@/dev/testing/buildPeriods';

import { listPatternHints } from './patternHints';
import { predictNextPeriod } from './prediction';

// Cycle day 1 is 1 April, and the next period is predicted for 29 April.
const prediction = predictNextPeriod(buildPeriods([28, 28, 28], '2027-04-01'), 28);

function buildPattern(code, firstCycleDay, lastCycleDay = firstCycleDay) {
  return { code, firstCycleDay, lastCycleDay, matchingCycleCount: 3, comparedCycleCount: 3 };
}

function listHintDates(patterns, today) {
  return listPatternHints(patterns, prediction, today, 3).map(({ code, date }) => [code, date]);
}

test('shows a pattern three days ahead', () => {
  expect(listHintDates([buildPattern('headache', 14)], '2027-04-11')).toEqual([
    ['headache', '2027-04-14'],
  ]);
});

test.each(['2027-04-10', '2027-04-15'])('omits a day 14 pattern on %s', (today) => {
  expect(listHintDates([buildPattern('headache', 14)], today)).toEqual([]);
});

test('dates a pattern in progress today', () => {
  expect(listHintDates([buildPattern('headache', 13, 15)], '2027-04-14')).toEqual([
    ['headache', '2027-04-14'],
  ]);
});

test('looks into the predicted next cycle', () => {
  expect(listHintDates([buildPattern('cramps', 1, 2)], '2027-04-27')).toEqual([
    ['cramps', '2027-04-29'],
  ]);
});

test('does not assume a new cycle while the period is overdue', () => {
  expect(listHintDates([buildPattern('cramps', 1, 3)], '2027-04-30')).toEqual([]);
});

test('lists each code once, soonest first', () => {
  const patterns = [buildPattern('acne', 13), buildPattern('gas', 12), buildPattern('gas', 14)];
  expect(listHintDates(patterns, '2027-04-11')).toEqual([
    ['gas', '2027-04-12'],
    ['acne', '2027-04-13'],
  ]);
});
