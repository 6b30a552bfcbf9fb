import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { InlineMessage } from '@/components/InlineMessage';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/lib/format/text';
import { selectHasSessionExpired } from '@/store/session/selectors';
import { signOut } from '@/store/session/thunks';
import { selectPendingChangeCount } from '@/store/sync/selectors';

/** Has no success state, because signing out unmounts the screen that shows it. */
export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const pendingChangeCount = useAppSelector(selectPendingChangeCount);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const hasPendingChanges = pendingChangeCount > 0;
  const syncStep = useAppSelector(selectHasSessionExpired) ? 'sign in' : 'let Daypearl sync';

  function confirmSignOut(): void {
    setIsSigningOut(true);
    void dispatch(signOut());
  }

  return (
    <ConfirmDialog
      isVisible
      title="Sign out?"
      message="Your records are erased from this device and its pill reminders stop. Everything that has synced comes back when you sign in again."
      confirmLabel={hasPendingChanges ? 'Sign out anyway' : 'Yes, sign out'}
      isDestructive={hasPendingChanges}
      isBusy={isSigningOut}
      onConfirm={confirmSignOut}
      onCancel={onClose}
    >
      {hasPendingChanges && (
        <InlineMessage
          tone="warning"
          message={`${formatCount(pendingChangeCount, 'change hasn’t', 'changes haven’t')} synced and will be lost. To keep everything, cancel and ${syncStep} first.`}
        />
      )}
    </ConfirmDialog>
  );
}
