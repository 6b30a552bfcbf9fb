import { playSuccessHaptic } from '@/components/haptics';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppDispatch } from '@/hooks/useStore';
import { formatDoseTitle } from '@/lib/pill/doseText';
import type { ScheduledDose } from '@/lib/pill/types';
import { markDoseTaken, unmarkDose } from '@/store/pill/doseThunks';

import { useDoseText } from './useDoseText';

/** Returns a function that marks a dose at the current time and offers to undo it. */
export function useMarkTaken(): (dose: ScheduledDose) => void {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const doseText = useDoseText();

  return (dose) => {
    const { packId, dayIndex } = dose;
    if (!dispatch(markDoseTaken(packId, dayIndex))) {
      showSnackbar({ text: 'Your pack has changed, so that pill wasn’t marked. Try again.' });
      return;
    }
    playSuccessHaptic();
    showSnackbar({
      text: `${formatDoseTitle(dose)} for ${doseText.formatDay(dose.dueAt)} is marked taken.`,
      action: { label: 'Undo', onPress: () => dispatch(unmarkDose(packId, dayIndex)) },
    });
  };
}
