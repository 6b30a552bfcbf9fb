import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radius, SECTION_GAP, spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { playSelectionHaptic } from './haptics';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  color?: string;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  color = colors.primary,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && { backgroundColor: color }]}
          >
            <AppText
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? colors.textOnFill : colors.text}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SECTION_GAP },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.row,
    backgroundColor: colors.inset,
  },
});
