import { screen } from '@testing-library/react-native';

import { createDeviceWithPack } from '@/dev/testing/reminderHelpers';
import { renderDevice } from '@/dev/testing/renderApp';

let app, notifier;

beforeEach(async () => {
  app = await renderDevice(await createDeviceWithPack('2027-02-01T07:00Z'));
  notifier = app.services.notifier;
  await app.openTab('Settings');
  await app.press(/^Notifications/);
});

test('says that reminders are ready when every check passes', () => {
  expect(screen.getByText('Your reminders are ready')).toBeOnTheScreen();
});

test('lists the next reminders', () => {
  expect(screen.getByText('Today at 9:00 PM')).toBeOnTheScreen();
  expect(screen.getByText('Tomorrow at 9:00 PM')).toBeOnTheScreen();
});

test.each([
  ['Sound', { isSoundEnabled: false }, 'sound'],
  ['Alarms & reminders', { areExactAlarmsAllowed: false }, 'exactAlarms'],
  ['Battery optimization', { isBatteryOptimized: true }, 'battery'],
])('offers the fix for %s', async (title, settings, expectedPage) => {
  await app.applyChange(() => notifier.setDeliverySettings(settings));

  await app.press(`Fix: ${title}`);

  expect(notifier.getOpenedSettingsPages()).toEqual([expectedPage]);
});

test('offers the fix for denied notifications', async () => {
  await app.applyChange(() => notifier.setPermission('denied'));

  await app.press('Fix: Notifications');

  expect(notifier.getOpenedSettingsPages()).toEqual(['notifications']);
});

test('omits the settings that the OS lacks', async () => {
  await app.applyChange(() =>
    notifier.setDeliverySettings({ areExactAlarmsAllowed: null, isBatteryOptimized: null }),
  );

  expect(screen.queryByText(/Alarms & reminders|Battery optimization/)).toBeNull();
});

test('a test reminder arrives after 10 seconds', async () => {
  await app.press('Send a test reminder');

  await app.applyChange(() => app.services.clock.advance(10_000));

  expect(notifier.getDisplayed()).toMatchObject([{ title: 'Test reminder' }]);
});

test('the test button says what is missing while notifications are denied', async () => {
  await app.applyChange(() => notifier.setPermission('denied'));

  await app.press('Send a test reminder');

  expect(screen.getByText('Allow notifications first, then send the test.')).toBeOnTheScreen();
});
