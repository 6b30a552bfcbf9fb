import { readImportFixture } from '@/dev/testing/readImportFixture';
import { EMPTY_ENTRY_FIELDS } from '@/lib/records/entryFields';

import { parseImportFile } from '../parseImportFile';

const TODAY = '2027-01-10';

function parseMeasurements(...measurements) {
  const records = measurements.map(([type, value, date = '2026-05-01']) => ({ type, value, date }));
  return parseImportFile(JSON.stringify(records), TODAY);
}

describe('measurements.json', () => {
  const result = parseImportFile(readImportFixture('clue-measurements.json').content, TODAY);

  it('has one entry for each date', () => {
    expect(result.entries).toEqual(
      [
        { date: '2026-10-17', flow: 'heavy', body: ['cramps', 'backache'] },
        { date: '2026-10-18', flow: 'medium', moods: ['sad', 'sensitive'] },
        { date: '2026-10-19', flow: 'light' },
        { date: '2026-10-20', flow: 'spotting' },
        { date: '2026-10-28', sex: { activity: 'protected', libido: 3 } },
        { date: '2026-11-02', sex: { activity: 'unprotected', libido: null } },
        { date: '2026-11-16', flow: 'heavy', body: ['migraine', 'aura'] },
        { date: '2026-11-17', flow: 'medium', body: ['fatigue'] },
        { date: '2026-12-16', flow: 'medium' },
        { date: '2026-12-17', flow: 'light', moods: ['happy'] },
      ].map((entry) => ({ ...EMPTY_ENTRY_FIELDS, ...entry })),
    );
  });

  it('names what has no equivalent', () => {
    expect(result.skipped).toEqual([
      {
        reason: 'unsupported',
        count: 3,
        subjects: ['Temperature', 'Tags', 'Weight'],
      },
    ]);
  });

  it('names each approximation', () => {
    expect(result.assumptions).toEqual([
      {
        reason: 'closest_match',
        count: 3,
        subjects: [
          '“Very heavy” as “Heavy flow”',
          '“Withdrawal” as “Unprotected sex”',
          '“Exhausted” as “Fatigue”',
        ],
      },
    ]);
  });

  it('keeps the period when the same day also has spotting, and reports the spotting', () => {
    const { entries, skipped } = parseMeasurements(
      ['period', { option: 'light' }],
      ['spotting', [{ option: 'red' }]],
    );
    expect(entries[0].flow).toBe('light');
    expect(skipped).toEqual([{ reason: 'conflicting_value', count: 1, subjects: ['2026-05-01'] }]);
  });

  it('keeps unprotected sex when the same day also has protected sex', () => {
    const { entries } = parseMeasurements([
      'sex_life',
      [{ option: 'unprotected_sex' }, { option: 'protected_sex' }],
    ]);
    expect(entries[0].sex.activity).toBe('unprotected');
  });

  it('does not read an option under another category', () => {
    expect(parseMeasurements(['discharge', { option: 'none' }]).entries).toEqual([]);
  });

  it('treats an Object.prototype member as an unknown name', () => {
    expect(parseMeasurements(['constructor', { option: 'toString' }]).skipped[0].count).toBe(1);
  });

  it.each(['2026-02-30', '1899-12-31'])(
    'reports the date %s and reads the other records',
    (date) => {
      const { entries, skipped } = parseMeasurements(
        ['period', { option: 'light' }, date],
        ['period', { option: 'light' }],
      );
      expect(entries).toHaveLength(1);
      expect(skipped).toEqual([{ reason: 'unreadable_date', count: 1, subjects: [date] }]);
    },
  );
});

describe('.cluedata', () => {
  it('has one entry for each day', () => {
    const { entries } = parseImportFile(readImportFixture('clue-backup.cluedata').content, TODAY);
    expect(entries).toMatchObject([
      { date: '2021-01-01', flow: 'heavy', body: ['cramps', 'tender_breasts'] },
      { date: '2021-01-02', flow: 'medium', moods: ['happy'] },
      { date: '2021-01-03', flow: 'spotting' },
      { date: '2021-01-15', flow: null, sex: { activity: 'protected' } },
    ]);
  });

  it('never converts a day to another time zone', () => {
    const backup = { data: [{ day: '2021-01-01T23:30:00-08:00', period: 'light' }] };
    expect(parseImportFile(JSON.stringify(backup), TODAY).entries[0].date).toBe('2021-01-01');
  });
});
