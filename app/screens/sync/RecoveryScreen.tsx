import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { InlineMessage } from '@/components/InlineMessage';
import { colors } from '@/constants/colors';
import { useServices } from '@/hooks/useServices';
import { getRuntime } from '@/store/runtime';

import { CenteredScreen } from './CenteredScreen';

type RecoveryAction = 'retry' | 'erase';

const FAILURE_MESSAGES: Record<RecoveryAction, string> = {
  retry: 'That didn’t work. Restart your phone and check that it has free space.',
  erase: 'The data couldn’t be erased. Restart your phone and try again.',
};

/** Shown while stored data cannot be loaded. A successful action unmounts it. */
export function RecoveryScreen(): ReactElement {
  const runtime = getRuntime(useServices());
  const [isConfirming, setIsConfirming] = useState(false);
  const [runningAction, setRunningAction] = useState<RecoveryAction | null>(null);
  const [failedAction, setFailedAction] = useState<RecoveryAction | null>(null);

  async function runAction(action: RecoveryAction): Promise<void> {
    if (runningAction !== null) return;
    setFailedAction(null);
    setRunningAction(action);
    await (action === 'retry' ? runtime.loadStorage() : runtime.eraseStorage());
    setRunningAction(null);
    setIsConfirming(false);
    setFailedAction(action);
  }

  return (
    <CenteredScreen>
      <EmptyState
        icon="book-lock-outline"
        color={colors.warning}
        title="Can’t open your journal"
        message="Daypearl couldn’t read the copy on this device. Everything that has synced is safe in your account. Until this is fixed, don’t rely on pill reminders."
      >
        {failedAction && <InlineMessage message={FAILURE_MESSAGES[failedAction]} />}
        <Button
          label="Try again"
          isBusy={runningAction === 'retry'}
          onPress={() => runAction('retry')}
        />
        <Button
          label="Erase and sign in again"
          variant="outlined"
          color={colors.error}
          onPress={() => setIsConfirming(true)}
        />
      </EmptyState>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Erase this device’s copy?"
        message="Your synced records come back when you sign in. Changes that never synced are lost, and you’ll need to turn reminders on again."
        confirmLabel="Erase this copy"
        cancelLabel="Keep it"
        isDestructive
        isBusy={runningAction === 'erase'}
        onConfirm={() => runAction('erase')}
        onCancel={() => setIsConfirming(false)}
      />
    </CenteredScreen>
  );
}
