import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionCard } from '@/components/SectionCard';
import { colors, tabColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectTimeZone } from '@/store/clock/selectors';
import { selectCaseConnectionStatus, selectIsCaseBatteryLow } from '@/store/smartCase/selectors';
import {
  caseSyncRequested,
  type ConnectionStatus,
  type PairedCase,
} from '@/store/smartCase/smartCaseSlice';

import { CaseIllustration } from './CaseIllustration';

const STATUS_LABELS: Record<ConnectionStatus, string> = {
  connected: 'Connected',
  connecting: 'Connecting…',
  disconnected: 'Not connected',
};

export function PairedCaseSection({ pairedCase }: { pairedCase: PairedCase }): ReactElement {
  const dispatch = useAppDispatch();
  const { formatInstant } = useFormatters();
  const timeZone = useAppSelector(selectTimeZone);
  const status = useAppSelector(selectCaseConnectionStatus);
  const isBatteryLow = useAppSelector(selectIsCaseBatteryLow);
  const { name, lastSyncAt, batteryPct } = pairedCase;
  const isConnected = status === 'connected';
  const batteryColor = isBatteryLow ? colors.warning : undefined;

  return (
    <SectionCard color={tabColors.pill}>
      <View style={styles.header}>
        <CaseIllustration width={96} isConnected={isConnected} />
        <View style={styles.texts}>
          <AppText role="heading" variant="headingLarge">
            {name}
          </AppText>
          <AppText aria-live="polite" color={isConnected ? colors.primary : colors.secondaryText}>
            {STATUS_LABELS[status]}
          </AppText>
        </View>
      </View>
      <RowGroup>
        <ListRow
          icon="sync"
          title="Last sync"
          value={lastSyncAt === null ? 'Not yet' : formatInstant(lastSyncAt, timeZone)}
        />
        {batteryPct !== null && (
          <ListRow
            icon={isBatteryLow ? 'battery-alert-variant-outline' : 'battery-high'}
            iconColor={batteryColor}
            title="Battery"
            value={isBatteryLow ? `${batteryPct}%, low` : `${batteryPct}%`}
            valueColor={batteryColor}
          />
        )}
      </RowGroup>
      <Button
        label="Sync now"
        variant="outlined"
        isCompact
        isBusy={status === 'connecting'}
        onPress={() => dispatch(caseSyncRequested())}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, paddingTop: spacing.md },
});
