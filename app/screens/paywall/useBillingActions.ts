import { useState, type ComponentProps } from 'react';

import type { InlineMessage } from '@/components/InlineMessage';
import { useAppDispatch } from '@/hooks/useStore';
import {
  cancelSubscription,
  purchaseSubscription,
  restoreSubscription,
  type CancelOutcome,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '@/store/entitlement/thunks';

type BillingAction = 'purchase' | 'restore' | 'cancel';
type Notice = ComponentProps<typeof InlineMessage> | null;

const STORE_ERROR_NOTICE: Notice = {
  message: 'We couldn’t reach the store. Check your connection and try again.',
};

const PURCHASE_NOTICES: Record<PurchaseOutcome, Notice> = {
  purchased: null,
  cancelled: { tone: 'info', message: 'Checkout was canceled. You haven’t been charged.' },
  pending: {
    tone: 'warning',
    message:
      'Your purchase is waiting for approval. Daypearl opens as soon as the store confirms it.',
  },
  failed: {
    message:
      'The purchase didn’t go through. Check your payment method and try again. If you were charged, tap Restore.',
  },
};

const RESTORE_NOTICES: Record<RestoreOutcome, Notice> = {
  restored: { tone: 'success', message: 'Your subscription is up to date.' },
  notFound: { tone: 'info', message: 'We found no active subscription for this store account.' },
  dismissed: null,
  failed: STORE_ERROR_NOTICE,
};

const CANCEL_NOTICES: Record<CancelOutcome, Notice> = {
  cancelled: { tone: 'success', message: 'Your subscription is canceled and won’t renew.' },
  // The store can report the cancellation later, and the status on screen then shows it.
  unchanged: null,
  failed: STORE_ERROR_NOTICE,
};

export interface BillingActions {
  runningAction: BillingAction | null;
  /** The outcome of the latest action, in the user's words. */
  notice: Notice;
  runAction: (action: BillingAction) => Promise<void>;
}

/** Runs one store action at a time. */
export function useBillingActions(): BillingActions {
  const dispatch = useAppDispatch();
  const [runningAction, setRunningAction] = useState<BillingAction | null>(null);
  const [notice, setNotice] = useState<Notice>(null);

  async function dispatchAction(action: BillingAction): Promise<Notice> {
    switch (action) {
      case 'purchase':
        return PURCHASE_NOTICES[await dispatch(purchaseSubscription())];
      case 'restore':
        return RESTORE_NOTICES[await dispatch(restoreSubscription())];
      case 'cancel':
        return CANCEL_NOTICES[await dispatch(cancelSubscription())];
    }
  }

  async function runAction(action: BillingAction): Promise<void> {
    if (runningAction !== null) return;
    setRunningAction(action);
    setNotice(null);
    setNotice(await dispatchAction(action));
    setRunningAction(null);
  }

  return { runningAction, notice, runAction };
}
