import { FAKE_CASE_DEVICE } from '@/dev/fakes/createFakeSmartCase';
import { PROGESTIN_ONLY_PILL } from '@/dev/testing/buildPack';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import {
  createDeviceWithPack,
  getDose,
  listPendingTimes,
  setClock,
} from '@/dev/testing/reminderHelpers';
import { getDoseStatus } from '@/lib/pill/doseStatus';
import { markDoseTaken } from '@/store/pill/doseThunks';
import { signOut } from '@/store/session/thunks';

import { selectCaseFailure, selectPairedCase, selectUnconfirmedCaseEvents } from './selectors';
import { caseSyncRequested } from './smartCaseSlice';
import { pairCase, unpairCase } from './thunks';

let device, smartCase;

async function createPairedDevice(packOptions = {}) {
  device = await createDeviceWithPack('2027-02-01T07:00Z', packOptions);
  smartCase = device.services.smartCase;
  await device.dispatch(pairCase(FAKE_CASE_DEVICE));
  await device.flush();
}

async function openCase(openedAt) {
  await setClock(device, openedAt);
  smartCase.open();
  await device.flush();
}

async function requestSync() {
  device.dispatch(caseSyncRequested());
  await device.flush();
}

function getFirstDose() {
  return getDose(device, '2027-02-01');
}

function listUnconfirmedTimes() {
  return selectUnconfirmedCaseEvents(device.getState()).map(({ openedAt }) =>
    openedAt.slice(11, 19),
  );
}

beforeEach(() => createPairedDevice());

describe('matching', () => {
  test.each(['2027-02-01T17:00Z', '2027-02-01T21:05Z', '2027-02-02T01:00Z'])(
    'an opening at %s marks the 21:00 dose',
    async (openedAt) => {
      await openCase(openedAt);

      expect(getFirstDose()).toMatchObject({ takenAt: Date.parse(openedAt), source: 'case' });
    },
  );

  test.each(['2027-02-01T16:59:59Z', '2027-02-02T01:00:01Z'])(
    'an opening at %s waits for confirmation',
    async (openedAt) => {
      await openCase(openedAt);

      expect(getFirstDose().takenAt).toBeNull();
      expect(listUnconfirmedTimes()).toEqual([openedAt.slice(11, 19)]);
    },
  );

  test('an opening cancels the dose’s reminders', async () => {
    await openCase('2027-02-01T20:00Z');

    expect(listPendingTimes(device)[0]).toBe('02-02 21:00');
  });

  test('an opening 3.5 hours late on a progestin-only pill is recorded and stays missed', async () => {
    await createPairedDevice({ pillType: PROGESTIN_ONLY_PILL });
    const openedAt = Date.parse('2027-02-02T00:30Z');

    await openCase('2027-02-02T00:30Z');

    expect(getFirstDose().takenAt).toBe(openedAt);
    expect(getDoseStatus(getFirstDose(), openedAt)).toBe('missed');
  });

  test('an event delivered days later marks the dose of its own time', async () => {
    smartCase.setInRange(false);
    await openCase('2027-02-01T21:05Z');

    smartCase.setInRange(true);
    await setClock(device, '2027-02-06T12:00Z');

    expect(getFirstDose().takenAt).toBe(Date.parse('2027-02-01T21:05Z'));
  });

  test('a second opening keeps the first time and waits for confirmation', async () => {
    await openCase('2027-02-01T21:00Z');
    await openCase('2027-02-01T21:30Z');

    expect(getFirstDose().takenAt).toBe(Date.parse('2027-02-01T21:00Z'));
    expect(listUnconfirmedTimes()).toEqual(['21:30:00']);
  });

  test('an opening never overwrites a manual time', async () => {
    await setClock(device, '2027-02-01T20:00Z');
    device.dispatch(markDoseTaken(getFirstDose().packId, 0));

    await openCase('2027-02-01T21:00Z');

    expect(getFirstDose()).toMatchObject({
      takenAt: Date.parse('2027-02-01T20:00Z'),
      source: 'manual',
    });
  });

  test('a manual time from another device wins after sync', async () => {
    device.services.network.setOnline(false);
    const tablet = await createTestDevice({ server: device.server, now: '2027-02-01T20:00Z' });
    tablet.dispatch(markDoseTaken(getFirstDose().packId, 0));
    await tablet.flush();
    await openCase('2027-02-01T21:00Z');

    device.services.network.setOnline(true);
    await device.services.backgroundTask.run();

    expect(getFirstDose().takenAt).toBe(Date.parse('2027-02-01T20:00Z'));
  });

  test('an opening from before pairing waits for confirmation', async () => {
    await device.dispatch(unpairCase());
    await openCase('2027-02-01T20:00Z');
    await setClock(device, '2027-02-01T20:05Z');

    await device.dispatch(pairCase(FAKE_CASE_DEVICE));
    await device.flush();

    expect(getFirstDose().takenAt).toBeNull();
    expect(listUnconfirmedTimes()).toEqual(['20:00:00']);
  });

  test('a case clock that is seconds ahead records the current time', async () => {
    await setClock(device, '2027-02-01T21:00Z');

    smartCase.open(Date.parse('2027-02-01T21:00:05Z'));
    await device.flush();

    expect(getFirstDose().takenAt).toBe(Date.parse('2027-02-01T21:00Z'));
  });

  test('an opening hours in the future marks nothing', async () => {
    smartCase.open(Date.parse('2027-02-01T21:00Z'));
    await device.flush();

    expect(getFirstDose().takenAt).toBeNull();
  });
});

