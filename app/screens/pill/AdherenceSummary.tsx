import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PillMarker } from '@/components/PillMarker';
import { colors } from '@/constants/colors';
import { radius, SECTION_GAP, spacing } from '@/constants/spacing';
import { typography } from '@/constants/typography';
import type { Adherence } from '@/lib/pill/adherence';

/** Also serves as the legend of the blister grid. */
export function AdherenceSummary({ adherence }: { adherence: Adherence }): ReactElement {
  const { onTimeCount, lateCount, missedCount, totalCount } = adherence;
  const tiles = [
    { status: 'taken', label: 'On time', count: onTimeCount },
    { status: 'late', label: 'Late', count: lateCount },
    { status: 'missed', label: 'Missed', count: missedCount },
  ] as const;

  return (
    <View style={styles.tiles}>
      {tiles.map(({ status, label, count }) => (
        <View key={status} accessible style={styles.tile}>
          <View style={styles.label}>
            <PillMarker status={status} size={16} />
            <AppText variant="caption" color={colors.secondaryText}>
              {label}
            </AppText>
          </View>
          <AppText variant="headingLarge">
            {count}
            <AppText variant="caption" color={colors.secondaryText} style={styles.total}>
              {` of ${totalCount}`}
            </AppText>
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SECTION_GAP },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: 2,
    padding: spacing.sm,
    borderRadius: radius.row,
    backgroundColor: colors.inset,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // Android applies a nested line height to the whole line.
  total: { lineHeight: typography.headingLarge.lineHeight },
});
