import type { ReactElement } from 'react';

import { InlineMessage } from '@/components/InlineMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScheduledPack } from '@/lib/pill/types';
import { changeRefillSettings } from '@/store/pill/packThunks';
import { selectRefill } from '@/store/pill/selectors';

import { RefillSection } from './RefillSection';

export function PackRefillSection({ pack }: { pack: ScheduledPack }): ReactElement {
  const dispatch = useAppDispatch();
  const { formatDate } = useFormatters();
  const refill = useAppSelector(selectRefill);
  return (
    <RefillSection
      settings={pack}
      minimumPacksOnHand={0}
      onChange={(changes) => dispatch(changeRefillSettings(changes))}
    >
      {pack.packsOnHand === 0 && (
        <InlineMessage tone="warning" message="You have no packs listed. Add the ones you have." />
      )}
      {pack.packsOnHand > 0 && refill !== null && (
        <InlineMessage
          tone="info"
          message={`Last pill on hand: ${formatDate(refill.lastPillDate, 'fullWithYear')}.`}
        />
      )}
    </RefillSection>
  );
}
