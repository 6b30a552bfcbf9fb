import { fromByteArray, toByteArray } from 'base64-js';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleError, BleErrorCode, BleManager, State } from 'react-native-ble-plx';

import { createFakeClock } from '@/dev/fakes/createFakeClock';
import { encodeLogPacket } from '@/dev/fakes/encodeLogPacket';
import { encodeCommand } from '@/lib/smartCase/packets';

import { createBleSmartCaseClient } from './createBleSmartCaseClient';
import { CASE_SERVICE_UUID } from './gattProfile';
import { SCAN_DURATION_MS } from './scanForCases';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

const NOW = Date.parse('2027-02-01T21:00:00Z');
const EVENT = { deviceId: 'case-1', openedAt: '2027-02-01T20:00:00.000Z', batteryPct: 82 };

let client, manager, device, listeners, bluetoothState;

function createBleError(errorCode) {
  return new BleError({ errorCode }, {});
}

function getWrittenCommands() {
  return device.writeCharacteristicWithResponseForService.mock.calls.map(([, , value]) =>
    toByteArray(value),
  );
}

async function scanToCompletion() {
  const [devices] = await Promise.all([
    client.scan(),
    jest.advanceTimersByTimeAsync(SCAN_DURATION_MS),
  ]);
  return devices;
}

function setAndroidApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function setPermissionResult(result) {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(result === 'granted');
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, result])));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setAndroidApiLevel(35);
  setPermissionResult('granted');
  bluetoothState = State.PoweredOn;
  device = {
    id: 'case-1',
    discoverAllServicesAndCharacteristics: jest.fn(async () => device),
    readCharacteristicForService: jest.fn(async () => ({
      value: fromByteArray(encodeLogPacket(82, [Date.parse(EVENT.openedAt)])),
    })),
    writeCharacteristicWithResponseForService: jest.fn(async () => ({})),
    monitorCharacteristicForService: jest.fn(() => ({ remove: jest.fn() })),
    onDisconnected: jest.fn(() => ({ remove: jest.fn() })),
    cancelConnection: jest.fn(async () => device),
  };
  manager = {
    onStateChange: jest.fn((listener) => {
      void Promise.resolve(bluetoothState).then(listener);
      return { remove: jest.fn() };
    }),
    startDeviceScan: jest.fn(async () => undefined),
    stopDeviceScan: jest.fn(async () => undefined),
    connectToDevice: jest.fn(async () => device),
  };
  BleManager.mockImplementation(() => manager);
  listeners = { onOpened: jest.fn(), onDisconnected: jest.fn() };
  client = createBleSmartCaseClient(createFakeClock(NOW, 'UTC'));
});

afterEach(() => jest.useRealTimers());

test('creates no BleManager for a user who never pairs', async () => {
  await client.disconnect();
  await client.unpair();

  expect(BleManager).not.toHaveBeenCalled();
});

describe('scan', () => {
  test('returns each case once, strongest signal first', async () => {
    manager.startDeviceScan.mockImplementation(async (_uuids, _options, listener) => {
      listener(null, { id: 'far', localName: 'Case 1', rssi: -90 });
      listener(null, { id: 'near', localName: 'Case 2', rssi: -45 });
      listener(null, { id: 'near', localName: 'Case 2', rssi: -40 });
    });

    expect(await scanToCompletion()).toEqual([
      { id: 'near', name: 'Case 2' },
      { id: 'far', name: 'Case 1' },
    ]);
  });

  test('filters by the case service and stops afterwards', async () => {
    await scanToCompletion();

    expect(manager.startDeviceScan.mock.lastCall[0]).toEqual([CASE_SERVICE_UUID]);
    expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
  });

  test.each([
    [State.PoweredOff, 'bluetoothOff'],
    [State.Unauthorized, 'permissionDenied'],
    [State.Unsupported, 'unsupported'],
  ])('fails in state %s with %s', async (state, failure) => {
    bluetoothState = state;

    await expect(client.scan()).rejects.toMatchObject({ failure });
  });

  test('waits while the state is unknown', async () => {
    bluetoothState = State.Unknown;
    const result = client.scan();
    await jest.advanceTimersByTimeAsync(SCAN_DURATION_MS);
    expect(manager.startDeviceScan).not.toHaveBeenCalled();

    manager.onStateChange.mock.lastCall[0](State.PoweredOn);
    await jest.advanceTimersByTimeAsync(SCAN_DURATION_MS);

    await expect(result).resolves.toEqual([]);
  });

  test('fails with locationOff when location services are disabled', async () => {
    manager.startDeviceScan.mockImplementation(async (_uuids, _options, listener) =>
      listener(createBleError(BleErrorCode.LocationServicesDisabled), null),
    );

    await expect(client.scan()).rejects.toMatchObject({ failure: 'locationOff' });
  });
});

