import { buildEntry } from '@/dev/testing/buildEntry';

import { getEntryChanges } from './entryChanges';

const original = buildEntry('2027-02-10', {
  moods: ['happy', 'calm'],
  conditionSymptoms: [{ code: 'aura', intensity: 1 }],
  note: 'Long walk',
});

test.each([
  { flow: 'none' },
  { moods: ['happy'] },
  { body: ['cramps'] },
  { sex: { activity: null, libido: 1 } },
  { conditionSymptoms: [{ code: 'aura', intensity: 2 }] },
  { note: 'Short walk' },
])('returns only the changed field %j', (changes) => {
  expect(getEntryChanges(original, { ...original, ...changes })).toEqual(changes);
});

test('a reordered list is unchanged', () => {
  expect(getEntryChanges(original, { ...original, moods: ['calm', 'happy'] })).toEqual({});
});

test('a blank note becomes empty', () => {
  expect(getEntryChanges(original, { ...original, note: ' \n' })).toEqual({ note: '' });
});
