import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { colors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { selectReminderStatus } from '@/store/reminders/selectors';

import { DeviceRemindersSwitch } from './DeviceRemindersSwitch';
import { useReminderStatusLabel } from './useReminderStatusLabel';

export function DeviceRemindersRow(): ReactElement {
  const navigation = useNavigation();
  const status = useAppSelector(selectReminderStatus);
  const statusLabel = useReminderStatusLabel();
  const hasProblem = status === 'notPermitted' || status === 'failed' || status === 'inexact';
  return (
    <RowGroup>
      <DeviceRemindersSwitch />
      <ListRow
        icon={hasProblem ? 'bell-alert-outline' : 'bell-check-outline'}
        iconColor={hasProblem ? colors.warning : undefined}
        title="Check your reminders"
        subtitle={hasProblem ? statusLabel : undefined}
        onPress={() => navigation.navigate('ReminderDiagnostics')}
      />
    </RowGroup>
  );
}
