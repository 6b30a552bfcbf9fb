import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { addDays, getWeekday, listDates, type CalendarDate } from '@/lib/dates/calendarDate';

import { AppText } from './AppText';

const COLUMN_COUNT = 7;

interface MonthGridProps<Day> {
  /** Every day of one month, in order. */
  days: Day[];
  renderDay: (day: Day) => ReactNode;
}

/** Lays days out in weeks that begin on the device's first weekday. */
export function MonthGrid<Day extends { date: CalendarDate }>({
  days,
  renderDay,
}: MonthGridProps<Day>): ReactElement | null {
  const { firstWeekday } = useServices().locale;
  const { formatDate } = useFormatters();
  const firstDate = days[0]?.date;
  if (firstDate === undefined) return null;

  const leadingCellCount = (getWeekday(firstDate) - firstWeekday + COLUMN_COUNT) % COLUMN_COUNT;
  const startDate = addDays(firstDate, -leadingCellCount);
  const headerDates = listDates({ startDate, endDate: addDays(startDate, COLUMN_COUNT - 1) });
  const weekCount = Math.ceil((leadingCellCount + days.length) / COLUMN_COUNT);

  return (
    <View>
      {/* Hidden from screen readers, because each day's own label names its weekday. */}
      <View aria-hidden style={[styles.week, styles.header]}>
        {headerDates.map((date) => (
          <AppText
            key={date}
            variant="caption"
            color={colors.secondaryText}
            align="center"
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            style={styles.cell}
          >
            {formatDate(date, 'weekdayNarrow')}
          </AppText>
        ))}
      </View>
      {Array.from({ length: weekCount }, (_, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {headerDates.map((headerDate, columnIndex) => {
            const day = days[weekIndex * COLUMN_COUNT + columnIndex - leadingCellCount];
            return (
              <View key={headerDate} style={styles.cell}>
                {day && renderDay(day)}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
});
