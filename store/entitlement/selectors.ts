import { hasAccess, isRenewing } from '@/lib/entitlement/access';
import type { Entitlement } from '@/lib/entitlement/types';
import { selectNow } from '@/store/clock/selectors';
import type { RootState } from '@/store/types';

export function selectEntitlement(state: RootState): Entitlement | null {
  return state.entitlement.entitlement;
}

export function selectHasAccess(state: RootState): boolean {
  return hasAccess(state.entitlement, selectNow(state));
}

/** False until the first check on this device has answered, failed or timed out. */
export function selectIsEntitlementKnown(state: RootState): boolean {
  return state.entitlement.checkedAt !== null;
}

export function selectHasEntitlementCheckFailed(state: RootState): boolean {
  return state.entitlement.hasCheckFailed;
}

export type PaywallReason = 'neverSubscribed' | 'lapsed' | 'unconfirmed';

/** Explains why `selectHasAccess` is false. */
export function selectPaywallReason(state: RootState): PaywallReason {
  const entitlement = selectEntitlement(state);
  if (entitlement === null || isRenewing(entitlement)) return 'unconfirmed';
  return entitlement.status === 'none' ? 'neverSubscribed' : 'lapsed';
}
