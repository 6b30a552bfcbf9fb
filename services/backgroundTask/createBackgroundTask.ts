import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from './BackgroundTask';

const TASK_NAME = 'refresh-reminders';
const MINIMUM_INTERVAL_MINUTES = 60;

export function createBackgroundTask(): BackgroundTask {
  return {
    register(handler) {
      defineTask(TASK_NAME, async () => {
        try {
          await handler();
          return BackgroundTaskResult.Success;
        } catch (error) {
          console.error(`Background task "${TASK_NAME}" failed`, error);
          return BackgroundTaskResult.Failed;
        }
      });
      return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    },
  };
}
