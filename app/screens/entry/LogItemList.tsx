import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SECTION_STRIPE_WIDTH, spacing } from '@/constants/spacing';
import type { LogItem, LogSection, LogSelection } from '@/lib/symptoms/logSections';

import { LogItemToggle } from './LogItemToggle';

const MAX_COLUMN_COUNT = 5;
const MIN_COLUMN_COUNT = 2;
/** Fits a nine-letter word at the default text size. */
const MIN_COLUMN_WIDTH = 60;
/** Flow and sex have few items, which stay in view together. */
const MAX_WRAPPED_ITEM_COUNT = 6;
const LIST_INSET = spacing.sm;
/** The part of a further column that a row shows, to signal that it scrolls. */
const PARTIAL_COLUMN_FRACTION = 0.35;

/** A long `row` scrolls sideways. A `grid` always wraps. */
export type LogItemLayout = 'row' | 'grid';

export function isScrollingRow(section: LogSection, layout: LogItemLayout): boolean {
  return layout === 'row' && section.items.length > MAX_WRAPPED_ITEM_COUNT;
}

interface LogItemListProps {
  section: LogSection;
  selection: LogSelection;
  layout: LogItemLayout;
  onItemPress: (item: LogItem) => void;
}

export function LogItemList({
  section,
  selection,
  layout,
  onItemPress,
}: LogItemListProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const isScrollable = isScrollingRow(section, layout);
  const partialColumn = isScrollable ? PARTIAL_COLUMN_FRACTION : 0;
  const listWidth = windowWidth - SECTION_STRIPE_WIDTH - 2 * LIST_INSET;
  const fittingColumnCount = Math.floor(listWidth / (MIN_COLUMN_WIDTH * fontScale) - partialColumn);
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.min(fittingColumnCount, section.maxColumnCount ?? MAX_COLUMN_COUNT),
  );
  const itemWidth = Math.floor(listWidth / (columnCount + partialColumn));

  const toggles = section.items.map((item) => (
    <LogItemToggle
      key={item.id}
      section={section}
      item={item}
      isLogged={Object.hasOwn(selection, item.id)}
      intensity={selection[item.id] ?? null}
      width={itemWidth}
      onPress={onItemPress}
    />
  ));

  return (
    <View role="group" aria-label={section.label} style={styles.container}>
      {isScrollable ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.row}
        >
          {toggles}
        </ScrollView>
      ) : (
        <View style={[styles.row, styles.grid]}>{toggles}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.lg },
  row: { paddingHorizontal: LIST_INSET },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
});
