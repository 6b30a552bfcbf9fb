import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PillMarker } from '@/components/PillMarker';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useAppSelector } from '@/hooks/useStore';
import { getDoseStatus } from '@/lib/pill/doseStatus';
import { formatDoseTitle } from '@/lib/pill/doseText';
import type { ScheduledDose } from '@/lib/pill/types';
import { selectNow } from '@/store/clock/selectors';

import { describeDose } from './describeDose';
import { useDoseText } from './useDoseText';

/** One dose's marker, name and state, where the whole ring would be too much. */
export function DoseSummary({ dose }: { dose: ScheduledDose }): ReactElement {
  const now = useAppSelector(selectNow);
  const doseText = useDoseText();
  const { text, color } = describeDose(dose, now, doseText);
  return (
    <View accessible style={styles.summary}>
      <View style={styles.marker}>
        <PillMarker status={getDoseStatus(dose, now)} size={40} />
      </View>
      <View style={styles.texts}>
        <AppText variant="headingLarge">
          {`${formatDoseTitle(dose)} of ${dose.pack.dayCount}`}
        </AppText>
        <AppText variant="heading" color={color}>
          {text}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {`${dose.pack.pillType.name} · ${doseText.formatDate(dose.dueAt)}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  marker: { padding: spacing.md, borderRadius: radius.round, backgroundColor: colors.recess },
  texts: { flex: 1 },
});
