import { getBackoffDelayMs, MAX_BACKOFF_DELAY_MS } from './getBackoffDelayMs';

test('the delay doubles with each failure', () => {
  expect([1, 2, 3].map((count) => getBackoffDelayMs(count, 0))).toEqual([2000, 4000, 8000]);
});

test('the delay is capped', () => {
  expect(getBackoffDelayMs(5000, 0)).toBe(MAX_BACKOFF_DELAY_MS);
});

test('jitter takes off at most half of the delay', () => {
  expect(getBackoffDelayMs(1, 1)).toBe(1000);
});
