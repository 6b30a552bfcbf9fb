import { extendPeriods, findPeriods, findPeriodStarts, getCycleDay } from './periods';

describe('findPeriodStarts', () => {
  test('flow on 13, 14 and 17 October is one period', () => {
    const flowByDate = { '2027-10-13': 'medium', '2027-10-14': 'heavy', '2027-10-17': 'light' };
    expect(findPeriodStarts(flowByDate)).toEqual(['2027-10-13']);
  });

  test('spotting and no flow never start a period', () => {
    const flowByDate = { '2027-03-01': 'none', '2027-03-02': 'spotting', '2027-03-03': 'light' };
    expect(findPeriodStarts(flowByDate)).toEqual(['2027-03-03']);
  });

  test('flow 10 days after a start belongs to the same period', () => {
    expect(findPeriodStarts({ '2027-03-01': 'light', '2027-03-11': 'light' })).toHaveLength(1);
  });

  test('flow 11 days after a start begins a new period', () => {
    expect(findPeriodStarts({ '2027-03-01': 'light', '2027-03-12': 'light' })).toHaveLength(2);
  });

  test('one flow-free day does not separate periods', () => {
    const flowByDate = { '2027-03-01': 'light', '2027-03-11': 'light', '2027-03-13': 'light' };
    expect(findPeriodStarts(flowByDate)).toEqual(['2027-03-01']);
  });

  test('two spotting days separate periods', () => {
    const flowByDate = {
      '2027-03-01': 'light',
      '2027-03-11': 'light',
      '2027-03-12': 'spotting',
      '2027-03-13': 'spotting',
      '2027-03-14': 'light',
    };
    expect(findPeriodStarts(flowByDate)).toEqual(['2027-03-01', '2027-03-14']);
  });

  test('returns ascending dates for unordered keys', () => {
    const flowByDate = { '2027-01-28': 'light', '2027-01-01': 'light', '2026-12-31': 'light' };
    expect(findPeriodStarts(flowByDate)).toEqual(['2026-12-31', '2027-01-28']);
  });

  test('returns no dates without flow', () => {
    expect(findPeriodStarts({})).toEqual([]);
  });
});

describe('extendPeriods', () => {
  test('continues a period across a month boundary', () => {
    const januaryPeriods = extendPeriods([], ['2027-01-30', '2027-01-31']);
    expect(extendPeriods(januaryPeriods, ['2027-02-02'])).toEqual([
      { startDate: '2027-01-30', endDate: '2027-02-02', bleedingDayCount: 3 },
    ]);
  });

  test('does not mutate the earlier periods', () => {
    const januaryPeriods = extendPeriods([], ['2027-01-31']);
    extendPeriods(januaryPeriods, ['2027-02-01', '2027-02-28']);
    expect(januaryPeriods).toEqual([
      { startDate: '2027-01-31', endDate: '2027-01-31', bleedingDayCount: 1 },
    ]);
  });
});

describe('getCycleDay', () => {
  const periods = findPeriods({ '2027-04-12': 'medium', '2027-05-12': 'medium' });

  test('flow first logged on 12 May makes it day 1, although 10 May was predicted', () => {
    expect(getCycleDay(periods, '2027-05-12')).toBe(1);
  });

  test('counts from the latest start on or before the date', () => {
    expect(getCycleDay(periods, '2027-05-11')).toBe(30);
  });

  test('is null before the first period', () => {
    expect(getCycleDay(periods, '2027-04-11')).toBeNull();
  });
});
