import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { SectionCard } from '@/components/SectionCard';
import { categoryColors, colors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasEnoughCyclesForPatterns, selectWeekHints } from '@/store/cycle/patternSelectors';

import { PatternHintList } from './PatternHintList';

export function WeekAhead(): ReactElement {
  const hints = useAppSelector(selectWeekHints);
  const hasEnoughCycles = useAppSelector(selectHasEnoughCyclesForPatterns);
  return (
    <SectionCard
      title="The week ahead"
      icon="calendar-heart"
      color={categoryColors.body}
      accessory={hasEnoughCycles ? 'Estimate' : undefined}
    >
      {hints.length > 0 ? (
        <PatternHintList hints={hints} />
      ) : (
        <AppText color={colors.secondaryText}>
          {hasEnoughCycles
            ? 'Nothing you logged in recent cycles repeats on these days.'
            : 'Keep logging your flow and how you feel. After two full cycles, what tends to repeat will show here.'}
        </AppText>
      )}
    </SectionCard>
  );
}
