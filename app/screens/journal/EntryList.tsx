import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { SECTION_GAP, SECTION_STRIPE_WIDTH, spacing } from '@/constants/spacing';
import { useFormatters } from '@/hooks/useFormatters';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { getMonth, type CalendarDate, type DateRange } from '@/lib/dates/calendarDate';
import type { EntryFilter } from '@/lib/journal/filterEntries';
import type { JournalData } from '@/lib/journal/JournalData';
import type { Entry } from '@/lib/records/types';

import { Caption } from './Caption';
import { EntryRow } from './EntryRow';

interface EntryListProps {
  /** Newest first. */
  entries: Entry[];
  data: JournalData;
  range: DateRange;
  filter: EntryFilter;
  header: ReactElement | null;
  emptyState: ReactElement;
}

export function EntryList({
  entries,
  data: { pillData, now },
  range: { startDate, endDate },
  filter,
  header,
  emptyState,
}: EntryListProps): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const keyboardHeight = useKeyboardHeight();
  const listRef = useRef<FlatList<Entry>>(null);
  useScrollToTop(listRef);

  const searchKey = filter.searchTerms.join(' ');
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [startDate, endDate, filter.category, searchKey]);

  function openEntry(date: CalendarDate): void {
    navigation.navigate('EntryEditor', { date });
  }

  function renderEntry({ item: entry, index }: ListRenderItemInfo<Entry>): ReactElement {
    const startsMonth = getMonth(entry.date) !== getMonth(entries[index - 1]?.date ?? '');
    return (
      <View style={styles.item}>
        {startsMonth && (
          <Caption role="heading" variant="captionStrong" style={styles.month}>
            {formatDate(entry.date, 'month')}
          </Caption>
        )}
        <EntryRow entry={entry} filter={filter} pillData={pillData} now={now} onPress={openEntry} />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.date}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      windowSize={9}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: keyboardHeight + spacing.xl }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SECTION_GAP },
  month: { paddingHorizontal: spacing.lg + SECTION_STRIPE_WIDTH, paddingVertical: spacing.sm },
});
