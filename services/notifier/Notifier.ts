import type {
  DoseReference,
  LocalNotification,
  NotificationAction,
  NotificationDetails,
  NotificationKind,
} from '@/lib/reminders/types';

/** Android reports `denied` until the permission is granted, also before the first request. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The system settings that can silence or delay a notification. Null if the OS lacks one. */
export interface DeliverySettings {
  isSoundEnabled: boolean;
  areExactAlarmsAllowed: boolean | null;
  isBatteryOptimized: boolean | null;
}

export type SystemSettingsPage = 'notifications' | 'sound' | 'exactAlarms' | 'battery';

export type NotifierEvent =
  | { type: 'pressed'; kind: NotificationKind }
  | { type: 'actionPressed'; action: NotificationAction; dose: DoseReference }
  | { type: 'delivered' }
  | { type: 'permissionChanged' };

export interface Notifier {
  /**
   * Replaces a pending notification with the same `id`. Rejects unless `fireAt` is in the future.
   * Has no effect unless the permission is granted.
   */
  schedule(id: string, fireAt: number, text: string, details: NotificationDetails): Promise<void>;
  display(id: string, text: string, details: NotificationDetails): Promise<void>;
  /** Removes the notification, whether it is pending or displayed. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Includes notifications that are due but that the OS has not delivered yet. */
  listPending(): Promise<LocalNotification[]>;
  listDisplayedIds(): Promise<string[]>;

  permission(): Promise<NotificationPermission>;
  /** Shows the system prompt, if the OS still allows one. */
  requestPermission(): Promise<void>;
  getDeliverySettings(): Promise<DeliverySettings>;
  openSystemSettings(page: SystemSettingsPage): Promise<void>;

  /** In the background, the OS may end the process once the handler's promise settles. */
  setEventHandler(handler: (event: NotifierEvent) => Promise<void>): void;
  /** Returns the press that launched the app, if the event handler may not have received it. */
  getLaunchEvent(): Promise<NotifierEvent | null>;
}
