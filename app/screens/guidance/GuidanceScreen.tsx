import type { ReactElement } from 'react';

import { Footnote } from '@/components/Footnote';
import { Screen } from '@/components/Screen';
import { useAppSelector } from '@/hooks/useStore';
import { MEDICAL_DISCLAIMER } from '@/lib/guidance/describeAdvice';
import { selectMissedPillAdvice } from '@/store/pill/selectors';

import { AdviceActions } from './AdviceActions';
import { AdviceSections } from './AdviceSections';
import { NoMissedPillCard } from './NoMissedPillCard';
import { PillHelpBanner } from './PillHelpBanner';

const TITLE = 'Missed pill guidance';

export function GuidanceScreen(): ReactElement {
  const advice = useAppSelector(selectMissedPillAdvice);

  if (advice !== null) {
    return (
      <Screen title={TITLE} footer={<AdviceActions advice={advice} />}>
        <AdviceSections advice={advice} />
        <PillHelpBanner />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE}>
      <NoMissedPillCard />
      <PillHelpBanner />
      <Footnote>{MEDICAL_DISCLAIMER}</Footnote>
    </Screen>
  );
}
