const INITIAL_DELAY_MS = 2000;
export const MAX_BACKOFF_DELAY_MS = 5 * 60_000;

/** Doubles with `failureCount` (1 for the first) up to a cap. Jitter takes off up to a half. */
export function getBackoffDelayMs(failureCount: number, random = Math.random()): number {
  const delayMs = Math.min(MAX_BACKOFF_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (1 - random / 2);
}
