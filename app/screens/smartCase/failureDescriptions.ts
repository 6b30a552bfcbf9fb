import type { IconName } from '@/constants/icons';
import type { SmartCaseFailure } from '@/lib/smartCase/SmartCaseError';

interface FailureDescription {
  icon: IconName;
  title: string;
  message: string;
}

export const FAILURE_DESCRIPTIONS: Record<SmartCaseFailure, FailureDescription> = {
  permissionDenied: {
    icon: 'bluetooth-off',
    title: 'Bluetooth access is needed',
    message:
      'Your case tells Daypearl over Bluetooth when you open it. Allow Bluetooth or Nearby devices in your phone’s settings. Older Android phones call this Location, but Daypearl never reads where you are.',
  },
  bluetoothOff: {
    icon: 'bluetooth-off',
    title: 'Bluetooth is off',
    message: 'Your case needs it to tell Daypearl when you open it. Turn it on, then try again.',
  },
  locationOff: {
    icon: 'map-marker-off-outline',
    title: 'Location is off',
    message:
      'This phone finds Bluetooth devices only while Location is on. Turn it on to pair. Daypearl never reads where you are.',
  },
  unsupported: {
    icon: 'cellphone-remove',
    title: 'This device can’t use a case',
    message: 'It has no Bluetooth Low Energy. You can still mark each pill on Today.',
  },
  unreachable: {
    icon: 'access-point-off',
    title: 'Couldn’t reach your case',
    message: 'Bring it close to your phone and check its battery.',
  },
  malformedPacket: {
    icon: 'alert-outline',
    title: 'Couldn’t read everything',
    message:
      'Your case sent something that Daypearl doesn’t understand. It stays on the case. Check on Today that your pill is marked.',
  },
  saveFailed: {
    icon: 'content-save-alert-outline',
    title: 'Couldn’t save to this phone',
    message:
      'Your case keeps its openings until they are saved. Free up some space, then try again.',
  },
};
