import { buildEntriesByMonth, buildEntry } from '@/dev/testing/buildEntry';

import { findFirstEntryDate, listEntries } from './listEntries';

const entriesByMonth = buildEntriesByMonth([
  ...['2027-02-02', '2027-02-01', '2027-01-30', '2027-01-29', '2027-02-03'].map((date) =>
    buildEntry(date, { note: 'Logged' }),
  ),
  buildEntry('2027-01-31'),
  buildEntry('2026-12-01'),
]);

test('lists the entries of an inclusive range oldest first, without tombstones', () => {
  const entries = listEntries(entriesByMonth, { startDate: '2027-01-30', endDate: '2027-02-02' });

  expect(entries.map((entry) => entry.date)).toEqual(['2027-01-30', '2027-02-01', '2027-02-02']);
});

test('the first entry date skips a month of tombstones', () => {
  expect(findFirstEntryDate(entriesByMonth)).toBe('2027-01-29');
});

test('there is no first entry date when every entry is deleted', () => {
  expect(findFirstEntryDate(buildEntriesByMonth([buildEntry('2027-01-31')]))).toBeNull();
});
