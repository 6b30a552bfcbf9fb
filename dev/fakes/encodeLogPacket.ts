import { LOG_HEADER_BYTES, LOG_RECORD_BYTES, PROTOCOL_VERSION } from '@/lib/smartCase/packets';

/** Encodes the Log characteristic as the case's firmware does. */
export function encodeLogPacket(batteryPct: number, openingTimes: number[]): Uint8Array {
  const packet = new Uint8Array(LOG_HEADER_BYTES + openingTimes.length * LOG_RECORD_BYTES);
  const view = new DataView(packet.buffer);
  packet.set([PROTOCOL_VERSION, batteryPct, openingTimes.length]);
  openingTimes.forEach((openedAt, recordIndex) => {
    const offset = LOG_HEADER_BYTES + recordIndex * LOG_RECORD_BYTES;
    view.setUint32(offset, openedAt / 1000, true);
    view.setUint8(offset + 4, batteryPct);
  });
  return packet;
}
