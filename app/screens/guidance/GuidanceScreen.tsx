import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { colors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { MEDICAL_DISCLAIMER } from '@/lib/guidance/describeAdvice';
import { selectMissedPillAdvice } from '@/store/pill/selectors';

import { AdviceActions } from './AdviceActions';
import { AdviceSections } from './AdviceSections';
import { PillHelpBanner } from './PillHelpBanner';

const TITLE = 'Missed pill guidance';

export function GuidanceScreen(): ReactElement {
  const navigation = useNavigation();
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
      <SectionCard color={colors.primary}>
        <EmptyState
          icon="check-circle-outline"
          color={colors.primary}
          title="You’re all caught up"
          message="There’s no missed pill to take. Keep to your usual time."
        >
          <Button
            label="Back to Today"
            onPress={() => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })}
          />
        </EmptyState>
      </SectionCard>
      <PillHelpBanner />
      <Footnote>{MEDICAL_DISCLAIMER}</Footnote>
    </Screen>
  );
}
