import { isAnyOf } from '@reduxjs/toolkit';

import { clockUpdated } from '@/store/clock/clockSlice';
import { appForegrounded, storeRehydrated } from '@/store/lifecycle/actions';
import { recordsWritten } from '@/store/records/actions';
import { selectHasCompletedFirstPull, selectUser } from '@/store/session/selectors';
import { signedIn } from '@/store/session/sessionSlice';
import { selectStorageStatus } from '@/store/storageStatus/selectors';
import { pullCompleted } from '@/store/sync/syncSlice';
import type { AppStartListening, RootState } from '@/store/types';

import { recordBackupAdvice, refreshGuidanceTable } from './guidanceThunks';
import { recordTimeZoneChange, repairMergedSchedule } from './scheduleThunks';

function hasUserData(state: RootState): boolean {
  return selectStorageStatus(state) === 'ready' && selectUser(state) !== null;
}

export function registerPillListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(storeRehydrated, signedIn, clockUpdated),
    effect(_action, { dispatch, getState }) {
      if (hasUserData(getState())) dispatch(recordTimeZoneChange());
    },
  });

  startListening({
    actionCreator: pullCompleted,
    effect(_action, { dispatch, getState }) {
      if (hasUserData(getState())) dispatch(repairMergedSchedule());
    },
  });

  startListening({
    matcher: isAnyOf(appForegrounded, signedIn),
    async effect(_action, { dispatch, getState }) {
      if (hasUserData(getState())) await dispatch(refreshGuidanceTable());
    },
  });

  startListening({
    matcher: isAnyOf(appForegrounded, clockUpdated, recordsWritten, pullCompleted),
    async effect(_action, { dispatch, getState }) {
      // One user action can make several synchronous writes; only their result is advice.
      await Promise.resolve();
      const state = getState();
      if (hasUserData(state) && selectHasCompletedFirstPull(state)) dispatch(recordBackupAdvice());
    },
  });
}
