import * as fc from 'fast-check';

import { encodeCommand, parseLogPacket } from './packets';
import { SmartCaseError } from './SmartCaseError';

// 2027-02-01T21:00:00Z is 1801515600 seconds, or 0x6b60f250.
const OPENED_AT = '2027-02-01T21:00:00.000Z';
const OPENED_AT_BYTES = [0x50, 0xf2, 0x60, 0x6b];

function parseBytes(bytes) {
  return parseLogPacket(Uint8Array.from(bytes), 'case-1');
}

describe('parseLogPacket', () => {
  test('reads the battery level of an empty log', () => {
    expect(parseBytes([1, 82, 0])).toEqual({ batteryPct: 82, events: [], rejectedRecordCount: 0 });
  });

  test('reads a record as a case event', () => {
    expect(parseBytes([1, 82, 1, ...OPENED_AT_BYTES, 83]).events).toEqual([
      { deviceId: 'case-1', openedAt: OPENED_AT, batteryPct: 83 },
    ]);
  });

  test.each([
    ['no bytes', [], 'packet must be >= 3 bytes, got 0'],
    ['an unknown version', [2, 82, 0], 'version must be 1, got 2'],
    ['a battery level over 100', [1, 101, 0], 'batteryPct must be <= 100, got 101'],
    ['a truncated record', [1, 82, 1, ...OPENED_AT_BYTES], 'requires 8 bytes, got 7'],
    ['a trailing byte', [1, 82, 0, 0], 'requires 3 bytes, got 4'],
  ])('rejects a packet with %s', (_, bytes, expectedMessage) => {
    expect(() => parseBytes(bytes)).toThrow(expectedMessage);
  });

  test.each([
    ['an unset clock', [9, 0, 0, 0, 82]],
    ['erased flash memory', [0xff, 0xff, 0xff, 0xff, 82]],
    ['a battery level over 100', [...OPENED_AT_BYTES, 101]],
  ])('rejects a record with %s and keeps the next record', (_, invalidRecord) => {
    const log = parseBytes([1, 82, 2, ...invalidRecord, ...OPENED_AT_BYTES, 82]);

    expect(log).toMatchObject({ events: [{ openedAt: OPENED_AT }], rejectedRecordCount: 1 });
  });

  test('accounts for every record of arbitrary bytes or throws a SmartCaseError', () => {
    const packets = fc
      .tuple(fc.nat(2), fc.nat(120), fc.nat(3), fc.array(fc.nat(255), { maxLength: 15 }))
      .map((fields) => fields.flat());
    fc.assert(
      fc.property(packets, (bytes) => {
        try {
          const log = parseBytes(bytes);
          return log.events.length + log.rejectedRecordCount === bytes[2];
        } catch (error) {
          return error instanceof SmartCaseError;
        }
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('encodeCommand', () => {
  test('writes the opcode and whole seconds in little-endian order', () => {
    expect([...encodeCommand('setClock', Date.parse(OPENED_AT) + 999)]).toEqual([
      1,
      ...OPENED_AT_BYTES,
    ]);
  });
});
