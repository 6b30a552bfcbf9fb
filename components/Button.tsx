import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  color?: string;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  color = colors.primary,
  icon,
  isCompact = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const contentColor = variant === 'filled' ? colors.textOnFill : color;
  const isSmall = isCompact || variant === 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        variant === 'filled' && [styles.filled, { backgroundColor: color }],
        variant === 'outlined' && [styles.outlined, { borderColor: color }],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={contentColor} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={isSmall ? 18 : 22} color={contentColor} />}
      <AppText
        variant={isSmall ? 'bodyStrong' : 'button'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  small: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md },
  filled: { boxShadow: `0 2px 5px ${colors.shadow}` },
  outlined: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
