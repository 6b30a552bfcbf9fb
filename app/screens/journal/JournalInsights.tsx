import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';
import { SECTION_GAP, spacing } from '@/constants/spacing';
import type { DateRange } from '@/lib/dates/calendarDate';
import { compareRanges, type RangeComparison } from '@/lib/journal/compareRanges';
import { getCycleDayFrequency } from '@/lib/journal/cycleDayFrequency';
import type { JournalData } from '@/lib/journal/JournalData';
import { listEntries } from '@/lib/journal/listEntries';
import { getPreviousRange } from '@/lib/journal/rangeSelection';
import { summarizeCycleHistory } from '@/lib/journal/summarizeCycleHistory';
import type { Entry } from '@/lib/records/types';

import { ChangeList } from './ChangeList';
import { CycleDaySection } from './CycleDaySection';
import { CycleHistoryList } from './CycleHistoryList';
import { InsightTile } from './InsightTile';
import { MoodSection } from './MoodSection';

interface JournalInsightsProps {
  data: JournalData;
  range: DateRange;
  /** The entries in `range`, oldest first. */
  entries: Entry[];
}

function getChangeHeadline({ changes }: RangeComparison): string {
  if (changes === null) return 'Too little to compare';
  const [change] = changes;
  if (change === undefined) return 'About the same';
  return `${change.label}: ${change.dayCount > change.previousDayCount ? 'more' : 'fewer'} days`;
}

/** The two lists open in sheets, which keeps the first entries on the first screen. */
export function JournalInsights({ data, range, entries }: JournalInsightsProps): ReactElement {
  const { entriesByMonth, periods, cycleHistory, today } = data;
  const comparison = compareRanges(entries, listEntries(entriesByMonth, getPreviousRange(range)));
  return (
    <View style={styles.insights}>
      <MoodSection entries={entries} range={range} today={today} />
      <CycleDaySection frequency={getCycleDayFrequency(entriesByMonth, cycleHistory, range)} />
      <SectionCard color={tabColors.journal} style={styles.tiles}>
        <InsightTile title="What changed" headline={getChangeHeadline(comparison)}>
          <ChangeList comparison={comparison} range={range} today={today} />
        </InsightTile>
        <InsightTile title="Cycle history" headline={summarizeCycleHistory(cycleHistory).headline}>
          <CycleHistoryList periods={periods} history={cycleHistory} today={today} />
        </InsightTile>
      </SectionCard>
    </View>
  );
}

const styles = StyleSheet.create({
  insights: { gap: SECTION_GAP },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SECTION_GAP, paddingVertical: spacing.sm },
});
