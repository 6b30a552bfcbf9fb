import { MAX_LOG_RECORDS, parseLogPacket } from '@/lib/smartCase/packets';
import { SmartCaseError } from '@/lib/smartCase/SmartCaseError';
import type { CaseDevice } from '@/lib/smartCase/types';
import type { Clock } from '@/services/clock/Clock';
import type { ConnectionListeners, SmartCaseClient } from '@/services/smartCase/SmartCaseClient';

import { encodeLogPacket } from './encodeLogPacket';

export const FAKE_CASE_DEVICE: CaseDevice = { id: 'C4:5E:00:00:4F:2A', name: 'Pill case 4F2A' };

export type FakeBluetoothState =
  'on' | 'bluetoothOff' | 'permissionDenied' | 'locationOff' | 'unsupported';

export interface FakeSmartCase extends SmartCaseClient {
  /** Records an opening at `openedAt` (default: now), and notifies the phone if connected. */
  open(openedAt?: number): void;
  setInRange(isInRange: boolean): void;
  setBluetoothState(state: FakeBluetoothState): void;
  setBatteryPct(batteryPct: number): void;
  /** While true, every log packet lacks its last byte. */
  setPacketsMalformed(isMalformed: boolean): void;
  getUnacknowledgedCount(): number;
  isConnected(): boolean;
}

export function createFakeSmartCase(clock: Clock): FakeSmartCase {
  const openingTimes = new Set<number>();
  let listeners: ConnectionListeners | null = null;
  let bluetoothState: FakeBluetoothState = 'on';
  let isInRange = true;
  let batteryPct = 82;
  let isMalformed = false;

  function assertBluetoothOn(): void {
    if (bluetoothState !== 'on') {
      throw new SmartCaseError(bluetoothState, `bluetoothState is "${bluetoothState}"`);
    }
  }

  function assertConnected(): void {
    if (listeners === null) throw new SmartCaseError('unreachable', 'No case is connected');
  }

  function dropConnection(): void {
    const previousListeners = listeners;
    listeners = null;
    previousListeners?.onDisconnected();
  }

  return {
    async scan() {
      assertBluetoothOn();
      return isInRange ? [FAKE_CASE_DEVICE] : [];
    },
    async connect(deviceId, connectionListeners) {
      assertBluetoothOn();
      if (!isInRange || deviceId !== FAKE_CASE_DEVICE.id) {
        throw new SmartCaseError('unreachable', `deviceId "${deviceId}" is not in range`);
      }
      listeners = connectionListeners;
    },
    async readLog() {
      assertConnected();
      const packet = encodeLogPacket(batteryPct, [...openingTimes].slice(0, MAX_LOG_RECORDS));
      return parseLogPacket(isMalformed ? packet.slice(0, -1) : packet, FAKE_CASE_DEVICE.id);
    },
    async acknowledge({ openedAt }) {
      assertConnected();
      openingTimes.delete(Date.parse(openedAt));
    },
    async disconnect() {
      listeners = null;
    },
    async unpair() {
      if (listeners !== null) openingTimes.clear();
      listeners = null;
    },
    openAppSettings: async () => undefined,

    open(openedAt = clock.getNow()) {
      openingTimes.add(openedAt - (openedAt % 1000));
      listeners?.onOpened();
    },
    setInRange(value) {
      isInRange = value;
      if (!isInRange) dropConnection();
    },
    setBluetoothState(state) {
      bluetoothState = state;
      if (state !== 'on') dropConnection();
    },
    setBatteryPct(value) {
      batteryPct = value;
    },
    setPacketsMalformed(value) {
      isMalformed = value;
    },
    getUnacknowledgedCount: () => openingTimes.size,
    isConnected: () => listeners !== null,
  };
}
