import { FAKE_CASE_DEVICE } from '@/dev/fakes/createFakeSmartCase';
import { PROGESTIN_ONLY_PILL } from '@/dev/testing/buildPack';
import { createDeviceWithPack, getDisplayedId, setClock } from '@/dev/testing/reminderHelpers';
import { pairCase } from '@/store/smartCase/thunks';

import { setDeviceRemindersEnabled } from './thunks';

let device;

async function pressTaken(now) {
  await setClock(device, now);
  await device.services.notifier.pressAction(getDisplayedId(device), 'taken');
}

async function openCase(now) {
  await setClock(device, now);
  device.services.smartCase.open();
  await device.flush();
}

function listDisplayedTitles() {
  return device.services.notifier.getDisplayed().map(({ title }) => title);
}

beforeEach(async () => {
  device = await createDeviceWithPack('2027-02-01T07:00Z', {
    pillType: PROGESTIN_ONLY_PILL,
    reminderTimes: ['08:00'],
  });
  await device.dispatch(pairCase(FAKE_CASE_DEVICE));
  device.services.lifecycle.setState('background');
  await device.flush();
});

test('Taken after the threshold leaves an alert that opens the guidance', async () => {
  await pressTaken('2027-02-01T12:00Z');

  expect(device.services.notifier.getDisplayed()).toMatchObject([
    { kind: 'missedPill', title: 'That pill was taken late' },
  ]);
});

test('Taken at the threshold leaves no alert', async () => {
  await pressTaken('2027-02-01T11:00Z');

  expect(listDisplayedTitles()).toEqual([]);
});

test('a case opening after the threshold leaves an alert', async () => {
  await openCase('2027-02-01T11:30Z');

  expect(listDisplayedTitles()).toEqual(['That pill was taken late']);
});

test('a device with reminders turned off shows no alert', async () => {
  await device.dispatch(setDeviceRemindersEnabled(false));

  await openCase('2027-02-01T11:30Z');

  expect(listDisplayedTitles()).toEqual([]);
});
