import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { colors } from '@/constants/colors';
import { capitalizeFirstLetter } from '@/lib/format/text';
import { isNeededEarly } from '@/lib/pill/takeBy';
import type { ScheduledDose } from '@/lib/pill/types';

import { useDoseText } from './useDoseText';
import { useHomeTimeText } from './useHomeTimeText';

interface DoseTimesProps {
  dose: ScheduledDose;
  onEditTakenAt: () => void;
}

export function DoseTimes({ dose, onEditTakenAt }: DoseTimesProps): ReactElement {
  const doseText = useDoseText();
  const homeTimeText = useHomeTimeText(dose);
  const formatValue = (instant: number): string =>
    capitalizeFirstLetter(doseText.formatDayAndTime(instant));
  return (
    <RowGroup>
      <ListRow
        icon="bell-outline"
        title="Due"
        value={formatValue(dose.dueAt)}
        subtitle={homeTimeText ?? undefined}
      />
      {dose.isActive && dose.isTracked && (
        <ListRow
          icon="timer-sand"
          title={isNeededEarly(dose) ? 'Take by' : 'Missed after'}
          value={formatValue(isNeededEarly(dose) ? dose.takeBy : dose.missedAt)}
        />
      )}
      {dose.takenAt !== null && (
        <ListRow
          icon="check"
          iconColor={colors.primary}
          title="Taken"
          value={formatValue(dose.takenAt)}
          valueColor={colors.primary}
          subtitle={dose.source === 'case' ? 'Recorded by your smart case' : undefined}
          onPress={onEditTakenAt}
        />
      )}
    </RowGroup>
  );
}
