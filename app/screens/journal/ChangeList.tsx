import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { colors, tabColors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import type { CalendarDate, DateRange } from '@/lib/dates/calendarDate';
import { formatShortRange } from '@/lib/format/shortDates';
import { formatCount, formatNumber } from '@/lib/format/text';
import {
  formatChange,
  MIN_COMPARED_DAY_COUNT,
  type RangeComparison,
} from '@/lib/journal/compareRanges';
import { getPreviousRange } from '@/lib/journal/rangeSelection';

import { BarRow } from './BarRow';
import { InsufficientDataNotice } from './InsufficientDataNotice';
import { ProportionBar } from './ProportionBar';

interface ChangeListProps {
  comparison: RangeComparison;
  range: DateRange;
  today: CalendarDate;
}

export function ChangeList({ comparison, range, today }: ChangeListProps): ReactElement {
  const formatters = useFormatters();
  const { loggedDayCount, previousLoggedDayCount, changes } = comparison;
  const previousRangeText = formatShortRange(getPreviousRange(range), today, formatters);
  return (
    <>
      <AppText color={colors.secondaryText}>
        Compared with {previousRangeText}. You logged {formatCount(previousLoggedDayCount, 'day')}{' '}
        then and {formatNumber(loggedDayCount)} now.
      </AppText>
      {changes === null && (
        <InsufficientDataNotice
          title="Too little to compare"
          message={`Each date range needs ${MIN_COMPARED_DAY_COUNT} logged days. Keep logging, or choose other dates.`}
        />
      )}
      {changes?.length === 0 && (
        <ListRow
          icon="equal"
          iconColor={tabColors.journal}
          title="About the same"
          subtitle="Your symptoms, moods and bleeding show no clear change."
        />
      )}
      <RowGroup>
        {changes?.map((change) => (
          <BarRow key={change.label} title={formatChange(change)}>
            <ProportionBar
              label="Now"
              dayCount={change.dayCount}
              loggedDayCount={loggedDayCount}
              color={tabColors.journal}
            />
            <ProportionBar
              label="Before"
              dayCount={change.previousDayCount}
              loggedDayCount={previousLoggedDayCount}
              color={colors.secondaryText}
            />
          </BarRow>
        ))}
      </RowGroup>
    </>
  );
}
