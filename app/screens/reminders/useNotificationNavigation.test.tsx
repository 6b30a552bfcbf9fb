import { screen } from '@testing-library/react-native';

import { PROGESTIN_ONLY_PILL } from '@/dev/testing/buildPack';
import { createDeviceWithPack, getDisplayedId, setClock } from '@/dev/testing/reminderHelpers';
import { renderDevice } from '@/dev/testing/renderApp';
import {
  BEFORE_FIRST_DOSE,
  renderWithReminders,
  setAppClock,
} from '@/dev/testing/renderWithReminders';

async function createDeviceWithMissedPill() {
  const device = await createDeviceWithPack(BEFORE_FIRST_DOSE, { pillType: PROGESTIN_ONLY_PILL });
  await setClock(device, '2027-02-02T00:30Z');
  return device;
}

function pressNotification(device, kind) {
  return device.services.notifier.press(getDisplayedId(device, kind));
}

test('a missed-pill alert opens the guidance from a cold start', async () => {
  const device = await (await createDeviceWithMissedPill()).restart('background');
  await pressNotification(device, 'missedPill');
  device.services.lifecycle.setState('active');

  await renderDevice(device);

  expect(screen.getByRole('heading', { name: 'Missed pill guidance' })).toBeOnTheScreen();
});

test('a launch press that only the OS reports opens the guidance', async () => {
  const device = await createDeviceWithMissedPill();
  jest
    .spyOn(device.services.notifier, 'getLaunchEvent')
    .mockResolvedValue({ type: 'pressed', kind: 'missedPill' });

  await renderDevice(device);

  expect(screen.getByRole('heading', { name: 'Missed pill guidance' })).toBeOnTheScreen();
});

test('a refill notification opens the Pill tab', async () => {
  const app = await renderWithReminders({ packsOnHand: 1, refillAlertDaysBefore: 5 }, '2027-02-24');

  await app.applyChange(() => pressNotification(app, 'refill'));

  expect(screen.getByRole('tab', { name: 'Pill', selected: true })).toBeOnTheScreen();
});

test('a reminder returns to Today from another screen', async () => {
  const app = await renderWithReminders();
  await app.openTab('Pill');
  await app.press('Check your reminders');
  await setAppClock(app, '2027-02-01T21:00Z');

  await app.applyChange(() => pressNotification(app, 'reminder'));

  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('a reminder leads to the Paywall’s pill card after a lapse', async () => {
  const device = await createDeviceWithPack(BEFORE_FIRST_DOSE);
  await device.services.billing.setStatus('expired');
  const app = await renderDevice(await device.restart());
  await setAppClock(app, '2027-02-01T21:00Z');

  await app.applyChange(() => pressNotification(app, 'reminder'));

  expect(screen.getByRole('button', { name: /^Mark taken/ })).toBeOnTheScreen();
});
