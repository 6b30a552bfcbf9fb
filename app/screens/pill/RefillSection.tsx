import type { ReactElement, ReactNode } from 'react';

import { RowGroup } from '@/components/RowGroup';
import { SectionCard } from '@/components/SectionCard';
import { Stepper } from '@/components/Stepper';
import { categoryColors } from '@/constants/colors';
import { formatCount } from '@/lib/format/text';
import { MAX_PACKS_ON_HAND, MAX_REFILL_ALERT_DAYS } from '@/lib/pill/refill';
import type { RefillSettings } from '@/store/pill/packThunks';

interface RefillSectionProps {
  settings: RefillSettings;
  minimumPacksOnHand: number;
  onChange: (changes: Partial<RefillSettings>) => void;
  children?: ReactNode;
}

export function RefillSection({
  settings: { packsOnHand, refillAlertDaysBefore },
  minimumPacksOnHand,
  onChange,
  children,
}: RefillSectionProps): ReactElement {
  const isAlertOff = refillAlertDaysBefore === 0;
  return (
    <SectionCard color={categoryColors.body} icon="package-variant-closed" title="Refills">
      <RowGroup>
        <Stepper
          title="Packs on hand"
          subtitle="Including this one"
          value={packsOnHand}
          minimum={minimumPacksOnHand}
          maximum={MAX_PACKS_ON_HAND}
          onChange={(value) => onChange({ packsOnHand: value })}
        />
        <Stepper
          title="Refill alert"
          subtitle={
            isAlertOff
              ? 'No alert before your last pill'
              : `${formatCount(refillAlertDaysBefore, 'day')} before your last pill`
          }
          value={refillAlertDaysBefore}
          valueLabel={isAlertOff ? 'Off' : undefined}
          minimum={0}
          maximum={MAX_REFILL_ALERT_DAYS}
          onChange={(value) => onChange({ refillAlertDaysBefore: value })}
        />
      </RowGroup>
      {children}
    </SectionCard>
  );
}
