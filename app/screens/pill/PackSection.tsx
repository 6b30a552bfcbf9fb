import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { AppText } from '@/components/AppText';
import { SectionCard } from '@/components/SectionCard';
import { colors, tabColors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { getAdherence } from '@/lib/pill/adherence';
import { describeRegimen, KIND_LABELS } from '@/lib/pill/regimen';
import { listPackDoses } from '@/lib/pill/scheduledDoses';
import type { ScheduledPack } from '@/lib/pill/types';
import { selectNow } from '@/store/clock/selectors';
import { selectCurrentDose, selectPillData } from '@/store/pill/selectors';

import { AdherenceSummary } from './AdherenceSummary';
import { BlisterGrid } from './BlisterGrid';

export function PackSection({ pack, title }: { pack: ScheduledPack; title: string }): ReactElement {
  const { formatDateRange } = useFormatters();
  const doses = useAppSelector((state) => listPackDoses(selectPillData(state), pack));
  const adherence = useAppSelector((state) => getAdherence(doses, selectNow(state)), shallowEqual);
  const currentDose = useAppSelector(selectCurrentDose);
  const { pillType } = pack;

  return (
    <SectionCard
      color={tabColors.pill}
      icon="pill"
      title={title}
      accessory={formatDateRange({ startDate: pack.startDate, endDate: pack.lastDate })}
    >
      <BlisterGrid
        key={pack.id}
        doses={doses}
        initialDayIndex={currentDose?.packId === pack.id ? currentDose.dayIndex : 0}
      />
      {adherence.totalCount > 0 && <AdherenceSummary adherence={adherence} />}
      <AppText variant="caption" color={colors.secondaryText}>
        {`${KIND_LABELS[pillType.kind]} pill · ${describeRegimen(pillType)}`}
      </AppText>
    </SectionCard>
  );
}
