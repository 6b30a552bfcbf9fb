import { buildEntry } from '@/dev/testing/buildEntry';

import { stampChanges } from './stampChanges';
import { ENTRY_FIELD_GROUPS } from './tables';

const STORED = buildEntry('2027-02-10', { note: 'Noon', moods: ['calm'] });
const EVENING = '2027-02-10T18:00:00.000Z';

function stampEntry(changes, now, origin = 'user') {
  return stampChanges(ENTRY_FIELD_GROUPS, STORED, changes, { now: Date.parse(now), origin });
}

test('only the fields that differ are stamped', () => {
  const entry = stampEntry({ note: 'Evening', moods: ['calm'], flow: null }, EVENING);
  expect(entry.fieldUpdatedAt).toEqual({ note: EVENING, moods: STORED.updatedAt });
});

test('changes that equal the stored values return null', () => {
  expect(stampEntry({ moods: ['calm'], note: undefined }, EVENING)).toBeNull();
});

test('an edit on a clock that is behind still follows the replaced timestamp', () => {
  const entry = stampEntry({ note: 'Morning' }, '2027-02-10T06:00:00.000Z');
  expect(entry.fieldUpdatedAt.note).toBe('2027-02-10T12:00:00.001Z');
});

test('an automatic write takes the replaced timestamp plus 1 ms', () => {
  const entry = stampEntry({ note: 'Imported' }, EVENING, 'automatic');
  expect(entry.fieldUpdatedAt.note).toBe('2027-02-10T12:00:00.001Z');
});

test('an automatic write of an unwritten field takes the Unix epoch', () => {
  const entry = stampEntry({ flow: 'light' }, EVENING, 'automatic');
  expect(entry.fieldUpdatedAt.flow).toBe('1970-01-01T00:00:00.000Z');
});
