import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useAppDispatch } from '@/hooks/useStore';
import { checkEntitlement } from '@/store/entitlement/checkEntitlement';

import { useBillingActions } from './useBillingActions';
import { usePlan } from './usePlan';

export function CheckoutPanel(): ReactElement {
  const dispatch = useAppDispatch();
  const { planState, reloadPlan } = usePlan();
  const { runningAction, notice, runAction } = useBillingActions();

  function retryStore(): void {
    reloadPlan();
    void dispatch(checkEntitlement());
  }

  if (planState.status === 'unavailable') {
    return (
      <View accessible style={styles.unavailable}>
        <AppText variant="bodyStrong" color={colors.warning}>
          Purchases are unavailable on this device
        </AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          You can still download your data or delete your account in Settings.
        </AppText>
      </View>
    );
  }

  return (
    <>
      {planState.status === 'loading' && (
        <AppText color={colors.secondaryText}>Getting the price from the store…</AppText>
      )}
      {planState.status === 'failed' && !notice && (
        <InlineMessage message="We couldn’t get the price from the store. Check your connection." />
      )}
      {planState.status === 'loaded' && (
        <View accessible>
          <View style={styles.priceLine}>
            <AppText variant="heading">Monthly plan</AppText>
            <AppText variant="headingLarge">{planState.plan.displayPrice} a month</AppText>
          </View>
          <AppText variant="caption" color={colors.secondaryText}>
            Renews automatically each month. Cancel anytime.
          </AppText>
        </View>
      )}
      {notice && <InlineMessage {...notice} />}
      <View style={styles.buttons}>
        {planState.status === 'loaded' ? (
          <Button
            label="Subscribe"
            isBusy={runningAction === 'purchase'}
            onPress={() => runAction('purchase')}
            style={styles.mainButton}
          />
        ) : (
          <Button
            label={planState.status === 'loading' ? 'Loading' : 'Try again'}
            isBusy={planState.status === 'loading'}
            onPress={retryStore}
            style={styles.mainButton}
          />
        )}
        <Button
          label="Restore"
          variant="outlined"
          isBusy={runningAction === 'restore'}
          onPress={() => runAction('restore')}
          style={styles.restoreButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  unavailable: { paddingBottom: spacing.sm },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  mainButton: { flexGrow: 4 },
  restoreButton: { flexGrow: 1 },
});
