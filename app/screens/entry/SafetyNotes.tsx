import type { ReactElement } from 'react';

import { InlineMessage } from '@/components/InlineMessage';
import { useAppSelector } from '@/hooks/useStore';
import { selectCurrentPack } from '@/store/pill/selectors';

export function AuraNote(): ReactElement | null {
  const pillKind = useAppSelector((state) => selectCurrentPack(state)?.pillType.kind);
  if (pillKind !== 'combination') return null;
  return (
    <InlineMessage
      tone="warning"
      message="Please tell your clinician about this aura soon. Migraine with aura affects whether a combination pill is right for you."
    />
  );
}

export function SemaglutideNote(): ReactElement {
  return (
    <InlineMessage
      tone="info"
      message="Vomiting or diarrhea can make the pill less effective. If you take tirzepatide (Mounjaro, Zepbound), use backup for 4 weeks after you start it or raise the dose."
    />
  );
}
