import { createTestDevice, TEST_CREDENTIALS } from '@/dev/testing/createTestDevice';
import {
  createDeviceWithPack,
  getDose,
  listDeliveredTimes,
  listPendingTimes,
  setClock,
} from '@/dev/testing/reminderHelpers';
import { MINUTE_MS } from '@/lib/dates/durations';
import { selectHasAccess } from '@/store/entitlement/selectors';
import { markDoseTaken, unmarkDose } from '@/store/pill/doseThunks';
import { stopTakingPill } from '@/store/pill/packThunks';
import { saveEntry } from '@/store/records/thunks';
import { selectIsSignedIn } from '@/store/session/selectors';
import { deleteAccount, signOut } from '@/store/session/thunks';
import { syncNow } from '@/store/sync/thunks';

import { reconciliationRequested } from './remindersSlice';
import { selectPendingNotifications, selectReminderStatus } from './selectors';
import { sendTestReminder, setDeviceRemindersEnabled } from './thunks';

const THREE_TIMES = { reminderTimes: ['08:00', '09:00', '10:00'] };

async function dispatchAndFlush(device, action) {
  await device.dispatch(action);
  await device.flush();
}

function markFirstDose(device) {
  return dispatchAndFlush(device, markDoseTaken(getDose(device, '2027-02-01').packId, 0));
}

describe('marking a dose', () => {
  let device;

  beforeEach(async () => {
    device = await createDeviceWithPack('2027-02-01T07:00Z', THREE_TIMES);
    await setClock(device, '2027-02-01T08:10Z');
    await markFirstDose(device);
  });

  test('cancels its later reminders and keeps tomorrow’s', () => {
    expect(listPendingTimes(device).slice(0, 3)).toEqual([
      '02-02 08:00',
      '02-02 09:00',
      '02-02 10:00',
    ]);
  });

  test('dismisses its displayed reminder', () => {
    expect(listDeliveredTimes(device)).toEqual(['02-01 08:00']);
    expect(device.services.notifier.getDisplayed()).toEqual([]);
  });

  test('cancels its missed-pill alert', () => {
    expect(listPendingTimes(device, 'missedPill')).toEqual(['02-03 08:01', '02-04 08:01']);
  });

  test('an undo restores the later reminders', async () => {
    await setClock(device, '2027-02-01T08:15Z');

    await dispatchAndFlush(device, unmarkDose(getDose(device, '2027-02-01').packId, 0));

    expect(listPendingTimes(device).slice(0, 2)).toEqual(['02-01 09:00', '02-01 10:00']);
  });
});

describe('the OS’s list', () => {
  test('an emptied list is refilled at launch with future times only', async () => {
    const reminderTimes = ['12:00', '13:00', '14:00'];
    const device = await createDeviceWithPack('2027-02-01T07:00Z', { reminderTimes });
    await device.services.notifier.cancelAll();
    device.stop();
    device.services.clock.setNow(Date.parse('2027-02-01T13:30Z'));

    const restarted = await device.restart();

    expect(listPendingTimes(restarted).slice(0, 2)).toEqual(['02-01 14:00', '02-02 12:00']);
  });

  test('a second run changes nothing', async () => {
    const device = await createDeviceWithPack('2027-02-01T07:00Z', THREE_TIMES);
    const schedule = jest.spyOn(device.services.notifier, 'schedule');
    const cancel = jest.spyOn(device.services.notifier, 'cancel');

    await dispatchAndFlush(device, reconciliationRequested());

    expect([schedule.mock.calls, cancel.mock.calls]).toEqual([[], []]);
  });

  test('a new process sets every alarm again, because a force stop drops them unlisted', async () => {
    const device = await createDeviceWithPack('2027-02-01T07:00Z');
    const schedule = jest.spyOn(device.services.notifier, 'schedule');

    await device.restart();

    expect(schedule).toHaveBeenCalledTimes(device.services.notifier.getPending().length);
  });

  test('a pending test reminder is kept', async () => {
    const device = await createDeviceWithPack('2027-02-01T07:00Z');
    await device.dispatch(sendTestReminder());

    await dispatchAndFlush(device, reconciliationRequested());

    expect(listPendingTimes(device, 'test')).toHaveLength(1);
  });
});

describe('an inexact alarm that is due but not delivered', () => {
  let device;

  beforeEach(async () => {
    device = await createDeviceWithPack('2027-02-01T07:00Z');
    device.services.notifier.setDeliveryDelay(30 * MINUTE_MS);
    await setClock(device, '2027-02-01T21:10Z');
  });

  test('survives a reconciliation', async () => {
    await device.services.backgroundTask.run();
    await setClock(device, '2027-02-01T21:30Z');

    expect(listDeliveredTimes(device)).toEqual(['02-01 21:00']);
  });

  test('is cancelled when the dose is marked', async () => {
    await markFirstDose(device);
    await setClock(device, '2027-02-01T21:30Z');

    expect(listDeliveredTimes(device)).toEqual([]);
  });
});

