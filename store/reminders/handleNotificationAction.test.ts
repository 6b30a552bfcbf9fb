import { createTestDevice } from '@/dev/testing/createTestDevice';
import {
  createDeviceWithPack,
  getDisplayedId,
  getDose,
  listDeliveredTimes,
  listPendingTimes,
  setClock,
} from '@/dev/testing/reminderHelpers';
import { markDoseTaken, unmarkDose } from '@/store/pill/doseThunks';
import { selectIsLocked } from '@/store/privacy/selectors';
import { appLockSet } from '@/store/privacy/privacySlice';

import { handleNotificationAction } from './handleNotificationAction';

let device;

function pressAction(action, kind = 'reminder') {
  return device.services.notifier.pressAction(getDisplayedId(device, kind), action);
}

function getFirstDoseReference() {
  return { packId: getDose(device, '2027-02-01').packId, dayIndex: 0 };
}

beforeEach(async () => {
  device = await createDeviceWithPack('2027-02-01T07:00Z', { reminderTimes: ['08:00', '09:00'] });
  device = await device.restart('background');
  await setClock(device, '2027-02-01T08:05Z');
});

describe('Taken with the app closed', () => {
  test('is stored by the time the handler resolves', async () => {
    await pressAction('taken');

    const restarted = await device.restart();

    expect(getDose(restarted, '2027-02-01').takenAt).toBe(Date.parse('2027-02-01T08:05Z'));
  });

  test('cancels the later reminder', async () => {
    await pressAction('taken');

    expect(listPendingTimes(device)[0]).toBe('02-02 08:00');
  });

  test('reaches the server', async () => {
    await pressAction('taken');

    const tablet = await createTestDevice({ server: device.server, now: '2027-02-01T08:06Z' });

    expect(getDose(tablet, '2027-02-01').takenAt).toBe(Date.parse('2027-02-01T08:05Z'));
  });

  test('keeps the first time when the event is repeated', async () => {
    await pressAction('taken');
    await setClock(device, '2027-02-01T08:30Z');

    await device.dispatch(handleNotificationAction('taken', getFirstDoseReference()));

    expect(getDose(device, '2027-02-01').takenAt).toBe(Date.parse('2027-02-01T08:05Z'));
  });

  test('marks the notification’s dose, not today’s', async () => {
    await setClock(device, '2027-02-02T00:30Z');

    await pressAction('taken');

    expect(getDose(device, '2027-02-01').takenAt).not.toBeNull();
    expect(getDose(device, '2027-02-02').takenAt).toBeNull();
  });

  test('marks a dose of a projected pack', async () => {
    await setClock(device, '2027-02-28T12:00Z');
    await setClock(device, '2027-03-01T08:00Z');

    await pressAction('taken');

    expect(getDose(device, '2027-03-01').takenAt).toBe(Date.parse('2027-03-01T08:00Z'));
  });

  test('works while the app lock is on', async () => {
    device.dispatch(appLockSet(true));
    await device.flush();
    device = await device.restart('background');

    await pressAction('taken');

    expect(selectIsLocked(device.getState())).toBe(true);
    expect(getDose(device, '2027-02-01').takenAt).not.toBeNull();
  });

  test('says so when storage cannot be read', async () => {
    device.services.secureStorage.setLocked(true);
    device = await device.restart('background');

    await pressAction('taken');

    expect(device.services.notifier.getDisplayed()).toMatchObject([{ title: 'That wasn’t saved' }]);
  });

  test('says so when the write fails', async () => {
    device.services.keyValueStorage.failWritesAfter(0);

    await pressAction('taken');

    expect(device.services.notifier.getDisplayed()).toMatchObject([{ title: 'That wasn’t saved' }]);
  });
});

describe('Snooze with the app closed', () => {
  beforeEach(() => pressAction('snooze'));

  test('fires 15 minutes later, also after a restart', async () => {
    device = await device.restart('background');

    await setClock(device, '2027-02-01T08:20Z');

    expect(listDeliveredTimes(device, 'snooze')).toEqual(['02-01 08:20']);
  });

  test('keeps the later reminder', () => {
    expect(listPendingTimes(device)[0]).toBe('02-01 09:00');
  });

  test('keeps its time when the event is repeated', async () => {
    await setClock(device, '2027-02-01T08:06Z');

    await device.dispatch(handleNotificationAction('snooze', getFirstDoseReference()));
    await device.flush();

    expect(listPendingTimes(device, 'snooze')).toEqual(['02-01 08:20']);
  });

  test('can be snoozed again', async () => {
    await setClock(device, '2027-02-01T08:21Z');

    await pressAction('snooze', 'snooze');

    expect(listPendingTimes(device, 'snooze')).toEqual(['02-01 08:36']);
  });

  test('is cleared by marking, and an undo does not restore it', async () => {
    const { packId, dayIndex } = getFirstDoseReference();
    device.dispatch(markDoseTaken(packId, dayIndex));
    await device.flush();

    device.dispatch(unmarkDose(packId, dayIndex));
    await device.flush();

    expect(listPendingTimes(device, 'snooze')).toEqual([]);
  });
});
