import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { barDataItem } from 'react-native-gifted-charts';

import { categoryColors, colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { rateMoodScore } from '@/lib/journal/dayRating';
import { AVERAGE_LABELS, type MoodBucket, type MoodSeries } from '@/lib/journal/moodSeries';

import { BarPlot } from './BarPlot';
import { ChartLabel } from './ChartLabel';
import { DAY_RATINGS } from './dayRatings';

const HALF_HEIGHT = 42;
const MIN_BAR_HEIGHT = 4;

interface MoodChartProps {
  series: MoodSeries;
  startLabel: string;
  endLabel: string;
}

function toBar({ score }: MoodBucket): barDataItem {
  if (score === null) return { value: 0, frontColor: 'transparent' };
  return {
    value: score,
    frontColor: DAY_RATINGS[rateMoodScore(score)].color,
    // Centers a neutral marker on the axis.
    barStyle: score === 0 ? { bottom: -MIN_BAR_HEIGHT / 2 } : undefined,
  };
}

export function MoodChart({ series, startLabel, endLabel }: MoodChartProps): ReactElement {
  const { unit, buckets, maxMagnitude } = series;
  const showsBleeding = unit === 'day' && buckets.some((bucket) => bucket.hasBleeding);
  return (
    <View style={styles.chart} aria-hidden>
      <View style={styles.scaleLabels}>
        <ChartLabel>Good</ChartLabel>
        <ChartLabel>Bad</ChartLabel>
      </View>
      <View style={styles.plotColumn}>
        <View>
          <View style={styles.bleedingColumns}>
            {showsBleeding &&
              buckets.map(({ range, hasBleeding }) => (
                <View
                  key={range.startDate}
                  style={[styles.column, hasBleeding && styles.bleeding]}
                />
              ))}
          </View>
          <View style={styles.axis} />
          <BarPlot
            height={2 * HALF_HEIGHT}
            barCount={buckets.length}
            maxBarWidth={18}
            chartProps={{
              data: buckets.map(toBar),
              height: HALF_HEIGHT,
              maxValue: maxMagnitude,
              mostNegativeValue: -maxMagnitude,
              noOfSections: 1,
              noOfSectionsBelowXAxis: 1,
              minHeight: MIN_BAR_HEIGHT,
              barBorderRadius: radius.input,
            }}
          />
        </View>
        <View style={styles.dateLabels}>
          <ChartLabel>{startLabel}</ChartLabel>
          <View style={styles.legend}>
            {showsBleeding && <View style={[styles.swatch, styles.bleeding]} />}
            <ChartLabel>{showsBleeding ? 'Bleeding' : AVERAGE_LABELS[unit]}</ChartLabel>
          </View>
          <ChartLabel>{endLabel}</ChartLabel>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  scaleLabels: { height: 2 * HALF_HEIGHT, justifyContent: 'space-between' },
  plotColumn: { flex: 1, gap: spacing.xs },
  bleedingColumns: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  column: { flex: 1 },
  bleeding: { backgroundColor: categoryColors.flow, opacity: 0.2 },
  axis: {
    position: 'absolute',
    top: HALF_HEIGHT,
    width: '100%',
    height: 1,
    backgroundColor: colors.divider,
  },
  dateLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
