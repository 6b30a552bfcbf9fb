import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { SectionCard } from '@/components/SectionCard';
import { colors } from '@/constants/colors';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectHasRequestedPermission, selectSystemStatus } from '@/store/reminders/selectors';
import { requestNotificationPermission } from '@/store/reminders/thunks';

function PermissionStep(): ReactElement {
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  const systemStatus = useAppSelector(selectSystemStatus);
  const hasRequestedPermission = useAppSelector(selectHasRequestedPermission);

  if (systemStatus?.permission === 'denied' && hasRequestedPermission) {
    return (
      <>
        <InlineMessage
          tone="warning"
          message="Notifications are off, so reminders can’t reach you."
        />
        <Button
          label="Open phone settings"
          variant="outlined"
          isCompact
          onPress={() => notifier.openSystemSettings('notifications')}
        />
      </>
    );
  }
  if (systemStatus?.permission !== 'granted') {
    return (
      <Button
        label="Allow notifications"
        icon="bell-outline"
        variant="outlined"
        isCompact
        onPress={() => dispatch(requestNotificationPermission())}
      />
    );
  }
  if (systemStatus.areExactAlarmsAllowed === false) {
    return (
      <>
        <InlineMessage
          tone="warning"
          message="One more step: without “Alarms & reminders”, your phone may deliver them late."
        />
        <Button
          label="Allow alarms & reminders"
          variant="outlined"
          isCompact
          onPress={() => notifier.openSystemSettings('exactAlarms')}
        />
      </>
    );
  }
  return <InlineMessage tone="success" message="Notifications are allowed." />;
}

/** Gives the reason for the permission before the system prompt appears. */
export function ReminderPermissionSection(): ReactElement {
  return (
    <SectionCard color={colors.primary} icon="bell-ring-outline" title="Notifications">
      <AppText color={colors.secondaryText}>
        These remind you and warn you about a missed pill. They never mention birth control.
      </AppText>
      <PermissionStep />
    </SectionCard>
  );
}
