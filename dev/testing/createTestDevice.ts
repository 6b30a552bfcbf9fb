import type { ApiTransport } from '@/services/api/ApiTransport';
import type { LifecycleState } from '@/services/lifecycle/AppLifecycle';
import { registerBackgroundHandlers } from '@/store/reminders/registerBackgroundHandlers';
import { getRuntime, type Runtime } from '@/store/runtime';
import { register, signIn, type Credentials } from '@/store/session/thunks';
import type { AppDispatch, AppStore, RootState } from '@/store/types';

import { createFakeClock, type FakeClock } from '../fakes/createFakeClock';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createInMemoryServer, type InMemoryServer } from '../inMemoryServer/createInMemoryServer';

export const TEST_CREDENTIALS: Credentials = { email: 'test@example.com', password: 'password1' };
export const DEFAULT_TEST_NOW = '2027-02-10T12:00:00.000Z';

export interface TestDeviceOptions {
  /** Milliseconds or an ISO instant. */
  now?: number | string;
  timeZone?: string;
  /** Replaces `now` and `timeZone`. */
  clock?: FakeClock;
  /** Pass another device's `server` for a second device. */
  server?: InMemoryServer;
  /** Replaces the in-memory server's transport. */
  transport?: ApiTransport;
  /** Defaults to `signIn` when `server` is given, and otherwise to `register`. */
  session?: 'register' | 'signIn' | 'signedOut';
  credentials?: Credentials;
  /** Whether the billing fake starts with an active subscription. Defaults to true. */
  isSubscribed?: boolean;
  /** Adjusts or replaces fakes before the first launch. */
  configureServices?(services: FakeServices): void | Promise<void>;
}

export interface TestDevice {
  services: FakeServices;
  server: InMemoryServer;
  runtime: Runtime;
  store: AppStore;
  dispatch: AppDispatch;
  getState(): RootState;
  flush(): Promise<void>;
  /** Ends the process without flushing and launches a new one. `background` is headless. */
  restart(lifecycleState?: LifecycleState): Promise<TestDevice>;
  stop(): void;
}

const runningRuntimes = new Set<Runtime>();

/** Stops every test device, so that no timer outlives its test. */
export function stopTestDevices(): void {
  runningRuntimes.forEach((runtime) => runtime.stop());
  runningRuntimes.clear();
}

async function launchDevice(services: FakeServices, server: InMemoryServer): Promise<TestDevice> {
  const runtime = getRuntime(services);
  runningRuntimes.add(runtime);
  registerBackgroundHandlers(services);
  await runtime.loadStorage();
  await runtime.flush();

  function stop(): void {
    if (runningRuntimes.delete(runtime)) runtime.stop();
  }

  return {
    services,
    server,
    runtime,
    store: runtime.store,
    dispatch: runtime.store.dispatch,
    getState: runtime.store.getState,
    flush: runtime.flush,
    stop,
    restart(lifecycleState = 'active') {
      stop();
      services.lifecycle.setState(lifecycleState);
      // A new Services object has its own runtime, and shares the fakes that model the device.
      return launchDevice({ ...services }, server);
    },
  };
}

/** Launches the app's runtime on fakes and waits until it is idle. Imports no React Native. */
export async function createTestDevice(options: TestDeviceOptions = {}): Promise<TestDevice> {
  const {
    now = DEFAULT_TEST_NOW,
    timeZone = 'UTC',
    clock = createFakeClock(new Date(now).getTime(), timeZone),
    server = createInMemoryServer({ clock }),
    transport = server.transport,
    session = options.server ? 'signIn' : 'register',
    credentials = TEST_CREDENTIALS,
    isSubscribed = true,
  } = options;
  const services = createFakeServices(clock, transport);
  if (isSubscribed) await services.billing.setStatus('active');
  await options.configureServices?.(services);

  const device = await launchDevice(services, server);
  if (session === 'signedOut') return device;
  const result = await device.dispatch((session === 'register' ? register : signIn)(credentials));
  if (result.status !== 'signedIn') throw new Error(`${session} returned ${result.status}`);
  await device.flush();
  return device;
}

// Under Jest, the module registers its own cleanup, so that no test file has to.
if (typeof afterEach === 'function') afterEach(stopTestDevices);
