import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/constants/colors';
import type { DoseStatus } from '@/lib/pill/types';

import { PackRingSlot } from './PackRingSlot';

export const PACK_PAGE_SIZE = 28;

const TRACK_WIDTH_RATIO = 0.13;

interface PackRingProps {
  /** One status for each day of the pack. The ring shows the page that holds `currentIndex`. */
  statuses: DoseStatus[];
  /** The length of the regimen. A pack that was cut short leaves its last slots empty. */
  slotCount: number;
  /** Null before the pack starts. */
  currentIndex: number | null;
  size: number;
  onMarkerPress: (dayIndex: number) => void;
  /** Shown in the center. Screen readers skip the markers, so the caller must describe the pack. */
  children: ReactNode;
}

export function PackRing({
  statuses,
  slotCount,
  currentIndex,
  size,
  onMarkerPress,
  children,
}: PackRingProps): ReactElement {
  const firstIndex = Math.floor((currentIndex ?? 0) / PACK_PAGE_SIZE) * PACK_PAGE_SIZE;
  const pageStatuses = statuses.slice(firstIndex, firstIndex + PACK_PAGE_SIZE);
  const trackWidth = Math.round(size * TRACK_WIDTH_RATIO);
  const radius = (size - trackWidth) / 2;

  return (
    <View style={[styles.ring, { width: size, height: size, padding: trackWidth }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle
            cx={size / 2}
            cy={size / 2}
            r={radius}
            fill="none"
            stroke={colors.recess}
            strokeWidth={trackWidth}
          />
        </Svg>
        {pageStatuses.map((status, slotIndex) => {
          const dayIndex = firstIndex + slotIndex;
          const angle = (2 * Math.PI * slotIndex) / Math.min(slotCount, PACK_PAGE_SIZE);
          return (
            <PackRingSlot
              key={dayIndex}
              dayIndex={dayIndex}
              status={status}
              isCurrent={dayIndex === currentIndex}
              size={trackWidth}
              left={radius + radius * Math.sin(angle)}
              top={radius - radius * Math.cos(angle)}
              onPress={onMarkerPress}
            />
          );
        })}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
