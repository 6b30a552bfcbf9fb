import { createInMemoryServer } from '@/dev/inMemoryServer/createInMemoryServer';
import { buildEntryChanges } from '@/dev/testing/buildEntryChanges';
import { createTestDevice, TEST_CREDENTIALS } from '@/dev/testing/createTestDevice';
import { interceptRequests } from '@/dev/testing/interceptRequests';
import { MINUTE_MS } from '@/lib/dates/durations';
import { selectEntriesByMonth, selectEntry, selectProfile } from '@/store/records/selectors';
import { saveEntries, saveEntry } from '@/store/records/thunks';
import { selectHasCompletedFirstPull } from '@/store/session/selectors';
import { signIn } from '@/store/session/thunks';

import { selectPendingChangeCount } from './selectors';
import { syncNow } from './thunks';

const DATE = '2027-02-10';

let phone;
let tablet;

beforeEach(async () => {
  phone = await createTestDevice({
    server: createInMemoryServer({ pageSize: 2 }),
    session: 'register',
  });
  tablet = await createTestDevice({ server: phone.server });
});

async function saveOnPhone(thunk) {
  phone.dispatch(thunk);
  await phone.flush();
}

test.each([
  ['a foreground', ({ lifecycle }) => ['background', 'active'].forEach(lifecycle.setState)],
  ['a reconnect', ({ network }) => [false, true].forEach(network.setOnline)],
  ['a minute in the foreground', ({ clock }) => clock.advance(MINUTE_MS)],
])('%s pulls', async (_trigger, applyTrigger) => {
  await saveOnPhone(saveEntry(DATE, { note: 'Phone' }));
  applyTrigger(tablet.services);
  await tablet.flush();
  expect(selectEntry(tablet.getState(), DATE).note).toBe('Phone');
});

test.each(['active', 'background'])('a launch that is %s pulls', async (lifecycleState) => {
  await saveOnPhone(saveEntry(DATE, { note: 'Phone' }));
  tablet = await tablet.restart(lifecycleState);
  expect(selectEntry(tablet.getState(), DATE).note).toBe('Phone');
});

test('a minute in the background does not pull', async () => {
  tablet.services.lifecycle.setState('background');
  await tablet.flush();
  const requests = interceptRequests(tablet.services.apiTransport);
  tablet.services.clock.advance(MINUTE_MS);
  await tablet.flush();
  expect(requests.routes).toEqual([]);
});

test('a pull follows every page', async () => {
  await saveOnPhone(saveEntries(buildEntryChanges(7)));
  await tablet.dispatch(syncNow());
  expect(selectEntriesByMonth(tablet.getState())).toEqual(selectEntriesByMonth(phone.getState()));
});

test('pulled records do not enter the outbox', async () => {
  await saveOnPhone(saveEntry(DATE, { note: 'Phone' }));
  await tablet.dispatch(syncNow());
  expect(selectPendingChangeCount(tablet.getState())).toBe(0);
});

test('the echo of an edit leaves the records’ identity unchanged', async () => {
  phone.dispatch(saveEntry(DATE, { moods: ['calm'] }));
  const { records } = phone.getState();
  await phone.flush();
  expect(phone.getState().records).toBe(records);
});

test('a mood on one device and a note on the other both survive', async () => {
  tablet.dispatch(saveEntry(DATE, { note: 'Tablet' }));
  await saveOnPhone(saveEntry(DATE, { moods: ['calm'] }));
  await tablet.flush();
  expect(selectEntry(tablet.getState(), DATE)).toMatchObject({ moods: ['calm'], note: 'Tablet' });
});

test('a later import does not replace an edit from another device', async () => {
  await saveOnPhone(saveEntry(DATE, { note: 'Typed' }));
  tablet.services.clock.advance(MINUTE_MS);
  tablet.dispatch(saveEntry(DATE, { note: 'Imported' }, 'automatic'));
  await tablet.flush();
  expect(selectEntry(tablet.getState(), DATE).note).toBe('Typed');
});

test('the first pull is incomplete while a page is missing', async () => {
  await saveOnPhone(saveEntries(buildEntryChanges(7)));
  const device = await createTestDevice({ server: phone.server, session: 'signedOut' });
  const requests = interceptRequests(device.services.apiTransport);
  requests.interceptNext('GET /changes', (forward) => forward());
  requests.failNext('GET /changes', 503);
  await device.dispatch(signIn(TEST_CREDENTIALS));
  await device.flush();
  expect(selectHasCompletedFirstPull(device.getState())).toBe(false);
});

test.each(['Europe/Berlin', 'UTC'])('the first device’s zone %s is the home zone', async (zone) => {
  const { server } = await createTestDevice({ timeZone: zone });
  const secondDevice = await createTestDevice({ server, timeZone: 'Asia/Tokyo' });
  expect(selectProfile(secondDevice.getState()).homeTimeZone).toBe(zone);
});
