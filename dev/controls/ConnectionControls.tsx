import type { ReactElement } from 'react';

import type { FakeServices } from '../fakes/createFakeServices';
import { ControlGroup, createActions } from './ControlGroup';

export function ConnectionControls({
  network,
  smartCase,
}: Pick<FakeServices, 'network' | 'smartCase'>): ReactElement {
  return (
    <>
      <ControlGroup
        title="Network"
        actions={{
          'Go offline': () => network.setOnline(false),
          'Go online': () => network.setOnline(true),
        }}
      />
      <ControlGroup
        title="Smart case"
        actions={{
          'Open the case': () => smartCase.open(),
          'Out of range': () => smartCase.setInRange(false),
          'In range': () => smartCase.setInRange(true),
        }}
      />
      <ControlGroup
        title="Bluetooth"
        actions={createActions(
          ['on', 'bluetoothOff', 'permissionDenied'],
          smartCase.setBluetoothState,
        )}
      />
    </>
  );
}
