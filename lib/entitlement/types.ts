import type { Timestamp } from '@/lib/records/types';

export type SubscriptionStatus = 'active' | 'in_trial' | 'cancelled' | 'expired' | 'none';

export interface Entitlement {
  status: SubscriptionStatus;
  /** Null when `status` is `none`. */
  currentPeriodEnd: Timestamp | null;
}

export const NO_ENTITLEMENT: Entitlement = { status: 'none', currentPeriodEnd: null };
