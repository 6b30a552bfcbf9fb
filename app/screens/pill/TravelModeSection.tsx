import type { ReactElement, ReactNode } from 'react';

import { InlineMessage } from '@/components/InlineMessage';
import { RadioRow } from '@/components/RadioRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { formatTimeZone } from '@/lib/format/text';
import type { PillKind, TravelMode } from '@/lib/records/types';
import { selectHomeTimeZone } from '@/store/pill/selectors';

interface TravelModeSectionProps {
  travelMode: TravelMode;
  pillKind: PillKind;
  onChange: (travelMode: TravelMode) => void;
  children?: ReactNode;
}

export function TravelModeSection({
  travelMode,
  pillKind,
  onChange,
  children,
}: TravelModeSectionProps): ReactElement {
  const homeName = formatTimeZone(useAppSelector(selectHomeTimeZone));
  return (
    <SectionCard color={tabColors.calendar} icon="airplane" title="When you travel">
      <RowGroup role="radiogroup" aria-label="When you travel">
        <RadioRow
          title="Keep local time"
          subtitle="The same time on the clock, wherever you are."
          isSelected={travelMode === 'local'}
          onPress={() => onChange('local')}
        />
        <RadioRow
          title="Keep home time"
          subtitle={`${homeName} time, so pills stay a day apart.`}
          isSelected={travelMode === 'home'}
          onPress={() => onChange('home')}
        />
      </RowGroup>
      {pillKind === 'progestin_only' && (
        <InlineMessage
          tone={travelMode === 'home' ? 'info' : 'warning'}
          message="Home time is recommended for progestin-only pills, because a few hours matter."
        />
      )}
      {children}
    </SectionCard>
  );
}
