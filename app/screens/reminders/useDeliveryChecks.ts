import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSystemStatus } from '@/store/reminders/selectors';
import { fixNotificationPermission } from '@/store/reminders/thunks';

export interface DeliveryCheck {
  title: string;
  isPassing: boolean;
  description: string;
  fix(): void;
}

/** Returns a check for each setting that this OS has, the most serious first. */
export function useDeliveryChecks(): DeliveryCheck[] {
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  const systemStatus = useAppSelector(selectSystemStatus);
  if (systemStatus === null) return [];

  const { permission, isSoundEnabled, areExactAlarmsAllowed, isBatteryOptimized } = systemStatus;
  const isPermitted = permission === 'granted';
  const checks: DeliveryCheck[] = [
    {
      title: 'Notifications',
      isPassing: isPermitted,
      description: isPermitted ? 'Allowed' : 'Off. No reminder can reach you.',
      fix: () => dispatch(fixNotificationPermission()),
    },
  ];
  if (isPermitted) {
    checks.push({
      title: 'Sound',
      isPassing: isSoundEnabled,
      description: isSoundEnabled ? 'On' : 'Off. A silent reminder is easy to miss.',
      fix: () => notifier.openSystemSettings('sound'),
    });
  }
  if (areExactAlarmsAllowed !== null) {
    checks.push({
      title: 'Alarms & reminders',
      isPassing: areExactAlarmsAllowed,
      description: areExactAlarmsAllowed
        ? 'Allowed'
        : 'Not allowed. Reminders can be an hour late or more.',
      fix: () => notifier.openSystemSettings('exactAlarms'),
    });
  }
  if (isBatteryOptimized !== null) {
    checks.push({
      title: 'Battery optimization',
      isPassing: !isBatteryOptimized,
      description: isBatteryOptimized
        ? 'On. It can hold back reminders, so turn it off for Daypearl.'
        : 'Off for Daypearl',
      fix: () => notifier.openSystemSettings('battery'),
    });
  }
  return checks;
}
