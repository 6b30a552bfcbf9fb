import { useState, type ReactElement } from 'react';

import { useBillingActions } from '@/app/screens/paywall/useBillingActions';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { InlineMessage } from '@/components/InlineMessage';
import { colors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { isRenewing } from '@/lib/entitlement/access';
import { selectEntitlement } from '@/store/entitlement/selectors';

export function ManageSubscriptionPanel(): ReactElement {
  const entitlement = useAppSelector(selectEntitlement);
  const { runningAction, notice, runAction } = useBillingActions();
  const [isConfirming, setIsConfirming] = useState(false);

  // iOS cannot present the store's sheet from a modal that is closing, so the dialog stays open.
  async function confirmCancellation(): Promise<void> {
    await runAction('cancel');
    setIsConfirming(false);
  }

  return (
    <>
      {notice && <InlineMessage {...notice} />}
      <Button
        label="Restore"
        variant="outlined"
        isBusy={runningAction === 'restore'}
        onPress={() => runAction('restore')}
      />
      {entitlement && isRenewing(entitlement) && (
        <Button
          label="Cancel subscription"
          variant="text"
          color={colors.error}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title="Cancel your subscription?"
        message="You finish canceling in the store. You keep full access until the end of the period that you paid for. After that, your reminders continue and you can still download your data."
        confirmLabel="Continue to cancel"
        cancelLabel="Keep subscription"
        isDestructive
        isBusy={runningAction === 'cancel'}
        onConfirm={confirmCancellation}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
