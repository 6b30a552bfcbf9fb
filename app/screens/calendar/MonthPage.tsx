import type { ReactElement } from 'react';

import { MonthGrid } from '@/components/MonthGrid';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import type { CalendarDay } from '@/lib/cycle/calendarDays';
import { describeCalendarDay } from '@/lib/cycle/describeCalendarDay';
import type { CalendarMonth } from '@/lib/dates/calendarDate';
import { selectNow } from '@/store/clock/selectors';

import { DayCell } from './DayCell';
import { useCalendarDays } from './useCalendarDays';

interface MonthPageProps {
  month: CalendarMonth;
  isCurrentPage: boolean;
  onDayPress: (day: CalendarDay) => void;
}

export function MonthPage({ month, isCurrentPage, onDayPress }: MonthPageProps): ReactElement {
  const formatters = useFormatters();
  const now = useAppSelector(selectNow);
  const days = useCalendarDays(month);
  return (
    <MonthGrid
      days={days}
      renderDay={(day) => (
        <DayCell
          day={day}
          accessibilityLabel={describeCalendarDay(day, now, formatters)}
          isDisabled={!isCurrentPage}
          onPress={onDayPress}
        />
      )}
    />
  );
}
