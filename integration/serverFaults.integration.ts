import { setTimeout as sleep } from 'node:timers/promises';

import { createNodeCipher } from '@/dev/fakes/createNodeCipher';
import { buildEntryChanges } from '@/dev/testing/buildEntryChanges';
import {
  createTestDevice,
  type TestDevice,
  type TestDeviceOptions,
} from '@/dev/testing/createTestDevice';
import { interceptRequests } from '@/dev/testing/interceptRequests';
import { selectEntry } from '@/store/records/selectors';
import { saveEntries } from '@/store/records/thunks';
import { selectSyncStatus } from '@/store/sync/selectors';

import { createCredentials } from './support/createCredentials';
import { startApiServer, type ApiServer } from './support/startApiServer';
import { startPostgresCluster, type PostgresCluster } from './support/startPostgresCluster';
import { waitUntil } from './support/waitUntil';

const ENTRY_CHANGES = buildEntryChanges(2000);
/** Long enough for a request to reach the server, and shorter than a batch's transaction. */
const FAULT_DELAY_MS = 20;

let postgres: PostgresCluster;
let api: ApiServer;

beforeAll(async () => {
  postgres = await startPostgresCluster();
  api = await startApiServer({ DATABASE_URL: postgres.url });
});

afterAll(async () => {
  await api?.dispose().finally(() => postgres.dispose());
});

function createDevice(options: TestDeviceOptions): Promise<TestDevice> {
  return createTestDevice({
    ...options,
    transport: api.transport,
    configureServices: (services) => void (services.cipher = createNodeCipher()),
  });
}

test.each([
  { name: 'the API', kill: () => api.kill(), restart: () => api.start() },
  { name: 'PostgreSQL', kill: () => postgres.crash(), restart: () => postgres.start() },
])('killing $name during an upload loses nothing and needs no manual retry', async (fault) => {
  const credentials = createCredentials();
  const device = await createDevice({ credentials });
  const requests = interceptRequests(device.services.apiTransport);
  requests.interceptNext('POST /entries/batch', (forward) => forward());
  requests.interceptNext('POST /entries/batch', async (forward) => {
    const [result] = await Promise.allSettled([forward(), sleep(FAULT_DELAY_MS).then(fault.kill)]);
    if (result.status === 'rejected') throw result.reason;
    return result.value;
  });

  device.dispatch(saveEntries(ENTRY_CHANGES));
  await device.flush();
  const statusDuringFault = selectSyncStatus(device.getState());
  await fault.restart();
  await waitUntil('the outbox drains', () => selectSyncStatus(device.getState()) === 'synced');

  const { getState } = await createDevice({ credentials, session: 'signIn' });
  const lostChanges = ENTRY_CHANGES.filter(({ date }) => selectEntry(getState(), date).note === '');
  expect(statusDuringFault).toBe('failed');
  expect(lostChanges).toEqual([]);
});
