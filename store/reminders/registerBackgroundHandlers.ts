import type { NotifierEvent } from '@/services/notifier/Notifier';
import type { Services } from '@/services/Services';
import { refreshClock } from '@/store/clock/thunks';
import { getRuntime } from '@/store/runtime';
import { caseSyncRequested } from '@/store/smartCase/smartCaseSlice';
import { syncNow } from '@/store/sync/thunks';
import type { AppThunk } from '@/store/types';

import { handleNotificationAction } from './handleNotificationAction';
import { notificationPressed, reconciliationRequested } from './remindersSlice';

/** A dose taken from the case or on another device cancels this device's later reminders. */
function fetchRemoteMarks(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(caseSyncRequested());
    await dispatch(syncNow());
  };
}

function handleNotifierEvent(event: NotifierEvent): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { lifecycle }) => {
    if (event.type === 'pressed') {
      dispatch(notificationPressed(event.kind));
    } else if (event.type === 'actionPressed') {
      await dispatch(handleNotificationAction(event.action, event.dose));
    } else if (event.type === 'delivered' && lifecycle.getState() === 'background') {
      await dispatch(fetchRemoteMarks());
    }
  };
}

/** Call this from the entry file: the OS can start the process for these handlers alone. */
export function registerBackgroundHandlers(services: Services): void {
  const runtime = getRuntime(services);

  async function runWithStore(thunk: AppThunk<Promise<void>>): Promise<void> {
    await runtime.loadStorage();
    runtime.store.dispatch(refreshClock());
    runtime.store.dispatch(reconciliationRequested());
    await runtime.store.dispatch(thunk);
    await runtime.flush();
  }

  services.notifier.setEventHandler((event) => runWithStore(handleNotifierEvent(event)));
  services.backgroundTask
    .register(() => runWithStore(fetchRemoteMarks()))
    .catch((error: unknown) => console.error('Background task registration failed', error));
}
