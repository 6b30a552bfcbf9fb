import { buildEntry } from '@/dev/testing/buildEntry';

import { formatDayRatings, getDayRating } from './dayRating';

test.each([
  [['happy', 'calm', 'sad'], 'good'],
  [['happy', 'sad', 'anxious'], 'bad'],
  [['happy', 'sad'], 'neutral'],
  [['okay'], 'neutral'],
  [['unknown_mood'], 'neutral'],
  [[], null],
])('moods %j rate as %s', (moods, expectedRating) => {
  expect(getDayRating(buildEntry('2027-02-01', { moods }))).toBe(expectedRating);
});

test('the summary gives the counts that occur, with their total', () => {
  expect(formatDayRatings({ good: 19, bad: 7, neutral: 0 })).toBe(
    '19 good and 7 bad, of 26 days with a mood',
  );
});
