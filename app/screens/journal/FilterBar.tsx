import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { categoryColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import type { JournalCategory } from '@/lib/journal/filterEntries';

import { DAY_RATINGS } from './dayRatings';

const CATEGORY_CHIPS: { category: JournalCategory; label: string; color: string }[] = [
  { category: 'mood', label: 'Mood', color: categoryColors.mood },
  { category: 'flow', label: 'Flow', color: categoryColors.flow },
  { category: 'body', label: 'Body', color: categoryColors.body },
  { category: 'note', label: 'Notes', color: categoryColors.note },
  { category: 'conditions', label: 'Conditions', color: categoryColors.conditions },
  { category: 'sex', label: 'Sex', color: categoryColors.sex },
  { category: 'good', label: 'Good days', color: DAY_RATINGS.good.color },
  { category: 'bad', label: 'Bad days', color: DAY_RATINGS.bad.color },
];

interface FilterBarProps {
  selectedCategory: JournalCategory | null;
  onChange: (category: JournalCategory | null) => void;
  /** Precedes the categories. */
  children: ReactNode;
}

export function FilterBar({ selectedCategory, onChange, children }: FilterBarProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {children}
      {CATEGORY_CHIPS.map(({ category, label, color }) => {
        const isSelected = category === selectedCategory;
        return (
          <Chip
            key={category}
            role="checkbox"
            label={label}
            color={color}
            isSelected={isSelected}
            trailingIcon={isSelected ? 'close' : undefined}
            onPress={() => onChange(isSelected ? null : category)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
