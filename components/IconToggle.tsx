import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconToggleProps {
  icon: IconName;
  label: string;
  color: string;
  isSelected: boolean;
  onPress: () => void;
  accessibilityLabel?: string;
  /** Shown under the label, such as an intensity. */
  children?: ReactNode;
  /** The parent sets the width. */
  style?: StyleProp<ViewStyle>;
}

export function IconToggle({
  icon,
  label,
  color,
  isSelected,
  onPress,
  accessibilityLabel = label,
  children,
  style,
}: IconToggleProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.toggle, style]}
    >
      <View style={[styles.circle, isSelected && { backgroundColor: color, borderColor: color }]}>
        <Icon name={icon} size={24} color={isSelected ? colors.textOnFill : color} />
      </View>
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? colors.text : colors.secondaryText}
        align="center"
      >
        {label}
      </AppText>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: 'center', gap: spacing.xs },
  circle: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.subtleBorder,
    backgroundColor: colors.inset,
  },
});
