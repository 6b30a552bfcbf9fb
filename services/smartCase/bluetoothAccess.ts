import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleError, BleErrorCode, State, type BleManager } from 'react-native-ble-plx';

import { SmartCaseError, type SmartCaseFailure } from '@/lib/smartCase/SmartCaseError';

const ANDROID_12_API_LEVEL = 31;
/** On iOS the state stays unknown while the permission prompt is open. */
const STATE_TIMEOUT_MS = 30_000;

const FAILURE_BY_STATE: Partial<Record<State, SmartCaseFailure>> = {
  [State.Unauthorized]: 'permissionDenied',
  [State.PoweredOff]: 'bluetoothOff',
  [State.Unsupported]: 'unsupported',
};

const FAILURE_BY_ERROR_CODE: Partial<Record<BleErrorCode, SmartCaseFailure>> = {
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

export function toSmartCaseError(error: unknown): SmartCaseError {
  if (error instanceof SmartCaseError) return error;
  const failure = error instanceof BleError ? FAILURE_BY_ERROR_CODE[error.errorCode] : undefined;
  return new SmartCaseError(failure ?? 'unreachable', String(error));
}

function hasNearbyDevicesPermissions(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
}

/** iOS prompts by itself, when the `BleManager` is created. */
export async function requestScanPermissions(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const permissions: Permission[] = hasNearbyDevicesPermissions()
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  const deniedPermission = permissions.find(
    (permission) => results[permission] !== PermissionsAndroid.RESULTS.GRANTED,
  );
  if (deniedPermission !== undefined) {
    throw new SmartCaseError('permissionDenied', `${deniedPermission} is not granted`);
  }
}

/** Never prompts, because a connection can start in the background. */
export async function assertConnectPermission(): Promise<void> {
  if (!hasNearbyDevicesPermissions()) return;
  const permission = PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT;
  if (!(await PermissionsAndroid.check(permission))) {
    throw new SmartCaseError('permissionDenied', `${permission} is not granted`);
  }
}

export function waitUntilPoweredOn(manager: BleManager): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => finishWaiting(State.Unknown), STATE_TIMEOUT_MS);
    const subscription = manager.onStateChange((state) => {
      if (state !== State.Unknown && state !== State.Resetting) finishWaiting(state);
    }, true);

    function finishWaiting(state: State): void {
      clearTimeout(timer);
      subscription.remove();
      if (state === State.PoweredOn) return resolve();
      const failure = FAILURE_BY_STATE[state] ?? 'unreachable';
      reject(new SmartCaseError(failure, `Bluetooth state must be PoweredOn, got ${state}`));
    }
  });
}