describe('connect', () => {
  test('sets the case’s clock', async () => {
    await client.connect('case-1', listeners);

    expect(getWrittenCommands()).toEqual([encodeCommand('setClock', NOW)]);
  });

  test('fails with unreachable when the connection times out', async () => {
    manager.connectToDevice.mockRejectedValue(createBleError(BleErrorCode.OperationCancelled));

    await expect(client.connect('case-1', listeners)).rejects.toMatchObject({
      failure: 'unreachable',
    });
  });

  test('closes the link when bonding is refused', async () => {
    device.readCharacteristicForService.mockRejectedValue(
      createBleError(BleErrorCode.CharacteristicReadFailed),
    );

    await expect(client.connect('case-1', listeners)).rejects.toThrow();
    expect(device.cancelConnection).toHaveBeenCalledTimes(1);
  });
});

describe('while connected', () => {
  beforeEach(() => client.connect('case-1', listeners));

  test('reads the log', async () => {
    expect((await client.readLog()).events).toEqual([EVENT]);
  });

  test('rejects a malformed log', async () => {
    device.readCharacteristicForService.mockResolvedValue({ value: 'AVIB' });

    await expect(client.readLog()).rejects.toMatchObject({ failure: 'malformedPacket' });
  });

  test('acknowledges an event by its time', async () => {
    await client.acknowledge(EVENT);

    expect(getWrittenCommands().at(-1)).toEqual(
      encodeCommand('acknowledge', Date.parse(EVENT.openedAt)),
    );
  });

  test('reports an opening', () => {
    device.monitorCharacteristicForService.mock.lastCall[2](null, { value: 'AQ==' });

    expect(listeners.onOpened).toHaveBeenCalledTimes(1);
  });

  test('reports a dropped link', () => {
    device.onDisconnected.mock.lastCall[0](null, device);

    expect(listeners.onDisconnected).toHaveBeenCalledTimes(1);
  });

  test('unpair sends the command and closes the link', async () => {
    await client.unpair();

    expect(getWrittenCommands().at(-1)).toEqual(encodeCommand('unpair'));
    expect(device.cancelConnection).toHaveBeenCalledTimes(1);
  });
});

if (Platform.OS === 'android') {
  describe('Android permissions', () => {
    test.each([
      [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
      [30, ['android.permission.ACCESS_FINE_LOCATION']],
    ])('API level %i requests %j', async (apiLevel, expectedPermissions) => {
      setAndroidApiLevel(apiLevel);

      await scanToCompletion();

      expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
    });

    test('scan fails with permissionDenied when the user refuses', async () => {
      setPermissionResult('never_ask_again');

      await expect(client.scan()).rejects.toMatchObject({ failure: 'permissionDenied' });
    });

    test('connect fails without a prompt when the permission was revoked', async () => {
      setPermissionResult('denied');

      await expect(client.connect('case-1', listeners)).rejects.toMatchObject({
        failure: 'permissionDenied',
      });
      expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
    });
  });
}
