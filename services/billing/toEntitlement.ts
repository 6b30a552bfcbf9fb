import { toTimestamp } from '@/lib/dates/timeZone';
import { type Entitlement, NO_ENTITLEMENT, type SubscriptionStatus } from '@/lib/entitlement/types';
import type { NativeSubscription } from '@/modules/store-billing/NativeStoreBilling';

function isInService({ state }: NativeSubscription): boolean {
  return state === 'subscribed' || state === 'inGracePeriod';
}

function getStatus(subscription: NativeSubscription): SubscriptionStatus {
  if (!isInService(subscription)) return 'expired';
  if (!subscription.willAutoRenew) return 'cancelled';
  return subscription.isIntroductoryOffer ? 'in_trial' : 'active';
}

/** Prefers a subscription that is in service, then the one that expires last. */
export function toEntitlement(subscriptions: NativeSubscription[]): Entitlement {
  const latestFirst = [...subscriptions].sort((left, right) => right.expiresAt - left.expiresAt);
  const subscription = latestFirst.find(isInService) ?? latestFirst[0];
  if (subscription === undefined) return NO_ENTITLEMENT;
  return { status: getStatus(subscription), currentPeriodEnd: toTimestamp(subscription.expiresAt) };
}
