import { createFormatters } from './createFormatters';

const usFormatters = createFormatters({
  regionCode: 'US',
  uses24HourClock: false,
  firstWeekday: 0,
});
const ukFormatters = createFormatters({ regionCode: 'GB', uses24HourClock: true, firstWeekday: 1 });

test('the order of day and month follows the region', () => {
  expect(usFormatters.formatDate('2027-01-12', 'short')).toBe('Jan 12');
  expect(ukFormatters.formatDate('2027-01-12', 'short')).toBe('12 Jan');
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['21:00', '9:00 PM'],
])('a 12-hour clock shows %s as %s', (time, expected) => {
  expect(usFormatters.formatTime(time)).toBe(expected);
});

test('a 24-hour clock has no AM or PM', () => {
  expect(ukFormatters.formatTime('21:00')).toBe('21:00');
});
