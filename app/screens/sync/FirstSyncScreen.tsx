import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { SignOutDialog } from '@/app/screens/auth/SignOutDialog';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { colors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/lib/format/text';
import { selectDownloadedCount, selectSyncStatus } from '@/store/sync/selectors';

import { CenteredScreen } from './CenteredScreen';
import { SYNC_APPEARANCES } from './syncAppearances';
import { SyncButton } from './SyncButton';

const PROBLEM_TEXTS = {
  offline: {
    title: 'You’re offline',
    message:
      'Connect once to bring your records to this device. After that, Daypearl works offline.',
  },
  failed: {
    title: 'Can’t reach your account',
    message: 'Your records need to load before you start. Daypearl will keep trying.',
  },
};

/** Shown until the first pull completes, so that Pill Setup cannot duplicate an existing pack. */
export function FirstSyncScreen(): ReactElement {
  const status = useAppSelector(selectSyncStatus);
  const downloadedCount = useAppSelector(selectDownloadedCount);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  if (status === 'offline' || status === 'failed') {
    return (
      <CenteredScreen>
        <EmptyState {...SYNC_APPEARANCES[status]} {...PROBLEM_TEXTS[status]}>
          <SyncButton label="Try again" />
          <Button label="Sign out" variant="text" onPress={() => setIsConfirmingSignOut(true)} />
        </EmptyState>
        {isConfirmingSignOut && <SignOutDialog onClose={() => setIsConfirmingSignOut(false)} />}
      </CenteredScreen>
    );
  }

  return (
    <CenteredScreen>
      <EmptyState
        icon="cloud-download-outline"
        color={colors.primary}
        title="Getting your journal ready"
        message={
          downloadedCount === 0
            ? 'Bringing your records to this device.'
            : `${formatCount(downloadedCount, 'record')} so far.`
        }
      >
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading your records"
          color={colors.primary}
        />
      </EmptyState>
    </CenteredScreen>
  );
}
