import { readImportFixture } from '@/dev/testing/readImportFixture';
import { EMPTY_ENTRY_FIELDS } from '@/lib/records/entryFields';

import { parseImportFile } from '../parseImportFile';

const TODAY = '2027-01-10';
const fixtureResult = parseImportFile(readImportFixture('drip.csv').content, TODAY);

function parseRow(cells) {
  const row = { date: '2026-05-01', ...cells };
  return parseImportFile(`${Object.keys(row)}\n${Object.values(row)}`, TODAY);
}

it('reads one entry from each row', () => {
  expect(fixtureResult.entries).toEqual(
    [
      { date: '2026-11-16', flow: 'spotting' },
      { date: '2026-11-28', sex: { activity: 'protected', libido: 3 } },
      {
        date: '2026-12-02',
        body: ['fatigue'],
        sex: { activity: 'unprotected', libido: 1 },
        note: '"so tired" all day',
      },
      { date: '2026-12-16', flow: 'heavy', body: ['cramps', 'migraine'], note: 'Pain: left side' },
      {
        date: '2026-12-17',
        flow: 'light',
        moods: ['happy', 'calm'],
        note: 'café at noon, then rest\nbetter by evening',
      },
    ].map((entry) => ({ ...EMPTY_ENTRY_FIELDS, ...entry })),
  );
});

it('counts unsupported measurements and excluded bleeding', () => {
  expect(fixtureResult.skipped).toEqual([
    { reason: 'unsupported', count: 2, subjects: ['Temperature', 'Cervical mucus'] },
    { reason: 'excluded_bleeding', count: 1, subjects: ['2026-12-05'] },
  ]);
});

it.each([
  ['a partner and no method', { 'sex.partner': true }, 'unknown_protection'],
  ['a pill and no partner', { 'sex.pill': true }, 'unsupported'],
  ['sex.none and no partner', { 'sex.none': true }, 'unsupported'],
  ['solo sex', { 'sex.solo': true }, 'unsupported'],
  ['a sex note', { 'sex.note': 'private' }, 'unsupported'],
  ['a bleeding level out of range', { 'bleeding.value': 4 }, 'unreadable_value'],
  [
    'an unreadable bleeding.exclude',
    { 'bleeding.value': 2, 'bleeding.exclude': 'maybe' },
    'unreadable_value',
  ],
])('reports %s instead of guessing', (_, cells, reason) => {
  expect(parseRow(cells)).toMatchObject({ entries: [], skipped: [{ reason, count: 1 }] });
});

it.each(['pain.cramps', 'mood.happy', 'sex.condom'])(
  'recognizes a file with only the date and %s',
  (columnName) => {
    expect(parseRow({ [columnName]: true }).entries).toHaveLength(1);
  },
);

it('imports excluded spotting, which cannot start a period', () => {
  expect(parseRow({ 'bleeding.value': 0, 'bleeding.exclude': true })).toMatchObject({
    entries: [{ flow: 'spotting' }],
    skipped: [],
  });
});

it('reads a condom without sex.partner as protected sex', () => {
  expect(parseRow({ 'sex.condom': true }).entries[0].sex.activity).toBe('protected');
});

it('does not read a condom in solo sex as sex with a partner', () => {
  expect(parseRow({ 'sex.solo': true, 'sex.condom': true }).entries).toEqual([]);
});

it('states that it reads sex on the pill as protected', () => {
  expect(parseRow({ 'sex.partner': true, 'sex.pill': true })).toMatchObject({
    entries: [{ sex: { activity: 'protected' } }],
    assumptions: [{ reason: 'contraceptive_as_protected', count: 1 }],
  });
});

it('reads a spreadsheet’s localized booleans', () => {
  expect(parseRow({ 'pain.cramps': 'WAHR', 'pain.nausea': 'FALSCH' }).entries[0].body).toEqual([
    'cramps',
  ]);
});

it.each([
  ['she said ""hi""', 'she said "hi"'],
  ['""hi""', '"hi"'],
  ['"a, """" b"', 'a, "" b'],
])('reads the note field %s', (field, note) => {
  expect(parseRow({ 'note.value': field, 'mood.happy': true }).entries).toMatchObject([
    { note, moods: ['happy'] },
  ]);
});

it.each([';', '\t'])('reads an unquoted note with doubled quotes between %j', (delimiter) => {
  const csv = `date${delimiter}note.value\n2026-05-01${delimiter}""hi"", she said`;
  expect(parseImportFile(csv, TODAY).entries[0].note).toBe('"hi", she said');
});
