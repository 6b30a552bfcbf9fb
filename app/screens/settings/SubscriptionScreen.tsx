import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckoutPanel } from '@/app/screens/paywall/CheckoutPanel';
import { PlanBenefits } from '@/app/screens/paywall/PlanBenefits';
import { RenewalTerms } from '@/app/screens/paywall/RenewalTerms';
import { AppText } from '@/components/AppText';
import { InlineMessage } from '@/components/InlineMessage';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { colors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import {
  selectEntitlement,
  selectHasAccess,
  selectHasEntitlementCheckFailed,
} from '@/store/entitlement/selectors';

import { ManageSubscriptionPanel } from './ManageSubscriptionPanel';
import { useEntitlementDescription } from './useEntitlementDescription';

const STALE_STATUS_MESSAGE = 'We couldn’t reach the store, so this is your last known status.';
const GRACE_MESSAGE = 'Daypearl keeps working for 7 days past the renewal date.';

export function SubscriptionScreen(): ReactElement {
  const hasAccess = useAppSelector(selectHasAccess);
  const hasCheckFailed = useAppSelector(selectHasEntitlementCheckFailed);
  const isCancelled = useAppSelector((state) => selectEntitlement(state)?.status === 'cancelled');
  const { label, detail } = useEntitlementDescription();

  return (
    <Screen
      title="Subscription"
      footer={hasAccess ? <ManageSubscriptionPanel /> : <CheckoutPanel />}
    >
      <SectionCard color={hasAccess ? colors.primary : colors.warning}>
        <View accessible aria-live="polite">
          <AppText variant="caption" color={colors.secondaryText}>
            Monthly plan
          </AppText>
          <AppText variant="title">{label}</AppText>
          <AppText color={colors.secondaryText}>{detail}</AppText>
        </View>
        {hasAccess && isCancelled && (
          <InlineMessage
            tone="info"
            message="To keep your plan, renew it in your store account’s subscriptions."
          />
        )}
        {hasCheckFailed && hasAccess && (
          <InlineMessage
            tone="warning"
            message={
              isCancelled ? STALE_STATUS_MESSAGE : `${STALE_STATUS_MESSAGE} ${GRACE_MESSAGE}`
            }
          />
        )}
      </SectionCard>
      <PlanBenefits />
      <RenewalTerms />
    </Screen>
  );
}
