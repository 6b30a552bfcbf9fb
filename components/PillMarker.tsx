import { useEffect, useId, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, tabColors } from '@/constants/colors';
import type { DoseStatus } from '@/lib/pill/types';

import { AppText } from './AppText';
import { PearlGradient } from './PearlGradient';

/** Each path is drawn in a 24 by 24 view box, so that status never rests on color alone. */
const STATUS_SYMBOLS = {
  taken: { color: colors.primary, path: 'M7.5 12.5l3 3 6-6.5' },
  late: {
    color: colors.warning,
    path: 'M12 6.5a5.5 5.5 0 1 0 0 11a5.5 5.5 0 1 0 0-11M12 9.3V12l2 1.2',
  },
  missed: { color: colors.error, path: 'M8.5 8.5l7 7M15.5 8.5l-7 7' },
};

const MIN_NUMBERED_SIZE = 20;
const NUMBER_FONT_SIZE_RATIO = 0.48;

interface PillMarkerProps {
  status: DoseStatus;
  size: number;
  /** Highlights the marker in gold. An unmarked day then shows `dayNumber`, if it fits. */
  isCurrent?: boolean;
  dayNumber?: number;
}

export function PillMarker({
  status,
  size,
  isCurrent = false,
  dayNumber,
}: PillMarkerProps): ReactElement {
  const gradientId = useId();
  const scale = useSharedValue(1);
  const previousStatus = useRef(status);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (previousStatus.current === status) return;
    previousStatus.current = status;
    scale.set(withSequence(withTiming(1.35, { duration: 140 }), withTiming(1, { duration: 260 })));
  }, [scale, status]);

  const symbol = status === 'pending' || status === 'placebo' ? null : STATUS_SYMBOLS[status];
  const isPearl = status === 'pending' && !isCurrent;

  return (
    <Animated.View aria-hidden style={[styles.marker, { width: size, height: size }, scaleStyle]}>
      <Svg width={size} height={size} viewBox="0 0 24 24" style={StyleSheet.absoluteFill}>
        {isPearl && <PearlGradient id={gradientId} />}
        {isPearl && <Circle cx={12} cy={12} r={11} fill={`url(#${gradientId})`} />}
        {status === 'pending' && isCurrent && (
          <Circle cx={12} cy={12} r={12} fill={tabColors.today} />
        )}
        {status === 'placebo' && (
          <Circle
            cx={12}
            cy={12}
            r={isCurrent ? 11 : 10}
            fill="none"
            stroke={isCurrent ? tabColors.today : colors.secondaryText}
            strokeWidth={1.5}
            strokeDasharray={isCurrent ? '3.5 2.26' : '3.3 2.98'}
          />
        )}
        {symbol && (
          <>
            <Circle
              cx={12}
              cy={12}
              r={11.2}
              fill={symbol.color}
              fillOpacity={isCurrent ? 1 : 0.16}
              stroke={symbol.color}
              strokeOpacity={0.8}
            />
            <Path
              d={symbol.path}
              fill="none"
              stroke={isCurrent ? colors.textOnFill : symbol.color}
              strokeWidth={isCurrent ? 2 : 1.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </>
        )}
      </Svg>
      {isCurrent && symbol === null && size >= MIN_NUMBERED_SIZE && (
        <AppText
          variant="captionStrong"
          allowFontScaling={false}
          color={status === 'pending' ? colors.textOnFill : tabColors.today}
          style={[styles.number, { fontSize: size * NUMBER_FONT_SIZE_RATIO }]}
        >
          {dayNumber}
        </AppText>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', justifyContent: 'center' },
  number: { zIndex: 1 },
});
