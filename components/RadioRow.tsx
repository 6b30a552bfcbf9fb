import type { ReactElement } from 'react';

import { colors } from '@/constants/colors';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'value' | 'icon' | 'iconColor'
> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      isChecked={isSelected}
      accessory={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={22}
          color={isSelected ? colors.primary : colors.inputBorder}
        />
      }
    />
  );
}