describe('triggers', () => {
  test('a journal entry and its sync cause no reconciliation', async () => {
    const device = await createDeviceWithPack('2027-02-01T07:00Z');
    const listPending = jest.spyOn(device.services.notifier, 'listPending');

    await dispatchAndFlush(device, saveEntry('2027-02-01', { moods: ['happy'] }));
    await dispatchAndFlush(device, syncNow());

    expect(listPending).not.toHaveBeenCalled();
  });

  test('the background task extends the schedule without the app being opened', async () => {
    const device = await createDeviceWithPack('2027-02-01T07:00Z');
    const headlessDevice = await device.restart('background');
    jest.spyOn(device.services.clock, 'getNow').mockReturnValue(Date.parse('2027-02-05T07:00Z'));

    await headlessDevice.services.backgroundTask.run();

    expect(listPendingTimes(headlessDevice).at(-1)).toBe('02-18 21:00');
  });

  test('the background task cancels the reminders of a dose marked on another device', async () => {
    const phone = await createDeviceWithPack('2027-02-01T07:00Z');
    await markFirstDose(await createTestDevice({ server: phone.server, now: '2027-02-01T07:00Z' }));

    await phone.services.backgroundTask.run();

    expect(listPendingTimes(phone)[0]).toBe('02-02 21:00');
  });

  test('granting the permission schedules everything', async () => {
    const device = await createDeviceWithPack('2027-02-01T07:00Z');
    const expectedPending = device.services.notifier.getPending();
    device.services.notifier.setPermission('denied');
    await device.services.notifier.cancelAll();
    await device.flush();

    device.services.notifier.setPermission('granted');
    await device.flush();

    expect(device.services.notifier.getPending()).toEqual(expectedPending);
  });

  test('granting exact alarms sets every alarm again', async () => {
    const device = await createDeviceWithPack('2027-02-01T07:00Z');
    const { notifier } = device.services;
    notifier.setDeliverySettings({ areExactAlarmsAllowed: false });
    await device.flush();
    const schedule = jest.spyOn(notifier, 'schedule');

    notifier.setDeliverySettings({ areExactAlarmsAllowed: true });
    await device.flush();

    expect(schedule).toHaveBeenCalledTimes(notifier.getPending().length);
  });
});

describe('reminders end', () => {
  test.each([
    ['on sign-out', signOut()],
    ['on account deletion', deleteAccount()],
    ['when she stops the pill', stopTakingPill()],
    ['when this device’s switch is turned off', setDeviceRemindersEnabled(false)],
  ])('%s', async (_, action) => {
    const device = await createDeviceWithPack('2027-02-01T07:00Z', { refillAlertDaysBefore: 5 });

    await dispatchAndFlush(device, action);

    expect(device.services.notifier.getPending()).toEqual([]);
  });
});

describe('reminders continue', () => {
  test('after a 401', async () => {
    const device = await createDeviceWithPack('2027-02-01T07:00Z');
    device.server.revokeTokens(TEST_CREDENTIALS.email);
    await dispatchAndFlush(device, syncNow());

    await setClock(device, '2027-02-20T07:00Z');

    expect(selectIsSignedIn(device.getState())).toBe(false);
    expect(listPendingTimes(device)[0]).toBe('02-20 21:00');
  });

  test('after the subscription lapses', async () => {
    const device = await createDeviceWithPack('2027-02-01T07:00Z');
    await device.services.billing.setStatus('expired');
    const restarted = await device.restart();

    await setClock(restarted, '2027-02-20T07:00Z');

    expect(selectHasAccess(restarted.getState())).toBe(false);
    expect(listPendingTimes(restarted)[0]).toBe('02-20 21:00');
  });

  test('when storage cannot be read', async () => {
    const device = await createDeviceWithPack('2027-02-01T07:00Z');
    const expectedPending = device.services.notifier.getPending();
    device.services.secureStorage.setLocked(true);
    const headlessDevice = await device.restart('background');

    await headlessDevice.services.backgroundTask.run();

    expect(device.services.notifier.getPending()).toEqual(expectedPending);
  });
});

describe('a refused schedule call', () => {
  let device;

  beforeEach(async () => {
    device = await createDeviceWithPack('2027-02-01T07:00Z');
    await device.services.notifier.cancelAll();
    jest.spyOn(device.services.notifier, 'schedule').mockRejectedValueOnce(new Error('Refused'));
    await dispatchAndFlush(device, reconciliationRequested());
  });

  test('does not stop the other calls', () => {
    expect(listPendingTimes(device)).toHaveLength(13);
  });

  test('is reported', () => {
    expect(selectReminderStatus(device.getState())).toBe('failed');
  });

  test('is absent from the notifications shown as pending', () => {
    expect(selectPendingNotifications(device.getState())).toEqual(
      device.services.notifier.getPending(),
    );
  });

  test('is retried a minute later', async () => {
    await setClock(device, '2027-02-01T07:01Z');

    expect(listPendingTimes(device)).toHaveLength(14);
    expect(selectReminderStatus(device.getState())).toBe('on');
  });
});
