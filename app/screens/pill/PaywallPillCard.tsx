import type { ReactElement } from 'react';

import { AdviceActions } from '@/app/screens/guidance/AdviceActions';
import { AdviceSections } from '@/app/screens/guidance/AdviceSections';
import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { selectCurrentDose, selectFirstDose, selectMissedPillAdvice } from '@/store/pill/selectors';

import { DoseAction } from './DoseAction';
import { DoseSummary } from './DoseSummary';
import { FirstPillRow } from './FirstPillRow';

/** A lapse must not cause a missed pill, so this navigates nowhere and shows the advice in full. */
export function PaywallPillCard(): ReactElement | null {
  const currentDose = useAppSelector(selectCurrentDose);
  const firstDose = useAppSelector(selectFirstDose);
  const advice = useAppSelector(selectMissedPillAdvice);
  if (firstDose === null) return null;

  return (
    <>
      {advice && <AdviceSections advice={advice} actions={<AdviceActions advice={advice} />} />}
      <SectionCard color={tabColors.pill} icon="pill" title="Your pill">
        {currentDose && <DoseSummary dose={currentDose} />}
        {currentDose ? <DoseAction dose={currentDose} /> : <FirstPillRow dose={firstDose} />}
      </SectionCard>
    </>
  );
}
