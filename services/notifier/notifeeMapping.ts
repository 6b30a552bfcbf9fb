import {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type IOSNotificationCategory,
  type Notification,
  type TriggerNotification,
} from '@notifee/react-native';

import { colors } from '@/constants/colors';
import { ACTION_LABELS } from '@/lib/reminders/constants';
import {
  NOTIFICATION_KINDS,
  type LocalNotification,
  type NotificationAction,
  type NotificationDetails,
  type NotificationKind,
} from '@/lib/reminders/types';

import type { NotifierEvent } from './Notifier';

/** The press action id with which notifee opens the app. */
const OPEN_APP_ACTION_ID = 'default';

const ACTIONS: NotificationAction[] = ['taken', 'snooze'];
const NON_URGENT_KINDS: NotificationKind[] = ['refill'];

/** Android shows the name in its settings, so it must suit discreet notifications too. */
export const ANDROID_CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PRIVATE,
  // A channel without `sound` is silent.
  sound: 'default',
  vibration: true,
};

/** Without `foreground` or `authenticationRequired`, an action runs while the phone is locked. */
export const IOS_DOSE_CATEGORY: IOSNotificationCategory = {
  id: 'dose',
  actions: ACTIONS.map((action) => ({ id: action, title: ACTION_LABELS[action] })),
};

export function toNotifeeNotification(
  id: string,
  text: string,
  { kind, title, dose }: NotificationDetails,
): Notification {
  const actions = dose === null ? [] : ACTIONS;
  return {
    id,
    title,
    body: text,
    data: { kind, ...(dose && { packId: dose.packId, dayIndex: String(dose.dayIndex) }) },
    android: {
      channelId: ANDROID_CHANNEL.id,
      category: AndroidCategory.REMINDER,
      importance: AndroidImportance.HIGH,
      // Android 7 has no channels and reads the sound from the notification.
      sound: 'default',
      smallIcon: 'ic_notification',
      color: colors.primary,
      showTimestamp: true,
      pressAction: { id: OPEN_APP_ACTION_ID },
      actions: actions.map((action) => ({
        title: ACTION_LABELS[action],
        pressAction: { id: action },
      })),
    },
    ios: {
      sound: 'default',
      interruptionLevel: NON_URGENT_KINDS.includes(kind) ? 'active' : 'timeSensitive',
      ...(dose && { categoryId: IOS_DOSE_CATEGORY.id }),
    },
  };
}

/** A `kind` that this version does not know is read as a reminder, which opens Today. */
function parseDetails({ title = '', data = {} }: Notification): NotificationDetails {
  const { packId, dayIndex } = data;
  const hasDose = typeof packId === 'string' && typeof dayIndex === 'string';
  return {
    kind: NOTIFICATION_KINDS.find((kind) => kind === data.kind) ?? 'reminder',
    title,
    dose: hasDose ? { packId, dayIndex: Number(dayIndex) } : null,
  };
}

export function toLocalNotification({
  notification,
  trigger,
}: TriggerNotification): LocalNotification {
  return {
    id: notification.id ?? '',
    fireAt: trigger.type === TriggerType.TIMESTAMP ? trigger.timestamp : 0,
    text: notification.body ?? '',
    ...parseDetails(notification),
  };
}

/** Returns null for an event that the app does not act on. */
export function toNotifierEvent({ type, detail }: Event): NotifierEvent | null {
  const { kind, dose } = parseDetails(detail.notification ?? {});
  switch (type) {
    case EventType.PRESS:
      return { type: 'pressed', kind };
    case EventType.ACTION_PRESS: {
      const action = ACTIONS.find((actionId) => actionId === detail.pressAction?.id);
      return action && dose ? { type: 'actionPressed', action, dose } : null;
    }
    case EventType.DELIVERED:
      return { type: 'delivered' };
    case EventType.APP_BLOCKED:
    case EventType.CHANNEL_BLOCKED:
      return { type: 'permissionChanged' };
    default:
      return null;
  }
}
