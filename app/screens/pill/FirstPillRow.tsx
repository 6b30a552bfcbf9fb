import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { tabColors } from '@/constants/colors';
import type { ScheduledDose } from '@/lib/pill/types';

import { useDoseText } from './useDoseText';

export function FirstPillRow({ dose }: { dose: ScheduledDose }): ReactElement {
  const doseText = useDoseText();
  return (
    <ListRow
      icon="calendar-start-outline"
      iconColor={tabColors.pill}
      title={`Starts ${doseText.formatDayAndTime(dose.dueAt)}`}
    />
  );
}
