import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import type { Services } from '@/services/Services';

import { createEffectTracker } from './createEffectTracker';
import { createPersistence } from './persistence/createPersistence';
import { writeStatusChanged } from './storageStatus/storageSlice';
import { registerListeners } from './registerListeners';
import { rootReducer } from './rootReducer';
import { selectIsSignedIn } from './session/selectors';
import { createSyncScheduler } from './sync/createSyncScheduler';
import { runSync } from './sync/runSync';
import { selectIsOnline } from './sync/selectors';
import { trackListeners } from './trackListeners';
import type { AppStartListening, AppStore, ThunkExtra } from './types';

export interface AppStoreParts {
  store: AppStore;
  extra: ThunkExtra;
  clearListeners(): void;
}

export function createAppStore(services: Services): AppStoreParts {
  const extra: ThunkExtra = {
    ...services,
    effectTracker: createEffectTracker(),
    persistence: createPersistence(services, (hasFailed) =>
      store.dispatch(writeStatusChanged({ hasFailed })),
    ),
    syncScheduler: createSyncScheduler(async (signal) => {
      const state = store.getState();
      const canSync = !signal.aborted && selectIsSignedIn(state) && selectIsOnline(state);
      return canSync ? store.dispatch(runSync(signal)) : null;
    }),
  };

  const listenerMiddleware = createListenerMiddleware({ extra });
  const startListening = listenerMiddleware.startListening as AppStartListening;
  registerListeners(trackListeners(startListening, extra.effectTracker));

  const store: AppStore = configureStore({
    reducer: extra.persistence.wrapReducer(rootReducer),
    preloadedState: {
      clock: { now: services.clock.getNow(), timeZone: services.clock.getTimeZone() },
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
    devTools: false,
  });

  return { store, extra, clearListeners: listenerMiddleware.clearListeners };
}
