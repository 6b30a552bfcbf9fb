import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { PackRing } from '@/components/PackRing';
import { tabColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useAppSelector } from '@/hooks/useStore';
import { getDoseStatus } from '@/lib/pill/doseStatus';
import { getRegimenLength } from '@/lib/pill/regimen';
import { listPackDoses } from '@/lib/pill/scheduledDoses';
import type { ScheduledDose } from '@/lib/pill/types';
import { selectNow } from '@/store/clock/selectors';
import { selectPillData } from '@/store/pill/selectors';

import { describeDose } from './describeDose';
import { RingDayNumber } from './RingDayNumber';
import { RingSummary } from './RingSummary';
import { useDoseText } from './useDoseText';
import type { PillCardLayout } from './usePillCardLayout';

const RING_SIZES: Record<PillCardLayout, number> = { large: 244, medium: 208, compact: 120 };

interface DoseRingProps {
  /** The current dose, or the first dose of a pack that has yet to start. */
  dose: ScheduledDose;
  hasStarted: boolean;
  layout: PillCardLayout;
}

export function DoseRing({ dose, hasStarted, layout }: DoseRingProps): ReactElement {
  const navigation = useNavigation();
  const doseText = useDoseText();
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

  const ringProps = {
    statuses,
    slotCount: getRegimenLength(pack.pillType),
    currentIndex: hasStarted ? dose.dayIndex : null,
    size: RING_SIZES[layout],
    onMarkerPress: openDose,
  };
  const summary = (
    <RingSummary
      dose={dose}
      description={description}
      layout={layout}
      onPress={() => openDose(dose.dayIndex)}
    />
  );

  if (layout !== 'compact') return <PackRing {...ringProps}>{summary}</PackRing>;
  return (
    <View style={styles.row}>
      <PackRing {...ringProps}>
        <RingDayNumber dose={dose} />
      </PackRing>
      {summary}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.lg } });
