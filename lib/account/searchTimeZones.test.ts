import { formatUtcOffset, listTimeZoneOptions, searchTimeZones } from './searchTimeZones';

function findTimeZones(query) {
  return searchTimeZones(listTimeZoneOptions(), query).map(({ timeZone }) => timeZone);
}

test.each([
  ['new york', 'America/New_York'],
  ['  LONDON ', 'Europe/London'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['St. John’s', 'America/St_Johns'],
  ['europe/oslo', 'Europe/Oslo'],
  ['amsterdam', 'Europe/Amsterdam'],
])('"%s" finds only %s', (query, expected) => {
  expect(findTimeZones(query)).toEqual([expected]);
});

test('cities that start with the query come first', () => {
  expect(findTimeZones('lo')[0]).toBe('Africa/Lome');
});

test('an empty query lists every option', () => {
  expect(findTimeZones('')).toHaveLength(listTimeZoneOptions().length);
});

test('legacy aliases are not listed', () => {
  expect(findTimeZones('')).not.toContain('US/Pacific');
});

test.each([
  ['Europe/London', 'UTC'],
  ['America/Los_Angeles', 'UTC−8'],
  ['America/St_Johns', 'UTC−3:30'],
  ['Asia/Kathmandu', 'UTC+5:45'],
])('the January offset of %s is %s', (timeZone, expected) => {
  expect(formatUtcOffset(Date.parse('2027-01-15'), timeZone)).toBe(expected);
});

test('firstTimeZones lead the list, once each', () => {
  const options = listTimeZoneOptions(['UTC', 'Europe/Oslo', 'Europe/Oslo']);

  expect(options.slice(0, 3).map(({ city }) => city)).toEqual(['UTC', 'Oslo', 'Abidjan']);
});
