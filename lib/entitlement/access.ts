import { DAY_MS } from '@/lib/dates/durations';

import type { Entitlement } from './types';

export const OFFLINE_GRACE_PERIOD_MS = 7 * DAY_MS;

export interface EntitlementCache {
  /** The billing service's latest answer; null until it has answered. */
  entitlement: Entitlement | null;
  /** When the latest check ended, with or without an answer; null until one has. */
  checkedAt: number | null;
}

export function isRenewing({ status }: Entitlement): boolean {
  return status === 'active' || status === 'in_trial';
}

/** Returns the last instant at which `entitlement` grants access, or null if it grants none. */
export function getAccessEnd(entitlement: Entitlement): number | null {
  if (entitlement.currentPeriodEnd === null) return null;
  const periodEnd = Date.parse(entitlement.currentPeriodEnd);
  if (isRenewing(entitlement)) return periodEnd + OFFLINE_GRACE_PERIOD_MS;
  return entitlement.status === 'cancelled' ? periodEnd : null;
}

export function hasAccess({ entitlement, checkedAt }: EntitlementCache, now: number): boolean {
  if (entitlement === null || checkedAt === null) return false;
  const accessEnd = getAccessEnd(entitlement);
  if (accessEnd === null) return false;
  // A subscription can renew while the app is closed, so only a completed check ends its access.
  return (isRenewing(entitlement) ? checkedAt : now) <= accessEnd;
}

/** Returns true when the period or the grace period has ended since the latest check. */
export function isCheckDue({ entitlement, checkedAt }: EntitlementCache, now: number): boolean {
  if (!entitlement?.currentPeriodEnd || checkedAt === null) return false;
  const periodEnd = Date.parse(entitlement.currentPeriodEnd);
  return [periodEnd, periodEnd + OFFLINE_GRACE_PERIOD_MS].some(
    (deadline) => checkedAt <= deadline && deadline < now,
  );
}
