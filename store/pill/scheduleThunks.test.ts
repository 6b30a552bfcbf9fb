import { createTestDevice } from '@/dev/testing/createTestDevice';
import { createDeviceWithPack, getDose, setClock } from '@/dev/testing/reminderHelpers';
import { syncNow } from '@/store/sync/thunks';

import { markDoseTaken } from './doseThunks';
import { changeReminderTimes } from './scheduleThunks';

describe('an edit that an offline tablet lacked when it saved the next pack', () => {
  let phone, tablet;

  async function syncDevices() {
    for (const device of [tablet, phone, tablet]) {
      await device.dispatch(syncNow());
      await device.flush();
    }
  }

  beforeEach(async () => {
    phone = await createDeviceWithPack('2027-02-27T07:00Z');
    tablet = await createTestDevice({ server: phone.server, clock: phone.services.clock });
    tablet.services.network.setOnline(false);
    phone.dispatch(changeReminderTimes(['08:00']));
    await setClock(phone, '2027-03-01T08:00Z');
    tablet.dispatch(markDoseTaken(getDose(tablet, '2027-03-01').packId, 0));
    tablet.services.network.setOnline(true);
    await syncDevices();
  });

  test('applies to that pack on both devices after a sync', () => {
    const dueTimes = [phone, tablet].map((device) => getDose(device, '2027-03-02').dueAt);

    expect(dueTimes).toEqual([Date.parse('2027-03-02T08:00Z'), Date.parse('2027-03-02T08:00Z')]);
  });

  test('does not undo a later edit', async () => {
    await setClock(phone, '2027-03-10T07:00Z');
    phone.dispatch(changeReminderTimes(['09:00']));

    await syncDevices();

    expect(getDose(tablet, '2027-03-11').dueAt).toBe(Date.parse('2027-03-11T09:00Z'));
  });
});
