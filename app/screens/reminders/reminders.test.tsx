import { fireEvent, screen } from '@testing-library/react-native';

import { PROGESTIN_ONLY_PILL } from '@/dev/testing/buildPack';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import {
  createDeviceWithPack,
  getDisplayedId,
  listDeliveredTimes,
  listPendingTimes,
  setClock,
} from '@/dev/testing/reminderHelpers';
import { renderApp, renderDevice } from '@/dev/testing/renderApp';

const NOW = '2027-02-01T07:00Z';

async function renderWithPack(packOptions = {}, now = NOW) {
  return renderDevice(await createDeviceWithPack(now, packOptions));
}

function moveClock(app, now) {
  return app.applyChange(() => setClock(app, now));
}

test('acceptance check 4: marking the pill before the second reminder cancels the later ones', async () => {
  const app = await renderWithPack({ reminderTimes: ['08:00', '09:00', '10:00'] });
  await moveClock(app, '2027-02-01T08:10Z');

  await app.press(/^Mark taken/);
  await moveClock(app, '2027-02-01T23:00Z');

  expect(listDeliveredTimes(app)).toEqual(['02-01 08:00']);
});

test('acceptance check 7: in local mode the next reminder fires at 08:00 in the new zone', async () => {
  const app = await renderWithPack({ reminderTimes: ['08:00'] }, '2027-02-01T08:00Z');
  await app.press(/^Mark taken/);

  await app.applyChange(() => app.services.clock.setTimeZone('Asia/Dhaka'));
  await moveClock(app, '2027-02-02T08:00+06:00');

  expect(app.services.notifier.getDelivered()).toMatchObject([
    { kind: 'reminder', fireAt: Date.parse('2027-02-02T08:00+06:00') },
  ]);
});

test('acceptance check 12: the refill notification fires 5 days before the last pill', async () => {
  const app = await renderWithPack({ packsOnHand: 1, refillAlertDaysBefore: 5 });
  await moveClock(app, '2027-02-22T23:59Z');
  expect(listDeliveredTimes(app, 'refill')).toEqual([]);

  await moveClock(app, '2027-02-23T09:00Z');

  expect(listDeliveredTimes(app, 'refill')).toEqual(['02-23 09:00']);
});

test('discreet notifications rewrite what is already scheduled', async () => {
  const app = await renderWithPack();
  await app.openTab('Settings');
  await app.press(/^Privacy/);

  await app.press(/^Discreet notifications/, 'switch');

  const texts = app.services.notifier.getPending().map(({ title, text }) => `${title} ${text}`);
  expect(texts).toContainEqual(expect.stringContaining('Your daily reminder'));
  expect(texts.join(' ')).not.toMatch(/pill/i);
});

describe('Today’s banners', () => {
  test('denied notifications link to the system settings', async () => {
    const app = await renderWithPack();
    await app.applyChange(() => app.services.notifier.setPermission('denied'));

    await app.press(/Notifications are off/);

    expect(app.services.notifier.getOpenedSettingsPages()).toEqual(['notifications']);
  });

  test('the banner disappears once notifications are allowed', async () => {
    const app = await renderWithPack();
    await app.applyChange(() => app.services.notifier.setPermission('denied'));

    await app.applyChange(() => app.services.notifier.setPermission('granted'));

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('denied exact alarms link to their settings page', async () => {
    const app = await renderWithPack();
    const { notifier } = app.services;
    await app.applyChange(() => notifier.setDeliverySettings({ areExactAlarmsAllowed: false }));

    await app.press(/Reminders may arrive late/);

    expect(notifier.getOpenedSettingsPages()).toEqual(['exactAlarms']);
  });

  test('a user on no pill is not warned', async () => {
    await renderApp({ configureServices: ({ notifier }) => notifier.setPermission('denied') });

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('a second device', () => {
  const QUESTION = 'Get pill reminders on this device?';
  let app;

  beforeEach(async () => {
    const { server } = await createDeviceWithPack(NOW);
    app = await renderApp({
      server,
      now: NOW,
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
  const app = await renderWithPack();
  await app.openTab('Pill');

  await app.press(/Remind me on this device/, 'switch');

  expect(app.services.notifier.getPending()).toEqual([]);
});

describe('pressing a notification', () => {
  async function createDeviceWithMissedPill() {
    const device = await createDeviceWithPack(NOW, { pillType: PROGESTIN_ONLY_PILL });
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
    const app = await renderWithPack({ packsOnHand: 1, refillAlertDaysBefore: 5 }, '2027-02-24');

    await app.applyChange(() => pressNotification(app, 'refill'));

    expect(screen.getByRole('tab', { name: 'Pill', selected: true })).toBeOnTheScreen();
  });

  test('a reminder returns to Today from another screen', async () => {
    const app = await renderWithPack();
    await app.openTab('Pill');
    await app.press('Check your reminders');
    await moveClock(app, '2027-02-01T21:00Z');

    await app.applyChange(() => pressNotification(app, 'reminder'));

    expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  });

  test('a reminder leads to the Paywall’s pill card after a lapse', async () => {
    const device = await createDeviceWithPack(NOW);
    await device.services.billing.setStatus('expired');
    const app = await renderDevice(await device.restart());
    await moveClock(app, '2027-02-01T21:00Z');

    await app.applyChange(() => pressNotification(app, 'reminder'));

    expect(screen.getByRole('button', { name: /^Mark taken/ })).toBeOnTheScreen();
  });
});

describe('set-up', () => {
  async function openRemindersStep(promptAnswer) {
    const device = await createTestDevice({
      configureServices({ notifier }) {
        notifier.setPermission('undetermined');
        notifier.setPromptAnswer(promptAnswer);
      },
    });
    const app = await renderDevice(device);
    fireEvent.changeText(screen.getByLabelText('Search pills'), 'Sprintec');
    await app.press(/^Sprintec/);
    await app.press('Continue');
    return app;
  }

  test('gives the reason before it requests the permission', async () => {
    const app = await openRemindersStep('granted');
    expect(screen.getByText(/uses notifications to remind you/)).toBeOnTheScreen();
    expect(await app.services.notifier.permission()).toBe('undetermined');

    await app.press('Allow notifications');

    expect(screen.getByText('Notifications are allowed.')).toBeOnTheScreen();
  });

  test('offers the system settings after a refusal', async () => {
    const app = await openRemindersStep('denied');
    await app.press('Allow notifications');

    await app.press('Open phone settings');

    expect(app.services.notifier.getOpenedSettingsPages()).toEqual(['notifications']);
  });

  test('requests the permission on saving, if she has not answered', async () => {
    const app = await openRemindersStep('granted');

    await app.press('Continue');
    await app.press('Save pack');

    expect(listPendingTimes(app).length).toBeGreaterThan(0);
  });
});
