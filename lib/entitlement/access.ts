import { DAY_MS } from '@/lib/dates/durations';

import type { Entitlement } from './types';

const OFFLINE_GRACE_PERIOD_MS = 7 * DAY_MS;

export interface EntitlementCache {
  /** The billing service's latest answer; null until it has answered. */
  entitlement: Entitlement | null;
  /** When the latest check ended, with or without an answer; null until one has. */
  checkedAt: number | null;
  /** Whether the latest check failed or timed out. */
  hasCheckFailed: boolean;
}

export function isRenewing({ status }: Entitlement): boolean {
  return status === 'active' || status === 'in_trial';
}

export function hasAccess(cache: EntitlementCache, now: number): boolean {
  const { entitlement, checkedAt, hasCheckFailed } = cache;
  if (!entitlement?.currentPeriodEnd || checkedAt === null) return false;
  const periodEnd = Date.parse(entitlement.currentPeriodEnd);
  if (!isRenewing(entitlement)) return entitlement.status === 'cancelled' && now <= periodEnd;
  // A subscription can renew while the app is closed, and the device's clock can be ahead, so
  // only a failed check ends its access.
  return !hasCheckFailed || checkedAt <= periodEnd + OFFLINE_GRACE_PERIOD_MS;
}

/** Returns true when the period or the grace period has ended since the latest check. */
export function isCheckDue({ entitlement, checkedAt }: EntitlementCache, now: number): boolean {
  if (!entitlement?.currentPeriodEnd || checkedAt === null) return false;
  const periodEnd = Date.parse(entitlement.currentPeriodEnd);
  return [periodEnd, periodEnd + OFFLINE_GRACE_PERIOD_MS].some(
    (deadline) => checkedAt <= deadline && deadline < now,
  );
}
