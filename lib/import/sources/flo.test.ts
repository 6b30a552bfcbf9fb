import { readImportFixture } from '@/dev/testing/readImportFixture';
import { EMPTY_ENTRY_FIELDS } from '@/lib/records/entryFields';

import { parseImportFile } from '../parseImportFile';

const TODAY = '2027-01-10';
const fixtureResult = parseImportFile(readImportFixture('flo.json').content, TODAY);

function parseFlo(operationalData) {
  return parseImportFile(JSON.stringify({ operationalData }), TODAY);
}

function parseCycle(startDate, endDate, otherFields = {}) {
  return parseFlo({
    cycles: [{ period_start_date: startDate, period_end_date: endDate, ...otherFields }],
  });
}

function parseNotes(...texts) {
  return parseFlo({ notes: texts.map((text) => ({ date: '2026-05-01', text })) });
}

it('reads cycles, events and notes into entries in date order', () => {
  expect(fixtureResult.entries).toEqual(
    [
      { date: '2026-10-17', flow: 'medium' },
      { date: '2026-10-18', flow: 'medium' },
      { date: '2026-11-16', flow: 'heavy', moods: ['anxious'], body: ['cramps'] },
      { date: '2026-11-17', flow: 'medium', note: 'Café with Mom, then a nap 😴' },
      { date: '2026-11-18', flow: 'light' },
      { date: '2026-11-25', sex: { activity: 'unprotected', libido: 1 } },
      { date: '2026-11-30', flow: 'spotting' },
      { date: '2026-12-16', flow: 'medium' },
    ].map((entry) => ({ ...EMPTY_ENTRY_FIELDS, ...entry })),
  );
});

it('counts predicted, unsupported and deleted records', () => {
  expect(fixtureResult.skipped).toEqual([
    { reason: 'future_date', count: 1, subjects: [] },
    { reason: 'unsupported', count: 3, subjects: ['Medication', 'Discharge type', 'Water'] },
    { reason: 'deleted', count: 1, subjects: [] },
  ]);
});

it('counts the days whose flow it assumes', () => {
  expect(fixtureResult.assumptions).toContainEqual({
    reason: 'medium_flow',
    count: 4,
    subjects: [],
  });
});

it('stops a period in progress at the current date', () => {
  const { entries } = parseCycle('2027-01-09', '2027-01-13');
  expect(entries.map(({ date }) => date)).toEqual(['2027-01-09', '2027-01-10']);
});

it('extends a period without an end date to its last day with an intensity', () => {
  const { entries } = parseCycle('2026-05-01', null, { period_intensity: '{"0":3,"1":1}' });
  expect(entries.map(({ flow }) => flow)).toEqual(['heavy', 'light']);
});

it.each(['2026-04-30', '2027-05-01', 'unknown'])('reports a period from May 1 to %s', (endDate) => {
  expect(parseCycle('2026-05-01', endDate)).toMatchObject({
    entries: [],
    skipped: [{ reason: 'implausible_period', subjects: ['2026-05-01'] }],
  });
});

it('reports a pregnancy cycle', () => {
  expect(parseCycle('2026-05-01', '2026-05-04', { pregnant: true })).toMatchObject({
    entries: [],
    skipped: [{ reason: 'pregnancy_cycle' }],
  });
});

it('prefers local_date to date', () => {
  const event = {
    date: '2026-05-02 03:00:00',
    local_date: '2026-05-01 23:00:00',
    category: 'Mood',
    subcategory: 'Happy',
  };
  expect(parseFlo({ point_events_manual_v2: [event] }).entries[0].date).toBe('2026-05-01');
});

it('joins the notes of one day', () => {
  expect(parseNotes('Morning', 'Evening').entries[0].note).toBe('Morning\nEvening');
});

it('counts a note’s length in code points', () => {
  expect(parseNotes('😴'.repeat(2000)).entries[0].note).toBe('😴'.repeat(2000));
});

it.each([
  ['long_note', 'a'.repeat(2001)],
  ['damaged_note', 'a\u0000b'],
  ['damaged_note', 'a\uD83D'],
  ['damaged_note', 'caf\uFFFD'],
])('reports a %s instead of changing it (%#)', (reason, text) => {
  expect(parseNotes(text)).toMatchObject({
    entries: [],
    skipped: [{ reason, count: 1, subjects: ['2026-05-01'] }],
  });
});
