import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors } from '@/constants/colors';
import { radius } from '@/constants/spacing';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useAppSelector } from '@/hooks/useStore';
import { getDayOfMonth, listDates, type CalendarDate } from '@/lib/dates/calendarDate';
import { selectToday } from '@/store/clock/selectors';

/** The days of backup that are left. The heading above states the same for screen readers. */
export function BackupDays({ untilDate }: { untilDate: CalendarDate }): ReactElement {
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const hasLargeText = useHasLargeText();
  return (
    <View aria-hidden style={styles.days}>
      {listDates({ startDate: today, endDate: untilDate }).map((date) => {
        const textProps = {
          color: date === today ? colors.textOnFill : colors.text,
          numberOfLines: 1,
          adjustsFontSizeToFit: true,
        };
        return (
          <View key={date} style={[styles.cell, hasLargeText && styles.wideCell]}>
            <View style={[styles.day, date === today && styles.today]}>
              <AppText {...textProps} variant="caption">
                {formatDate(date, 'weekdayShort')}
              </AppText>
              <AppText {...textProps}>{getDayOfMonth(date)}</AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const CELL_PADDING = 2;

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // At exactly 12.5%, Yoga's float rounding wraps the eighth cell on some screen widths.
  cell: { width: '12.49%', padding: CELL_PADDING },
  wideCell: { width: '24.99%' },
  day: {
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.row,
    backgroundColor: colors.inset,
  },
  today: { backgroundColor: colors.warning },
});
