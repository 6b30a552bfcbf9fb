import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';

/** Below this window height the full header would push the buttons off the screen. */
const MIN_FULL_HEADER_WINDOW_HEIGHT = 780;

export function WelcomeHeader({ hasNotice }: { hasNotice: boolean }): ReactElement {
  const isWindowTall = useWindowDimensions().height >= MIN_FULL_HEADER_WINDOW_HEIGHT;
  const isCompact = !isWindowTall || hasNotice;
  return (
    <View style={[styles.header, isWindowTall && styles.tallWindowHeader]}>
      <View style={isCompact ? styles.compactBrand : styles.brand}>
        <BrandMark size={isCompact ? 48 : 104} />
        <AppText
          role="heading"
          variant="display"
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        >
          Daypearl
        </AppText>
      </View>
      <AppText color={colors.secondaryText} align="center" style={styles.tagline}>
        Your pill, your cycle and how you feel, in one private journal.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm },
  tallWindowHeader: { marginTop: 56, marginBottom: spacing.lg },
  brand: { alignItems: 'center', gap: spacing.lg },
  compactBrand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tagline: { maxWidth: 262 },
});
