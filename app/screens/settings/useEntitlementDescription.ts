import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import {
  describeEntitlement,
  type EntitlementDescription,
} from '@/lib/entitlement/describeEntitlement';
import { selectNow, selectTimeZone } from '@/store/clock/selectors';
import { selectEntitlement } from '@/store/entitlement/selectors';

export function useEntitlementDescription(): EntitlementDescription {
  const entitlement = useAppSelector(selectEntitlement);
  const now = useAppSelector(selectNow);
  const timeZone = useAppSelector(selectTimeZone);
  return describeEntitlement(entitlement, now, timeZone, useFormatters());
}
