import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppDispatch } from '@/hooks/useStore';
import type { ScheduledDose } from '@/lib/pill/types';
import { restoreBreak, skipBreak } from '@/store/pill/packThunks';

import { useDoseText } from './useDoseText';

interface SkipBreakDialogProps {
  /** The break day on which the next pack would start. */
  firstSkippedDose: ScheduledDose;
  isVisible: boolean;
  onClose: () => void;
}

export function SkipBreakDialog({
  firstSkippedDose: { packId, dueAt },
  isVisible,
  onClose,
}: SkipBreakDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const startDay = useDoseText().formatDay(dueAt);

  function confirmSkip(): void {
    onClose();
    dispatch(skipBreak(packId));
    showSnackbar({
      text: `Your next pack starts ${startDay}.`,
      action: { label: 'Undo', onPress: () => dispatch(restoreBreak(packId)) },
    });
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Skip the break?"
      message={`Your next pack will start ${startDay}, so have it ready. You may not bleed this month, or you may have some spotting.`}
      confirmLabel="Skip it"
      onConfirm={confirmSkip}
      onCancel={onClose}
    />
  );
}
