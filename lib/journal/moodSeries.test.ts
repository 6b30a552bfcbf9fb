import { buildEntry } from '@/dev/testing/buildEntry';

import { getMoodSeries } from './moodSeries';

test('a day without a mood is a gap, and a balanced day is 0', () => {
  const entries = [
    buildEntry('2027-02-01', { moods: ['happy', 'calm'] }),
    buildEntry('2027-02-03', { body: ['cramps'] }),
    buildEntry('2027-02-04', { moods: ['happy', 'sad'] }),
    buildEntry('2027-02-05', { moods: ['sad'] }),
  ];

  const { buckets } = getMoodSeries(entries, { startDate: '2027-02-01', endDate: '2027-02-05' });

  expect(buckets.map((bucket) => bucket.score)).toEqual([2, null, null, 0, -1]);
});

test.each([
  ['2026-12-11', 'day'],
  ['2026-12-10', 'week'],
  ['2026-02-11', 'week'],
  ['2025-02-11', 'month'],
  ['2017-02-11', 'year'],
])('a range from %s to 2027-02-10 is grouped by %s', (startDate, expectedUnit) => {
  expect(getMoodSeries([], { startDate, endDate: '2027-02-10' }).unit).toBe(expectedUnit);
});

test('a week averages only its days with a mood', () => {
  const entries = [
    buildEntry('2027-02-03', { moods: ['sad'] }),
    buildEntry('2027-02-04', { moods: ['happy', 'calm'] }),
    buildEntry('2027-02-07', { note: 'No mood' }),
    buildEntry('2027-02-10', { moods: ['happy'] }),
  ];

  const { buckets } = getMoodSeries(entries, { startDate: '2026-11-13', endDate: '2027-02-10' });

  expect(buckets.slice(-3).map((bucket) => bucket.score)).toEqual([null, -1, 1.5]);
});

test('the first and last month are cut to the range', () => {
  const { buckets } = getMoodSeries([], { startDate: '2025-02-11', endDate: '2027-02-10' });

  expect([buckets[0].range, buckets.at(-1).range]).toEqual([
    { startDate: '2025-02-11', endDate: '2025-02-28' },
    { startDate: '2027-02-01', endDate: '2027-02-10' },
  ]);
});
