import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';

interface NumberedStepProps {
  number: number;
  text: string;
  color: string;
}

export function NumberedStep({ number, text, color }: NumberedStepProps): ReactElement {
  return (
    <View accessible style={styles.step}>
      <View style={styles.badge}>
        <AppText color={color}>{number}</AppText>
      </View>
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.inset,
  },
  text: { flex: 1, paddingTop: spacing.xs },
});
