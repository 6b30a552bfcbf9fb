import { Fragment, type ReactElement } from 'react';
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
          <AppText numberOfLines={3}>{summary}</AppText>
          {excerpt.length > 0 && (
            <Caption numberOfLines={2}>
              {excerpt.map(({ text, isMatch }, index) => (
                <Fragment key={index}>
                  {isMatch ? (
                    <Caption variant="captionStrong" color={colors.textOnFill} style={styles.match}>
                      {text}
                    </Caption>
                  ) : (
                    text
                  )}{' '}
                </Fragment>
              ))}
            </Caption>
          )}
          {(rating || dose) && (
            <View style={styles.tags}>
              {rating && (
                <View style={styles.tag}>
                  <Icon name={rating.icon} size={15} color={rating.color} />
                  <Caption color={rating.color}>{rating.label}</Caption>
                </View>
              )}
              {dose && <Caption color={DOSE_COLORS[dose.status]}>Pill {dose.text}</Caption>}
            </View>
          )}
        </View>
      </SectionCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  date: { minWidth: 34, alignItems: 'center' },
  details: { flex: 1, gap: 2 },
  match: { backgroundColor: tabColors.journal },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  tag: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
