import { TEST_PACK_ID } from '@/dev/testing/buildPack';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { EMPTY_ENTRY_FIELDS } from '@/lib/records/entryFields';
import { signOut } from '@/store/session/thunks';
import { selectPendingChangeCount } from '@/store/sync/selectors';

import { selectEntriesByMonth, selectEntry } from './selectors';
import { deleteEntry, saveEntries, saveEntry, savePack } from './thunks';

const DATE = '2027-02-10';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

test('saving unchanged fields writes nothing', () => {
  device.dispatch(saveEntry(DATE, EMPTY_ENTRY_FIELDS));
  expect(selectPendingChangeCount(device.getState())).toBe(0);
});

test('two changes of one date in one call are both applied', () => {
  const changeList = [{ note: 'Note' }, { flow: 'light' }];
  device.dispatch(saveEntries(changeList.map((changes) => ({ date: DATE, changes }))));
  expect(selectEntry(device.getState(), DATE)).toMatchObject({ note: 'Note', flow: 'light' });
});

test('a delete clears the entry even when the clock has moved back', () => {
  device.dispatch(saveEntry(DATE, { note: 'Note' }));
  device.services.clock.advance(-3_600_000);
  device.dispatch(deleteEntry(DATE));
  expect(selectEntry(device.getState(), DATE)).toMatchObject(EMPTY_ENTRY_FIELDS);
});

test('a new pack without every field is rejected with the missing names', () => {
  expect(() => device.dispatch(savePack(TEST_PACK_ID, { packsOnHand: 2 }))).toThrow('startDate');
});

test('a write after sign-out is ignored', async () => {
  await device.dispatch(signOut());
  device.dispatch(saveEntry(DATE, { note: 'Late autosave' }));
  expect(selectEntriesByMonth(device.getState())).toEqual({});
});
