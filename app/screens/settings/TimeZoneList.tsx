import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { RadioRow } from '@/components/RadioRow';
import { tabColors } from '@/constants/colors';
import { SECTION_GAP, spacing } from '@/constants/spacing';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useAppSelector } from '@/hooks/useStore';
import {
  formatUtcOffset,
  listTimeZoneOptions,
  searchTimeZones,
} from '@/lib/account/searchTimeZones';
import { selectNow, selectTimeZone } from '@/store/clock/selectors';

interface TimeZoneListProps {
  query: string;
  selectedTimeZone: string;
  onSelect: (timeZone: string) => void;
}

export function TimeZoneList({
  query,
  selectedTimeZone,
  onSelect,
}: TimeZoneListProps): ReactElement {
  const now = useAppSelector(selectNow);
  const deviceTimeZone = useAppSelector(selectTimeZone);
  const options = listTimeZoneOptions([selectedTimeZone, deviceTimeZone]);
  // The keyboard covers the list instead of resizing it.
  const keyboardHeight = useKeyboardHeight();

  return (
    <FlatList
      role="radiogroup"
      aria-label="Time zones"
      data={searchTimeZones(options, query)}
      keyExtractor={({ timeZone }) => timeZone}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: keyboardHeight + spacing.lg }]}
      renderItem={({ item: { timeZone, city, region } }) => (
        <RadioRow
          title={city}
          subtitle={[
            timeZone === deviceTimeZone ? 'This device' : region,
            formatUtcOffset(now, timeZone),
          ]
            .filter(Boolean)
            .join(' · ')}
          isSelected={timeZone === selectedTimeZone}
          onPress={() => onSelect(timeZone)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="map-search-outline"
          color={tabColors.pill}
          title="No match"
          message="Try the largest city in your time zone, such as Chicago or London."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ content: { gap: SECTION_GAP } });
