import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';

import { Caption } from './Caption';

interface BarRowProps {
  title: string;
  value?: string;
  caption?: string;
  /** The bars. */
  children: ReactNode;
}

export function BarRow({ title, value, caption, children }: BarRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.titleLine}>
        <AppText style={styles.title}>{title}</AppText>
        {value !== undefined && <AppText variant="bodyStrong">{value}</AppText>}
      </View>
      {children}
      {caption !== undefined && <Caption>{caption}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, padding: spacing.md, borderRadius: radius.row, backgroundColor: colors.inset },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
