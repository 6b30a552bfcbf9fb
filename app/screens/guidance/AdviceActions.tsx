import { useState, type ReactElement } from 'react';

import { TakenTimesSheet } from '@/app/screens/pill/TakenTimesSheet';
import { useMarkTaken } from '@/app/screens/pill/useMarkTaken';
import { Button } from '@/components/Button';
import type { MissedPillAdvice } from '@/lib/guidance/advice';

function getCorrectionLabel({ missedDoses }: MissedPillAdvice): string {
  const isSingle = missedDoses.length === 1;
  if (missedDoses.every((dose) => dose.takenAt !== null)) {
    return isSingle ? 'Correct the time' : 'Correct the times';
  }
  return isSingle ? 'I took it but forgot to log it' : 'I took these but forgot to log them';
}

export function AdviceActions({ advice }: { advice: MissedPillAdvice }): ReactElement {
  const markTaken = useMarkTaken();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { doseToTake, missedDoses } = advice;
  return (
    <>
      {doseToTake && <Button label="Take now" icon="check" onPress={() => markTaken(doseToTake)} />}
      <Button
        label={getCorrectionLabel(advice)}
        variant="outlined"
        isCompact
        onPress={() => setIsCorrecting(true)}
      />
      {isCorrecting && (
        <TakenTimesSheet doses={missedDoses} onClose={() => setIsCorrecting(false)} />
      )}
    </>
  );
}
