import { getLocalDate } from '@/lib/dates/timeZone';
import type { Formatters } from '@/lib/format/createFormatters';

import { isRenewing } from './access';
import { type Entitlement, NO_ENTITLEMENT, type SubscriptionStatus } from './types';

export interface EntitlementDescription {
  label: string;
  detail: string;
}

const STATUS_TEXTS: Record<SubscriptionStatus, { label: string; datePrefix: string }> = {
  active: { label: 'Active', datePrefix: 'Renews on' },
  in_trial: { label: 'Trial', datePrefix: 'Renews on' },
  cancelled: { label: 'Canceled', datePrefix: 'Full access until' },
  expired: { label: 'Inactive', datePrefix: 'Ended on' },
  none: { label: 'Not subscribed', datePrefix: '' },
};

/** `cachedEntitlement` can be older than its own period, so the text depends on `now`. */
export function describeEntitlement(
  cachedEntitlement: Entitlement | null,
  now: number,
  timeZone: string,
  { formatDate }: Formatters,
): EntitlementDescription {
  const entitlement = cachedEntitlement ?? NO_ENTITLEMENT;
  if (entitlement.currentPeriodEnd === null) {
    const label = cachedEntitlement ? STATUS_TEXTS.none.label : 'Not confirmed';
    return { label, detail: 'Subscribe to use every feature' };
  }

  const periodEnd = Date.parse(entitlement.currentPeriodEnd);
  const endDate = formatDate(getLocalDate(periodEnd, timeZone), 'shortWithYear');
  const hasPeriodEnded = now > periodEnd;
  if (hasPeriodEnded && isRenewing(entitlement)) {
    return { label: 'Not confirmed', detail: `Was due to renew on ${endDate}` };
  }
  // A refund ends a subscription before the end of its period.
  if (periodEnd > now && entitlement.status === 'expired') {
    return { label: STATUS_TEXTS.expired.label, detail: 'Ended early by the store' };
  }
  const { label, datePrefix } = STATUS_TEXTS[hasPeriodEnded ? 'expired' : entitlement.status];
  return { label, detail: `${datePrefix} ${endDate}` };
}
