import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useAppSelector } from '@/hooks/useStore';
import { isRepeatedMark } from '@/lib/pill/currentDose';
import { formatDoseTitle } from '@/lib/pill/doseText';
import type { ScheduledDose } from '@/lib/pill/types';
import { selectNow } from '@/store/clock/selectors';
import { selectPillData } from '@/store/pill/selectors';

import { useDoseText } from './useDoseText';
import { useMarkTaken } from './useMarkTaken';

export function MarkTakenButton({ dose }: { dose: ScheduledDose }): ReactElement {
  const doseText = useDoseText();
  const markTaken = useMarkTaken();
  // The button moves on to the next pill, so a double tap would mark one that she has not taken.
  const needsConfirmation = useAppSelector((state) =>
    isRepeatedMark(selectPillData(state), dose, selectNow(state)),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const title = formatDoseTitle(dose).toLowerCase();
  const day = doseText.formatDay(dose.dueAt);

  function confirmMark(): void {
    setIsConfirming(false);
    markTaken(dose);
  }

  return (
    <>
      <Button
        icon="check"
        label={doseText.isToday(dose.dueAt) ? 'Mark taken' : `Mark taken for ${day}`}
        accessibilityLabel={`Mark taken for ${day}, ${title}`}
        onPress={() => (needsConfirmation ? setIsConfirming(true) : markTaken(dose))}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Did you take ${title} too?`}
        message={`You just marked the pill before it. This one is for ${doseText.formatDayAndTime(dose.dueAt)}.`}
        confirmLabel="Yes, I took both"
        cancelLabel="Not yet"
        onConfirm={confirmMark}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
