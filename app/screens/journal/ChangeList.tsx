import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { colors, tabColors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import type { CalendarDate, DateRange } from '@/lib/dates/calendarDate';
import { formatCount, formatNumber } from '@/lib/format/text';
import {
  formatChange,
  MIN_COMPARED_DAY_COUNT,
  type RangeComparison,
} from '@/lib/journal/compareRanges';
import { formatRange, getDayCount, getPreviousRange } from '@/lib/journal/rangeSelection';

import { BarRow } from './BarRow';
import { LengthBar } from './LengthBar';
import { TooLittleData } from './TooLittleData';

interface ChangeListProps {
  comparison: RangeComparison;
  range: DateRange;
  today: CalendarDate;
}

export function ChangeList({ comparison, range, today }: ChangeListProps): ReactElement {
  const formatters = useFormatters();
  const { loggedDayCount, previousLoggedDayCount, changes } = comparison;
  const previousRangeText = formatRange(getPreviousRange(range), today, formatters);
  return (
    <>
      <AppText color={colors.secondaryText}>
        You logged {formatNumber(loggedDayCount)} of these {formatCount(getDayCount(range), 'day')},
        and {formatNumber(previousLoggedDayCount)} in the same span before ({previousRangeText}).
      </AppText>
      {changes === null && (
        <TooLittleData
          title="Not enough to compare yet"
          message={`Each span needs ${MIN_COMPARED_DAY_COUNT} logged days. Keep logging, or choose other dates.`}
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
          <BarRow
            key={change.label}
            title={formatChange(change)}
            caption={
              `${formatNumber(change.dayCount)} of ${formatNumber(loggedDayCount)} logged days now, ` +
              `${formatNumber(change.previousDayCount)} of ${formatNumber(previousLoggedDayCount)} before`
            }
          >
            <LengthBar fraction={change.dayCount / loggedDayCount} color={tabColors.journal} />
            <LengthBar
              fraction={change.previousDayCount / previousLoggedDayCount}
              color={colors.inputBorder}
            />
          </BarRow>
        ))}
      </RowGroup>
    </>
  );
}
