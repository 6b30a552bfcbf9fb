import { buildEntry } from '@/dev/testing/buildEntry';

import { filterEntries } from './filterEntries';

const entries = [
  buildEntry('2027-02-01', { flow: 'spotting' }),
  buildEntry('2027-02-02', { flow: 'none', moods: ['happy'], note: 'Walk' }),
  buildEntry('2027-02-03', { body: ['cramps'], moods: ['sad'], note: 'Walk' }),
  buildEntry('2027-02-04', { sex: { activity: null, libido: 2 } }),
  buildEntry('2027-02-05', { conditionSymptoms: [{ code: 'aura', intensity: 1 }] }),
];

function listMatchingDays(category, searchTerms = []) {
  return filterEntries(entries, { category, searchTerms }).map(({ date }) => Number(date.slice(8)));
}

test('returns every entry newest first without a filter', () => {
  expect(listMatchingDays(null)).toEqual([5, 4, 3, 2, 1]);
});

test.each([
  ['flow', [1]],
  ['mood', [3, 2]],
  ['body', [3]],
  ['sex', [4]],
  ['conditions', [5]],
  ['note', [3, 2]],
  ['good', [2]],
  ['bad', [3]],
])('the %s category matches days %j', (category, expectedDays) => {
  expect(listMatchingDays(category)).toEqual(expectedDays);
});

test('an entry must match both the category and the search', () => {
  expect(listMatchingDays('good', ['walk'])).toEqual([2]);
});
