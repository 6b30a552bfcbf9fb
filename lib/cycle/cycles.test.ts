import { buildPeriods } from '@/dev/testing/buildPeriods';

import { listCycleHistory } from './cycles';

function listUsages(cycleLengths) {
  return listCycleHistory(buildPeriods(cycleLengths, '2027-04-01')).map((cycle) => cycle.usage);
}

test('lists completed cycles newest first', () => {
  expect(listCycleHistory(buildPeriods([28, 31], '2027-04-01'))).toEqual([
    { startDate: '2027-03-01', length: 31, bleedingDayCount: 4, usage: 'counted' },
    { startDate: '2027-02-01', length: 28, bleedingDayCount: 4, usage: 'counted' },
  ]);
});

test('marks a cycle that probably spans an unlogged period', () => {
  expect(listUsages([28, 28, 117, 28])).toEqual(['counted', 'outlier', 'counted', 'counted']);
});

test('marks a cycle over 120 days', () => {
  expect(listUsages([121, 28])).toEqual(['counted', 'too_long']);
});

test('marks the cycles before the last six', () => {
  expect(listUsages([28, 28, 28, 28, 28, 28, 28])).toEqual([...Array(6).fill('counted'), 'older']);
});
