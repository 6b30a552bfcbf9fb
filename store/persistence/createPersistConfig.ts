import { createTransform, type PersistConfig } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import type { RootState } from '@/store/types';

import type { ShardedStorage } from './createShardedStorage';
import { STORAGE_VERSION } from './migrations';
import type { StoredState } from './shards';

const omitTransientState = createTransform(
  ({ transient: _transient, ...persistedState }: { transient?: unknown }) => persistedState,
  null,
);

export function createPersistConfig(
  storage: ShardedStorage,
  getStoredState: () => Promise<StoredState | undefined>,
): PersistConfig<RootState> {
  return {
    key: 'root',
    version: STORAGE_VERSION,
    storage,
    getStoredState,
    blacklist: ['clock', 'storage'],
    transforms: [omitTransientState],
    // A key that a slice gained since the state was stored keeps its initial value.
    stateReconciler: autoMergeLevel2,
    // The storage engine serializes only the rows that changed.
    serialize: false,
    // With a timeout, a slow read would rehydrate as empty.
    timeout: 0,
  };
}
