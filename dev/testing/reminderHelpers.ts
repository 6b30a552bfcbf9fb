import type { CalendarDate } from '@/lib/dates/calendarDate';
import { getLocalDate, getLocalTime } from '@/lib/dates/timeZone';
import { findDoseOnDate } from '@/lib/pill/scheduledDoses';
import type { ScheduledDose } from '@/lib/pill/types';
import type { LocalNotification, NotificationKind } from '@/lib/reminders/types';
import { selectPillData } from '@/store/pill/selectors';

import { createTestDevice, type TestDevice } from './createTestDevice';
import { setUpTestPack, type TestPackOptions } from './setUpTestPack';

export async function createDeviceWithPack(
  now: string,
  { timeZone, ...packOptions }: TestPackOptions & { timeZone?: string } = {},
): Promise<TestDevice> {
  const device = await createTestDevice({ now, timeZone });
  await setUpTestPack(device, packOptions);
  return device;
}

/** Also waits for the handlers of the notifications that the change delivers. */
export async function setClock(device: TestDevice, now: string): Promise<void> {
  device.services.clock.setNow(Date.parse(now));
  await device.flush();
}

export function getDose(device: TestDevice, date: CalendarDate): ScheduledDose {
  const dose = findDoseOnDate(selectPillData(device.getState()), date);
  if (dose === null) throw new RangeError(`date must be in a pack, got ${date}`);
  return dose;
}

function formatTimes(
  device: TestDevice,
  notifications: LocalNotification[],
  kind: NotificationKind,
): string[] {
  const timeZone = device.services.clock.getTimeZone();
  return notifications
    .filter((notification) => notification.kind === kind)
    .map(
      ({ fireAt }) =>
        `${getLocalDate(fireAt, timeZone).slice(5)} ${getLocalTime(fireAt, timeZone)}`,
    );
}

/** Returns `MM-DD HH:mm` in the device's zone. */
export function listPendingTimes(
  device: TestDevice,
  kind: NotificationKind = 'reminder',
): string[] {
  return formatTimes(device, device.services.notifier.getPending(), kind);
}

/** Returns `MM-DD HH:mm` in the device's zone. */
export function listDeliveredTimes(
  device: TestDevice,
  kind: NotificationKind = 'reminder',
): string[] {
  return formatTimes(device, device.services.notifier.getDelivered(), kind);
}

export function getDisplayedId(device: TestDevice, kind: NotificationKind = 'reminder'): string {
  const notification = device.services.notifier
    .getDisplayed()
    .findLast((displayed) => displayed.kind === kind);
  if (notification === undefined) throw new Error(`No displayed notification has kind "${kind}"`);
  return notification.id;
}
