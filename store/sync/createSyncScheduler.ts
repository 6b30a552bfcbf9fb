import { getBackoffDelayMs } from '@/store/getBackoffDelayMs';

import type { SyncFailure } from './runSync';

/** Edits within this time of the first one, such as keystrokes in a note, share one request. */
export const EDIT_DELAY_MS = 1000;
const MAX_RETRY_AFTER_MS = 60 * 60_000;

export interface SyncScheduler {
  /** Syncs after `EDIT_DELAY_MS`, or with the pending retry. */
  scheduleSync(): void;
  /** Syncs now, unless the server's Retry-After is pending. */
  requestSync(): void;
  /** Syncs now. Resolves when no run is left. */
  syncNow(): Promise<void>;
  /** Starts a sync that is waiting for `EDIT_DELAY_MS`. Resolves when no run is left. */
  flush(): Promise<void>;
  isIdle(): boolean;
  /** Aborts the current run and forgets the timer and the backoff. */
  cancel(): void;
}

interface Timer {
  reason: 'edit' | 'backoff' | 'retryAfter';
  handle: ReturnType<typeof setTimeout>;
}

/** Decides when `runSync` runs: one run at a time, with a backoff after a failure. */
export function createSyncScheduler(
  runSync: (signal: AbortSignal) => Promise<SyncFailure | null>,
): SyncScheduler {
  let timer: Timer | null = null;
  let activeRun: { controller: AbortController; promise: Promise<void> } | null = null;
  let isRerunRequested = false;
  let failureCount = 0;

  function clearTimer(): void {
    if (timer) clearTimeout(timer.handle);
    timer = null;
  }

  function setTimer(reason: Timer['reason'], delayMs: number): void {
    clearTimer();
    timer = { reason, handle: setTimeout(() => void syncNow(), delayMs) };
  }

  function scheduleRetry({ retryAfterMs }: SyncFailure): void {
    failureCount += 1;
    const backoffMs = getBackoffDelayMs(failureCount);
    if (retryAfterMs === null) setTimer('backoff', backoffMs);
    else setTimer('retryAfter', Math.min(retryAfterMs, MAX_RETRY_AFTER_MS) + backoffMs);
  }

  async function runUntilSettled(signal: AbortSignal): Promise<void> {
    let failure: SyncFailure | null;
    do {
      isRerunRequested = false;
      failure = await runSync(signal);
      if (signal.aborted) return;
      // A request made during a failed run, such as a reconnect, still gets its own attempt.
    } while (isRerunRequested && !failure?.retryAfterMs);

    activeRun = null;
    if (failure) scheduleRetry(failure);
    else failureCount = 0;
  }

  function syncNow(): Promise<void> {
    clearTimer();
    isRerunRequested = true;
    if (activeRun === null) {
      const controller = new AbortController();
      // Deferred, so that `activeRun` is set before the run dispatches its first action.
      const promise = Promise.resolve().then(() => runUntilSettled(controller.signal));
      activeRun = { controller, promise };
    }
    return activeRun.promise;
  }

  return {
    syncNow,
    scheduleSync() {
      if (timer === null) setTimer('edit', EDIT_DELAY_MS);
    },
    requestSync() {
      if (timer?.reason !== 'retryAfter') void syncNow();
    },
    flush: async () => (timer?.reason === 'edit' ? syncNow() : activeRun?.promise),
    isIdle: () => activeRun === null && timer?.reason !== 'edit',
    cancel() {
      clearTimer();
      activeRun?.controller.abort();
      activeRun = null;
      failureCount = 0;
    },
  };
}
