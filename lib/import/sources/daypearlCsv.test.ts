import { readImportFixture } from '@/dev/testing/readImportFixture';

import { parseImportFile } from '../parseImportFile';

const TODAY = '2027-01-10';

function parseFixture(name) {
  return parseImportFile(readImportFixture(name).content, TODAY);
}

it('reads the same journal as the JSON export', () => {
  expect(parseFixture('daypearl-journal.csv').entries).toEqual(
    parseFixture('daypearl-v1.json').entries,
  );
});

it('reads a file that a spreadsheet saved again with columns removed', () => {
  const csv = "Date;Flow;Moods;Note\r\n16.12.2026;Heavy;Sad, Mood swings;'-2 kg\r\n";
  expect(parseImportFile(csv, TODAY).entries).toMatchObject([
    { date: '2026-12-16', flow: 'heavy', moods: ['sad', 'mood_swings'], note: '-2 kg' },
  ]);
});

it('reports an unknown label and an added column', () => {
  const csv = 'Date,Flow,Moods,Note,Steps\n2026-12-16,,Wistful,,9000\n';
  expect(parseImportFile(csv, TODAY).skipped).toEqual([
    { reason: 'unsupported', count: 2, subjects: ['Wistful', 'Steps'] },
  ]);
});
