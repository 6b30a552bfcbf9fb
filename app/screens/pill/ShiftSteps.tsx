import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionCard } from '@/components/SectionCard';
import { colors, tabColors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { capitalizeFirstLetter } from '@/lib/format/text';
import { selectShiftSteps } from '@/store/pill/noticeSelectors';

import { useDoseText } from './useDoseText';

export function ShiftSteps(): ReactElement | null {
  const steps = useAppSelector(selectShiftSteps);
  const doseText = useDoseText();
  if (steps.length === 0) return null;

  return (
    <SectionCard color={tabColors.calendar} icon="stairs-up" title="Moving to your new time">
      <AppText color={colors.secondaryText}>
        Your pill time moves a little each day, so that two pills are never too far apart.
      </AppText>
      <RowGroup>
        {steps.map(({ id, dueAt }) => (
          <ListRow
            key={id}
            title={capitalizeFirstLetter(doseText.formatDay(dueAt))}
            value={doseText.formatTime(dueAt)}
            valueColor={tabColors.calendar}
          />
        ))}
      </RowGroup>
    </SectionCard>
  );
}
