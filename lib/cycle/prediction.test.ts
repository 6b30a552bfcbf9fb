import { buildPeriods } from '@/dev/testing/buildPeriods';

import { estimateCycleLength, predictNextPeriod } from './prediction';

describe('estimateCycleLength', () => {
  test.each([
    [[28, 28, 117, 28], 28],
    [[52, 60, 56], 56],
    [[26, 28, 44, 27, 46, 28], 33],
    [[24, 61, 19, 45], 37],
  ])('cycles %j give %i', (cycleLengths, expectedLength) => {
    expect(estimateCycleLength(cycleLengths, 99)).toBe(expectedLength);
  });

  test.each([[[]], [[30]], [[30, 121]]])('cycles %j give the fallback length', (cycleLengths) => {
    expect(estimateCycleLength(cycleLengths, 91)).toBe(91);
  });

  test('counts a cycle of exactly 120 days', () => {
    expect(estimateCycleLength([100, 120], 28)).toBe(110);
  });

  test('takes the last six cycles after ignoring those over 120 days', () => {
    expect(estimateCycleLength([40, 36, 30, 30, 200, 30, 30, 30], 28)).toBe(31);
  });

  test('keeps a cycle of exactly 1.75 times the lower median', () => {
    expect(estimateCycleLength([28, 49, 28], 99)).toBe(35);
  });
});

describe('predictNextPeriod', () => {
  function buildPrediction(cycleLengths) {
    return predictNextPeriod(buildPeriods(cycleLengths, '2027-04-01'), 28);
  }

  test('is null without a period', () => {
    expect(predictNextPeriod([], 28)).toBeNull();
  });

  test('adds the cycle length to the last start', () => {
    expect(buildPrediction([30, 30]).startDate).toBe('2027-05-01');
  });

  test('has a margin of at least two days', () => {
    expect(buildPrediction([30, 30]).startRange).toEqual({
      startDate: '2027-04-29',
      endDate: '2027-05-03',
    });
  });

  test('cycles 26, 28, 44, 27, 46, 28 give a margin of 14 days', () => {
    expect(buildPrediction([26, 28, 44, 27, 46, 28]).startRange).toEqual({
      startDate: '2027-04-20',
      endDate: '2027-05-18',
    });
  });

  test('cycles 24, 61, 19, 45 give a margin of 29 days', () => {
    expect(buildPrediction([24, 61, 19, 45]).startRange).toEqual({
      startDate: '2027-04-09',
      endDate: '2027-06-06',
    });
  });

  test('an outlier does not widen the range', () => {
    expect(buildPrediction([28, 28, 117, 28]).startRange).toEqual({
      startDate: '2027-04-27',
      endDate: '2027-05-01',
    });
  });

  test('the range starts after the last period’s start', () => {
    expect(buildPrediction([15, 115]).startRange.startDate).toBe('2027-04-02');
  });

  test('the period length is the mean of the counted periods', () => {
    expect(buildPrediction([30, 30]).periodLength).toBe(4);
  });

  test('the period length is five days until a cycle is complete', () => {
    expect(buildPrediction([]).periodLength).toBe(5);
  });
});
