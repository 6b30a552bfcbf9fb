import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { stackDataItem } from 'react-native-gifted-charts';

import { colors, tabColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import type { CycleDayFrequency } from '@/lib/journal/cycleDayFrequency';
import { getSymptomLabel } from '@/lib/symptoms/catalog';

import { BarPlot } from './BarPlot';
import { ChartLabel } from './ChartLabel';

const ROW_HEIGHT = 22;
const ROW_GAP = 4;
const TICK_WIDTH = 32;
const MIN_OPACITY = 0.2;
const UNLOGGED_COLOR = `${colors.recess}4D`;

function getCellColor(cycleCount: number, loggedCycleCount: number): string {
  if (loggedCycleCount === 0) return UNLOGGED_COLOR;
  if (cycleCount === 0) return colors.recess;
  const opacity = MIN_OPACITY + ((1 - MIN_OPACITY) * cycleCount) / loggedCycleCount;
  return tabColors.journal + Math.round(opacity * 255).toString(16);
}

/** Each cycle day is one stacked bar of equal cells, which stack from the bottom row up. */
function toStackData({ loggedCycleCounts, symptoms }: CycleDayFrequency): stackDataItem[] {
  return loggedCycleCounts.map((loggedCycleCount, dayIndex) => ({
    stacks: symptoms
      .map(({ cycleCounts }) => ({
        value: 1,
        color: getCellColor(cycleCounts[dayIndex] ?? 0, loggedCycleCount),
        marginBottom: ROW_GAP,
        borderRadius: 3,
      }))
      .reverse(),
  }));
}

function listTickDays(dayCount: number): number[] {
  const interval = 7 * Math.ceil(dayCount / 42);
  const length = Math.floor(dayCount / interval);
  return [1, ...Array.from({ length }, (_, index) => (index + 1) * interval)];
}

export function CycleDayChart({ frequency }: { frequency: CycleDayFrequency }): ReactElement {
  const { symptoms } = frequency;
  const dayCount = frequency.loggedCycleCounts.length;
  const height = symptoms.length * ROW_HEIGHT;
  return (
    <View style={styles.chart} aria-hidden>
      <View style={styles.rowLabels}>
        {[...symptoms.map(({ code }) => getSymptomLabel(code)), 'Day'].map((label) => (
          <ChartLabel key={label} numberOfLines={1} style={styles.rowLabel}>
            {label}
          </ChartLabel>
        ))}
      </View>
      <View style={styles.plotColumn}>
        <BarPlot
          height={height}
          barCount={dayCount}
          maxBarWidth={12}
          chartProps={{
            stackData: toStackData(frequency),
            height,
            maxValue: symptoms.length,
            noOfSections: symptoms.length,
          }}
        />
        {listTickDays(dayCount).map((day) => (
          <ChartLabel
            key={day}
            align="center"
            style={[styles.tick, { top: height, left: `${((day - 0.5) / dayCount) * 100}%` }]}
          >
            {day}
          </ChartLabel>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm, marginBottom: -ROW_GAP },
  rowLabels: { maxWidth: '42%' },
  rowLabel: { height: ROW_HEIGHT },
  plotColumn: { flex: 1 },
  tick: { position: 'absolute', width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
});
