import { PROGESTIN_ONLY_PILL } from '@/dev/testing/buildPack';
import {
  createDeviceWithPack,
  getDisplayedId,
  getDose,
  listDeliveredTimes,
  listPendingTimes,
} from '@/dev/testing/reminderHelpers';
import { markDoseTaken } from '@/store/pill/doseThunks';

async function changeTimeZone(device, timeZone) {
  device.services.clock.setTimeZone(timeZone);
  await device.flush();
}

async function travelFromLondonToNewYork(packOptions) {
  const timeZone = 'Europe/London';
  const device = await createDeviceWithPack('2027-02-01T21:00Z', { timeZone, ...packOptions });
  device.dispatch(markDoseTaken(getDose(device, '2027-02-01').packId, 0));
  await changeTimeZone(device, 'America/New_York');
  return device;
}

test('a progestin-only pill steps an hour a day to the local time', async () => {
  const device = await travelFromLondonToNewYork({ pillType: PROGESTIN_ONLY_PILL });

  expect(listPendingTimes(device).slice(0, 6)).toEqual([
    '02-02 17:00',
    '02-03 18:00',
    '02-04 19:00',
    '02-05 20:00',
    '02-06 21:00',
    '02-07 21:00',
  ]);
});

test('a combination pill moves to the local time at once', async () => {
  const device = await travelFromLondonToNewYork({});

  expect(listPendingTimes(device)[0]).toBe('02-02 21:00');
});

describe('home mode, from Phoenix to Chicago', () => {
  let device, schedule;

  beforeEach(async () => {
    device = await createDeviceWithPack('2027-07-10T18:00Z', {
      timeZone: 'America/Phoenix',
      startDate: '2027-07-10',
      travelMode: 'home',
    });
    schedule = jest.spyOn(device.services.notifier, 'schedule');
    await changeTimeZone(device, 'America/Chicago');
  });

  test('fires at the home time', () => {
    expect(listPendingTimes(device)[0]).toBe('07-10 23:00');
  });

  test('sets the unchanged instants again, because iOS stores wall-clock times', () => {
    expect(schedule).toHaveBeenCalledTimes(device.services.notifier.getPending().length);
  });
});

describe('a zone change that puts today’s time in the past', () => {
  let device;

  beforeEach(async () => {
    device = await createDeviceWithPack('2027-02-01T17:00Z', { reminderTimes: ['21:00', '22:00'] });
  });

  test('cancels today’s remaining reminders', async () => {
    await changeTimeZone(device, 'Asia/Dhaka');

    expect(listPendingTimes(device)[0]).toBe('02-02 21:00');
  });

  test('sends no notification while the app is open', async () => {
    await changeTimeZone(device, 'Asia/Dhaka');

    expect(listDeliveredTimes(device, 'takeNow')).toEqual([]);
  });

  test('asks her to take it now if she leaves the app without marking it', async () => {
    await changeTimeZone(device, 'Asia/Dhaka');

    device.services.lifecycle.setState('background');
    await device.flush();

    expect(listDeliveredTimes(device, 'takeNow')).toHaveLength(1);
  });

  describe('with the app closed', () => {
    beforeEach(async () => {
      device.stop();
      device.services.clock.setTimeZone('Asia/Dhaka');
      device = await device.restart('background');
      await device.services.backgroundTask.run();
    });

    test('asks her once to take it now', async () => {
      await device.services.backgroundTask.run();

      expect(listDeliveredTimes(device, 'takeNow')).toEqual(['02-01 23:00']);
    });

    test('lets her mark it from the notification', async () => {
      await device.services.notifier.pressAction(getDisplayedId(device, 'takeNow'), 'taken');

      expect(getDose(device, '2027-02-01').takenAt).toBe(Date.parse('2027-02-01T17:00Z'));
    });
  });
});
