import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { DateTimeField } from '@/components/DateTimeField';
import { InlineMessage } from '@/components/InlineMessage';
import { RadioRow } from '@/components/RadioRow';
import { RowGroup } from '@/components/RowGroup';
import { useAppSelector } from '@/hooks/useStore';
import type { CalendarDate, DateRange } from '@/lib/dates/calendarDate';
import { selectToday } from '@/store/clock/selectors';

const QUESTION = 'Did you take every pill before today?';

export interface PackStart {
  startDate: CalendarDate;
  /** Null until the user answers. */
  hasTakenEarlierPills: boolean | null;
}

export function isPackStartComplete(start: PackStart, today: CalendarDate): boolean {
  return start.startDate >= today || start.hasTakenEarlierPills !== null;
}

interface StartDateFieldsProps {
  value: PackStart;
  range: DateRange;
  showsError: boolean;
  onChange: (value: PackStart) => void;
}

export function StartDateFields({
  value,
  range,
  showsError,
  onChange,
}: StartDateFieldsProps): ReactElement {
  const today = useAppSelector(selectToday);
  const { startDate, hasTakenEarlierPills } = value;
  return (
    <>
      <DateTimeField
        label="Start date"
        subtitle="The day of this pack’s first pill"
        mode="date"
        value={startDate}
        valueLabel={startDate === today ? 'Today' : undefined}
        minimumDate={range.startDate}
        maximumDate={range.endDate}
        onChange={(date) => onChange({ startDate: date, hasTakenEarlierPills: null })}
      />
      {startDate < today && (
        <>
          <AppText variant="bodyStrong">{QUESTION}</AppText>
          <RowGroup role="radiogroup" aria-label={QUESTION}>
            <RadioRow
              title="Yes, all of them"
              subtitle="They’ll show as taken. You mark today’s pill yourself."
              isSelected={hasTakenEarlierPills === true}
              onPress={() => onChange({ startDate, hasTakenEarlierPills: true })}
            />
            <RadioRow
              title="No, or I’m not sure"
              subtitle="They’ll stay unmarked until you log the ones you took."
              isSelected={hasTakenEarlierPills === false}
              onPress={() => onChange({ startDate, hasTakenEarlierPills: false })}
            />
          </RowGroup>
        </>
      )}
      {showsError && !isPackStartComplete(value, today) && (
        <InlineMessage message="Tell us whether you took the earlier pills." />
      )}
    </>
  );
}
