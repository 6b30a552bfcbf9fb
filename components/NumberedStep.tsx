import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';

const BADGE_SIZE = 28;

interface NumberedStepProps {
  number: number;
  text: string;
  /** Shown as a caption under `text`. */
  detail?: string;
  /** Colors the number. */
  color: string;
}

export function NumberedStep({ number, text, detail, color }: NumberedStepProps): ReactElement {
  return (
    <View accessible style={styles.step}>
      <View style={styles.badge}>
        <AppText color={color} maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}>
          {number}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText>{text}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={colors.secondaryText}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.inset,
  },
  // The padding centers the first line on the badge.
  texts: { flex: 1, paddingTop: 3 },
});
