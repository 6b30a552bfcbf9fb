import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SectionCard } from '@/components/SectionCard';
import { Touchable } from '@/components/Touchable';
import { colors, tabColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useFormatters } from '@/hooks/useFormatters';
import { getDayOfMonth, type CalendarDate } from '@/lib/dates/calendarDate';
import { getDayRating } from '@/lib/journal/dayRating';
import { describeDose } from '@/lib/journal/describeDose';
import { describeEntry, type EntryDescription } from '@/lib/journal/describeEntry';
import type { EntryFilter, JournalCategory } from '@/lib/journal/filterEntries';
import { getNoteExcerpt } from '@/lib/journal/noteSearch';
import { listScheduledDoses } from '@/lib/pill/scheduledDoses';
import type { PillData } from '@/lib/pill/types';
import type { Entry } from '@/lib/records/types';

import { Caption } from './Caption';
import { DAY_RATINGS } from './dayRatings';
import { NoteExcerpt } from './NoteExcerpt';

const DOSE_COLORS = { taken: colors.secondaryText, late: colors.warning, missed: colors.error };
const LEADING_PARTS: Partial<Record<JournalCategory, keyof EntryDescription>> = {
  flow: 'flow',
  body: 'symptoms',
  conditions: 'symptoms',
  sex: 'sex',
};

interface EntryRowProps {
  entry: Entry;
  filter: EntryFilter;
  pillData: PillData;
  now: number;
  onPress: (date: CalendarDate) => void;
}

/** The filtered category comes first, so that truncation never hides it. */
function formatSummary(entry: Entry, category: JournalCategory | null): string {
  const description = describeEntry(entry);
  const leadingPart = (category && LEADING_PARTS[category]) ?? 'moods';
  const parts = new Set([leadingPart, 'moods', 'flow', 'symptoms', 'sex'] as const);
  const phrases = [...parts].map((part) => description[part]).filter((phrase) => phrase !== '');
  return phrases.length === 0 ? 'Note' : phrases.join(' · ');
}

export function EntryRow({ entry, filter, pillData, now, onPress }: EntryRowProps): ReactElement {
  const formatters = useFormatters();
  const { date } = entry;
  const summary = formatSummary(entry, filter.category);
  const excerpt = getNoteExcerpt(entry.note, filter.searchTerms);
  const dayRating = getDayRating(entry);
  const rating = dayRating === null || dayRating === 'neutral' ? null : DAY_RATINGS[dayRating];
  const [scheduledDose] = listScheduledDoses(pillData, { startDate: date, endDate: date });
  const dose = scheduledDose ? describeDose(scheduledDose, now, formatters) : null;
  const labelParts = [
    formatters.formatDate(date, 'fullWithYear'),
    rating?.label,
    summary,
    excerpt.map((word) => word.text).join(' '),
    dose && `Pill ${dose.text}`,
  ];

  return (
    <Touchable aria-label={labelParts.filter(Boolean).join('. ')} onPress={() => onPress(date)}>
      <SectionCard color={tabColors.journal} style={styles.row}>
        <View style={styles.date}>
          <AppText variant="headingLarge">{getDayOfMonth(date)}</AppText>
          <Caption>{formatters.formatDate(date, 'weekdayShort')}</Caption>
        </View>
        <View style={styles.details}>
          <View style={styles.titleLine}>
            <AppText numberOfLines={3} style={styles.summary}>
              {summary}
            </AppText>
            {rating && (
              <View style={styles.rating}>
                <Icon name={rating.icon} size={15} color={rating.color} />
                <Caption color={rating.color}>{rating.label}</Caption>
              </View>
            )}
          </View>
          {excerpt.length > 0 && <NoteExcerpt words={excerpt} />}
          {dose && <Caption color={DOSE_COLORS[dose.status]}>Pill {dose.text}</Caption>}
        </View>
      </SectionCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  date: { minWidth: 34, alignItems: 'center' },
  details: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  summary: { flexGrow: 1, flexBasis: '55%' },
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: 2 },
});
