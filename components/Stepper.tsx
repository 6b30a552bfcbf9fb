import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ListRow, type ListRowProps } from './ListRow';

interface StepperProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
  /** Replaces the number, such as "Off" for 0. */
  valueLabel?: string;
}

export function Stepper({
  value,
  minimum,
  maximum,
  onChange,
  valueLabel = String(value),
  ...rowProps
}: StepperProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      accessory={
        <View style={styles.controls}>
          <IconButton
            icon="minus-circle-outline"
            label={`Decrease ${rowProps.title}`}
            color={value > minimum ? colors.primary : colors.divider}
            onPress={() => onChange(Math.max(minimum, value - 1))}
          />
          <AppText variant="button" align="center" aria-live="polite" style={styles.value}>
            {valueLabel}
          </AppText>
          <IconButton
            icon="plus-circle-outline"
            label={`Increase ${rowProps.title}`}
            color={value < maximum ? colors.primary : colors.divider}
            onPress={() => onChange(Math.min(maximum, value + 1))}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
  value: { minWidth: 28 },
});
