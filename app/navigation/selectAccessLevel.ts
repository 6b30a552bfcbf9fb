import { selectHasAccess, selectIsEntitlementKnown } from '@/store/entitlement/selectors';
import { selectHasCompletedOnboarding } from '@/store/pill/selectors';
import { selectHasCompletedFirstPull, selectIsSignedIn } from '@/store/session/selectors';
import type { RootState } from '@/store/types';

export type AccessLevel =
  'signedOut' | 'checkingEntitlement' | 'unsubscribed' | 'firstSync' | 'onboarding' | 'subscribed';

/** Decides which group of screens exists. */
export function selectAccessLevel(state: RootState): AccessLevel {
  if (!selectIsSignedIn(state)) return 'signedOut';
  if (!selectIsEntitlementKnown(state)) return 'checkingEntitlement';
  if (!selectHasAccess(state)) return 'unsubscribed';
  if (!selectHasCompletedFirstPull(state)) return 'firstSync';
  return selectHasCompletedOnboarding(state) ? 'subscribed' : 'onboarding';
}
