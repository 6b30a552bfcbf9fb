import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { formatNumber } from '@/lib/format/text';

import { Caption } from './Caption';
import { LengthBar } from './LengthBar';

interface ProportionBarProps {
  label: string;
  dayCount: number;
  loggedDayCount: number;
  color: string;
}

export function ProportionBar({
  label,
  dayCount,
  loggedDayCount,
  color,
}: ProportionBarProps): ReactElement {
  return (
    <View style={styles.row}>
      <Caption style={styles.label}>{label}</Caption>
      <View style={styles.track}>
        <LengthBar fraction={dayCount / loggedDayCount} color={color} />
      </View>
      <Caption align="right" style={styles.count}>
        {formatNumber(dayCount)} of {formatNumber(loggedDayCount)}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { minWidth: 40 },
  track: { flex: 1, borderRadius: radius.round, backgroundColor: colors.subtleBorder },
  count: { minWidth: 62 },
});
