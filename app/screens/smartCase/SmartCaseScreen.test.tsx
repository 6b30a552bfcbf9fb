import { screen } from '@testing-library/react-native';

import { createDeviceWithPack, getDose } from '@/dev/testing/reminderHelpers';
import { renderDevice } from '@/dev/testing/renderApp';

const NOW = '2027-02-01T12:00Z';

let app, smartCase;

beforeEach(async () => {
  app = await renderDevice(await createDeviceWithPack(NOW));
  smartCase = app.services.smartCase;
  await app.openTab('Settings');
  await app.press(/^Smart case/i);
});

describe('before pairing', () => {
  test('explains why Bluetooth is needed and links to the settings when it is denied', async () => {
    const openAppSettings = jest.spyOn(smartCase, 'openAppSettings');
    smartCase.setBluetoothState('permissionDenied');
    await app.press('Pair');
    expect(screen.getByText(/tells Daypearl over Bluetooth when you open it/)).toBeOnTheScreen();

    await app.press('Open phone settings');

    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['bluetoothOff', 'Bluetooth is off'],
    ['locationOff', 'Location is off'],
    ['unsupported', 'This device can’t use a case'],
  ])('explains the state %s', async (state, expectedTitle) => {
    smartCase.setBluetoothState(state);

    await app.press('Pair');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('says when no case is found', async () => {
    smartCase.setInRange(false);

    await app.press('Pair');

    expect(screen.getByText('No case found')).toBeOnTheScreen();
  });

  test('says when the chosen case cannot be reached', async () => {
    await app.press('Pair');
    smartCase.setInRange(false);

    await app.press('Pill case 4F2A');

    expect(screen.getByText('Couldn’t reach your case')).toBeOnTheScreen();
  });
});

describe('after pairing', () => {
  beforeEach(async () => {
    await app.press('Pair');
    await app.press('Pill case 4F2A');
  });

  test('shows the connection and the battery', () => {
    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.getByText('82%')).toBeOnTheScreen();
  });

  test('a dropped link shows the last sync time', async () => {
    await app.applyChange(() => smartCase.setInRange(false));
    await app.applyChange(() => app.services.clock.setNow(Date.parse('2027-02-01T15:00Z')));

    expect(screen.getByText('Not connected')).toBeOnTheScreen();
    expect(screen.getByText('Feb 1, 12:00 PM')).toBeOnTheScreen();
  });

  test('Today warns about a low battery', async () => {
    smartCase.setBatteryPct(10);
    await app.press('Sync now');

    await app.press('Back');
    await app.openTab('Today');

    expect(screen.getByText('Your case’s battery is low')).toBeOnTheScreen();
  });

  test('unpairing asks first, then disconnects', async () => {
    await app.press('Unpair this case');
    expect(smartCase.isConnected()).toBe(true);

    await app.press('Unpair');

    expect(smartCase.isConnected()).toBe(false);
  });

  describe('an opening outside the window', () => {
    beforeEach(() => app.applyChange(() => smartCase.open()));

    test('marks the pill at the opening’s time once confirmed', async () => {
      await app.applyChange(() => app.services.clock.setNow(Date.parse('2027-02-01T13:00Z')));

      await app.press('I took today’s pill');

      expect(getDose(app, '2027-02-01')).toMatchObject({
        takenAt: Date.parse(NOW),
        source: 'case',
      });
    });

    test('waits again after the confirmation is undone', async () => {
      await app.press('I took today’s pill');

      await app.press('Undo');

      expect(getDose(app, '2027-02-01').takenAt).toBeNull();
      expect(screen.getByText('Opened today at 12:00 PM')).toBeOnTheScreen();
    });

    test('marks nothing when dismissed', async () => {
      await app.press('I didn’t take one');

      expect(getDose(app, '2027-02-01').takenAt).toBeNull();
      expect(screen.getByText('Nothing is waiting for you.')).toBeOnTheScreen();
    });

    test('is announced on Today', async () => {
      await app.press('Back');
      await app.openTab('Today');

      expect(screen.getByText('Your case was opened')).toBeOnTheScreen();
    });
  });
});
