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
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[typography[variant], { color, textAlign: align }, style]}
    />
  );
}
