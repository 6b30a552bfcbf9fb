import { buildEntryChanges } from '@/dev/testing/buildEntryChanges';
import { buildPackFields, TEST_PACK_ID } from '@/dev/testing/buildPack';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { interceptRequests } from '@/dev/testing/interceptRequests';
import { selectEntry } from '@/store/records/selectors';
import { deleteEntry, saveEntries, saveEntry, savePack } from '@/store/records/thunks';

import {
  selectPendingChangeCount,
  selectQueuedItems,
  selectRefusedItems,
  selectSyncStatus,
  selectUploadProgress,
} from './selectors';
import { retrySync, syncNow } from './thunks';

const DATE = '2027-02-10';
const PUT_ENTRY = 'PUT /entries/{id}';

let device;
let requests;

beforeEach(async () => {
  device = await createTestDevice();
  requests = interceptRequests(device.services.apiTransport);
});

function listUploadRoutes() {
  return requests.routes.filter((route) => !route.startsWith('GET'));
}

async function saveNote(note, date = DATE) {
  device.dispatch(saveEntry(date, { note }));
  await device.dispatch(syncNow());
}

async function readServerEntry(date = DATE) {
  const otherDevice = await createTestDevice({ server: device.server });
  return selectEntry(otherDevice.getState(), date);
}

test('the keystrokes of a note coalesce into one request', async () => {
  for (const note of ['H', 'Hi', 'Hi!']) device.dispatch(saveEntry(DATE, { note }));
  await device.flush();
  expect(listUploadRoutes()).toEqual([PUT_ENTRY]);
  expect((await readServerEntry()).note).toBe('Hi!');
});

test('items upload in order and do not coalesce across a delete', async () => {
  device.dispatch(saveEntry(DATE, { note: 'First' }));
  device.dispatch(savePack(TEST_PACK_ID, buildPackFields({ startDate: DATE })));
  device.dispatch(deleteEntry(DATE));
  device.dispatch(saveEntry(DATE, { flow: 'light' }));
  await device.flush();
  expect(listUploadRoutes()).toEqual([
    PUT_ENTRY,
    'PUT /packs/{id}',
    'DELETE /entries/{id}',
    PUT_ENTRY,
  ]);
});

test('an edit of a record in flight is uploaded afterwards', async () => {
  const response = requests.holdNextResponse(PUT_ENTRY);
  const sync = saveNote('First');
  await response.handled;
  device.dispatch(saveEntry(DATE, { note: 'Second' }));
  response.release();
  await sync;
  expect((await readServerEntry()).note).toBe('Second');
});

test.each([408, 429, 500, 503])(
  'status %i keeps the item and counts the attempt',
  async (status) => {
    requests.failNext(PUT_ENTRY, status);
    await saveNote('Kept');
    expect(selectQueuedItems(device.getState())).toMatchObject([{ attempts: 1 }]);
  },
);

test('an item that causes a 500 does not prevent the pull', async () => {
  requests.failNext(PUT_ENTRY, 500);
  await saveNote('Kept');
  expect(requests.routes).toContain('GET /changes');
});

test('an offline edit uploads on reconnect', async () => {
  device.services.network.setOnline(false);
  await saveNote('Offline');
  device.services.network.setOnline(true);
  await device.flush();
  expect((await readServerEntry()).note).toBe('Offline');
});

test('a refused record stays on the device and is listed with the invalid field', async () => {
  await saveNote('NUL \0');
  expect(selectEntry(device.getState(), DATE).note).toBe('NUL \0');
  expect(selectRefusedItems(device.getState())).toMatchObject([
    { refusal: { status: 422, fieldNames: ['note'] } },
  ]);
});

test('a refused item is not sent again by itself', async () => {
  await saveNote('NUL \0');
  await saveNote('Later', '2027-02-09');
  expect(listUploadRoutes()).toEqual([PUT_ENTRY, PUT_ENTRY]);
});

test('a refusal in a batch affects only its own entry', async () => {
  device.dispatch(saveEntry('2027-02-09', { note: 'NUL \0' }));
  await saveNote('Valid');
  expect(selectRefusedItems(device.getState())).toMatchObject([
    { payload: { date: '2027-02-09' } },
  ]);
});

test('a retry uploads a refused record', async () => {
  requests.failNext(PUT_ENTRY, 403);
  await saveNote('Retried');
  await device.dispatch(retrySync());
  expect((await readServerEntry()).note).toBe('Retried');
});

test('correcting a refused record uploads its other fields too', async () => {
  device.dispatch(saveEntry(DATE, { moods: ['calm'] }));
  await saveNote('NUL \0');
  await saveNote('Corrected');
  expect(await readServerEntry()).toMatchObject({ moods: ['calm'], note: 'Corrected' });
});

test('deleting a refused record clears its refusal', async () => {
  await saveNote('NUL \0');
  device.dispatch(deleteEntry(DATE));
  await device.flush();
  expect(selectSyncStatus(device.getState())).toBe('synced');
});

test('a malformed batch response keeps every item', async () => {
  requests.interceptNext('POST /entries/batch', async () => new Response('{"results":[]}'));
  device.dispatch(saveEntries(buildEntryChanges(2)));
  await device.flush();
  expect(selectPendingChangeCount(device.getState())).toBe(2);
});

test('a large import uploads in batches and reports its progress', async () => {
  const uploadedCounts = new Set();
  device.store.subscribe(() =>
    uploadedCounts.add(selectUploadProgress(device.getState())?.uploadedCount),
  );
  device.dispatch(saveEntries(buildEntryChanges(1100), 'automatic'));
  await device.flush();
  expect(listUploadRoutes()).toEqual(Array(3).fill('POST /entries/batch'));
  expect([...uploadedCounts]).toEqual([0, 500, 1000, undefined]);
});
