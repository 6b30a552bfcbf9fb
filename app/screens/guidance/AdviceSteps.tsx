import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, tabColors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';
import type { GuidanceStep } from '@/lib/guidance/tableSchema';

export function AdviceSteps({ steps }: { steps: GuidanceStep[] }): ReactElement {
  return (
    <>
      {steps.map(({ title, detail }, index) => (
        <View key={title} accessible style={styles.step}>
          <View style={styles.number}>
            <AppText color={tabColors.pill} maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}>
              {index + 1}
            </AppText>
          </View>
          <View style={styles.texts}>
            <AppText>{title}</AppText>
            <AppText variant="caption" color={colors.secondaryText}>
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.inset,
  },
  texts: { flex: 1 },
});
