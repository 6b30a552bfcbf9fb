import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatDoseTitle } from '@/lib/pill/doseText';
import type { ScheduledDose } from '@/lib/pill/types';
import { markDoseTaken, unmarkDose } from '@/store/pill/doseThunks';
import { selectCurrentDose, selectMissedPillAdvice } from '@/store/pill/selectors';

import { useMarkTaken } from './useMarkTaken';

interface DoseDetailActionsProps {
  dose: ScheduledDose;
  onEditTakenAt: () => void;
}

export function DoseDetailActions({ dose, onEditTakenAt }: DoseDetailActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const markTaken = useMarkTaken();
  const currentDose = useAppSelector(selectCurrentDose);
  const doseToTake = useAppSelector(selectMissedPillAdvice)?.doseToTake;
  const { packId, dayIndex, takenAt, source } = dose;

  function removeMark(previousTakenAt: number): void {
    dispatch(unmarkDose(packId, dayIndex));
    showSnackbar({
      text: `${formatDoseTitle(dose)} is no longer marked.`,
      action: {
        label: 'Undo',
        onPress: () =>
          dispatch(markDoseTaken(packId, dayIndex, { takenAt: previousTakenAt, source })),
      },
    });
  }

  if (takenAt !== null) {
    return (
      <>
        <Button
          label="Edit time"
          icon="pencil-outline"
          variant="outlined"
          onPress={onEditTakenAt}
        />
        <Button label="Mark as not taken" variant="text" onPress={() => removeMark(takenAt)} />
      </>
    );
  }
  // An older pill stays in the pack, so only its real time can be entered.
  const canTakeNow = dose.id === currentDose?.id || dose.id === doseToTake?.id;
  return (
    <>
      {canTakeNow && <Button label="Mark taken now" icon="check" onPress={() => markTaken(dose)} />}
      <Button label="Enter the time I took it" variant="outlined" onPress={onEditTakenAt} />
    </>
  );
}
