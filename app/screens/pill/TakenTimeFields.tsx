import type { ReactElement } from 'react';

import { DateTimeField } from '@/components/DateTimeField';
import { useAppSelector } from '@/hooks/useStore';
import { getInstant, getLocalDate, getLocalTime } from '@/lib/dates/timeZone';
import { capitalizeFirstLetter } from '@/lib/format/text';
import { getEarliestTakenAt } from '@/lib/pill/takenAt';
import type { ScheduledDose } from '@/lib/pill/types';
import { selectTimeZone, selectToday } from '@/store/clock/selectors';

import { useDoseText } from './useDoseText';

interface TakenTimeFieldsProps {
  dose: ScheduledDose;
  takenAt: number;
  onChange: (takenAt: number) => void;
}

export function TakenTimeFields({ dose, takenAt, onChange }: TakenTimeFieldsProps): ReactElement {
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  const doseText = useDoseText();
  const date = getLocalDate(takenAt, timeZone);
  const time = getLocalTime(takenAt, timeZone);
  return (
    <>
      <DateTimeField
        label="Day taken"
        mode="date"
        value={date}
        valueLabel={capitalizeFirstLetter(doseText.formatDay(takenAt))}
        minimumDate={getLocalDate(getEarliestTakenAt(dose), timeZone)}
        maximumDate={today}
        onChange={(newDate) => onChange(getInstant(newDate, time, timeZone))}
      />
      <DateTimeField
        label="Time taken"
        mode="time"
        value={time}
        onChange={(newTime) => onChange(getInstant(date, newTime, timeZone))}
      />
    </>
  );
}
