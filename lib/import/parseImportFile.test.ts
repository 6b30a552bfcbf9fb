import { readImportFixture } from '@/dev/testing/readImportFixture';

import { MAX_FILE_BYTES } from './fileChecks';
import { ImportError } from './ImportError';
import { parseImportFile } from './parseImportFile';

const TODAY = '2027-01-10';
const HEADER = 'date,bleeding.value,note.value,pain.cramps';
const CLEAN_CSV = `${HEADER}\n2026-03-25,3,"first\nsecond",true\n2026-04-01,1,,false`;

function getImportError(fileContent) {
  try {
    parseImportFile(fileContent, TODAY);
  } catch (error) {
    if (error instanceof ImportError) return error;
    throw error;
  }
  return null;
}

it.each([
  ['clue-measurements.json', 'clue'],
  ['clue-backup.cluedata', 'clue'],
  ['flo.json', 'flo'],
  ['drip.csv', 'drip'],
  ['daypearl-v1.json', 'daypearl_json'],
  ['daypearl-journal.csv', 'daypearl_csv'],
])('recognizes %s by its shape', (name, source) => {
  expect(parseImportFile(readImportFixture(name).content, TODAY).source).toBe(source);
});

it('reads JSON after a byte order mark', () => {
  const { content } = readImportFixture('flo.json');
  expect(parseImportFile(`\uFEFF${content}`, TODAY)).toEqual(parseImportFile(content, TODAY));
});

it.each([
  ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
  ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['CR', CLEAN_CSV.replaceAll('\n', '\r')],
  ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  [
    'header case and spaces',
    CLEAN_CSV.replace(HEADER, ' Date ,Bleeding Value,NOTE.VALUE, pain.cramps'),
  ],
  ['empty rows', `\n${CLEAN_CSV.replace('true\n', 'true\n\n,,,\n')}\n\n`],
  ['a title', `My cycle, 2026\n\n${CLEAN_CSV.replaceAll(',', ';')}`],
  ['a title in brackets', `[Export]\n${CLEAN_CSV}`],
  ['omitted trailing cells', `${CLEAN_CSV.replace(',,false', '')}\n`],
  ['decimal levels', CLEAN_CSV.replace(',3,', ',3.0,')],
  [
    'localized dates',
    CLEAN_CSV.replace('2026-03-25', '3/25/2026').replace('2026-04-01', '4/1/2026'),
  ],
])('reads a CSV file with %s like a clean one', (_, csv) => {
  expect(parseImportFile(csv, TODAY)).toEqual(parseImportFile(CLEAN_CSV, TODAY));
});

it.each([
  ['an empty file', ' \n', 'empty', /empty/],
  ['a ZIP', 'PK\u0003\u0004\u0014\u0000', 'archive', /ZIP.*Unzip/],
  ['UTF-16', Buffer.from(CLEAN_CSV, 'utf16le').toString(), 'encoding', /UTF-8/],
  [
    'Windows-1252',
    Buffer.from(`${CLEAN_CSV}\n2026-04-02,,café,`, 'latin1').toString(),
    'encoding',
    /UTF-8/,
  ],
  ['other JSON', '[{"id":1}]', 'unknown_format', /measurements\.json/],
  ['other CSV', 'date,steps\n2026-03-25,9000', 'unknown_format', /recognizes/],
  [
    'a CSV file cut inside a note',
    CLEAN_CSV.slice(0, CLEAN_CSV.indexOf('second')),
    'incomplete',
    /row 2/,
  ],
  ['a CSV file cut inside a row', CLEAN_CSV.slice(0, -8), 'incomplete', /row 3/],
  ['a row with extra cells', `${HEADER}\n2026-03-25,3,one, two,true`, 'invalid_columns', /Row 2/],
  ['a repeated column', 'date,bleeding.value,Date\n', 'invalid_columns', /“Date”/],
  ['an ambiguous date', `${HEADER}\n03/04/2026,3,,`, 'ambiguous_date', /“03\/04\/2026” in row 2/],
  ['serial dates', `${HEADER}\n46106,3,,`, 'unreadable_date', /“46106”/],
])('rejects %s and names the cause', (_, fileContent, code, message) => {
  expect(getImportError(fileContent)).toMatchObject({
    code,
    message: expect.stringMatching(message),
  });
});

it('rejects a file over 20 MB', () => {
  expect(getImportError('a'.repeat(MAX_FILE_BYTES + 1)).message).toMatch(/20 MB/);
});

it.each(['clue-measurements.json', 'clue-backup.cluedata', 'flo.json', 'daypearl-v1.json'])(
  'rejects %s cut off at any length',
  (name) => {
    const content = readImportFixture(name).content.trimEnd();
    const codes = Array.from(
      { length: content.length - 1 },
      (_, index) => getImportError(content.slice(0, index + 1))?.code,
    );
    expect(new Set(codes)).toEqual(new Set(['incomplete']));
  },
);
