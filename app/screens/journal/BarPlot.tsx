import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type BarChartPropsType } from 'react-native-gifted-charts';

const BAR_WIDTH_RATIO = 0.72;

interface BarPlotProps {
  height: number;
  barCount: number;
  maxBarWidth: number;
  /** The data and the vertical scale. */
  chartProps: BarChartPropsType;
}

/**
 * Draws bars without axes across the available width, one in each of `barCount` equal columns.
 * It is hidden from screen readers: its section carries the text summary.
 */
export function BarPlot({ height, barCount, maxBarWidth, chartProps }: BarPlotProps): ReactElement {
  const [width, setWidth] = useState(0);
  const columnWidth = width / barCount;
  const barWidth = Math.min(maxBarWidth, columnWidth * BAR_WIDTH_RATIO);
  const spacing = columnWidth - barWidth;
  return (
    <View
      aria-hidden
      testID="bar-plot"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.plot, { height, paddingLeft: spacing / 2 }]}
    >
      {width > 0 && (
        <BarChart
          {...chartProps}
          width={width}
          barWidth={barWidth}
          spacing={spacing}
          initialSpacing={0}
          endSpacing={0}
          hideAxesAndRules
          xAxisThickness={0}
          yAxisThickness={0}
          yAxisLabelWidth={0}
          yAxisExtraHeight={0}
          disableScroll
          disablePress
          // Without a pointerConfig, the library wraps the bars in a focusable button.
          pointerConfig={{}}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ plot: { overflow: 'hidden', pointerEvents: 'none' } });
