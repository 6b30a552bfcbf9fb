import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { tabColors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { findNextActiveDose } from '@/lib/pill/currentDose';
import { isNeededEarly } from '@/lib/pill/takeBy';
import type { ScheduledDose } from '@/lib/pill/types';
import { selectPillData } from '@/store/pill/selectors';

import { useDoseText } from './useDoseText';

/** Says when the first active pill after `dose` is due. */
export function NextPillRow({ dose }: { dose: ScheduledDose }): ReactElement | null {
  const doseText = useDoseText();
  const nextDose = useAppSelector((state) => findNextActiveDose(selectPillData(state), dose));
  if (nextDose === null) return null;

  const isBreakNext = dose.isActive && nextDose.dayIndex === 0 && dose.date < dose.pack.lastDate;
  const subject = nextDose.dayIndex === 0 ? 'Next pack' : 'Next pill';
  const time = isNeededEarly(nextDose)
    ? `by ${doseText.formatDayAndTime(nextDose.takeBy)}`
    : doseText.formatDayAndTime(nextDose.dueAt);
  return (
    <ListRow
      icon="clock-outline"
      iconColor={tabColors.pill}
      title={`${subject} ${time}`}
      subtitle={isBreakNext ? 'Your break starts tomorrow.' : undefined}
    />
  );
}
