import { localDataWiped } from '@/store/lifecycle/actions';
import { storageFailed } from '@/store/storageStatus/storageSlice';
import { networkChanged } from '@/store/sync/syncSlice';
import { selectIsOnline } from '@/store/sync/selectors';
import type { AppThunk } from '@/store/types';

import { deleteSessionToken } from './sessionToken';

/**
 * Erases the state, stored rows, keys, notifications, pairing and exported files. Resolves to
 * false, and shows the recovery screen, when the rows or the keys could not be erased.
 */
export function wipeLocalData(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, extra) => {
    extra.syncScheduler.cancel();
    const isOnline = selectIsOnline(getState());
    const listenerEffects = extra.effectTracker.collectEffects(() => dispatch(localDataWiped()));
    dispatch(networkChanged(isOnline));

    const storageResults = await Promise.allSettled([
      extra.persistence.erase(),
      deleteSessionToken(extra.secureStorage),
    ]);
    // The listeners finish first, so that none schedules a notification after `cancelAll`.
    await listenerEffects;
    await Promise.allSettled([
      extra.notifier.cancelAll(),
      extra.smartCase.unpair(),
      extra.fileExporter.deleteExportedFiles(),
    ]);

    const isErased = storageResults.every(({ status }) => status === 'fulfilled');
    if (!isErased) dispatch(storageFailed());
    return isErased;
  };
}
