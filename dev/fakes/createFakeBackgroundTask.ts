import type { BackgroundTask } from '@/services/backgroundTask/BackgroundTask';

export interface FakeBackgroundTask extends BackgroundTask {
  /** Runs the registered handler once, as the OS would. */
  run(): Promise<void>;
}

export function createFakeBackgroundTask(): FakeBackgroundTask {
  let registeredHandler: (() => Promise<void>) | null = null;
  return {
    async register(handler) {
      registeredHandler = handler;
    },
    async run() {
      if (registeredHandler === null) throw new Error('run() requires a call to register() first');
      await registeredHandler();
    },
  };
}
