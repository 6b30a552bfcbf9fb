import type { ReactElement } from 'react';

import { SectionCard } from '@/components/SectionCard';
import { categoryColors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { selectTodayHints } from '@/store/cycle/patternSelectors';

import { PatternHintList } from './PatternHintList';

export function PatternHints(): ReactElement | null {
  const hints = useAppSelector(selectTodayHints);
  if (hints.length === 0) return null;
  return (
    <SectionCard
      title="The next few days"
      icon="calendar-heart"
      color={categoryColors.body}
      accessory="Estimate"
    >
      <PatternHintList hints={hints} />
    </SectionCard>
  );
}
