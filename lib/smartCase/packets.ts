import { toTimestamp } from '@/lib/dates/timeZone';

import { SmartCaseError } from './SmartCaseError';
import type { CaseEvent, CaseLog } from './types';

// docs/smart-case.md defines these packets. Integers are unsigned and little-endian.

export const PROTOCOL_VERSION = 1;
export const LOG_HEADER_BYTES = 3;
export const LOG_RECORD_BYTES = 5;
export const MAX_LOG_RECORDS = 100;

const OPCODES = { setClock: 1, acknowledge: 2, unpair: 3 } as const;
const MAX_BATTERY_PCT = 100;
/** A time outside this range comes from an unset clock or from erased flash memory. */
const MIN_OPENED_AT = Date.UTC(2025, 0, 1);
const MAX_OPENED_AT = Date.UTC(2100, 0, 1);

function createPacketError(message: string): SmartCaseError {
  return new SmartCaseError('malformedPacket', message);
}

function parseRecord(view: DataView, recordIndex: number, deviceId: string): CaseEvent | null {
  const offset = LOG_HEADER_BYTES + recordIndex * LOG_RECORD_BYTES;
  const openedAt = view.getUint32(offset, true) * 1000;
  const batteryPct = view.getUint8(offset + 4);
  const isValid =
    openedAt >= MIN_OPENED_AT && openedAt < MAX_OPENED_AT && batteryPct <= MAX_BATTERY_PCT;
  return isValid ? { deviceId, openedAt: toTimestamp(openedAt), batteryPct } : null;
}

/** Throws for a malformed header or length. An invalid record does not affect the other records. */
export function parseLogPacket(packet: Uint8Array, deviceId: string): CaseLog {
  if (packet.length < LOG_HEADER_BYTES) {
    throw createPacketError(`packet must be >= ${LOG_HEADER_BYTES} bytes, got ${packet.length}`);
  }
  const view = new DataView(packet.buffer, packet.byteOffset, packet.byteLength);
  const version = view.getUint8(0);
  const batteryPct = view.getUint8(1);
  const recordCount = view.getUint8(2);
  const expectedLength = LOG_HEADER_BYTES + recordCount * LOG_RECORD_BYTES;

  if (version !== PROTOCOL_VERSION) {
    throw createPacketError(`version must be ${PROTOCOL_VERSION}, got ${version}`);
  }
  if (batteryPct > MAX_BATTERY_PCT) {
    throw createPacketError(`batteryPct must be <= ${MAX_BATTERY_PCT}, got ${batteryPct}`);
  }
  if (packet.length !== expectedLength) {
    throw createPacketError(
      `recordCount ${recordCount} requires ${expectedLength} bytes, got ${packet.length}`,
    );
  }

  const events = Array.from({ length: recordCount }, (_, recordIndex) =>
    parseRecord(view, recordIndex, deviceId),
  ).filter((event) => event !== null);
  return { batteryPct, events, rejectedRecordCount: recordCount - events.length };
}

export function encodeCommand(command: keyof typeof OPCODES, instant = 0): Uint8Array {
  const view = new DataView(new ArrayBuffer(5));
  view.setUint8(0, OPCODES[command]);
  view.setUint32(1, Math.floor(instant / 1000), true);
  return new Uint8Array(view.buffer);
}
