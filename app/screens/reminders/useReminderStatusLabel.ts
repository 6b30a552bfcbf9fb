import { useAppSelector } from '@/hooks/useStore';
import {
  selectNotificationPermission,
  selectReminderStatus,
  type ReminderStatus,
} from '@/store/reminders/selectors';

const STATUS_LABELS: Record<ReminderStatus, string> = {
  noPack: 'No pill pack',
  unanswered: 'Off on this device',
  off: 'Off on this device',
  notPermitted: 'Notifications are off',
  failed: 'Not all scheduled',
  inexact: 'May arrive late',
  on: 'On',
};

export function useReminderStatusLabel(): string {
  const status = useAppSelector(selectReminderStatus);
  const permission = useAppSelector(selectNotificationPermission);
  return STATUS_LABELS[permission === 'denied' ? 'notPermitted' : status];
}
