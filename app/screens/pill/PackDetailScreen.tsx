import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { Footnote } from '@/components/Footnote';
import { Screen } from '@/components/Screen';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { findPackById } from '@/lib/pill/scheduledPacks';
import { selectToday } from '@/store/clock/selectors';
import { selectPillData } from '@/store/pill/selectors';

import { PackNotFoundScreen } from './PackNotFoundScreen';
import { PackSection } from './PackSection';

export function PackDetailScreen({ route }: RootScreenProps<'PackDetail'>): ReactElement {
  const { formatDate } = useFormatters();
  const pack = useAppSelector((state) =>
    findPackById(selectPillData(state), route.params.packId, selectToday(state)),
  );
  if (pack === null) return <PackNotFoundScreen title="Pack" />;

  return (
    <Screen
      title={`Pack from ${formatDate(pack.startDate, 'shortWithYear')}`}
      subtitle={pack.pillType.name}
    >
      <PackSection pack={pack} title="Pills" />
      <Footnote>Tap a pill to see or correct its time.</Footnote>
    </Screen>
  );
}
