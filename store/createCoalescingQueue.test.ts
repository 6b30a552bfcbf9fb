import { createCoalescingQueue } from './createCoalescingQueue';

function waitForTimers() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

test('calls made before a task starts share one run', async () => {
  const enqueue = createCoalescingQueue();
  const task = jest.fn(async () => undefined);

  await Promise.all([enqueue(task), enqueue(task), enqueue(task)]);

  expect(task).toHaveBeenCalledTimes(1);
});

test('a call during a run starts another run after it ends', async () => {
  const enqueue = createCoalescingQueue();
  const log = [];
  async function runTask() {
    log.push('start');
    await waitForTimers();
    log.push('end');
  }

  const firstRun = enqueue(runTask);
  await Promise.resolve();
  await Promise.all([firstRun, enqueue(runTask)]);

  expect(log).toEqual(['start', 'end', 'start', 'end']);
});

test('a rejected run does not block the next one', async () => {
  const enqueue = createCoalescingQueue();
  await expect(enqueue(() => Promise.reject(new Error('Failed')))).rejects.toThrow('Failed');

  await expect(enqueue(async () => undefined)).resolves.toBeUndefined();
});
