import { useState, type ReactElement } from 'react';

import { describeAccountFailure } from '@/app/screens/auth/describeAccountFailure';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { InlineMessage } from '@/components/InlineMessage';
import { ListRow } from '@/components/ListRow';
import { colors } from '@/constants/colors';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppDispatch } from '@/hooks/useStore';
import { deleteAccount } from '@/store/session/thunks';

export function DeleteAccountRow(): ReactElement {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [error, setError] = useState<string>();

  function openDialog(): void {
    setError(undefined);
    setIsConfirming(true);
  }

  function closeDialog(): void {
    if (!isDeleting) setIsConfirming(false);
  }

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    setError(undefined);
    const result = await dispatch(deleteAccount());
    setIsDeleting(false);
    if (result.status === 'deleted') {
      showSnackbar({ text: 'Your account and all its records are deleted.' });
    } else if (result.status === 'sessionExpired') {
      showSnackbar({ text: 'We couldn’t confirm the deletion. Sign in again to finish it.' });
    } else {
      setError(`The deletion isn’t confirmed. ${describeAccountFailure(result)}`);
    }
  }

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        iconColor={colors.error}
        title="Delete account"
        titleColor={colors.error}
        accessory={null}
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete your account?"
        message="This erases your journal, pill records and account from our server and this device, and stops your reminders here. It can’t be undone, so download your data first if you want a copy."
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        isDestructive
        isBusy={isDeleting}
        error={error}
        onConfirm={confirmDeletion}
        onCancel={closeDialog}
      >
        <InlineMessage
          tone="warning"
          message="Deleting your account doesn’t cancel store billing. If you subscribe, cancel under Subscription first."
        />
      </ConfirmDialog>
    </>
  );
}
