import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { categoryColors, colors, tabColors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';
import type { CalendarDay, CycleMarker } from '@/lib/cycle/calendarDays';
import { getDayOfMonth } from '@/lib/dates/calendarDate';

import { cycleMarkerStyles, DoseMarker, EntryMarker } from './DayMarkers';

const NUMBER_COLORS: Record<CycleMarker, string> = {
  period: colors.textOnFill,
  spotting: colors.text,
  predicted: categoryColors.flow,
  fertile: categoryColors.body,
};

interface DayCellProps {
  day: CalendarDay;
  accessibilityLabel: string;
  isDisabled: boolean;
  onPress: (day: CalendarDay) => void;
}

export function DayCell({
  day,
  accessibilityLabel,
  isDisabled,
  onPress,
}: DayCellProps): ReactElement {
  const { cycleMarker, doseStatus, isToday } = day;
  const plainColor = isToday ? tabColors.today : colors.text;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress(day)}
      style={styles.cell}
    >
      {/* Android draws a flattened view without its radius once it gains a background. */}
      <View
        collapsable={false}
        style={[styles.circle, cycleMarker && cycleMarkerStyles[cycleMarker]]}
      >
        <AppText
          variant={isToday ? 'bodyStrong' : 'body'}
          color={cycleMarker ? NUMBER_COLORS[cycleMarker] : plainColor}
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        >
          {getDayOfMonth(day.date)}
        </AppText>
      </View>
      {isToday && <View style={styles.todayRing} />}
      <View style={styles.markers}>
        {doseStatus && <DoseMarker status={doseStatus} />}
        {day.hasEntry && <EntryMarker />}
      </View>
    </Touchable>
  );
}

const CIRCLE_SIZE = 34;
/** Today's ring is drawn outside the circle, so that it hides no cycle marker. */
const RING_OFFSET = 3;

const styles = StyleSheet.create({
  cell: { alignItems: 'center', paddingTop: RING_OFFSET, paddingBottom: spacing.xs },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  todayRing: {
    position: 'absolute',
    top: 0,
    width: CIRCLE_SIZE + 2 * RING_OFFSET,
    height: CIRCLE_SIZE + 2 * RING_OFFSET,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: tabColors.today,
  },
  markers: {
    height: 12,
    marginTop: RING_OFFSET - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
});
