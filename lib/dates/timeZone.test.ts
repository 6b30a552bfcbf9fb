import { getInstant, getLocalDate, getLocalTime, isTimeZone, toTimestamp } from './timeZone';

test('the local date follows the zone, not UTC', () => {
  expect(getLocalDate(Date.parse('2027-02-11T07:30Z'), 'America/Los_Angeles')).toBe('2027-02-10');
});

test('the local time includes a fractional-hour offset', () => {
  expect(getLocalTime(Date.parse('2027-02-11T00:00Z'), 'Asia/Kathmandu')).toBe('05:45');
});

test('a time skipped by daylight saving moves forward', () => {
  const instant = getInstant('2027-03-28', '02:30', 'Europe/Berlin');
  expect(toTimestamp(instant)).toBe('2027-03-28T01:30:00.000Z');
});

test('a time repeated by daylight saving takes its first occurrence', () => {
  const instant = getInstant('2027-10-31', '02:30', 'Europe/Berlin');
  expect(toTimestamp(instant)).toBe('2027-10-31T00:30:00.000Z');
});

test('daylight saving still applies after 2030', () => {
  const instant = getInstant('2036-07-01', '07:00', 'Europe/Berlin');
  expect(toTimestamp(instant)).toBe('2036-07-01T05:00:00.000Z');
});

test('an unknown zone is named in the error', () => {
  expect(() => getLocalDate(0, 'Mars/Olympus')).toThrow('Mars/Olympus');
});

test.each(['UTC', 'Asia/Calcutta', 'Etc/GMT+5'])('%s is a time zone', (timeZone) => {
  expect(isTimeZone(timeZone)).toBe(true);
});

test('a name in the wrong letter case is not a time zone', () => {
  expect(isTimeZone('america/new_york')).toBe(false);
});
