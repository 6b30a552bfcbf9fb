import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import type { IconName } from '@/constants/icons';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { getLocalDate } from '@/lib/dates/timeZone';
import type { Formatters } from '@/lib/format/createFormatters';
import { selectTimeZone } from '@/store/clock/selectors';
import { selectHasAccess } from '@/store/entitlement/selectors';
import type { OutboxItem } from '@/store/outbox/OutboxItem';

const TABLE_ICONS: Record<OutboxItem['table'], IconName> = {
  profile: 'cog-outline',
  packs: 'calendar-month-outline',
  doses: 'pill',
  entries: 'book-open-page-variant-outline',
};

function describeRecord(item: OutboxItem, { formatDate }: Formatters, timeZone: string): string {
  switch (item.table) {
    case 'profile':
      return 'Your settings';
    case 'packs':
      return `Pack from ${formatDate(item.payload.startDate, 'shortWithYear')}`;
    case 'doses': {
      const date = getLocalDate(Date.parse(item.payload.dueAt), timeZone);
      return `Pill for ${formatDate(date, 'shortWithYear')}`;
    }
    case 'entries': {
      const subject = item.op === 'delete' ? 'Deleted entry' : 'Entry';
      return `${subject} for ${formatDate(item.payload.date, 'shortWithYear')}`;
    }
  }
}

function describeRefusal({ refusal }: OutboxItem): string {
  if (refusal?.fieldNames.includes('note')) return 'The note wasn’t accepted. Editing it may help.';
  return refusal?.status === 422 ? 'A detail wasn’t accepted.' : 'Your account didn’t accept it.';
}

export function RefusedChangeRow({ item }: { item: OutboxItem }): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const timeZone = useAppSelector(selectTimeZone);
  // The Entry Editor's route exists only with a subscription.
  const canEdit = useAppSelector(selectHasAccess) && item.op === 'upsert';
  const date = canEdit && item.table === 'entries' ? item.payload.date : null;

  return (
    <ListRow
      icon={TABLE_ICONS[item.table]}
      title={describeRecord(item, formatters, timeZone)}
      subtitle={describeRefusal(item)}
      onPress={date === null ? undefined : () => navigation.navigate('EntryEditor', { date })}
    />
  );
}
