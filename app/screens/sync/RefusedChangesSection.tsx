import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/RowGroup';
import { SectionCard } from '@/components/SectionCard';
import { colors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { formatCount, formatNumber } from '@/lib/format/text';
import { selectRefusedItems } from '@/store/sync/selectors';

import { RefusedChangeRow } from './RefusedChangeRow';

const MAX_ROW_COUNT = 20;

export function RefusedChangesSection(): ReactElement | null {
  const items = useAppSelector(selectRefusedItems);
  if (items.length === 0) return null;

  return (
    <SectionCard
      color={colors.warning}
      icon="alert-circle-outline"
      title="Not synced"
      accessory={formatCount(items.length, 'change')}
    >
      <RowGroup>
        {items.slice(0, MAX_ROW_COUNT).map((item) => (
          <RefusedChangeRow key={item.id} item={item} />
        ))}
      </RowGroup>
      {items.length > MAX_ROW_COUNT && (
        <AppText variant="caption" color={colors.secondaryText}>
          {`And ${formatNumber(items.length - MAX_ROW_COUNT)} more`}
        </AppText>
      )}
    </SectionCard>
  );
}
