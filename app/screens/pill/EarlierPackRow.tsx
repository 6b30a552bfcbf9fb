import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { getAdherence, type Adherence } from '@/lib/pill/adherence';
import { listPackDoses } from '@/lib/pill/scheduledDoses';
import type { ScheduledPack } from '@/lib/pill/types';
import { selectNow } from '@/store/clock/selectors';
import { selectPillData } from '@/store/pill/selectors';

function describeAdherence({ onTimeCount, lateCount, missedCount, totalCount }: Adherence): string {
  if (totalCount === 0) return 'No pills logged';
  return [
    `${onTimeCount} of ${totalCount} on time`,
    ...(lateCount > 0 ? [`${lateCount} late`] : []),
    ...(missedCount > 0 ? [`${missedCount} missed`] : []),
  ].join(', ');
}

export function EarlierPackRow({ pack }: { pack: ScheduledPack }): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const adherenceText = useAppSelector((state) =>
    describeAdherence(getAdherence(listPackDoses(selectPillData(state), pack), selectNow(state))),
  );
  return (
    <ListRow
      title={`${formatDate(pack.startDate, 'short')} to ${formatDate(pack.lastDate, 'shortWithYear')}`}
      subtitle={`${pack.pillType.name} · ${adherenceText}`}
      onPress={() => navigation.navigate('PackDetail', { packId: pack.id })}
    />
  );
}
