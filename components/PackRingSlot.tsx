import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { tabColors } from '@/constants/colors';
import { radius } from '@/constants/spacing';
import type { DoseStatus } from '@/lib/pill/types';

import { PillMarker } from './PillMarker';
import { Touchable } from './Touchable';

interface PackRingSlotProps {
  dayIndex: number;
  status: DoseStatus;
  isCurrent: boolean;
  size: number;
  left: number;
  top: number;
  onPress: (dayIndex: number) => void;
}

/** A shortcut for touch only: the Pill tab's grid has the accessible, full-size targets. */
export function PackRingSlot({
  dayIndex,
  status,
  isCurrent,
  size,
  left,
  top,
  onPress,
}: PackRingSlotProps): ReactElement {
  return (
    <Touchable
      tabIndex={-1}
      testID={`pack-ring-slot-${dayIndex}`}
      onPress={() => onPress(dayIndex)}
      style={[styles.slot, isCurrent && styles.current, { left, top, width: size, height: size }]}
    >
      <PillMarker
        status={status}
        size={Math.round(size * (isCurrent ? 0.78 : 0.61))}
        isCurrent={isCurrent}
        dayNumber={dayIndex + 1}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  current: { backgroundColor: `${tabColors.today}33` },
});
