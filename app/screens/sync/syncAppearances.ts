import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import type { SyncStatus } from '@/store/sync/selectors';

interface SyncAppearance {
  icon: IconName;
  color: string;
  title: string;
  message: string;
}

export const SYNC_APPEARANCES: Record<SyncStatus, SyncAppearance> = {
  synced: {
    icon: 'cloud-check-outline',
    color: colors.primary,
    title: 'Up to date',
    message: 'Everything is saved to your account and ready for your other devices.',
  },
  syncing: {
    icon: 'cloud-upload-outline',
    color: colors.primary,
    title: 'Syncing',
    message: 'Your changes are on their way to your account. You can keep using Daypearl.',
  },
  offline: {
    icon: 'cloud-off-outline',
    color: colors.secondaryText,
    title: 'Offline',
    message: 'Logging and reminders still work. Your changes will sync when you’re back online.',
  },
  failed: {
    icon: 'cloud-clock-outline',
    color: colors.warning,
    title: 'Can’t sync right now',
    message:
      'Your account can’t be reached. You can log as usual while Daypearl keeps trying to connect.',
  },
  refused: {
    icon: 'cloud-alert',
    color: colors.warning,
    title: 'Needs attention',
    message: 'Something you saved is only on this device. It hasn’t reached your account.',
  },
};
