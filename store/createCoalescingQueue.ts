type Task = () => Promise<void>;

/**
 * Returns a function that runs tasks one at a time. While a task waits to start, further calls
 * share its promise instead of adding a run, so every task must do the same work.
 */
export function createCoalescingQueue(): (task: Task) => Promise<void> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let waitingRun: Promise<void> | null = null;

  return (task) => {
    waitingRun ??= lastRun.then(() => {
      waitingRun = null;
      return task();
    });
    // The caller receives the rejection; the next run starts regardless.
    lastRun = waitingRun.catch(() => undefined);
    return waitingRun;
  };
}
