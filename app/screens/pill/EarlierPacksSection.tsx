import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/lib/format/text';
import { selectEarlierPacks } from '@/store/pill/selectors';

import { EarlierPackRow } from './EarlierPackRow';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 12;

export function EarlierPacksSection(): ReactElement | null {
  const packs = useAppSelector(selectEarlierPacks);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (packs.length === 0) return null;

  return (
    <SectionCard
      color={tabColors.journal}
      icon="history"
      title="Earlier packs"
      accessory={formatCount(packs.length, 'pack')}
    >
      <RowGroup>
        {packs.slice(0, rowCount).map((pack) => (
          <EarlierPackRow key={pack.id} pack={pack} />
        ))}
        {packs.length > rowCount && (
          <Button
            label="Show more packs"
            variant="text"
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
      </RowGroup>
    </SectionCard>
  );
}
