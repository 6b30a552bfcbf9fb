import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState, type ReactElement } from 'react';

import { App } from '@/app/App';
import { BottomSheet } from '@/components/BottomSheet';

import { BillingControls } from './controls/BillingControls';
import { ClockControls } from './controls/ClockControls';
import { ConnectionControls } from './controls/ConnectionControls';
import { NotificationControls } from './controls/NotificationControls';
import type { DevServices } from './createDevServices';

export function DevApp({ services, browserFakes }: DevServices): ReactElement {
  const [areControlsOpen, setAreControlsOpen] = useState(false);

  useEffect(() => {
    if (browserFakes === null) {
      void registerDevMenuItems([
        { name: 'Dev controls', callback: () => setAreControlsOpen(true) },
      ]);
      return;
    }
    function toggleOnF2(event: KeyboardEvent): void {
      if (event.key === 'F2') setAreControlsOpen((isOpen) => !isOpen);
    }
    // The capture phase runs before a focused text field stops the event.
    document.addEventListener('keydown', toggleOnF2, true);
    return () => document.removeEventListener('keydown', toggleOnF2, true);
  }, [browserFakes]);

  return (
    <App services={services}>
      <BottomSheet
        title="Dev controls"
        isVisible={areControlsOpen}
        onClose={() => setAreControlsOpen(false)}
      >
        <ClockControls clock={services.clock} />
        <ConnectionControls network={services.network} smartCase={services.smartCase} />
        <BillingControls billing={services.billing} />
        {browserFakes && (
          <NotificationControls notifier={browserFakes.notifier} clock={services.clock} />
        )}
      </BottomSheet>
    </App>
  );
}
