import { getPreviousRange, resolveRange } from './rangeSelection';

const TODAY = '2027-02-10';

test('the last 30 days include today', () => {
  expect(resolveRange({ kind: 'recent', dayCount: 30 }, TODAY, null)).toEqual({
    startDate: '2027-01-12',
    endDate: TODAY,
  });
});

test('all time starts at the first record', () => {
  expect(resolveRange({ kind: 'all' }, TODAY, '2019-05-04').startDate).toBe('2019-05-04');
});

test('all time is today when the only record is dated tomorrow', () => {
  expect(resolveRange({ kind: 'all' }, TODAY, '2027-02-11')).toEqual({
    startDate: TODAY,
    endDate: TODAY,
  });
});

test('the previous range has the same length and ends the day before', () => {
  expect(getPreviousRange({ startDate: '2027-03-01', endDate: '2027-03-07' })).toEqual({
    startDate: '2027-02-22',
    endDate: '2027-02-28',
  });
});
