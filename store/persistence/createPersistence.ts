import type { Reducer, Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';

import { mergeRecords } from '@/lib/records/mergeRecords';
import type { Services } from '@/services/Services';
import type { RootState } from '@/store/types';

import { createEncryptedRows } from './createEncryptedRows';
import { createPersistConfig } from './createPersistConfig';
import { createShardedStorage } from './createShardedStorage';
import { migrateStoredState } from './migrations';
import type { StoredState } from './shards';

export interface Persistence {
  wrapReducer<RootReducer extends Reducer<RootState>>(reducer: RootReducer): RootReducer;
  /** Rehydrates `store` and starts writing. After a rejection, nothing is written. */
  load(store: Store): Promise<void>;
  /** Resolves when the current state is stored. Rejects when a write fails. */
  flush(): Promise<void>;
  /** Removes the stored rows and their key. */
  erase(): Promise<void>;
  /** Stops writing, and drops what has not been written. */
  stop(): void;
}

/** Restores the edits whose outbox row was written but whose record row was not. */
function replayOutbox(state: StoredState): StoredState {
  return { ...state, records: mergeRecords(state.records, state.outbox.items, 'stored') };
}

export function createPersistence(
  services: Services,
  onWriteStatusChange: (hasFailed: boolean) => void,
): Persistence {
  const storage = createShardedStorage(createEncryptedRows(services), onWriteStatusChange);
  let loadedState: StoredState | undefined;
  let persistor: Persistor | null = null;

  return {
    wrapReducer(reducer) {
      const config = createPersistConfig(storage, async () => loadedState);
      return persistReducer(config, reducer) as unknown as typeof reducer;
    },

    async load(store) {
      // redux-persist treats a failed read as empty state and overwrites it, so it starts only
      // after the read and the migration have succeeded.
      const storedState = await storage.getItem();
      loadedState = storedState && replayOutbox(await migrateStoredState(storedState));
      await new Promise<void>((resolve) => {
        persistor = persistStore(store, null, resolve);
      });
      loadedState = undefined;
    },

    async flush() {
      await persistor?.flush();
      await storage.flush();
    },

    erase: storage.removeItem,

    stop() {
      storage.close();
      persistor?.pause();
    },
  };
}
