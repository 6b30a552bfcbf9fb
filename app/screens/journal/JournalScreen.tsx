import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { formatCount, formatNumber } from '@/lib/format/text';
import { filterEntries, isFilterActive, type JournalCategory } from '@/lib/journal/filterEntries';
import { findFirstEntryDate, listEntries } from '@/lib/journal/listEntries';
import { parseSearchTerms } from '@/lib/journal/noteSearch';
import {
  DEFAULT_RANGE_SELECTION,
  formatLoggedDays,
  resolveRange,
} from '@/lib/journal/rangeSelection';

import { EmptyJournal } from './EmptyJournal';
import { EntryList } from './EntryList';
import { FilterBar } from './FilterBar';
import { JournalActions } from './JournalActions';
import { JournalInsights } from './JournalInsights';
import { NoMatchingEntries } from './NoMatchingEntries';
import { NoteSearchField } from './NoteSearchField';
import { RangeChip } from './RangeChip';
import { useJournalData } from './useJournalData';

export function JournalScreen(): ReactElement {
  const navigation = useNavigation();
  const data = useJournalData();
  const [rangeSelection, setRangeSelection] = useState(DEFAULT_RANGE_SELECTION);
  const [category, setCategory] = useState<JournalCategory | null>(null);
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query);

  const { entriesByMonth, today } = data;
  const firstEntryDate = findFirstEntryDate(entriesByMonth);
  if (firstEntryDate === null) return <EmptyJournal today={today} />;

  const range = resolveRange(rangeSelection, today, firstEntryDate);
  const entries = listEntries(entriesByMonth, range);
  const filter = { category, searchTerms: parseSearchTerms(deferredQuery ?? '') };
  const matchingEntries = filterEntries(entries, filter);
  const isFiltered = isFilterActive(filter);
  const showsInsights = !isFiltered && query === null && entries.length > 0;

  function clearFilter(): void {
    setCategory(null);
    setQuery(null);
  }

  return (
    <Screen
      title="Journal"
      subtitle={
        isFiltered
          ? `${formatNumber(matchingEntries.length)} of ${formatCount(entries.length, 'entry', 'entries')}`
          : formatLoggedDays(entries.length, range)
      }
      isScrollable={false}
      headerAccessory={
        <JournalActions
          isSearchOpen={query !== null}
          onSearch={() => setQuery('')}
          onExport={() => navigation.navigate('ExportReport', { rangeSelection })}
        />
      }
    >
      {query !== null && (
        <NoteSearchField query={query} onChange={setQuery} onClose={() => setQuery(null)} />
      )}
      <FilterBar selectedCategory={category} onChange={setCategory}>
        <RangeChip
          selection={rangeSelection}
          range={range}
          today={today}
          onChange={setRangeSelection}
        />
      </FilterBar>
      <EntryList
        entries={matchingEntries}
        data={data}
        range={range}
        filter={filter}
        header={
          showsInsights ? <JournalInsights data={data} range={range} entries={entries} /> : null
        }
        emptyState={
          <NoMatchingEntries
            isFiltered={isFiltered}
            isAllTime={rangeSelection.kind === 'all'}
            onShowAllTime={() => setRangeSelection({ kind: 'all' })}
            onClearFilter={clearFilter}
          />
        }
      />
    </Screen>
  );
}
