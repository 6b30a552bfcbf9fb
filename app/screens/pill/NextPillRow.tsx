import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { tabColors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { findNextActiveDose } from '@/lib/pill/currentDose';
import type { ScheduledDose } from '@/lib/pill/types';
import { selectIntervalLimit } from '@/store/pill/noticeSelectors';
import { selectPillData } from '@/store/pill/selectors';

import { useDoseText } from './useDoseText';

/** Says when the first active pill after `dose` is due. */
export function NextPillRow({ dose }: { dose: ScheduledDose }): ReactElement | null {
  const doseText = useDoseText();
  const nextDose = useAppSelector((state) => findNextActiveDose(selectPillData(state), dose));
  const limit = useAppSelector(selectIntervalLimit);
  if (nextDose === null) return null;

  const isBreakNext = dose.isActive && nextDose.dayIndex === 0 && dose.date < dose.pack.lastDate;
  const subject = nextDose.dayIndex === 0 ? 'Next pack' : 'Next pill';
  const time =
    limit?.earlyDose.id === dose.id
      ? `by ${doseText.formatDayAndTime(limit.takeBy)}`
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
