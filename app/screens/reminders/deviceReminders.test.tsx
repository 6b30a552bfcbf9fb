import { screen } from '@testing-library/react-native';

import { createDeviceWithPack, listPendingTimes } from '@/dev/testing/reminderHelpers';
import { renderApp, renderDevice } from '@/dev/testing/renderApp';
import { BEFORE_FIRST_DOSE, renderWithReminders } from '@/dev/testing/renderWithReminders';

describe('a second device', () => {
  const QUESTION = 'Get pill reminders on this device?';
  let app;

  beforeEach(async () => {
    const { server } = await createDeviceWithPack(BEFORE_FIRST_DOSE);
    app = await renderApp({
      server,
      now: BEFORE_FIRST_DOSE,
      configureServices: ({ notifier }) => notifier.setPermission('undetermined'),
    });
  });

  test('asks before it schedules anything', () => {
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(app.services.notifier.getPending()).toEqual([]);
  });

  test('requests the permission and schedules after "Remind me"', async () => {
    await app.press('Remind me');

    expect(listPendingTimes(app)[0]).toBe('02-01 21:00');
  });

  test('does not ask again after "Not here"', async () => {
    await app.press('Not here');
    screen.unmount();

    await renderDevice(await app.restart());

    expect(screen.queryByText(QUESTION)).toBeNull();
  });
});

test('the switch on the Pill tab turns this device’s reminders off', async () => {
  const app = await renderWithReminders();
  await app.openTab('Pill');

  await app.press(/Remind me on this device/, 'switch');

  expect(app.services.notifier.getPending()).toEqual([]);
});
