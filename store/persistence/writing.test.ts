import { buildEntryChanges } from '@/dev/testing/buildEntryChanges';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { MAX_BACKOFF_DELAY_MS } from '@/store/getBackoffDelayMs';
import { selectEntry } from '@/store/records/selectors';
import { saveEntries, saveEntry } from '@/store/records/thunks';
import { readSessionToken } from '@/store/session/sessionToken';
import { selectHasStorageWriteFailed } from '@/store/storageStatus/selectors';
import { selectQueuedItems } from '@/store/sync/selectors';
import { syncNow } from '@/store/sync/thunks';

import { createEncryptedRows } from './createEncryptedRows';
import { persistState } from './thunks';

const DATE = '2027-02-10';
const NOTE = 'A very private note';

let device;
let storage;

beforeEach(async () => {
  device = await createTestDevice();
  storage = device.services.keyValueStorage;
  device.services.network.setOnline(false);
  await device.flush();
});

afterEach(() => jest.useRealTimers());

async function crashAfterWrites(writeCount) {
  storage.failWritesAfter(writeCount);
  await device.dispatch(persistState()).catch(() => undefined);
  device.stop();
  storage.failWritesAfter(Infinity);
  device = await device.restart();
}

test('stored bytes contain no plaintext note', async () => {
  device.dispatch(saveEntry(DATE, { note: NOTE }));
  await device.flush();
  const values = [...storage.rows.values(), ...device.services.secureStorage.items.values()];
  const decodedValues = values.map((value) => Buffer.from(value, 'base64').toString());
  expect([...values, ...decodedValues].join()).not.toContain(NOTE);
  expect(selectEntry((await device.restart()).getState(), DATE).note).toBe(NOTE);
});

test('the session token is in no row', async () => {
  const rows = await createEncryptedRows(device.services).readAll();
  const token = await readSessionToken(device.services.secureStorage);
  expect(JSON.stringify([...rows])).not.toContain(token);
});

test('an edit writes one outbox shard, then its own month', async () => {
  device.dispatch(saveEntries(buildEntryChanges(100)));
  await device.flush();
  const setItem = jest.spyOn(storage, 'setItem');
  device.dispatch(saveEntry(DATE, { note: NOTE }));
  await device.flush();
  expect(setItem.mock.calls.map(([key]) => key)).toEqual([
    'daypearl/outbox/5',
    'daypearl/entries/2027-02',
  ]);
});

test('a change of transient state writes nothing', async () => {
  const setItem = jest.spyOn(storage, 'setItem');
  device.services.network.setOnline(true);
  device.services.network.setOnline(false);
  await device.flush();
  expect(setItem).not.toHaveBeenCalled();
});

test('a sharded outbox keeps its order across a restart', async () => {
  const entryChanges = buildEntryChanges(250);
  device.dispatch(saveEntries(entryChanges));
  await device.flush();
  const items = selectQueuedItems((await device.restart()).getState());
  expect(items.map((item) => item.payload.date)).toEqual(entryChanges.map(({ date }) => date));
});

test('a crash between the outbox and the record restores the edit', async () => {
  device.dispatch(saveEntry(DATE, { note: NOTE }));
  await crashAfterWrites(1);
  expect(selectEntry(device.getState(), DATE).note).toBe(NOTE);
});

test.each([0, 1, 2, 3])('a crash after %i writes of a pull loses no record', async (writeCount) => {
  const otherDevice = await createTestDevice({ server: device.server });
  otherDevice.dispatch(saveEntries(buildEntryChanges(70)));
  await otherDevice.flush();
  storage.failWritesAfter(0);
  device.services.network.setOnline(true);
  await device.dispatch(syncNow());
  await crashAfterWrites(writeCount);
  expect(device.getState().records).toEqual(otherDevice.getState().records);
});

test('leaving the foreground writes without waiting for a timer', async () => {
  jest.useFakeTimers();
  device.dispatch(saveEntry(DATE, { note: NOTE }));
  device.services.lifecycle.setState('inactive');
  await new Promise(jest.requireActual('node:timers').setImmediate);
  expect(storage.rows.has('daypearl/entries/2027-02')).toBe(true);
});

describe('after a failed write', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    storage.failWritesAfter(0);
    device.dispatch(saveEntry(DATE, { note: NOTE }));
    await device.flush();
  });

  test('the failure is reported', () => {
    expect(selectHasStorageWriteFailed(device.getState())).toBe(true);
  });

  test('persistState rejects', async () => {
    await expect(device.dispatch(persistState())).rejects.toThrow('write failure');
  });

  test('the write is retried without another edit', async () => {
    storage.failWritesAfter(Infinity);
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);
    expect(selectHasStorageWriteFailed(device.getState())).toBe(false);
    expect(storage.rows.has('daypearl/entries/2027-02')).toBe(true);
  });
});
