import { buildEntry } from '@/dev/testing/buildEntry';

import { EMPTY_RECORDS, mergeRecords } from './mergeRecords';

function mergeEntries(records, ...dates) {
  const incoming = dates.map((date) => ({ table: 'entries', payload: buildEntry(date) }));
  return mergeRecords(records, incoming, 'incoming');
}

test('the months that a merge does not touch keep their identity', () => {
  const before = mergeEntries(EMPTY_RECORDS, '2027-01-31', '2027-02-01');
  const after = mergeEntries(before, '2027-02-02');
  expect(after.entriesByMonth['2027-01']).toBe(before.entriesByMonth['2027-01']);
});

test('a merge does not modify its input', () => {
  const before = mergeEntries(EMPTY_RECORDS, '2027-02-01');
  mergeEntries(before, '2027-02-02', '2027-02-03');
  expect(Object.keys(before.entriesByMonth['2027-02'])).toEqual(['2027-02-01']);
});

test('a merge of known records returns its input', () => {
  const before = mergeEntries(EMPTY_RECORDS, '2027-02-01');
  expect(mergeEntries(before, '2027-02-01')).toBe(before);
});
