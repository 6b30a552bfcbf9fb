import { nanoid } from '@reduxjs/toolkit';

import type { AppThunk } from '@/store/types';

import {
  entitlementCheckFailed,
  entitlementCheckStarted,
  entitlementReceived,
} from './entitlementSlice';

export const BILLING_TIMEOUT_MS = 8_000;

/** Caches the store's answer. A timeout counts as a failure, but a late answer still applies. */
export function checkEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing, clock }) => {
    const checkId = nanoid();
    const isLatestCheck = (): boolean => getState().entitlement.transient.latestCheckId === checkId;

    function recordFailure(): void {
      if (isLatestCheck()) dispatch(entitlementCheckFailed({ now: clock.getNow() }));
    }

    dispatch(entitlementCheckStarted({ checkId }));
    const timer = setTimeout(recordFailure, BILLING_TIMEOUT_MS);
    try {
      const entitlement = await billing.getEntitlement();
      if (isLatestCheck()) dispatch(entitlementReceived({ entitlement, now: clock.getNow() }));
    } catch {
      recordFailure();
    } finally {
      clearTimeout(timer);
    }
  };
}
