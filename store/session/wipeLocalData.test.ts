import { createTestDevice } from '@/dev/testing/createTestDevice';
import { interceptRequests } from '@/dev/testing/interceptRequests';
import { EMPTY_RECORDS } from '@/lib/records/mergeRecords';
import { createApiClient } from '@/services/api/createApiClient';
import { persistState } from '@/store/persistence/thunks';
import { selectEntry } from '@/store/records/selectors';
import { saveEntry } from '@/store/records/thunks';
import { selectStorageStatus } from '@/store/storageStatus/selectors';
import { syncNow } from '@/store/sync/thunks';

import { selectUser } from './selectors';
import { readSessionToken } from './sessionToken';
import { deleteAccount, signOut } from './thunks';

const DATE = '2027-02-10';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  device.dispatch(saveEntry(DATE, { note: 'Private' }));
  await device.flush();
});

async function expectEmptyDevice() {
  await device.flush();
  expect(device.getState().records).toEqual(EMPTY_RECORDS);
  expect(device.services.keyValueStorage.rows.size).toBe(0);
  expect(device.services.secureStorage.items.size).toBe(0);
}

describe.each([
  ['sign-out', signOut],
  ['account deletion', deleteAccount],
])('%s', (_name, createThunk) => {
  test('leaves no record, row or key', async () => {
    await device.dispatch(createThunk());
    await expectEmptyDevice();
  });

  test.each([
    ['notifier', 'cancelAll'],
    ['smartCase', 'unpair'],
    ['fileExporter', 'deleteExportedFiles'],
  ])('calls %s.%s', async (serviceName, methodName) => {
    const cleanUp = jest.spyOn(device.services[serviceName], methodName);
    await device.dispatch(createThunk());
    expect(cleanUp).toHaveBeenCalled();
  });
});

test.each(['PUT /entries/{id}', 'GET /changes'])(
  'a response to %s that arrives after sign-out writes nothing',
  async (route) => {
    const response = interceptRequests(device.services.apiTransport).holdNextResponse(route);
    device.dispatch(saveEntry(DATE, { note: 'In flight' }));
    const sync = device.dispatch(syncNow());
    await response.handled;
    await device.dispatch(signOut());
    response.release();
    await sync;
    await expectEmptyDevice();
  },
);

test('a storage write in progress at sign-out leaves nothing behind', async () => {
  device.dispatch(saveEntry(DATE, { note: 'Being written' }));
  await Promise.all([device.dispatch(persistState()), device.dispatch(signOut())]);
  await expectEmptyDevice();
});

test('sign-out works offline', async () => {
  device.services.network.setOnline(false);
  await device.dispatch(signOut());
  await expectEmptyDevice();
});

test('sign-out revokes the token', async () => {
  const token = await readSessionToken(device.services.secureStorage);
  await device.dispatch(signOut());
  await device.flush();
  const { response } = await createApiClient(device.server.transport, token).GET('/changes');
  expect(response.status).toBe(401);
});

test('a deletion that the server did not confirm keeps the data', async () => {
  device.services.network.setOnline(false);
  expect(await device.dispatch(deleteAccount())).toEqual({ status: 'unreachable' });
  expect(selectEntry(device.getState(), DATE).note).toBe('Private');
});

describe('when the rows cannot be removed', () => {
  beforeEach(async () => {
    device.services.keyValueStorage.failWritesAfter(0);
    await device.dispatch(signOut());
  });

  test('the failure is reported', () => {
    expect(selectStorageStatus(device.getState())).toBe('failed');
  });

  test('the next launch cannot read them', async () => {
    expect(selectUser((await device.restart()).getState())).toBeNull();
  });

  test('a retry finishes the wipe', async () => {
    device.services.keyValueStorage.failWritesAfter(Infinity);
    await device.runtime.loadStorage();
    expect(selectStorageStatus(device.getState())).toBe('ready');
    await expectEmptyDevice();
  });
});
