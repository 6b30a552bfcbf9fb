import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DeviceRemindersSwitch } from '@/app/screens/reminders/DeviceRemindersSwitch';
import { useReminderStatusLabel } from '@/app/screens/reminders/useReminderStatusLabel';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { formatTimeZone } from '@/lib/format/text';
import { selectTimeZone } from '@/store/clock/selectors';
import { selectHasAccess } from '@/store/entitlement/selectors';
import { selectCurrentPack, selectHomeTimeZone } from '@/store/pill/selectors';
import { selectProfile } from '@/store/records/selectors';
import { selectPairedCase } from '@/store/smartCase/selectors';

import { FeatureRow } from './FeatureRow';

export function TrackingSection(): ReactElement {
  const navigation = useNavigation();
  const reminderStatus = useReminderStatusLabel();
  const homeTimeZone = useAppSelector(selectHomeTimeZone);
  const deviceTimeZone = useAppSelector(selectTimeZone);
  const conditionCount = useAppSelector((state) => selectProfile(state).enabledConditions.length);
  const isCasePaired = useAppSelector((state) => selectPairedCase(state) !== null);
  // Reminders continue after a lapse, when their switch in the Pill tab is unreachable.
  const hasRemindersSwitch = useAppSelector(
    (state) => !selectHasAccess(state) && selectCurrentPack(state) !== null,
  );

  return (
    <SectionCard color={tabColors.pill} title="Reminders and tracking" icon="bell-outline">
      <RowGroup>
        {hasRemindersSwitch && <DeviceRemindersSwitch />}
        <ListRow
          icon="bell-ring-outline"
          iconColor={tabColors.pill}
          title="Notifications"
          subtitle={reminderStatus}
          onPress={() => navigation.navigate('ReminderDiagnostics')}
        />
        <ListRow
          icon="earth"
          iconColor={tabColors.pill}
          title="Home time zone"
          subtitle={
            homeTimeZone === deviceTimeZone
              ? `${formatTimeZone(homeTimeZone)}, the same as this device`
              : `${formatTimeZone(homeTimeZone)}. This device is on ${formatTimeZone(deviceTimeZone)} time`
          }
          onPress={() => navigation.navigate('HomeTimeZone')}
        />
        <FeatureRow
          routeName="Conditions"
          icon="clipboard-pulse-outline"
          iconColor={tabColors.pill}
          title="Conditions"
          subtitle={
            conditionCount === 0 ? 'Add symptom sets to Today' : `${conditionCount} turned on`
          }
        />
        <FeatureRow
          routeName="SmartCase"
          icon="bluetooth"
          iconColor={tabColors.pill}
          title="Smart case"
          subtitle={isCasePaired ? 'Paired' : 'Not paired'}
        />
      </RowGroup>
    </SectionCard>
  );
}
