import type { LifecycleState } from '@/services/lifecycle/AppLifecycle';
import { refreshClock } from '@/store/clock/thunks';
import { networkChanged } from '@/store/sync/syncSlice';
import { refreshNetworkStatus } from '@/store/sync/thunks';
import type { AppThunk } from '@/store/types';

import { appBackgrounded, appForegrounded } from './actions';

/** Turns lifecycle, clock and network events into actions. Returns the unsubscribe function. */
export function subscribeToDevice(): AppThunk<() => void> {
  return (dispatch, _getState, extra) => {
    const { clock, effectTracker, lifecycle, network, persistence, syncScheduler } = extra;
    let isForeground = false;

    function handleLifecycleState(state: LifecycleState): void {
      if (state === 'active' && !isForeground) {
        isForeground = true;
        dispatch(refreshClock());
        dispatch(appForegrounded());
        effectTracker.track(dispatch(refreshNetworkStatus()));
      } else if (state === 'background' && isForeground) {
        isForeground = false;
        dispatch(appBackgrounded());
      }
      // The OS can end the process at any time after the app leaves the foreground.
      if (state !== 'active') effectTracker.track(persistence.flush());
    }

    const unsubscribers = [
      lifecycle.subscribe(handleLifecycleState),
      network.subscribe((isOnline) => dispatch(networkChanged(isOnline))),
      clock.subscribe(() => {
        dispatch(refreshClock());
        if (isForeground) syncScheduler.scheduleSync();
      }),
    ];
    handleLifecycleState(lifecycle.getState());
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
