import { createSyncScheduler, EDIT_DELAY_MS } from './createSyncScheduler';

const NETWORK_FAILURE = { status: null, retryAfterMs: null };
const RATE_LIMIT_FAILURE = { status: 429, retryAfterMs: 60_000 };

let runSync;
let scheduler;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  runSync = jest.fn().mockResolvedValue(null);
  scheduler = createSyncScheduler(runSync);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('edits within the delay share one run', async () => {
  scheduler.scheduleSync();
  await jest.advanceTimersByTimeAsync(EDIT_DELAY_MS - 1);
  scheduler.scheduleSync();
  await jest.runAllTimersAsync();
  expect(runSync).toHaveBeenCalledTimes(1);
});

test('requests during a run cause one more run after it', async () => {
  runSync.mockImplementationOnce(async () => {
    scheduler.requestSync();
    scheduler.requestSync();
    return null;
  });
  await scheduler.syncNow();
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('failures are retried with growing delays', async () => {
  const startedAt = Date.now();
  const elapsedTimesMs = [];
  runSync.mockImplementation(async () => {
    elapsedTimesMs.push(Date.now() - startedAt);
    return elapsedTimesMs.length < 4 ? NETWORK_FAILURE : null;
  });
  await scheduler.syncNow();
  await jest.runAllTimersAsync();
  expect(elapsedTimesMs).toEqual([0, 2000, 6000, 14_000]);
});

test('a success resets the backoff', async () => {
  for (const result of [NETWORK_FAILURE, null, NETWORK_FAILURE]) {
    runSync.mockResolvedValueOnce(result);
    await scheduler.syncNow();
  }
  await jest.advanceTimersByTimeAsync(2000);
  expect(runSync).toHaveBeenCalledTimes(4);
});

test('an edit does not shorten a backoff', async () => {
  runSync.mockResolvedValueOnce(NETWORK_FAILURE);
  await scheduler.syncNow();
  scheduler.scheduleSync();
  await jest.advanceTimersByTimeAsync(EDIT_DELAY_MS);
  expect(runSync).toHaveBeenCalledTimes(1);
});

test('a reconnect ends a backoff', async () => {
  runSync.mockResolvedValueOnce(NETWORK_FAILURE);
  await scheduler.syncNow();
  scheduler.requestSync();
  await scheduler.flush();
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('no automatic run starts before Retry-After has passed', async () => {
  runSync.mockResolvedValueOnce(RATE_LIMIT_FAILURE);
  await scheduler.syncNow();
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(RATE_LIMIT_FAILURE.retryAfterMs);
  expect(runSync).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('a cancelled run schedules no retry', async () => {
  runSync.mockImplementationOnce(async () => {
    scheduler.cancel();
    return NETWORK_FAILURE;
  });
  await scheduler.syncNow();
  expect(jest.getTimerCount()).toBe(0);
});
