import type { Services } from '@/services/Services';

import { refreshClock } from './clock/thunks';
import { createAppStore } from './createAppStore';
import { runtimeStopped, storeRehydrated } from './lifecycle/actions';
import { subscribeToDevice } from './lifecycle/subscribeToDevice';
import { storageFailed, storageRecovered } from './storageStatus/storageSlice';
import { selectUser } from './session/selectors';
import { deleteSessionToken } from './session/sessionToken';
import { wipeLocalData } from './session/wipeLocalData';
import { selectStorageStatus } from './storageStatus/selectors';
import { refreshNetworkStatus } from './sync/thunks';
import type { AppStore } from './types';

export interface Runtime {
  store: AppStore;
  /** Loads the stored state once, or retries a failed load. Reports through the storage status. */
  loadStorage(): Promise<void>;
  /** Erases this device's data after a failed load, and starts signed out. */
  eraseStorage(): Promise<void>;
  /** Resolves when listener effects, storage writes and a due sync have all finished. */
  flush(): Promise<void>;
  /** Ends the runtime without writing, as the end of the process does. */
  stop(): void;
}

const runtimes = new WeakMap<Services, Runtime>();

function createRuntime(services: Services): Runtime {
  const { store, extra, clearListeners } = createAppStore(services);
  const { effectTracker, persistence, syncScheduler } = extra;
  let activeLoad: Promise<void> | null = null;
  let unsubscribeFromDevice: (() => void) | null = null;
  let isStopped = false;

  async function startRuntime(): Promise<void> {
    await store.dispatch(refreshNetworkStatus());
    try {
      await persistence.load(store);
    } catch {
      store.dispatch(storageFailed());
      return;
    }
    if (selectUser(store.getState()) === null) {
      // iOS keeps keychain items after an uninstall.
      await deleteSessionToken(services.secureStorage).catch(() => undefined);
    }
    if (isStopped) return;
    store.dispatch(refreshClock());
    store.dispatch(storeRehydrated());
    unsubscribeFromDevice = store.dispatch(subscribeToDevice());
  }

  async function eraseStorage(): Promise<void> {
    if (!(await store.dispatch(wipeLocalData()))) return;
    if (unsubscribeFromDevice === null) await loadStorage();
    else store.dispatch(storageRecovered());
  }

  async function loadStorage(): Promise<void> {
    if (unsubscribeFromDevice === null) {
      activeLoad ??= startRuntime().finally(() => (activeLoad = null));
      await activeLoad;
    } else if (selectStorageStatus(store.getState()) === 'failed') {
      // After a successful load, only a wipe can have failed, so the retry repeats it.
      await eraseStorage();
    }
  }

  // A background launch before the first unlock cannot read the key, but the next foreground can.
  const unsubscribeFromUnlock = services.lifecycle.subscribe((state) => {
    if (state === 'active' && selectStorageStatus(store.getState()) === 'failed') {
      effectTracker.track(loadStorage());
    }
  });

  // The storage engine reports and retries a failed write itself.
  const flushStorage = (): Promise<void> => persistence.flush().catch(() => undefined);

  return {
    store,
    loadStorage,
    eraseStorage,

    async flush() {
      // Storage goes first, in case the OS ends a background run during a slow request.
      await flushStorage();
      while (!effectTracker.isIdle() || !syncScheduler.isIdle()) {
        await effectTracker.waitUntilIdle();
        await syncScheduler.flush();
        await flushStorage();
      }
      await flushStorage();
    },

    stop() {
      isStopped = true;
      store.dispatch(runtimeStopped());
      clearListeners();
      unsubscribeFromUnlock();
      unsubscribeFromDevice?.();
      syncScheduler.cancel();
      persistence.stop();
      runtimes.delete(services);
    },
  };
}

/** Returns the process's single runtime, which the UI and the background handlers share. */
export function getRuntime(services: Services): Runtime {
  const runtime = runtimes.get(services) ?? createRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}
