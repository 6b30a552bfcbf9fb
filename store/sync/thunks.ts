import { refusedItemsRequeued } from '@/store/outbox/actions';
import type { AppThunk } from '@/store/types';

/** Drains the outbox and pulls, without waiting for a backoff. Resolves after a failure too. */
export function syncNow(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { syncScheduler }) => syncScheduler.syncNow();
}

export function retryRefusedChanges(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(refusedItemsRequeued());
    return dispatch(syncNow());
  };
}
