import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/SwitchRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectAreRemindersEnabled } from '@/store/reminders/selectors';
import { setDeviceRemindersEnabled } from '@/store/reminders/thunks';

export function DeviceRemindersSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectAreRemindersEnabled);
  return (
    <SwitchRow
      icon="cellphone"
      title="Remind me on this device"
      subtitle={isEnabled ? undefined : 'No pill, missed-pill or refill alerts here'}
      isOn={isEnabled}
      onChange={(isOn) => dispatch(setDeviceRemindersEnabled(isOn))}
    />
  );
}
