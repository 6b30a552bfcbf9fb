import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { categoryColors, colors, tabColors } from '@/constants/colors';
import { radius } from '@/constants/spacing';
import type { DoseStatus } from '@/lib/pill/types';

const ICON_SIZE = 12;

export function DoseMarker({ status }: { status: DoseStatus }): ReactElement {
  switch (status) {
    case 'taken':
      return <Icon name="check" size={ICON_SIZE} color={colors.primary} />;
    case 'late':
      return <Icon name="clock-outline" size={ICON_SIZE} color={colors.warning} />;
    case 'missed':
      return <Icon name="close" size={ICON_SIZE} color={colors.error} />;
    case 'placebo':
    case 'pending':
      return <View style={styles[status]} />;
  }
}

export function EntryMarker(): ReactElement {
  return <View style={styles.entry} />;
}

/** Each cycle marker differs in its fill or outline, not only in hue. */
export const cycleMarkerStyles = StyleSheet.create({
  period: { backgroundColor: categoryColors.flow },
  spotting: { borderWidth: 1, borderColor: categoryColors.flow },
  predicted: { borderWidth: 1, borderStyle: 'dashed', borderColor: categoryColors.flow },
  fertile: { backgroundColor: `${categoryColors.body}33` },
});

const styles = StyleSheet.create({
  placebo: {
    width: 8,
    height: 8,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.secondaryText,
  },
  pending: { width: 5, height: 5, borderRadius: radius.round, backgroundColor: colors.inputBorder },
  entry: { width: 5, height: 5, borderRadius: 1, backgroundColor: tabColors.journal },
});
