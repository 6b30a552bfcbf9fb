import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { colors } from '@/constants/colors';
import type { ScheduledDose } from '@/lib/pill/types';

import { TakenTimesForm } from './TakenTimesForm';

interface TakenTimesSheetProps {
  doses: ScheduledDose[];
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function TakenTimesSheet({ doses, onClose }: TakenTimesSheetProps): ReactElement {
  const title = `When did you take ${doses.length > 1 ? 'them' : 'it'}?`;
  return (
    <BottomSheet title={title} isVisible onClose={onClose}>
      {doses.some((dose) => dose.takenAt === null) && (
        <AppText color={colors.secondaryText}>
          Your advice depends on this. If you aren’t sure that you took a pill, leave it unmarked.
        </AppText>
      )}
      <TakenTimesForm doses={doses} onSaved={onClose} />
    </BottomSheet>
  );
}
