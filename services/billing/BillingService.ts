import type { Entitlement } from '@/lib/entitlement/types';

/** The monthly subscription. */
export interface Plan {
  /** Formatted by the store in the user's currency, such as `$4.99`. */
  displayPrice: string;
}

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  /** `pending` awaits approval outside the app; `subscribe` reports its completion. */
  | { outcome: 'cancelled' | 'pending' };

/** Every method rejects when the store refuses or is unreachable. */
export interface BillingService {
  /** Resolves to null when this device cannot make purchases. */
  getPlan(): Promise<Plan | null>;
  purchase(): Promise<PurchaseResult>;
  /** Resolves to null when the user dismisses the store's sign-in prompt. */
  restore(): Promise<Entitlement | null>;
  /** Opens the store's cancellation flow, then checks the entitlement again. */
  cancel(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Calls `listener` when the subscription changes in the store. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
