import type { ReactElement } from 'react';

import type { FakeBilling } from '../fakes/createFakeBilling';
import { ControlGroup, createActions } from './ControlGroup';

export function BillingControls({ billing }: { billing: FakeBilling }): ReactElement {
  return (
    <>
      <ControlGroup
        title="Next purchase"
        actions={createActions(
          ['succeed', 'fail', 'cancel', 'pending'],
          billing.setPurchaseBehavior,
        )}
      />
      <ControlGroup
        title="Store"
        actions={createActions(
          ['available', 'slow', 'throwing', 'unsupported'],
          billing.setAvailability,
        )}
      />
      <ControlGroup
        title="Subscription"
        actions={createActions(['active', 'in_trial', 'cancelled', 'expired'], billing.setStatus)}
      />
    </>
  );
}
