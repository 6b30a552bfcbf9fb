import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { shallowEqual } from 'react-redux';

import { PackRing } from '@/components/PackRing';
import { tabColors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { getDoseStatus } from '@/lib/pill/doseStatus';
import { getRegimenLength } from '@/lib/pill/regimen';
import { listPackDoses } from '@/lib/pill/scheduledDoses';
import type { ScheduledDose } from '@/lib/pill/types';
import { selectNow } from '@/store/clock/selectors';
import { selectPillData } from '@/store/pill/selectors';

import { describeDose } from './describeDose';
import { RingSummary } from './RingSummary';
import { useDoseText } from './useDoseText';

const RING_SIZE = 244;
const COMPACT_RING_SIZE = 208;
const MAX_COMPACT_WINDOW_HEIGHT = 700;

interface DoseRingProps {
  /** The current dose, or the first dose of a pack that has yet to start. */
  dose: ScheduledDose;
  hasStarted: boolean;
}

export function DoseRing({ dose, hasStarted }: DoseRingProps): ReactElement {
  const navigation = useNavigation();
  const doseText = useDoseText();
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_WINDOW_HEIGHT;
  const { pack, packId } = dose;
  const statuses = useAppSelector(
    (state) =>
      listPackDoses(selectPillData(state), pack).map((packDose) =>
        getDoseStatus(packDose, selectNow(state)),
      ),
    shallowEqual,
  );
  const description = useAppSelector(
    (state) =>
      hasStarted
        ? describeDose(dose, selectNow(state), doseText)
        : { text: 'Not started yet', color: tabColors.today },
    shallowEqual,
  );

  function openDose(dayIndex: number): void {
    navigation.navigate('DoseDetail', { packId, dayIndex });
  }

  return (
    <PackRing
      statuses={statuses}
      slotCount={getRegimenLength(pack.pillType)}
      currentIndex={hasStarted ? dose.dayIndex : null}
      size={isCompact ? COMPACT_RING_SIZE : RING_SIZE}
      onMarkerPress={openDose}
    >
      <RingSummary
        dose={dose}
        description={description}
        isCompact={isCompact}
        onPress={() => openDose(dose.dayIndex)}
      />
    </PackRing>
  );
}
