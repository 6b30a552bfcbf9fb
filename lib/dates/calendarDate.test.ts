import { addDays, addMonths, getMonthRange, isCalendarDate, listDates } from './calendarDate';

test('addDays crosses a year boundary', () => {
  expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
});

test('addMonths goes back across a year boundary', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
});

test('the range of February in a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

test('listDates includes both ends', () => {
  const dates = listDates({ startDate: '2027-02-28', endDate: '2027-03-01' });
  expect(dates).toEqual(['2027-02-28', '2027-03-01']);
});

test.each(['2027-02-30', '2027-13-01', '2027-2-1', ''])('"%s" is not a calendar date', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});
