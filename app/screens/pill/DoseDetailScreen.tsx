import { useState, type ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { MissedPillBanner } from '@/app/screens/guidance/MissedPillBanner';
import { Footnote } from '@/components/Footnote';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { isDoseReached } from '@/lib/pill/currentDose';
import { findDose } from '@/lib/pill/scheduledDoses';
import type { ScheduledDose } from '@/lib/pill/types';
import { selectNow, selectTimeZone, selectToday } from '@/store/clock/selectors';
import { selectPillData } from '@/store/pill/selectors';

import { DoseDetailActions } from './DoseDetailActions';
import { DoseSummary } from './DoseSummary';
import { DoseTimes } from './DoseTimes';
import { PackNotFoundScreen } from './PackNotFoundScreen';
import { TakenTimesSheet } from './TakenTimesSheet';

const TITLE = 'Pill details';

function getFootnote(dose: ScheduledDose, isReached: boolean): string {
  if (!dose.hasTablet) return 'There’s no pill and no reminder on a pill-free day.';
  if (!dose.isActive) return 'This pill is part of your break, so it never counts as missed.';
  if (!dose.isTracked) return 'You told us that you took this pill before you set up the pack.';
  if (!isReached) return 'You can mark this pill on its day.';
  return 'A pill is on time for 2 hours after it’s due. After that it’s late, until it’s missed.';
}

export function DoseDetailScreen({ route }: RootScreenProps<'DoseDetail'>): ReactElement {
  const dose = useAppSelector((state) =>
    findDose(selectPillData(state), route.params, selectToday(state)),
  );
  const isReached = useAppSelector(
    (state) => dose !== null && isDoseReached(dose, selectNow(state), selectTimeZone(state)),
  );
  const [isEditing, setIsEditing] = useState(false);
  if (dose === null) return <PackNotFoundScreen title={TITLE} />;

  const canEdit = dose.hasTablet && (isReached || dose.takenAt !== null);
  const startEditing = (): void => setIsEditing(true);
  return (
    <Screen title={TITLE}>
      <MissedPillBanner />
      <SectionCard color={tabColors.pill}>
        <DoseSummary dose={dose} />
        {dose.hasTablet && <DoseTimes dose={dose} onEditTakenAt={startEditing} />}
        {canEdit && <DoseDetailActions dose={dose} onEditTakenAt={startEditing} />}
      </SectionCard>
      <Footnote>{getFootnote(dose, isReached)}</Footnote>
      {isEditing && <TakenTimesSheet doses={[dose]} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
