import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { setupCardDismissed } from '@/store/pill/pillSlice';
import {
  selectCurrentDose,
  selectFirstDose,
  selectIsSetupCardDismissed,
} from '@/store/pill/selectors';

import { DoseAction } from './DoseAction';
import { DoseRing } from './DoseRing';
import { FirstPillRow } from './FirstPillRow';
import { PackSetupCard } from './PackSetupCard';
import { usePillCardLayout } from './usePillCardLayout';

export function TodayPillCard(): ReactElement | null {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const layout = usePillCardLayout();
  const currentDose = useAppSelector(selectCurrentDose);
  const firstDose = useAppSelector(selectFirstDose);
  const isSetupCardDismissed = useAppSelector(selectIsSetupCardDismissed);

  function dismissSetupCard(): void {
    dispatch(setupCardDismissed());
    showSnackbar({ text: 'You can set up a pack any time from the Pill tab.' });
  }

  if (firstDose === null) {
    return isSetupCardDismissed ? null : (
      <PackSetupCard isCompact={layout === 'compact'} onDismiss={dismissSetupCard} />
    );
  }
  return (
    <SectionCard
      color={tabColors.pill}
      style={layout === 'compact' ? styles.compactCard : styles.card}
    >
      <DoseRing dose={currentDose ?? firstDose} hasStarted={currentDose !== null} layout={layout} />
      {currentDose ? <DoseAction dose={currentDose} /> : <FirstPillRow dose={firstDose} />}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md + 2, gap: spacing.md + 2 },
  compactCard: { paddingVertical: spacing.sm + 2, gap: spacing.sm },
});
