import { createTestDevice } from '@/dev/testing/createTestDevice';
import { selectEntry } from '@/store/records/selectors';
import { saveEntry } from '@/store/records/thunks';
import { selectUser } from '@/store/session/selectors';
import { readSessionToken } from '@/store/session/sessionToken';
import { selectStorageStatus } from '@/store/storageStatus/selectors';

import { createEncryptedRows } from './createEncryptedRows';
import { STORAGE_VERSION } from './migrations';

const DATE = '2027-02-10';

let device;
let keyValueStorage;
let secureStorage;

beforeEach(async () => {
  device = await createTestDevice();
  ({ keyValueStorage, secureStorage } = device.services);
  device.services.network.setOnline(false);
  device.dispatch(saveEntry(DATE, { note: 'Stored' }));
  await device.flush();
  device.stop();
});

async function writeRow(name, value) {
  const rows = createEncryptedRows(device.services);
  await rows.readAll();
  await rows.write(name, value);
}

describe.each([
  ['a read error', () => keyValueStorage.setReadsFailing(true)],
  ['a missing key', () => secureStorage.items.delete('daypearl.storageKey')],
  ['a corrupt row', () => keyValueStorage.rows.set('daypearl/entries/2027-02', 'A'.repeat(64))],
  ['a newer format', () => writeRow('slices/_persist', { version: STORAGE_VERSION + 1 })],
])('after %s', (_name, causeFault) => {
  beforeEach(async () => {
    await causeFault();
  });

  test('the load fails and nothing is overwritten', async () => {
    const storedItems = [...keyValueStorage.rows, ...secureStorage.items];
    device = await device.restart();
    expect(selectStorageStatus(device.getState())).toBe('failed');
    expect([...keyValueStorage.rows, ...secureStorage.items]).toEqual(storedItems);
  });

  test('erasing starts the app signed out', async () => {
    device = await device.restart();
    await device.runtime.eraseStorage();
    expect(selectStorageStatus(device.getState())).toBe('ready');
    expect(selectUser(device.getState())).toBeNull();
  });
});

test('a retry loads the data once the fault has ended', async () => {
  keyValueStorage.setReadsFailing(true);
  device = await device.restart();
  keyValueStorage.setReadsFailing(false);
  await device.runtime.loadStorage();
  expect(selectEntry(device.getState(), DATE).note).toBe('Stored');
});

test('a background launch before the first unlock loads at the next foreground', async () => {
  secureStorage.setLocked(true);
  device = await device.restart('background');
  secureStorage.setLocked(false);
  device.services.lifecycle.setState('active');
  await device.flush();
  expect(selectEntry(device.getState(), DATE).note).toBe('Stored');
});

test('a token that outlived an uninstall is deleted', async () => {
  keyValueStorage.rows.clear();
  device = await device.restart();
  expect(selectStorageStatus(device.getState())).toBe('ready');
  expect(await readSessionToken(secureStorage)).toBeNull();
});

test('a key that a slice gained keeps its initial value', async () => {
  await writeRow('slices/sync', { cursor: 7 });
  device = await device.restart();
  expect(device.getState().sync).toMatchObject({ cursor: 7, lastSyncedAt: null });
});
