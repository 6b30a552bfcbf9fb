import { screen } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/renderApp';
import { renderWithReminders } from '@/dev/testing/renderWithReminders';

test('denied notifications link to the system settings', async () => {
  const app = await renderWithReminders();
  await app.applyChange(() => app.services.notifier.setPermission('denied'));

  await app.press(/Notifications are off/);

  expect(app.services.notifier.getOpenedSettingsPages()).toEqual(['notifications']);
});

test('the banner disappears once notifications are allowed', async () => {
  const app = await renderWithReminders();
  await app.applyChange(() => app.services.notifier.setPermission('denied'));

  await app.applyChange(() => app.services.notifier.setPermission('granted'));

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('denied exact alarms link to their settings page', async () => {
  const app = await renderWithReminders();
  const { notifier } = app.services;
  await app.applyChange(() => notifier.setDeliverySettings({ areExactAlarmsAllowed: false }));

  await app.press(/Reminders may arrive late/);

  expect(notifier.getOpenedSettingsPages()).toEqual(['exactAlarms']);
});

test('a user on no pill is not warned', async () => {
  await renderApp({ configureServices: ({ notifier }) => notifier.setPermission('denied') });

  expect(screen.queryByText('Notifications are off')).toBeNull();
});
