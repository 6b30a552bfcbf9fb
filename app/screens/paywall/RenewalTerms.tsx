import type { ReactElement } from 'react';

import { Footnote } from '@/components/Footnote';

export function RenewalTerms(): ReactElement {
  return (
    <Footnote>
      Payment is charged to your store account. The plan renews each month unless you cancel at
      least 24 hours before the renewal. After you cancel, you keep full access until the end of the
      period that you paid for.
    </Footnote>
  );
}
