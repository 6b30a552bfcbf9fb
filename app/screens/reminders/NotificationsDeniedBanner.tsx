import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { colors } from '@/constants/colors';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectNotificationPermission, selectReminderStatus } from '@/store/reminders/selectors';
import { fixNotificationPermission } from '@/store/reminders/thunks';

/** Shown for as long as something keeps this device's reminders from arriving on time. */
export function NotificationsDeniedBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { notifier } = useServices();
  const status = useAppSelector(selectReminderStatus);
  const permission = useAppSelector(selectNotificationPermission);

  if (status === 'notPermitted' || (status === 'unanswered' && permission === 'denied')) {
    return (
      <Banner
        icon="bell-off-outline"
        color={colors.error}
        title="Notifications are off"
        message={
          permission === 'denied'
            ? 'Your reminders can’t reach you. Turn them on in your phone’s settings.'
            : 'Your reminders can’t reach you. Tap to allow them.'
        }
        onPress={() => dispatch(fixNotificationPermission())}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Banner
        icon="bell-alert-outline"
        color={colors.error}
        title="Some reminders aren’t scheduled"
        message="Your phone didn’t accept them. Tap to check your reminders."
        onPress={() => navigation.navigate('ReminderDiagnostics')}
      />
    );
  }
  if (status === 'inexact') {
    return (
      <Banner
        icon="alarm-off"
        color={colors.warning}
        title="Reminders may arrive late"
        message="Allow “Alarms & reminders” in your phone’s settings to get them on time."
        onPress={() => notifier.openSystemSettings('exactAlarms')}
      />
    );
  }
  return null;
}
