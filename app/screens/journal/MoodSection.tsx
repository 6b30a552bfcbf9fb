import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import type { CalendarDate, DateRange } from '@/lib/dates/calendarDate';
import { formatCount, formatNumber } from '@/lib/format/text';
import { countDayRatings, formatDayRatings, getRatedDayCount } from '@/lib/journal/dayRating';
import { getMoodSeries } from '@/lib/journal/moodSeries';
import { getDayCount } from '@/lib/journal/rangeSelection';
import type { Entry } from '@/lib/records/types';

import { InsufficientDataNotice } from './InsufficientDataNotice';
import { MoodChart } from './MoodChart';

const MIN_RATED_DAY_COUNT = 3;

interface MoodSectionProps {
  /** The entries in `range`, oldest first. */
  entries: Entry[];
  range: DateRange;
  today: CalendarDate;
}

export function MoodSection({ entries, range, today }: MoodSectionProps): ReactElement {
  const { formatDate } = useFormatters();
  const counts = countDayRatings(entries);
  const ratedDayCount = getRatedDayCount(counts);
  const hasEnoughDays = ratedDayCount >= MIN_RATED_DAY_COUNT;
  const summary = `${formatNumber(counts.good)} good · ${formatNumber(counts.bad)} bad`;
  const dateStyle = range.endDate === today && getDayCount(range) < 365 ? 'short' : 'shortWithYear';
  return (
    <SectionCard
      color={tabColors.journal}
      icon="chart-bar"
      title="Mood over time"
      accessory={hasEnoughDays ? summary : undefined}
    >
      {!hasEnoughDays ? (
        <InsufficientDataNotice
          title="A few more moods to go"
          message={`Log a mood on ${formatCount(MIN_RATED_DAY_COUNT - ratedDayCount, 'more day')} to see this chart.`}
        />
      ) : (
        <View accessible role="img" aria-label={formatDayRatings(counts)}>
          <MoodChart
            series={getMoodSeries(entries, range)}
            startLabel={formatDate(range.startDate, dateStyle)}
            endLabel={range.endDate === today ? 'Today' : formatDate(range.endDate, dateStyle)}
          />
        </View>
      )}
    </SectionCard>
  );
}
