import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors } from '@/constants/colors';
import { typography, type TextVariant } from '@/constants/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = colors.text,
  align,
  style,
  'aria-live': ariaLive,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={2}
      // Unlike View, the native Text does not translate aria-live.
      accessibilityLiveRegion={ariaLive === 'off' ? 'none' : ariaLive}
      {...textProps}
      style={[typography[variant], { color, textAlign: align }, style]}
    />
  );
}
