import type { ReactElement } from 'react';

import { Footnote } from '@/components/Footnote';
import { Screen } from '@/components/Screen';
import { useAppSelector } from '@/hooks/useStore';
import { MATCH_WINDOW_HOURS } from '@/lib/smartCase/matchOpening';
import { selectPairedCase } from '@/store/smartCase/selectors';

import { CaseFailureBanner } from './CaseFailureBanner';
import { OpeningsSection } from './OpeningsSection';
import { PairedCaseSection } from './PairedCaseSection';
import { PairingSection } from './PairingSection';
import { UnpairButton } from './UnpairButton';

export function SmartCaseScreen(): ReactElement {
  const pairedCase = useAppSelector(selectPairedCase);
  return (
    <Screen title="Smart case">
      <CaseFailureBanner />
      {pairedCase === null ? <PairingSection /> : <PairedCaseSection pairedCase={pairedCase} />}
      <OpeningsSection />
      <Footnote>
        Opening the case within {MATCH_WINDOW_HOURS} hours of your pill’s time marks that pill as
        taken. At any other time, Daypearl asks you first. Away from your phone, the case remembers
        each opening until it reconnects.
      </Footnote>
      {pairedCase !== null && <UnpairButton />}
    </Screen>
  );
}
