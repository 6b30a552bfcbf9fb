import { useState } from 'react';

import type { ConfirmDialogProps } from '@/components/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/lib/format/text';
import type { AuthResult, Session } from '@/store/session/results';
import { selectUser } from '@/store/session/selectors';
import { cancelAccountSwitch, confirmAccountSwitch } from '@/store/session/thunks';
import { selectPendingChangeCount } from '@/store/sync/selectors';
import type { AppThunk } from '@/store/types';

import type { AccountFailure } from './describeAccountFailure';

interface Authentication {
  submitAuthRequest: (request: AppThunk<Promise<AuthResult>>) => Promise<void>;
  failure: AccountFailure | null;
  setFailure: (failure: AccountFailure | null) => void;
  /** The question to show before a sign-in erases another user's data. */
  accountSwitchDialog: ConfirmDialogProps;
}

function describeAccountSwitch(previousEmail: string, pendingChangeCount: number): string {
  const consequence =
    pendingChangeCount > 0
      ? `${formatCount(pendingChangeCount, 'change')} that never synced will be lost. To keep everything, cancel and sign in to that account first.`
      : 'Everything has synced, so that account loses nothing.';
  return `This device holds the records and reminders of ${previousEmail}. Continuing erases them from this device.\n\n${consequence}`;
}

/** Handles the result of any request that signs the user in. */
export function useAuthentication(): Authentication {
  const dispatch = useAppDispatch();
  const previousUser = useAppSelector(selectUser);
  const pendingChangeCount = useAppSelector(selectPendingChangeCount);
  const [failure, setFailure] = useState<AccountFailure | null>(null);
  const [accountSwitch, setAccountSwitch] = useState<{ session: Session; message: string }>();
  const [isSwitching, setIsSwitching] = useState(false);

  async function submitAuthRequest(request: AppThunk<Promise<AuthResult>>): Promise<void> {
    setFailure(null);
    const result = await dispatch(request);
    if (result.status === 'differentUser') {
      const message = describeAccountSwitch(previousUser?.email ?? '', pendingChangeCount);
      setAccountSwitch({ session: result.session, message });
    } else if (result.status !== 'signedIn') {
      setFailure(result);
    }
  }

  async function confirmSwitch(): Promise<void> {
    if (!accountSwitch) return;
    setIsSwitching(true);
    await submitAuthRequest(confirmAccountSwitch(accountSwitch.session));
    setIsSwitching(false);
    setAccountSwitch(undefined);
  }

  function cancelSwitch(): void {
    if (!accountSwitch || isSwitching) return;
    dispatch(cancelAccountSwitch(accountSwitch.session));
    setAccountSwitch(undefined);
  }

  return {
    submitAuthRequest,
    failure,
    setFailure,
    accountSwitchDialog: {
      isVisible: accountSwitch !== undefined,
      title: 'Switch accounts?',
      message: accountSwitch?.message ?? '',
      confirmLabel: 'Erase and continue',
      isDestructive: true,
      isBusy: isSwitching,
      onConfirm: confirmSwitch,
      onCancel: cancelSwitch,
    },
  };
}
