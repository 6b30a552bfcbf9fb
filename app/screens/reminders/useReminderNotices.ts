import type { BannerProps } from '@/components/Banner';
import { colors } from '@/constants/colors';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectReminderStatus } from '@/store/reminders/selectors';
import { setDeviceRemindersEnabled } from '@/store/reminders/thunks';

/** The one-time question on a device other than the one where the pack was set up. */
export function useReminderNotices(): BannerProps[] {
  const dispatch = useAppDispatch();
  if (useAppSelector(selectReminderStatus) !== 'unanswered') return [];
  return [
    {
      icon: 'bell-ring-outline',
      color: colors.warning,
      title: 'Get pill reminders on this device?',
      message: 'They are off here until you choose. You can change this on the Pill tab.',
      actions: [
        { label: 'Remind me', onPress: () => dispatch(setDeviceRemindersEnabled(true)) },
        { label: 'Not here', onPress: () => dispatch(setDeviceRemindersEnabled(false)) },
      ],
    },
  ];
}
