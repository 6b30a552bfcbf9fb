import type { ReactElement } from 'react';

import { isAwaitingMark } from '@/lib/pill/doseStatus';
import type { ScheduledDose } from '@/lib/pill/types';

import { MarkTakenButton } from './MarkTakenButton';
import { NextPillRow } from './NextPillRow';

/** The next step for the current dose: mark it, or see when the next pill is due. */
export function DoseAction({ dose }: { dose: ScheduledDose }): ReactElement {
  return isAwaitingMark(dose) ? <MarkTakenButton dose={dose} /> : <NextPillRow dose={dose} />;
}
