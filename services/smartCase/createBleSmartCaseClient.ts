import { fromByteArray, toByteArray } from 'base64-js';
import { Linking } from 'react-native';
import { BleManager, type Device, type Subscription } from 'react-native-ble-plx';

import { encodeCommand, parseLogPacket } from '@/lib/smartCase/packets';
import { SmartCaseError } from '@/lib/smartCase/SmartCaseError';
import type { CaseDevice, CaseLog } from '@/lib/smartCase/types';
import type { Clock } from '@/services/clock/Clock';

import {
  assertConnectPermission,
  requestScanPermissions,
  toSmartCaseError,
  waitUntilPoweredOn,
} from './bluetoothAccess';
import {
  CASE_SERVICE_UUID,
  COMMAND_CHARACTERISTIC_UUID,
  LOG_CHARACTERISTIC_UUID,
  OPENED_CHARACTERISTIC_UUID,
} from './gattProfile';
import { scanForCases } from './scanForCases';
import type { ConnectionListeners, SmartCaseClient } from './SmartCaseClient';

const CONNECTION_TIMEOUT_MS = 10_000;

function throwSmartCaseError(error: unknown): never {
  throw toSmartCaseError(error);
}

export function createBleSmartCaseClient(clock: Clock): SmartCaseClient {
  let manager: BleManager | null = null;
  let connectedDevice: Device | null = null;
  let subscriptions: Subscription[] = [];

  /** Creating the manager shows the iOS permission prompt, so it waits for the first use. */
  async function getPoweredOnManager(): Promise<BleManager> {
    manager ??= new BleManager();
    await waitUntilPoweredOn(manager);
    return manager;
  }

  function getConnectedDevice(): Device {
    if (connectedDevice === null) throw new SmartCaseError('unreachable', 'No case is connected');
    return connectedDevice;
  }

  async function writeCommand(packet: Uint8Array): Promise<void> {
    await getConnectedDevice().writeCharacteristicWithResponseForService(
      CASE_SERVICE_UUID,
      COMMAND_CHARACTERISTIC_UUID,
      fromByteArray(packet),
    );
  }

  function clearConnection(): void {
    subscriptions.forEach((subscription) => subscription.remove());
    subscriptions = [];
    connectedDevice = null;
  }

  async function disconnect(): Promise<void> {
    const device = connectedDevice;
    clearConnection();
    // `cancelConnection` rejects when the link has already dropped.
    await device?.cancelConnection().catch(() => undefined);
  }

  async function scan(): Promise<CaseDevice[]> {
    await requestScanPermissions();
    return scanForCases(await getPoweredOnManager());
  }

  async function connect(deviceId: string, listeners: ConnectionListeners): Promise<void> {
    await disconnect();
    await assertConnectPermission();
    const bleManager = await getPoweredOnManager();
    const device = await bleManager.connectToDevice(deviceId, { timeout: CONNECTION_TIMEOUT_MS });
    connectedDevice = device;
    await device.discoverAllServicesAndCharacteristics();
    // The OS starts bonding at the first access to an encrypted characteristic. The read waits for
    // that prompt, so that the time in the following command is current.
    await readLogPacket();
    await writeCommand(encodeCommand('setClock', clock.getNow()));
    subscriptions = [
      device.monitorCharacteristicForService(
        CASE_SERVICE_UUID,
        OPENED_CHARACTERISTIC_UUID,
        (error) => {
          if (error === null) listeners.onOpened();
        },
      ),
      device.onDisconnected(() => {
        clearConnection();
        listeners.onDisconnected();
      }),
    ];
  }

  async function readLogPacket(): Promise<Uint8Array> {
    const { value } = await getConnectedDevice().readCharacteristicForService(
      CASE_SERVICE_UUID,
      LOG_CHARACTERISTIC_UUID,
    );
    return toByteArray(value ?? '');
  }

  async function readLog(): Promise<CaseLog> {
    const deviceId = getConnectedDevice().id;
    return parseLogPacket(await readLogPacket(), deviceId);
  }

  return {
    scan: () => scan().catch(throwSmartCaseError),
    async connect(deviceId, listeners) {
      try {
        await connect(deviceId, listeners);
      } catch (error) {
        await disconnect();
        throwSmartCaseError(error);
      }
    },
    readLog: () => readLog().catch(throwSmartCaseError),
    acknowledge: ({ openedAt }) =>
      writeCommand(encodeCommand('acknowledge', Date.parse(openedAt))).catch(throwSmartCaseError),
    disconnect,
    async unpair() {
      // A case that is out of range deletes its bond when it next enters pairing mode.
      await writeCommand(encodeCommand('unpair')).catch(() => undefined);
      await disconnect();
    },
    openAppSettings: () => Linking.openSettings(),
  };
}
