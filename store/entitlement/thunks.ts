import { isRenewing } from '@/lib/entitlement/access';
import type { Entitlement } from '@/lib/entitlement/types';
import { selectIsSignedIn } from '@/store/session/selectors';
import type { AppThunk } from '@/store/types';

import { entitlementReceived } from './entitlementSlice';
import { selectHasAccess } from './selectors';

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'failed';
export type RestoreOutcome = 'restored' | 'notFound' | 'dismissed' | 'failed';
export type CancelOutcome = 'cancelled' | 'unchanged' | 'failed';

function cacheEntitlement(entitlement: Entitlement): AppThunk {
  return (dispatch, getState, { clock }) => {
    // The user can sign out while the store is still working.
    if (!selectIsSignedIn(getState())) return;
    dispatch(entitlementReceived({ entitlement, now: clock.getNow() }));
  };
}

export function purchaseSubscription(): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState, { billing }) => {
    try {
      const result = await billing.purchase();
      if (result.outcome !== 'purchased') return result.outcome;
      dispatch(cacheEntitlement(result.entitlement));
      // The store's status can lag behind a purchase; its change event completes it.
      return selectHasAccess(getState()) ? 'purchased' : 'pending';
    } catch {
      return 'failed';
    }
  };
}

export function restoreSubscription(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, getState, { billing }) => {
    try {
      const entitlement = await billing.restore();
      if (entitlement === null) return 'dismissed';
      dispatch(cacheEntitlement(entitlement));
      return selectHasAccess(getState()) ? 'restored' : 'notFound';
    } catch {
      return 'failed';
    }
  };
}

export function cancelSubscription(): AppThunk<Promise<CancelOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    try {
      const entitlement = await billing.cancel();
      dispatch(cacheEntitlement(entitlement));
      return isRenewing(entitlement) ? 'unchanged' : 'cancelled';
    } catch {
      return 'failed';
    }
  };
}
