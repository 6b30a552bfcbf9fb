import { createTestDevice } from '@/dev/testing/createTestDevice';
import { DAY_MS } from '@/lib/dates/durations';
import { persistState } from '@/store/persistence/thunks';
import { selectEntry } from '@/store/records/selectors';
import { saveEntry, saveProfile } from '@/store/records/thunks';
import { syncNow } from '@/store/sync/thunks';

import { selectNoteDraft } from './loggingSlice';
import { selectEnabledConditions } from './selectors';
import { closeNoteDraft, editNoteDraft, setConditionEnabled } from './thunks';

const TODAY = '2027-02-10';

function getNote(device, date = TODAY) {
  return selectEntry(device.getState(), date).note;
}

describe('note draft', () => {
  test('is saved after a pause in typing', async () => {
    const device = await createTestDevice();
    device.dispatch(editNoteDraft(TODAY, 'Long walk'));
    expect(getNote(device)).toBe('');
    await device.flush();
    expect(getNote(device)).toBe('Long walk');
  });

  test('is saved at once when the app goes to the background', async () => {
    const device = await createTestDevice();
    device.dispatch(editNoteDraft(TODAY, 'Long walk'));
    device.services.lifecycle.setState('background');
    expect(getNote(device)).toBe('Long walk');
  });

  test('is saved at the next launch when the process ends first', async () => {
    const device = await createTestDevice();
    device.dispatch(editNoteDraft(TODAY, 'Long walk'));
    await device.dispatch(persistState());
    expect(getNote(await device.restart())).toBe('Long walk');
  });

  test('stays on its date when typing continues past midnight', async () => {
    const device = await createTestDevice();
    device.dispatch(editNoteDraft(TODAY, 'Still'));
    device.services.clock.advance(DAY_MS);
    device.dispatch(editNoteDraft('2027-02-11', 'Still awake'));
    device.dispatch(closeNoteDraft());
    expect([getNote(device), getNote(device, '2027-02-11')]).toEqual(['Still awake', '']);
  });

  test('is combined with a note that syncs during typing', async () => {
    const phone = await createTestDevice();
    const tablet = await createTestDevice({ server: phone.server });
    tablet.dispatch(saveEntry(TODAY, { note: 'From the tablet' }));
    await tablet.flush();
    phone.dispatch(editNoteDraft(TODAY, 'From the phone'));
    await phone.dispatch(syncNow());
    phone.dispatch(closeNoteDraft());
    expect(getNote(phone)).toBe('From the tablet\nFrom the phone');
  });

  test('survives a restart, unsaved, while it is too long', async () => {
    const device = await createTestDevice();
    device.dispatch(editNoteDraft(TODAY, 'a'.repeat(2001)));
    await device.flush();
    const restartedDevice = await device.restart();
    expect(selectNoteDraft(restartedDevice.getState()).text).toHaveLength(2001);
    expect(getNote(restartedDevice)).toBe('');
  });

  test('clears the note when its text is deleted', async () => {
    const device = await createTestDevice();
    device.dispatch(saveEntry(TODAY, { note: 'Long walk' }));
    device.dispatch(editNoteDraft(TODAY, ' '));
    device.dispatch(closeNoteDraft());
    expect(getNote(device)).toBe('');
  });
});

test('setConditionEnabled keeps unknown condition ids', async () => {
  const device = await createTestDevice();
  device.dispatch(saveProfile({ enabledConditions: ['endometriosis', 'pcos'] }));
  device.dispatch(setConditionEnabled('pcos', false));
  expect(selectEnabledConditions(device.getState())).toEqual(['endometriosis']);
});
