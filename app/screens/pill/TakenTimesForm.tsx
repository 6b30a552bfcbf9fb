import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { playSuccessHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { InlineMessage } from '@/components/InlineMessage';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { colors } from '@/constants/colors';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatDoseTitle } from '@/lib/pill/doseText';
import { getTakenAtError } from '@/lib/pill/takenAt';
import type { ScheduledDose } from '@/lib/pill/types';
import { selectNow } from '@/store/clock/selectors';
import { markDoseTaken, unmarkDose } from '@/store/pill/doseThunks';

import { TakenTimeFields } from './TakenTimeFields';
import { useDoseText } from './useDoseText';

interface TakenTimesFormProps {
  doses: ScheduledDose[];
  onSaved: () => void;
}

/** Asks when each of `doses` was taken. With several, the user can say that one was not. */
export function TakenTimesForm({ doses, onSaved }: TakenTimesFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const doseText = useDoseText();
  const now = useAppSelector(selectNow);
  const [editedTimes, setEditedTimes] = useState<Record<string, number | null>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const rows = doses.map((dose) => {
    const defaultTakenAt = dose.takenAt ?? Math.min(dose.dueAt, now);
    const editedTime = editedTimes[dose.id];
    const takenAt = editedTime === undefined ? defaultTakenAt : editedTime;
    const error = takenAt === null ? null : getTakenAtError(dose, takenAt, now);
    return { dose, defaultTakenAt, takenAt, error };
  });

  function setTakenAt(dose: ScheduledDose, takenAt: number | null): void {
    setEditedTimes({ ...editedTimes, [dose.id]: takenAt });
  }

  function saveTimes(): void {
    setHasSubmitted(true);
    if (rows.some(({ error }) => error !== null)) return;
    for (const { dose, takenAt } of rows) {
      if (takenAt === dose.takenAt) continue;
      if (takenAt === null) dispatch(unmarkDose(dose.packId, dose.dayIndex));
      else dispatch(markDoseTaken(dose.packId, dose.dayIndex, { takenAt }));
    }
    playSuccessHaptic();
    onSaved();
  }

  return (
    <>
      {rows.map(({ dose, defaultTakenAt, takenAt, error }) => (
        <RowGroup key={dose.id}>
          {doses.length > 1 && (
            <ListRow
              role="checkbox"
              isChecked={takenAt !== null}
              title={`I took ${formatDoseTitle(dose).toLowerCase()}`}
              subtitle={`Due ${doseText.formatDayAndTime(dose.dueAt)}`}
              accessory={
                <Icon
                  name={takenAt === null ? 'checkbox-blank-outline' : 'checkbox-marked'}
                  size={24}
                  color={takenAt === null ? colors.inputBorder : colors.primary}
                />
              }
              onPress={() => setTakenAt(dose, takenAt === null ? defaultTakenAt : null)}
            />
          )}
          {takenAt !== null && (
            <TakenTimeFields
              dose={dose}
              takenAt={takenAt}
              onChange={(newTakenAt) => setTakenAt(dose, newTakenAt)}
            />
          )}
          {hasSubmitted && error !== null && <InlineMessage message={error} />}
        </RowGroup>
      ))}
      <Button label={doses.length > 1 ? 'Save times' : 'Save time'} onPress={saveTimes} />
    </>
  );
}
