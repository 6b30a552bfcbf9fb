import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import {
  ANDROID_CHANNEL,
  IOS_DOSE_CATEGORY,
  toLocalNotification,
  toNotifeeNotification,
  toNotifierEvent,
} from './notifeeMapping';
import type {
  DeliverySettings,
  NotificationPermission,
  Notifier,
  SystemSettingsPage,
} from './Notifier';

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  return (await notifee.isChannelBlocked(ANDROID_CHANNEL.id)) ? 'denied' : 'granted';
}

async function areExactAlarmsAllowed(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function getAndroidDeliverySettings(): Promise<DeliverySettings> {
  // The channel is null before the first notification, and on Android 7.
  const channel = await notifee.getChannel(ANDROID_CHANNEL.id);
  return {
    isSoundEnabled: (channel?.importance ?? AndroidImportance.HIGH) >= AndroidImportance.DEFAULT,
    areExactAlarmsAllowed: await areExactAlarmsAllowed(),
    isBatteryOptimized: await notifee.isBatteryOptimizationEnabled(),
  };
}

async function getIosDeliverySettings(): Promise<DeliverySettings> {
  const { ios } = await notifee.getNotificationSettings();
  return {
    isSoundEnabled: ios.sound !== IOSNotificationSetting.DISABLED,
    areExactAlarmsAllowed: null,
    isBatteryOptimized: null,
  };
}

function openAndroidSettings(page: SystemSettingsPage): Promise<void> {
  switch (page) {
    case 'notifications':
      return notifee.openNotificationSettings();
    case 'sound':
      return notifee.openNotificationSettings(ANDROID_CHANNEL.id);
    case 'exactAlarms':
      return notifee.openAlarmPermissionSettings();
    case 'battery':
      return notifee.openBatteryOptimizationSettings();
  }
}

export function createNotifeeNotifier(): Notifier {
  const isAndroid = Platform.OS === 'android';
  let isRegistered = false;

  /** Both calls are idempotent, and each does nothing on the other platform. */
  async function registerChannelAndCategory(): Promise<void> {
    if (isRegistered) return;
    await notifee.createChannel(ANDROID_CHANNEL);
    await notifee.setNotificationCategories([IOS_DOSE_CATEGORY]);
    isRegistered = true;
  }

  return {
    async schedule(id, fireAt, text, details) {
      if ((await getPermission()) !== 'granted') return;
      await registerChannelAndCategory();
      // Without the permission, notifee lists an exact alarm as pending but never sets it.
      const alarmType = (await areExactAlarmsAllowed())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(toNotifeeNotification(id, text, details), {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt,
        alarmManager: { type: alarmType },
      });
    },

    async display(id, text, details) {
      await registerChannelAndCategory();
      await notifee.displayNotification(toNotifeeNotification(id, text, details));
    },

    cancel: (id) => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    listPending: async () => (await notifee.getTriggerNotifications()).map(toLocalNotification),
    listDisplayedIds: async () =>
      (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []),

    permission: getPermission,
    async requestPermission() {
      await notifee.requestPermission({ alert: true, sound: true, badge: false });
    },
    getDeliverySettings: isAndroid ? getAndroidDeliverySettings : getIosDeliverySettings,
    openSystemSettings: (page) => (isAndroid ? openAndroidSettings(page) : Linking.openSettings()),

    setEventHandler(handler) {
      async function forwardEvent(notifeeEvent: Event): Promise<void> {
        const event = toNotifierEvent(notifeeEvent);
        if (event !== null) await handler(event);
      }
      notifee.onBackgroundEvent(forwardEvent);
      notifee.onForegroundEvent(forwardEvent);
    },

    async getLaunchEvent() {
      // iOS sends the launching press to `onForegroundEvent`.
      const detail = isAndroid ? await notifee.getInitialNotification() : null;
      return detail && toNotifierEvent({ type: EventType.PRESS, detail });
    },
  };
}
