import { buildEntry } from '@/dev/testing/buildEntry';
import { addDays } from '@/lib/dates/calendarDate';

import { compareRanges, formatChange } from './compareRanges';

/** `dayCounts` gives the number of days with each body code. */
function buildLoggedDays(loggedDayCount, dayCounts) {
  return Array.from({ length: loggedDayCount }, (_, index) =>
    buildEntry(addDays('2027-01-01', index), {
      note: 'Logged',
      body: Object.keys(dayCounts).filter((code) => index < dayCounts[code]),
    }),
  );
}

function listChangeTexts(entries, previousEntries) {
  return compareRanges(entries, previousEntries).changes.map(formatChange);
}

test('lists the changes, largest first', () => {
  const entries = buildLoggedDays(28, { headache: 3, acne: 2 });
  const previousEntries = buildLoggedDays(28, { headache: 8 });

  expect(listChangeTexts(entries, previousEntries)).toEqual([
    'Headache: 3 days, down from 8',
    'Acne: 2 days, up from 0',
  ]);
});

test('a difference of one day is not a change', () => {
  expect(listChangeTexts(buildLoggedDays(9, { acne: 3 }), buildLoggedDays(9, { acne: 2 }))).toEqual(
    [],
  );
});

test('a count that fell only because fewer days were logged is not a change', () => {
  const entries = buildLoggedDays(5, { headache: 3 });
  const previousEntries = buildLoggedDays(30, { headache: 8 });

  expect(listChangeTexts(entries, previousEntries)).toEqual([]);
});

test('a range with two logged days is not compared', () => {
  expect(compareRanges(buildLoggedDays(20, { acne: 9 }), buildLoggedDays(2, {}))).toEqual({
    loggedDayCount: 20,
    previousLoggedDayCount: 2,
    changes: null,
  });
});
