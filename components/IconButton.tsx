import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET } from '@/constants/spacing';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: string;
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
