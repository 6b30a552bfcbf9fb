import Papa from 'papaparse';

import { MOOD_CODES } from '@/constants/moods';
import { SYMPTOMS } from '@/constants/symptoms';
import { buildEntry } from '@/dev/testing/buildEntry';
import { parseImportFile } from '@/lib/import/parseImportFile';

import { createJournalCsv } from './createJournalCsv';

const DATE = '2027-01-05';
const FORMULA_NOTES = ['=1+1', '+1', '-2 kg', '@home', '=A1\nsecond line', '\t=1', "'=1"];

function getNoteCell(note) {
  return Papa.parse(createJournalCsv([buildEntry(DATE, { note })]), { header: true }).data[0].Note;
}

function reimportFields(fields) {
  return parseImportFile(createJournalCsv([buildEntry(DATE, fields)]), DATE).entries[0];
}

it('writes a byte order mark, a header and a row of labels', () => {
  const entry = buildEntry(DATE, {
    flow: 'heavy',
    moods: ['sad', 'mood_swings'],
    body: ['cramps'],
    conditionSymptoms: [{ code: 'migraine', intensity: 3 }],
    sex: { activity: 'none', libido: 1 },
    note: 'A "long" nap 😴',
  });
  expect(createJournalCsv([entry])).toBe(
    '\uFEFF"Date","Flow","Moods","Body","Condition symptoms","Sex","Libido","Note"\r\n' +
      '"2027-01-05","Heavy","Sad, Mood swings","Cramps","Migraine (severe)","None","Low","A ""long"" nap 😴"\r\n',
  );
});

it.each(FORMULA_NOTES)('writes the note %j as text', (note) => {
  expect(getNoteCell(note)).toBe(`'${note}`);
});

it.each([...FORMULA_NOTES, "'tis fine", 'a, "b"; c'])(
  'reads the note %j back unchanged',
  (note) => {
    expect(reimportFields({ note }).note).toBe(note);
  },
);

it('reads every code in the catalog back unchanged', () => {
  const body = Object.keys(SYMPTOMS);
  const fields = {
    moods: MOOD_CODES,
    body,
    conditionSymptoms: body.map((code) => ({ code, intensity: 2 })),
  };
  expect(reimportFields(fields)).toMatchObject(fields);
});
