import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Icons are decorative: the control or text beside one carries the accessible label. */
export function Icon({ name, size = 20, color = colors.secondaryText }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
