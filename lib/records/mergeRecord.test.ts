import { buildEntry } from '@/dev/testing/buildEntry';

import { mergeRecord } from './mergeRecord';
import { DOSE_FIELD_GROUPS, ENTRY_FIELD_GROUPS } from './tables';

const EARLIER = '2027-02-10T08:00:00.000Z';
const LATER = '2027-02-10T18:00:00.000Z';

function buildVersion(fields, updatedAt) {
  const fieldUpdatedAt = Object.fromEntries(Object.keys(fields).map((name) => [name, updatedAt]));
  return { ...buildEntry('2027-02-10', fields), updatedAt, fieldUpdatedAt };
}

test('edits of different fields both survive', () => {
  const stored = buildVersion({ moods: ['calm'] }, LATER);
  const incoming = buildVersion({ note: 'Tablet' }, EARLIER);
  expect(mergeRecord(ENTRY_FIELD_GROUPS, stored, incoming, 'incoming')).toMatchObject({
    moods: ['calm'],
    note: 'Tablet',
    updatedAt: LATER,
  });
});

test.each([
  [EARLIER, LATER, 'stored', 'Incoming'],
  [LATER, EARLIER, 'incoming', 'Stored'],
  [LATER, LATER, 'stored', 'Stored'],
  [LATER, LATER, 'incoming', 'Incoming'],
])('stored at %s, incoming at %s, ties to %s: %s wins', (storedAt, incomingAt, tieWinner, note) => {
  const stored = buildVersion({ note: 'Stored' }, storedAt);
  const incoming = buildVersion({ note: 'Incoming' }, incomingAt);
  expect(mergeRecord(ENTRY_FIELD_GROUPS, stored, incoming, tieWinner).note).toBe(note);
});

test('source follows the winning takenAt', () => {
  const stored = { takenAt: EARLIER, source: 'case', fieldUpdatedAt: { takenAt: EARLIER } };
  const incoming = { takenAt: LATER, source: 'manual', fieldUpdatedAt: { takenAt: LATER } };
  expect(mergeRecord(DOSE_FIELD_GROUPS, stored, incoming, 'stored')).toEqual(incoming);
});

test('an equal copy returns the stored object', () => {
  const stored = buildVersion({ moods: ['calm'] }, LATER);
  const copy = JSON.parse(JSON.stringify(stored));
  expect(mergeRecord(ENTRY_FIELD_GROUPS, stored, copy, 'incoming')).toBe(stored);
});
