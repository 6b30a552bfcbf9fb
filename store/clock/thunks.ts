import type { AppThunk } from '@/store/types';

import { clockUpdated } from './clockSlice';

/** Copies the device's time and zone into the store. Call it before a write that depends on now. */
export function refreshClock(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const now = clock.getNow();
    const timeZone = clock.getTimeZone();
    const stored = getState().clock;
    if (now !== stored.now || timeZone !== stored.timeZone) {
      dispatch(clockUpdated({ now, timeZone }));
    }
  };
}
