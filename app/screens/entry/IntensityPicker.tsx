import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { SegmentedControl } from '@/components/SegmentedControl';
import { colors } from '@/constants/colors';
import { INTENSITIES, INTENSITY_LABELS } from '@/constants/entryOptions';
import { SECTION_GAP, spacing } from '@/constants/spacing';
import type { Intensity } from '@/lib/records/types';
import type { LogItem } from '@/lib/symptoms/logSections';

const INTENSITY_OPTIONS = INTENSITIES.map((value) => ({ value, label: INTENSITY_LABELS[value] }));

interface IntensityPickerProps {
  /** The item that is being rated. */
  item: LogItem;
  intensity: Intensity | null;
  loggedItems: LogItem[];
  color: string;
  onItemChange: (itemId: string) => void;
  onIntensityChange: (intensity: Intensity) => void;
}

export function IntensityPicker({
  item,
  intensity,
  loggedItems,
  color,
  onItemChange,
  onIntensityChange,
}: IntensityPickerProps): ReactElement {
  const otherItems = loggedItems.filter((loggedItem) => loggedItem !== item);
  return (
    <View style={styles.picker}>
      <AppText variant="caption" color={colors.secondaryText}>
        {item.shortLabel ?? item.label}: how strong?
      </AppText>
      <SegmentedControl
        label={`${item.label} intensity`}
        options={INTENSITY_OPTIONS}
        value={intensity}
        color={color}
        onChange={onIntensityChange}
      />
      {otherItems.length > 0 && (
        <View style={styles.otherItems}>
          <AppText variant="caption" color={colors.secondaryText}>
            Also rate
          </AppText>
          {otherItems.map(({ id, label, shortLabel = label }) => (
            <Chip
              key={id}
              label={shortLabel}
              accessibilityLabel={`Rate ${label}`}
              color={color}
              onPress={() => onItemChange(id)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  otherItems: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SECTION_GAP },
});
