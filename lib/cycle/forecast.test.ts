import { buildPeriods } from '@/dev/testing/buildPeriods';

import { isPeriodOverdue, listFertileWindows, listPredictedPeriods } from './forecast';
import { predictNextPeriod } from './prediction';

function buildPrediction(cycleLengths) {
  return predictNextPeriod(buildPeriods(cycleLengths, '2027-04-01'), 28);
}

test.each([
  ['2027-05-01', false],
  ['2027-05-02', true],
])('on %s, a period predicted for 1 May is overdue: %s', (today, expected) => {
  expect(isPeriodOverdue(buildPrediction([30, 30]), today)).toBe(expected);
});

test('predicts three periods', () => {
  expect(listPredictedPeriods(buildPrediction([30, 30]), '2027-04-10')).toEqual([
    { startDate: '2027-05-01', endDate: '2027-05-04' },
    { startDate: '2027-05-31', endDate: '2027-06-03' },
    { startDate: '2027-06-30', endDate: '2027-07-03' },
  ]);
});

test('predicts nothing after an overdue period', () => {
  expect(listPredictedPeriods(buildPrediction([30, 30]), '2027-05-02')).toHaveLength(1);
});

test('the fertile window runs from 19 to 13 days before the predicted period', () => {
  expect(listFertileWindows(buildPrediction([30, 30]), '2027-04-10')[0]).toEqual({
    startDate: '2027-04-12',
    endDate: '2027-04-18',
  });
});

test.each([[[24, 61, 19, 45]], [[25, 35]]])('cycles %j give no fertile window', (cycleLengths) => {
  expect(listFertileWindows(buildPrediction(cycleLengths), '2027-04-10')).toEqual([]);
});

test.each([[[25, 34]], [[28, 28, 117, 28]]])('cycles %j give fertile windows', (cycleLengths) => {
  expect(listFertileWindows(buildPrediction(cycleLengths), '2027-04-10')).toHaveLength(3);
});
