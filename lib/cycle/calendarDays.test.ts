import { buildEntry } from '@/dev/testing/buildEntry';
import { buildPillData, markDose } from '@/dev/testing/buildPack';
import { createFormatters } from '@/lib/format/createFormatters';

import { listCalendarDays } from './calendarDays';
import { describeCalendarDay } from './describeCalendarDay';

const now = Date.parse('2027-02-04T12:00:00Z');

function listDays({ entries = [], pillData = buildPillData([]), predictedPeriods = [] }) {
  return listCalendarDays('2027-02', {
    entriesByDate: Object.fromEntries(entries.map((entry) => [entry.date, entry])),
    pillData,
    forecast: { predictedPeriods, fertileWindows: [] },
    today: '2027-02-04',
    now,
  });
}

test('gives each day its dose status', () => {
  const pillData = markDose(
    markDose(buildPillData(), '2027-02-01'),
    '2027-02-03',
    '2027-02-04T01:00:00Z',
  );
  const statuses = listDays({ pillData }).map((day) => day.doseStatus);
  expect(statuses.slice(0, 4)).toEqual(['taken', 'missed', 'late', 'pending']);
});

test('a deleted entry has no marker', () => {
  const entries = [buildEntry('2027-02-01'), buildEntry('2027-02-02', { note: 'Tired' })];
  expect(
    listDays({ entries })
      .slice(0, 2)
      .map((day) => day.hasEntry),
  ).toEqual([false, true]);
});

test('a predicted period is not drawn on past days', () => {
  const days = listDays({ predictedPeriods: [{ startDate: '2027-02-03', endDate: '2027-02-05' }] });
  expect(days.filter((day) => day.cycleMarker === 'predicted').map((day) => day.date)).toEqual([
    '2027-02-04',
    '2027-02-05',
  ]);
});

test.each([
  ['none', null],
  ['spotting', 'spotting'],
  ['light', 'period'],
])('logged flow "%s" replaces the prediction with %s', (flow, expectedMarker) => {
  const days = listDays({
    entries: [buildEntry('2027-02-04', { flow })],
    predictedPeriods: [{ startDate: '2027-02-04', endDate: '2027-02-07' }],
  });
  expect(days[3].cycleMarker).toBe(expectedMarker);
});

test('a day’s label names every marker', () => {
  const days = listDays({
    entries: [buildEntry('2027-02-04', { flow: 'heavy' })],
    pillData: buildPillData(),
  });
  const formatters = createFormatters({
    regionCode: 'US',
    uses24HourClock: false,
    firstWeekday: 0,
  });
  expect(describeCalendarDay(days[3], now, formatters)).toBe(
    'Thursday, February 4, 2027. Today. Period. Heavy flow. Pill 4: Not taken yet. Logged',
  );
});
