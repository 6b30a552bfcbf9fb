import {
  createDeviceWithPack,
  listDeliveredTimes,
  listPendingTimes,
  setClock,
} from '@/dev/testing/reminderHelpers';
import { changeRefillSettings } from '@/store/pill/packThunks';

const LAST_PACK = { packsOnHand: 1, refillAlertDaysBefore: 5 };

test('is scheduled for 09:00, five days before the last tablet', async () => {
  const device = await createDeviceWithPack('2027-02-01T07:00Z', LAST_PACK);

  expect(listPendingTimes(device, 'refill')).toEqual(['02-23 09:00']);
});

test('is not scheduled when the alert is off', async () => {
  const device = await createDeviceWithPack('2027-02-01T07:00Z', { packsOnHand: 1 });

  expect(listPendingTimes(device, 'refill')).toEqual([]);
});

test('is displayed at once when its time has passed', async () => {
  const device = await createDeviceWithPack('2027-02-25T15:00Z', LAST_PACK);

  expect(listDeliveredTimes(device, 'refill')).toEqual(['02-25 15:00']);
});

test('is not repeated after a restart', async () => {
  const device = await createDeviceWithPack('2027-02-22T07:00Z', LAST_PACK);
  await setClock(device, '2027-02-24T07:00Z');

  const restarted = await device.restart();

  expect(listDeliveredTimes(restarted, 'refill')).toEqual(['02-23 09:00']);
});

test('is not repeated for the same pack when the alert moves later', async () => {
  const device = await createDeviceWithPack('2027-02-24T07:00Z', LAST_PACK);

  device.dispatch(changeRefillSettings({ refillAlertDaysBefore: 2 }));
  await device.flush();

  expect(listPendingTimes(device, 'refill')).toEqual([]);
});

test('is not repeated by the retries of another notification', async () => {
  const device = await createDeviceWithPack('2027-02-24T07:00Z', { packsOnHand: 1 });
  jest.spyOn(device.services.notifier, 'schedule').mockRejectedValue(new Error('Refused'));
  await device.services.notifier.cancelAll();
  device.dispatch(changeRefillSettings({ refillAlertDaysBefore: 5 }));
  await device.flush();

  await setClock(device, '2027-02-24T07:01Z');

  expect(listDeliveredTimes(device, 'refill')).toEqual(['02-24 07:00']);
});

test('is retried when the OS refused to display it', async () => {
  const device = await createDeviceWithPack('2027-02-24T07:00Z', { packsOnHand: 1 });
  jest.spyOn(device.services.notifier, 'display').mockRejectedValueOnce(new Error('Refused'));
  device.dispatch(changeRefillSettings({ refillAlertDaysBefore: 5 }));
  await device.flush();

  await setClock(device, '2027-02-24T07:01Z');

  expect(listDeliveredTimes(device, 'refill')).toEqual(['02-24 07:01']);
});

test('moves to the new final pack after a refill', async () => {
  const device = await createDeviceWithPack('2027-02-24T07:00Z', LAST_PACK);

  device.dispatch(changeRefillSettings({ packsOnHand: 2 }));
  await device.flush();

  expect(listPendingTimes(device, 'refill')).toEqual(['03-23 09:00']);
});

test('is displayed when the permission returns, if it was denied at its time', async () => {
  const device = await createDeviceWithPack('2027-02-22T07:00Z', LAST_PACK);
  device.services.notifier.setPermission('denied');
  await device.flush();
  await setClock(device, '2027-02-24T07:00Z');

  device.services.notifier.setPermission('granted');
  await device.flush();

  expect(listDeliveredTimes(device, 'refill')).toEqual(['02-24 07:00']);
});
