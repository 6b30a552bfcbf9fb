import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';

import { createNotifeeNotifier } from './createNotifeeNotifier';

// Only the native module is replaced, so every call passes through notifee's own validation.
jest.mock('@notifee/react-native', () => {
  const methodNames = [
    'addListener',
    'removeListeners',
    'cancelAllNotifications',
    'cancelAllNotificationsWithIds',
    'cancelNotification',
    'createChannel',
    'createTriggerNotification',
    'displayNotification',
    'getChannel',
    'getDisplayedNotifications',
    'getInitialNotification',
    'getNotificationSettings',
    'getTriggerNotifications',
    'isBatteryOptimizationEnabled',
    'isChannelBlocked',
    'openAlarmPermissionSettings',
    'openBatteryOptimizationSettings',
    'openNotificationSettings',
    'requestPermission',
    'setNotificationCategories',
  ];
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 35,
    ...Object.fromEntries(methodNames.map((name) => [name, jest.fn()])),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const DOSE = { packId: 'pack-1', dayIndex: 0 };
const DETAILS = { kind: 'reminder', title: 'Time for your pill', dose: DOSE };
const FIRE_AT = Date.now() + 3_600_000;

function setNativeSettings({ status = AuthorizationStatus.AUTHORIZED, alarm = 1, sound = 1 }) {
  const settings = { authorizationStatus: status, android: { alarm }, ios: { sound } };
  nativeModule.getNotificationSettings.mockResolvedValue(settings);
  nativeModule.requestPermission.mockResolvedValue(settings);
}

async function scheduleReminder(details = DETAILS) {
  await createNotifeeNotifier().schedule('reminder-1', FIRE_AT, 'Hello', details);
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

function registerEventHandler(handler = jest.fn()) {
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  createNotifeeNotifier().setEventHandler(handler);
  return { handler, emitBackgroundEvent: onBackgroundEvent.mock.lastCall[0] };
}

beforeEach(() => {
  Object.values(nativeModule)
    .filter(jest.isMockFunction)
    .forEach((method) => method.mockReset().mockResolvedValue(null));
  setNativeSettings({});
});

test('lists a scheduled notification as it was given', async () => {
  nativeModule.getTriggerNotifications.mockResolvedValue([await scheduleReminder()]);

  expect(await createNotifeeNotifier().listPending()).toEqual([
    { id: 'reminder-1', fireAt: FIRE_AT, text: 'Hello', ...DETAILS },
  ]);
});

test('rejects a fireAt in the past', async () => {
  const result = createNotifeeNotifier().schedule('reminder-1', Date.now() - 1, 'Hello', DETAILS);

  await expect(result).rejects.toThrow('must be in the future');
});

test('ignores schedule while the permission is denied', async () => {
  setNativeSettings({ status: AuthorizationStatus.DENIED });

  await createNotifeeNotifier().schedule('reminder-1', FIRE_AT, 'Hello', DETAILS);

  expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
});

test('displays a notification immediately', async () => {
  await createNotifeeNotifier().display('refill-1', 'Hello', { ...DETAILS, kind: 'refill' });

  expect(nativeModule.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'refill-1', body: 'Hello' }),
  );
});

test('lists the ids of displayed notifications', async () => {
  nativeModule.getDisplayedNotifications.mockResolvedValue([{ id: 'reminder-1' }]);

  expect(await createNotifeeNotifier().listDisplayedIds()).toEqual(['reminder-1']);
});

test.each([
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
])('reports authorization status %i as %s', async (status, expectedPermission) => {
  setNativeSettings({ status });

  expect(await createNotifeeNotifier().permission()).toBe(expectedPermission);
});

describe('events', () => {
  test('passes a background action with its dose to the handler', async () => {
    const { notification } = await scheduleReminder();
    const { handler, emitBackgroundEvent } = registerEventHandler();

    await emitBackgroundEvent({
      type: EventType.ACTION_PRESS,
      detail: { notification, pressAction: { id: 'taken' } },
    });

    expect(handler).toHaveBeenCalledWith({ type: 'actionPressed', action: 'taken', dose: DOSE });
  });

  test('keeps the background task running until the handler resolves', async () => {
    let isHandled = false;
    const { emitBackgroundEvent } = registerEventHandler(async () => {
      await new Promise((resolve) => setTimeout(resolve, 5));
      isHandled = true;
    });

    await emitBackgroundEvent({ type: EventType.DELIVERED, detail: {} });

    expect(isHandled).toBe(true);
  });

  test('passes a foreground press to the handler', async () => {
    const { notification } = await scheduleReminder({ ...DETAILS, kind: 'missedPill' });
    const { handler } = registerEventHandler();

    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type: EventType.PRESS,
      detail: { notification },
    });

    expect(handler).toHaveBeenCalledWith({ type: 'pressed', kind: 'missedPill' });
  });

  test('ignores the event that scheduling itself emits', async () => {
    const { handler, emitBackgroundEvent } = registerEventHandler();

    await emitBackgroundEvent({ type: EventType.TRIGGER_NOTIFICATION_CREATED, detail: {} });

    expect(handler).not.toHaveBeenCalled();
  });
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    test('sets an exact allow-while-idle alarm', async () => {
      const { trigger } = await scheduleReminder();

      expect(trigger.alarmManager.type).toBe(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
    });

    test('falls back to an inexact alarm when exact alarms are denied', async () => {
      setNativeSettings({ alarm: 0 });

      const { trigger } = await scheduleReminder();

      expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
    });

    test('posts to an audible high-importance channel with a discreet name', async () => {
      const { notification } = await scheduleReminder();

      expect(nativeModule.createChannel.mock.lastCall[0]).toMatchObject({
        id: notification.android.channelId,
        name: 'Reminders',
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
    });

    test('launches the app for a press but not for an action', async () => {
      const { android } = (await scheduleReminder()).notification;

      expect(android.pressAction.launchActivity).toBe('default');
      expect(android.actions).toEqual([
        { title: 'Taken', pressAction: { id: 'taken' } },
        { title: 'Snooze 15 min', pressAction: { id: 'snooze' } },
      ]);
    });

    test('reports a blocked channel as denied', async () => {
      nativeModule.isChannelBlocked.mockResolvedValue(true);

      expect(await createNotifeeNotifier().permission()).toBe('denied');
    });

    test('reports a silent channel, exact alarms and battery optimization', async () => {
      setNativeSettings({ alarm: 0 });
      nativeModule.getChannel.mockResolvedValue({ importance: AndroidImportance.LOW });
      nativeModule.isBatteryOptimizationEnabled.mockResolvedValue(true);

      expect(await createNotifeeNotifier().getDeliverySettings()).toEqual({
        isSoundEnabled: false,
        areExactAlarmsAllowed: false,
        isBatteryOptimized: true,
      });
    });

    test.each([
      ['notifications', 'openNotificationSettings'],
      ['sound', 'openNotificationSettings'],
      ['exactAlarms', 'openAlarmPermissionSettings'],
      ['battery', 'openBatteryOptimizationSettings'],
    ])('opens the %s settings with %s', async (page, methodName) => {
      await createNotifeeNotifier().openSystemSettings(page);

      expect(nativeModule[methodName]).toHaveBeenCalledTimes(1);
    });

    test('returns the press that launched the app', async () => {
      const { notification } = await scheduleReminder({ ...DETAILS, kind: 'refill' });
      nativeModule.getInitialNotification.mockResolvedValue({ notification });

      expect(await createNotifeeNotifier().getLaunchEvent()).toEqual({
        type: 'pressed',
        kind: 'refill',
      });
    });
  });
} else {
  describe('on iOS', () => {
    test('marks a reminder as time sensitive', async () => {
      const { notification } = await scheduleReminder();

      expect(notification.ios.interruptionLevel).toBe('timeSensitive');
    });

    test('registers actions that need neither the foreground nor unlocking', async () => {
      const { notification } = await scheduleReminder();

      expect(nativeModule.setNotificationCategories).toHaveBeenCalledWith([
        {
          id: notification.ios.categoryId,
          actions: [
            { id: 'taken', title: 'Taken' },
            { id: 'snooze', title: 'Snooze 15 min' },
          ],
        },
      ]);
    });

    test('gives a notification without a dose no actions', async () => {
      const { notification } = await scheduleReminder({ ...DETAILS, dose: null });

      expect(notification.ios.categoryId).toBeUndefined();
    });

    test('reports disabled sounds and no Android settings', async () => {
      setNativeSettings({ sound: 0 });

      expect(await createNotifeeNotifier().getDeliverySettings()).toEqual({
        isSoundEnabled: false,
        areExactAlarmsAllowed: null,
        isBatteryOptimized: null,
      });
    });

    test('opens the app’s page in Settings', async () => {
      await createNotifeeNotifier().openSystemSettings('notifications');

      expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });
  });
}
