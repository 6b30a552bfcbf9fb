import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  accessory,
  onBack,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={[styles.header, onBack && styles.headerWithBackButton]}>
      {onBack && (
        <IconButton
          icon="chevron-left"
          size={28}
          label="Back"
          color={colors.text}
          onPress={onBack}
        />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={onBack ? 'headingLarge' : 'title'}
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={colors.secondaryText}>
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 20,
    paddingRight: spacing.sm,
    paddingVertical: 10,
  },
  headerWithBackButton: { paddingLeft: spacing.sm },
  titles: { flex: 1 },
});
