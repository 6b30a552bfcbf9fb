import { buildEntry, buildPeriodEntries } from '@/dev/testing/buildEntry';
import { buildJournalData } from '@/dev/testing/buildJournalData';

import { formatPeakDays, getCycleDayFrequency } from './cycleDayFrequency';

const PERIOD_STARTS = [
  '2026-09-14',
  '2026-10-12',
  '2026-11-09',
  '2026-12-07',
  '2027-01-04',
  '2027-02-01',
];

function getFrequency({
  periodStarts = PERIOD_STARTS,
  headacheDates = [],
  startDate = '2027-01-12',
}) {
  const headaches = headacheDates.map((date) => buildEntry(date, { body: ['headache'] }));
  const { entriesByMonth, cycleHistory } = buildJournalData({
    entries: [...buildPeriodEntries(periodStarts), ...headaches],
  });
  return getCycleDayFrequency(entriesByMonth, cycleHistory, { startDate, endDate: '2027-02-10' });
}

test('a short range reaches back to three completed cycles', () => {
  expect(getFrequency({}).cycleCount).toBe(3);
});

test('a long range uses every completed cycle that starts in it', () => {
  expect(getFrequency({ startDate: '2026-10-01' }).cycleCount).toBe(4);
});

test('a cycle that is left out of the estimate is left out here', () => {
  const periodStarts = ['2026-01-01', '2027-01-04', '2027-02-01'];

  expect(getFrequency({ periodStarts }).cycleCount).toBe(1);
});

test('a cycle day without any entry is a gap', () => {
  expect(getFrequency({}).loggedCycleCounts.slice(0, 5)).toEqual([3, 3, 3, 3, 0]);
});

test('the summary names the peak day with its total', () => {
  const frequency = getFrequency({ headacheDates: ['2026-11-20', '2026-12-20', '2027-01-17'] });

  expect(formatPeakDays(frequency)).toBe('Most often: headache on day 14 (2 of 3 cycles).');
});

test('the summary claims no peak for a symptom that never repeats on a day', () => {
  const frequency = getFrequency({ headacheDates: ['2026-11-20', '2027-01-17'] });

  expect(formatPeakDays(frequency)).toBe('No symptom has come back on the same cycle day.');
});
