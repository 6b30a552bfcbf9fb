import { setDeviceRemindersEnabled } from '@/store/reminders/thunks';
import { getRuntime } from '@/store/runtime';

import type { DevServices } from '../createDevServices';
import type { BrowserFakes } from './createBrowserFakes';

type DevHandle = DevServices['services'] &
  BrowserFakes & { runtime: ReturnType<typeof getRuntime>; enableReminders(): void };

declare global {
  /** The running app's services and store, for Playwright and the browser console. */
  var daypearl: DevHandle;
}

export function exposeDevHandle(
  services: DevServices['services'],
  browserFakes: BrowserFakes,
): void {
  const runtime = getRuntime(services);
  globalThis.daypearl = {
    ...services,
    ...browserFakes,
    runtime,
    enableReminders: () => void runtime.store.dispatch(setDeviceRemindersEnabled(true)),
  };
}
