import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { categoryColors, colors, tabColors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import {
  isCycleLeftOut,
  MAX_CYCLE_LENGTH,
  type CycleHistoryItem,
  type CycleUsage,
} from '@/lib/cycle/cycles';
import { getCycleDay, type Period } from '@/lib/cycle/periods';
import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';
import { formatShortRange, formatShortDate } from '@/lib/format/shortDates';
import { formatCount } from '@/lib/format/text';
import { summarizeCycleHistory } from '@/lib/journal/summarizeCycleHistory';

import { BarRow } from './BarRow';
import { InsufficientDataNotice } from './InsufficientDataNotice';
import { LengthBar } from './LengthBar';

const PAGE_SIZE = 12;
const USAGE_NOTES: Record<CycleUsage, string> = {
  counted: '',
  older: '',
  too_long: ` · Left out of your estimate: over ${MAX_CYCLE_LENGTH} days`,
  outlier: ' · Left out of your estimate: a period may not have been logged',
};

interface CycleHistoryListProps {
  periods: Period[];
  /** Newest first. */
  history: CycleHistoryItem[];
  today: CalendarDate;
}

export function CycleHistoryList({ periods, history, today }: CycleHistoryListProps): ReactElement {
  const formatters = useFormatters();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const currentPeriod = periods.at(-1);
  const cycleDay = getCycleDay(periods, today);
  if (currentPeriod === undefined || cycleDay === null) {
    return (
      <InsufficientDataNotice
        title="No period logged yet"
        message="Log light, medium or heavy flow on the days you bleed, and your cycles appear here."
      />
    );
  }

  const cycles = history.slice(0, visibleCount);
  const maxLength = Math.max(cycleDay, ...cycles.map((cycle) => cycle.length));

  function renderBar(length: number, bleedingDayCount: number, color: string): ReactElement {
    const lead = { fraction: bleedingDayCount / length, color: categoryColors.flow };
    return <LengthBar fraction={length / maxLength} color={color} lead={lead} />;
  }

  return (
    <>
      <AppText color={colors.secondaryText}>{summarizeCycleHistory(history).detail}</AppText>
      <RowGroup>
        <BarRow
          title={`Since ${formatShortDate(currentPeriod.startDate, today, formatters)}`}
          value={`Day ${cycleDay}`}
          caption={`${formatCount(currentPeriod.bleedingDayCount, 'bleeding day')} · In progress`}
        >
          {renderBar(cycleDay, currentPeriod.bleedingDayCount, tabColors.journal)}
        </BarRow>
        {cycles.map((cycle) => {
          const { startDate, length, bleedingDayCount, usage } = cycle;
          const range = { startDate, endDate: addDays(startDate, length - 1) };
          const color = isCycleLeftOut(cycle) ? colors.inputBorder : tabColors.journal;
          return (
            <BarRow
              key={startDate}
              title={formatShortRange(range, today, formatters)}
              value={formatCount(length, 'day')}
              caption={formatCount(bleedingDayCount, 'bleeding day') + USAGE_NOTES[usage]}
            >
              {renderBar(length, bleedingDayCount, color)}
            </BarRow>
          );
        })}
      </RowGroup>
      {visibleCount < history.length && (
        <Button
          variant="text"
          label="Show earlier cycles"
          color={tabColors.journal}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
