import { refusedItemsRequeued } from '@/store/outbox/actions';
import type { AppThunk } from '@/store/types';

import { selectSyncStatus, type SyncStatus } from './selectors';
import { networkChanged } from './syncSlice';

/** Reads the network state, which can change without an event while the app is suspended. */
export function refreshNetworkStatus(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { network }) => {
    dispatch(networkChanged(await network.isOnline().catch(() => true)));
  };
}

/** Drains the outbox and pulls, without waiting for a backoff. Resolves after a failure too. */
export function syncNow(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { syncScheduler }) => {
    await dispatch(refreshNetworkStatus());
    await syncScheduler.syncNow();
  };
}

/** Requeues the refused changes and syncs. Resolves to the status afterwards. */
export function retrySync(): AppThunk<Promise<SyncStatus>> {
  return async (dispatch, getState) => {
    dispatch(refusedItemsRequeued());
    await dispatch(syncNow());
    return selectSyncStatus(getState());
  };
}
