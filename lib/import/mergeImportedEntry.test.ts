import { buildEntry } from '@/dev/testing/buildEntry';
import { EMPTY_ENTRY_FIELDS } from '@/lib/records/entryFields';

import { mergeImportedEntry } from './mergeImportedEntry';

const KEPT = { changes: {}, hasKeptValue: true };
const UNCHANGED = { changes: {}, hasKeptValue: false };

function mergeFields(loggedFields, importedFields, isRepeatImport = false) {
  const imported = { ...EMPTY_ENTRY_FIELDS, ...importedFields };
  return mergeImportedEntry(buildEntry('2027-01-05', loggedFields), imported, isRepeatImport);
}

it('fills fields that were never written', () => {
  const imported = { flow: 'light', note: 'Imported', body: ['cramps'] };
  expect(mergeFields({ moods: ['calm'] }, imported)).toEqual({
    changes: imported,
    hasKeptValue: false,
  });
});

it('adds to a list after the user’s items', () => {
  expect(mergeFields({ moods: ['calm'] }, { moods: ['sad', 'calm'] }).changes).toEqual({
    moods: ['calm', 'sad'],
  });
});

it('fills libido beside a logged activity', () => {
  const merge = mergeFields(
    { sex: { activity: 'none', libido: null } },
    { sex: { activity: 'protected', libido: 2 } },
  );
  expect(merge).toEqual({ changes: { sex: { activity: 'none', libido: 2 } }, hasKeptValue: true });
});

it.each([
  [{ flow: 'none' }, { flow: 'heavy' }],
  [{ note: 'Logged' }, { note: 'Imported' }],
])('keeps the logged value %j', (logged, imported) => {
  expect(mergeFields(logged, imported)).toEqual(KEPT);
});

it.each([
  [{ flow: null }, { flow: 'heavy' }],
  [{ note: '' }, { note: 'Imported' }],
  [{ moods: [] }, { moods: ['sad'] }],
  [{ sex: null }, { sex: { activity: 'none', libido: null } }],
])('does not restore the cleared field %j', (cleared, imported) => {
  expect(mergeFields(cleared, imported)).toEqual(KEPT);
});

it('does not add to a list that the user edited when the import is a repeat', () => {
  expect(mergeFields({ body: ['acne'] }, { body: ['acne', 'cramps'] }, true)).toEqual(KEPT);
});

it('does not add a symptom that is logged with an intensity', () => {
  const logged = { conditionSymptoms: [{ code: 'migraine', intensity: 1 }] };
  expect(mergeFields(logged, { body: ['migraine'] })).toEqual(UNCHANGED);
});

it('does not grow a list past the server’s limit', () => {
  const body = Array.from({ length: 200 }, (_, index) => `code_${index}`);
  expect(mergeFields({ body }, { body: ['cramps'] })).toEqual(KEPT);
});
