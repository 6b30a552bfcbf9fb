import { readImportFixture } from '@/dev/testing/readImportFixture';

import { parseImportFile } from '../parseImportFile';

const TODAY = '2027-01-10';
const VERSION_1_TEXT = readImportFixture('daypearl-v1.json').content;

function parseEditedExport(editExport) {
  const jsonExport = JSON.parse(VERSION_1_TEXT);
  editExport(jsonExport);
  return parseImportFile(JSON.stringify(jsonExport), TODAY);
}

// Users keep these files for years: never edit the fixture, add one for each new version.
describe('format version 1', () => {
  const { entries, packs, doses } = JSON.parse(VERSION_1_TEXT);
  const result = parseImportFile(VERSION_1_TEXT, TODAY);

  it('reads every entry', () => {
    expect(result.entries).toEqual(entries.map(({ id, updatedAt, ...entry }) => entry));
  });

  it('reads every pack with its doses', () => {
    const { id, updatedAt, ...fields } = packs[0];
    expect(result.packs).toEqual([
      { id, fields, doses: doses.map(({ id, updatedAt, ...dose }) => dose) },
    ]);
  });

  it('skips nothing', () => {
    expect(result.skipped).toEqual([]);
  });
});

it('rejects a newer version', () => {
  expect(() => parseEditedExport((json) => (json.version = 2))).toThrow(/newer version/);
});

it('keeps a code that this release does not know', () => {
  const { entries } = parseEditedExport((json) => (json.entries[0].body = ['ear_ache']));
  expect(entries[0].body).toEqual(['ear_ache']);
});

it.each([
  ['flow', 'torrential'],
  ['moods', ['a'.repeat(101)]],
  ['sex', { activity: 'none', libido: 4 }],
  ['conditionSymptoms', [{ code: 'migraine', intensity: 0 }]],
  ['note', 12],
])('reports an invalid %s', (field, value) => {
  const { skipped } = parseEditedExport((json) => (json.entries[0][field] = value));
  expect(skipped).toEqual([{ reason: 'unreadable_value', count: 1, subjects: ['2026-12-16'] }]);
});

it('reports the items over the server’s list limit', () => {
  const codes = Array.from({ length: 203 }, (_, index) => `code_${index}`);
  const { skipped } = parseEditedExport((json) => (json.entries[0].body = codes));
  expect(skipped).toMatchObject([{ reason: 'long_list', count: 3 }]);
});

it.each([
  ['an unknown time zone', (json) => (json.packs[0].scheduleSegments[0].timeZone = 'Mars/Base')],
  ['too many placebo days', (json) => (json.packs[0].pillType.placeboDays = 8)],
  ['an unreadable dose', (json) => (json.doses[1].takenAt = 'noon')],
])('skips a pack that has %s, with all its doses', (_, editExport) => {
  expect(parseEditedExport(editExport)).toMatchObject({
    packs: [],
    skipped: [{ reason: 'unreadable_pill_record', count: 4 }],
  });
});
