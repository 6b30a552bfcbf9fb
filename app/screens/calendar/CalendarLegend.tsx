import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import type { CycleMarker } from '@/lib/cycle/calendarDays';
import type { CalendarMonth } from '@/lib/dates/calendarDate';
import { BREAK_DAY_LABELS } from '@/lib/pill/regimen';

import { cycleMarkerStyles, DoseMarker, EntryMarker } from './DayMarkers';
import { useCalendarDays } from './useCalendarDays';

const DOSE_LEGEND = [
  { status: 'taken', label: 'Taken' },
  { status: 'late', label: 'Late' },
  { status: 'missed', label: 'Missed' },
  { status: 'pending', label: 'To take' },
] as const;

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.item}>
      {children}
      <AppText variant="caption" color={colors.secondaryText}>
        {label}
      </AppText>
    </View>
  );
}

function CycleLegendItem({ label, marker }: { label: string; marker: CycleMarker }): ReactElement {
  return (
    <LegendItem label={label}>
      <View style={[styles.swatch, cycleMarkerStyles[marker]]} />
    </LegendItem>
  );
}

/** Explains the markers that apply to `month`. */
export function CalendarLegend({ month }: { month: CalendarMonth }): ReactElement {
  const days = useCalendarDays(month);
  const cycleMarkers = days.map((day) => day.cycleMarker);
  const doses = days.flatMap((day) => day.dose ?? []);
  const breakLabels = doses
    .filter((dose) => !dose.isActive)
    .map((dose) => BREAK_DAY_LABELS[dose.pack.pillType.breakType]);

  return (
    <View testID="calendar-legend" style={styles.legend}>
      <CycleLegendItem label="Period" marker="period" />
      {cycleMarkers.includes('spotting') && <CycleLegendItem label="Spotting" marker="spotting" />}
      <CycleLegendItem label="Estimated" marker="predicted" />
      {cycleMarkers.includes('fertile') && (
        <CycleLegendItem label="Fertile window" marker="fertile" />
      )}
      {doses.length > 0 &&
        DOSE_LEGEND.map(({ status, label }) => (
          <LegendItem key={status} label={label}>
            <DoseMarker status={status} />
          </LegendItem>
        ))}
      {[...new Set(breakLabels)].map((label) => (
        <LegendItem key={label} label={label}>
          <DoseMarker status="placebo" />
        </LegendItem>
      ))}
      <LegendItem label="Logged">
        <EntryMarker />
      </LegendItem>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 12, height: 12, borderRadius: radius.round },
});
