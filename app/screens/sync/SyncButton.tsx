import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppDispatch } from '@/hooks/useStore';
import type { SyncStatus } from '@/store/sync/selectors';
import { retrySync } from '@/store/sync/thunks';

const PROBLEM_MESSAGES: Partial<Record<SyncStatus, string>> = {
  offline: 'You’re offline. Connect to the internet to sync.',
  failed: 'Your account still can’t be reached.',
  refused: 'Some changes still weren’t accepted.',
};

/** Syncs at once, refused changes included, and says so when that did not help. */
export function SyncButton({ label }: { label: string }): ReactElement {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [isBusy, setIsBusy] = useState(false);

  async function startSync(): Promise<void> {
    setIsBusy(true);
    const text = PROBLEM_MESSAGES[await dispatch(retrySync())];
    setIsBusy(false);
    if (text) showSnackbar({ text });
  }

  return <Button label={label} icon="sync" isBusy={isBusy} onPress={startSync} />;
}
