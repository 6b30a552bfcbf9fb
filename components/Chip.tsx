import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  color?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  color = colors.primary,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const iconColor = isSelected ? colors.textOnFill : color;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && { backgroundColor: color, borderColor: color }]}
    >
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      <AppText color={isSelected ? colors.textOnFill : colors.text} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={iconColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  label: { flexShrink: 1 },
});
