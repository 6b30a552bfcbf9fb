import { isAnyOf } from '@reduxjs/toolkit';

import { appBackgrounded, appForegrounded, storeRehydrated } from '@/store/lifecycle/actions';
import { recordsWritten } from '@/store/records/actions';
import { signedIn } from '@/store/session/sessionSlice';
import type { AppStartListening } from '@/store/types';

import { selectIsOnline } from './selectors';

export function registerSyncListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: recordsWritten,
    effect: (_action, { extra }) => extra.syncScheduler.scheduleSync(),
  });

  startListening({
    matcher: isAnyOf(storeRehydrated, appForegrounded, signedIn),
    effect: (_action, { extra }) => extra.syncScheduler.requestSync(),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOnline(state) && !selectIsOnline(previousState),
    effect: (_action, { extra }) => extra.syncScheduler.requestSync(),
  });

  startListening({
    actionCreator: appBackgrounded,
    // The OS suspends timers in the background.
    effect: (_action, { extra }) => extra.syncScheduler.flush(),
  });
}
