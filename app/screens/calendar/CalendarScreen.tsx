import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import type { CalendarDay } from '@/lib/cycle/calendarDays';
import { addMonths, getMonth } from '@/lib/dates/calendarDate';
import { selectToday } from '@/store/clock/selectors';
import { selectCycleDay, selectPeriodPrediction } from '@/store/cycle/selectors';
import type { RootState } from '@/store/types';

import { CalendarLegend } from './CalendarLegend';
import { CycleOutlook } from './CycleOutlook';
import { FutureDaySheet } from './FutureDaySheet';
import { MonthPage } from './MonthPage';
import { MonthPager } from './MonthPager';
import { WeekAhead } from './WeekAhead';

/** Below this width, a long month name would wrap beside the header's three buttons. */
const FULL_TITLE_MIN_WIDTH = 370;

function selectSubtitle(state: RootState): string {
  const cycleDay = selectCycleDay(state);
  const cycleLength = selectPeriodPrediction(state)?.cycleLength;
  if (cycleDay === null || cycleLength === undefined) return 'Tap a day to log it';
  return cycleDay <= cycleLength
    ? `Cycle day ${cycleDay} of about ${cycleLength}`
    : `Cycle day ${cycleDay}`;
}

export function CalendarScreen(): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const currentMonth = getMonth(useAppSelector(selectToday));
  const subtitle = useAppSelector(selectSubtitle);
  const [monthOffset, setMonthOffset] = useState(0);
  // The day stays set while the sheet animates out.
  const [sheet, setSheet] = useState<{ day: CalendarDay; isVisible: boolean } | null>(null);
  const month = addMonths(currentMonth, monthOffset);
  const { width, fontScale } = useWindowDimensions();
  const title =
    width / fontScale >= FULL_TITLE_MIN_WIDTH
      ? formatDate(`${month}-01`, 'month')
      : `${formatDate(`${month}-01`, 'monthShort')} ${month.slice(0, 4)}`;

  function openDay(day: CalendarDay): void {
    if (day.isFuture) setSheet({ day, isVisible: true });
    else navigation.navigate('EntryEditor', { date: day.date });
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      headerAccessory={
        <View style={styles.controls}>
          {monthOffset !== 0 && (
            <IconButton
              icon="calendar-today"
              label="Go to today"
              color={tabColors.today}
              onPress={() => setMonthOffset(0)}
            />
          )}
          <IconButton
            icon="chevron-left"
            size={28}
            label="Previous month"
            color={tabColors.calendar}
            onPress={() => setMonthOffset((offset) => offset - 1)}
          />
          <IconButton
            icon="chevron-right"
            size={28}
            label="Next month"
            color={tabColors.calendar}
            onPress={() => setMonthOffset((offset) => offset + 1)}
          />
        </View>
      }
    >
      <SectionCard color={tabColors.calendar}>
        <View style={styles.pager}>
          <MonthPager
            pageIndex={monthOffset}
            onPageIndexChange={setMonthOffset}
            renderPage={(offset) => (
              <MonthPage
                month={addMonths(currentMonth, offset)}
                isCurrentPage={offset === monthOffset}
                onDayPress={openDay}
              />
            )}
          />
        </View>
        <CalendarLegend month={month} />
      </SectionCard>
      <CycleOutlook />
      <WeekAhead />
      {sheet && (
        <FutureDaySheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
  // Seven 44 dp columns need all but 8 dp of a 320 dp screen's section.
  pager: { marginHorizontal: -spacing.md },
});
