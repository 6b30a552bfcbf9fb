import { DAY_MS } from '@/lib/dates/durations';
import { toTimestamp } from '@/lib/dates/timeZone';
import { isRenewing } from '@/lib/entitlement/access';
import type { Entitlement, SubscriptionStatus } from '@/lib/entitlement/types';
import type { BillingService } from '@/services/billing/BillingService';
import type { Clock } from '@/services/clock/Clock';

import { createEmitter } from './createEmitter';
import { createMemoryEntitlementStore, type EntitlementStore } from './EntitlementStore';

const PERIOD_MS = 30 * DAY_MS;

export type PurchaseBehavior = 'succeed' | 'fail' | 'cancel' | 'pending';
/** While `slow`, every call waits until the availability changes. */
export type StoreAvailability = 'available' | 'slow' | 'throwing' | 'unsupported';

export interface FakeBilling extends BillingService {
  setPurchaseBehavior(behavior: PurchaseBehavior): void;
  setAvailability(availability: StoreAvailability): void;
  /** Changes the subscription as the store would outside the app, and notifies subscribers. */
  setStatus(status: SubscriptionStatus): Promise<void>;
}

interface FakeBillingOptions {
  clock: Clock;
  entitlementStore?: EntitlementStore;
}

function createEntitlement(status: SubscriptionStatus, now: number): Entitlement {
  if (status === 'none') return { status, currentPeriodEnd: null };
  return { status, currentPeriodEnd: toTimestamp(status === 'expired' ? now : now + PERIOD_MS) };
}

/** Renews or expires a subscription whose period ended before `now`. */
function advanceEntitlement(entitlement: Entitlement, now: number): Entitlement {
  if (entitlement.currentPeriodEnd === null) return entitlement;
  const periodEnd = Date.parse(entitlement.currentPeriodEnd);
  if (now <= periodEnd) return entitlement;
  if (!isRenewing(entitlement)) return { ...entitlement, status: 'expired' };
  const renewalCount = Math.ceil((now - periodEnd) / PERIOD_MS);
  return { status: 'active', currentPeriodEnd: toTimestamp(periodEnd + renewalCount * PERIOD_MS) };
}

export function createFakeBilling({
  clock,
  entitlementStore = createMemoryEntitlementStore(),
}: FakeBillingOptions): FakeBilling {
  const entitlementChanges = createEmitter();
  const waitingCalls: (() => void)[] = [];
  let purchaseBehavior: PurchaseBehavior = 'succeed';
  let availability: StoreAvailability = 'available';

  async function connectToStore(): Promise<void> {
    while (availability === 'slow') await new Promise<void>((resume) => waitingCalls.push(resume));
    if (availability === 'throwing') throw new Error('The fake store is set to throw');
  }

  async function getEntitlement(): Promise<Entitlement> {
    await connectToStore();
    return advanceEntitlement(await entitlementStore.load(), clock.getNow());
  }

  async function saveEntitlement(entitlement: Entitlement): Promise<Entitlement> {
    await entitlementStore.save(entitlement);
    return entitlement;
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    subscribe: entitlementChanges.subscribe,

    async getPlan() {
      await connectToStore();
      return availability === 'unsupported' ? null : { displayPrice: '$4.99' };
    },

    async purchase() {
      await connectToStore();
      if (purchaseBehavior === 'fail') throw new Error('The fake store is set to refuse purchases');
      if (purchaseBehavior === 'cancel') return { outcome: 'cancelled' };
      if (purchaseBehavior === 'pending') return { outcome: 'pending' };
      const entitlement = await saveEntitlement(createEntitlement('active', clock.getNow()));
      return { outcome: 'purchased', entitlement };
    },

    async cancel() {
      const entitlement = await getEntitlement();
      if (!isRenewing(entitlement)) return entitlement;
      return saveEntitlement({ ...entitlement, status: 'cancelled' });
    },

    setPurchaseBehavior(behavior) {
      purchaseBehavior = behavior;
    },

    setAvailability(value) {
      availability = value;
      waitingCalls.splice(0).forEach((resume) => resume());
    },

    async setStatus(status) {
      await saveEntitlement(createEntitlement(status, clock.getNow()));
      entitlementChanges.emit();
    },
  };
}
