import type { BleManager, Device } from 'react-native-ble-plx';

import type { CaseDevice } from '@/lib/smartCase/types';

import { CASE_SERVICE_UUID } from './gattProfile';

export const SCAN_DURATION_MS = 5000;
const MIN_RSSI_DBM = -127;

/** Returns the cases that advertise during the scan, strongest signal first. */
export async function scanForCases(manager: BleManager): Promise<CaseDevice[]> {
  const devicesById = new Map<string, Device>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      timer = setTimeout(resolve, SCAN_DURATION_MS);
      manager
        .startDeviceScan([CASE_SERVICE_UUID], null, (error, device) => {
          if (error !== null) reject(error);
          else if (device !== null) devicesById.set(device.id, device);
        })
        .catch(reject);
    });
  } finally {
    clearTimeout(timer);
    await manager.stopDeviceScan();
  }
  return [...devicesById.values()]
    .sort((first, second) => (second.rssi ?? MIN_RSSI_DBM) - (first.rssi ?? MIN_RSSI_DBM))
    .map(({ id, localName, name }) => ({ id, name: localName ?? name ?? 'Smart case' }));
}