describe('transfer', () => {
  test('a stored event is acknowledged', async () => {
    await openCase('2027-02-01T21:00Z');

    expect(smartCase.getUnacknowledgedCount()).toBe(0);
  });

  test('an event that could not be stored is read again after a restart', async () => {
    device.services.keyValueStorage.failWritesAfter(0);
    device.services.network.setOnline(false);
    await openCase('2027-02-01T21:00Z');
    expect(smartCase.getUnacknowledgedCount()).toBe(1);

    device.stop();
    device.services.keyValueStorage.failWritesAfter(Infinity);
    device = await device.restart();

    expect(getFirstDose().takenAt).toBe(Date.parse('2027-02-01T21:00Z'));
  });

  test('an event whose acknowledgement was lost is not recorded twice', async () => {
    jest.spyOn(smartCase, 'acknowledge').mockRejectedValueOnce(new Error('Link dropped'));
    await openCase('2027-02-01T12:00Z');

    await requestSync();

    expect(listUnconfirmedTimes()).toEqual(['12:00:00']);
    expect(smartCase.getUnacknowledgedCount()).toBe(0);
  });

  test('a malformed packet is reported and loses nothing', async () => {
    smartCase.setPacketsMalformed(true);
    await openCase('2027-02-01T21:00Z');
    expect(selectCaseFailure(device.getState())).toBe('malformedPacket');

    smartCase.setPacketsMalformed(false);
    await setClock(device, '2027-02-01T21:01Z');

    expect(getFirstDose().takenAt).toBe(Date.parse('2027-02-01T21:00Z'));
  });

  test('a log longer than one packet is read to its end', async () => {
    smartCase.setInRange(false);
    const firstOpenedAt = Date.parse('2027-02-01T06:00Z');
    for (let second = 0; second < 150; second++) smartCase.open(firstOpenedAt + second * 1000);
    smartCase.setInRange(true);

    await requestSync();

    expect(listUnconfirmedTimes()).toHaveLength(150);
  });

  test('the background task reads the case with the app closed', async () => {
    await smartCase.disconnect();
    device = await device.restart('background');
    smartCase.open();

    await device.services.backgroundTask.run();

    expect(listUnconfirmedTimes()).toEqual(['07:00:00']);
  });
});

describe('pairing', () => {
  test('survives a restart and reconnects', async () => {
    await smartCase.disconnect();

    await device.restart();

    expect(smartCase.isConnected()).toBe(true);
  });

  test('does not sync to another device', async () => {
    const tablet = await createTestDevice({ server: device.server });

    expect(selectPairedCase(tablet.getState())).toBeNull();
  });

  test('ends on sign-out', async () => {
    await device.dispatch(signOut());

    expect(selectPairedCase(device.getState())).toBeNull();
    expect(smartCase.isConnected()).toBe(false);
  });
});
