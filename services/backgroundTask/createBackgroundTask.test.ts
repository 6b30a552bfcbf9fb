import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createBackgroundTask } from './createBackgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

async function registerAndRun(handler) {
  await createBackgroundTask().register(handler);
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask();
}

test('registers the task that it defined, to run hourly', async () => {
  await createBackgroundTask().register(jest.fn());

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 60 });
});

test('reports success when the handler resolves', async () => {
  expect(await registerAndRun(async () => undefined)).toBe(BackgroundTaskResult.Success);
});

test('reports failure when the handler rejects', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);

  const result = await registerAndRun(() => Promise.reject(new Error('Write failed')));

  expect(result).toBe(BackgroundTaskResult.Failed);
});
