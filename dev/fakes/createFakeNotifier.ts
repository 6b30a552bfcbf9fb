import { MAX_PENDING_NOTIFICATIONS } from '@/lib/reminders/constants';
import type { LocalNotification, NotificationAction } from '@/lib/reminders/types';
import type { Clock } from '@/services/clock/Clock';
import type {
  DeliverySettings,
  NotificationPermission,
  Notifier,
  NotifierEvent,
  SystemSettingsPage,
} from '@/services/notifier/Notifier';

import { createEmitter } from './createEmitter';

export interface FakeNotifier extends Notifier {
  /** Soonest first. */
  getPending(): LocalNotification[];
  /** The contents of the notification tray. */
  getDisplayed(): LocalNotification[];
  /** Everything ever displayed, oldest first. */
  getDelivered(): LocalNotification[];
  getOpenedSettingsPages(): SystemSettingsPage[];
  press(id: string): Promise<void>;
  pressAction(id: string, action: NotificationAction): Promise<void>;
  setPermission(permission: NotificationPermission): void;
  /** Sets the user's answer to the system prompt. */
  setPromptAnswer(answer: 'granted' | 'denied'): void;
  setDeliverySettings(changes: Partial<DeliverySettings>): void;
  /** Delivers every notification this long after its `fireAt`, like an inexact alarm. */
  setDeliveryDelay(delayMs: number): void;
  subscribe(listener: () => void): () => void;
}

export function createFakeNotifier(clock: Clock): FakeNotifier {
  const changes = createEmitter();
  const pending = new Map<string, LocalNotification>();
  const displayed = new Map<string, LocalNotification>();
  const delivered: LocalNotification[] = [];
  const openedSettingsPages: SystemSettingsPage[] = [];
  let permission: NotificationPermission = 'granted';
  let promptAnswer: NotificationPermission = 'granted';
  let deliverySettings: DeliverySettings = {
    isSoundEnabled: true,
    areExactAlarmsAllowed: true,
    isBatteryOptimized: false,
  };
  let deliveryDelayMs = 0;
  let eventHandler: ((event: NotifierEvent) => Promise<void>) | null = null;
  let launchEvent: NotifierEvent | null = null;

  function getPending(): LocalNotification[] {
    return [...pending.values()].sort((first, second) => first.fireAt - second.fireAt);
  }

  function displayIfPermitted(notification: LocalNotification): void {
    if (permission !== 'granted') return;
    displayed.set(notification.id, notification);
    delivered.push(notification);
  }

  function deliverDueNotifications(): void {
    const due = getPending().filter(({ fireAt }) => fireAt + deliveryDelayMs <= clock.getNow());
    if (due.length === 0) return;
    for (const notification of due) {
      pending.delete(notification.id);
      displayIfPermitted(notification);
    }
    changes.emit();
    void eventHandler?.({ type: 'delivered' });
  }

  function removeDisplayed(id: string): LocalNotification {
    const notification = displayed.get(id);
    if (notification === undefined) throw new Error(`No displayed notification has id "${id}"`);
    displayed.delete(id);
    changes.emit();
    return notification;
  }

  function setPermission(value: NotificationPermission): void {
    permission = value;
    changes.emit();
    void eventHandler?.({ type: 'permissionChanged' });
  }

  clock.subscribe(deliverDueNotifications);

  return {
    async schedule(id, fireAt, text, details) {
      if (permission !== 'granted') return;
      if (fireAt <= clock.getNow()) {
        throw new RangeError(`fireAt must be after ${clock.getNow()}, got ${fireAt}`);
      }
      if (!pending.has(id) && pending.size >= MAX_PENDING_NOTIFICATIONS) {
        throw new RangeError(`"${id}" exceeds ${MAX_PENDING_NOTIFICATIONS} pending notifications`);
      }
      pending.set(id, { ...details, id, fireAt, text });
      changes.emit();
    },
    async display(id, text, details) {
      displayIfPermitted({ ...details, id, fireAt: clock.getNow(), text });
      changes.emit();
    },
    async cancel(id) {
      pending.delete(id);
      displayed.delete(id);
      changes.emit();
    },
    async cancelAll() {
      pending.clear();
      displayed.clear();
      changes.emit();
    },
    listPending: async () => getPending(),
    listDisplayedIds: async () => [...displayed.keys()],
    permission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = promptAnswer;
      changes.emit();
    },
    getDeliverySettings: async () => deliverySettings,
    async openSystemSettings(page) {
      openedSettingsPages.push(page);
    },
    setEventHandler(handler) {
      eventHandler = handler;
    },
    async getLaunchEvent() {
      const event = launchEvent;
      launchEvent = null;
      return event;
    },

    getPending,
    getDisplayed: () => [...displayed.values()],
    getDelivered: () => [...delivered],
    getOpenedSettingsPages: () => [...openedSettingsPages],
    async press(id) {
      const event: NotifierEvent = { type: 'pressed', kind: removeDisplayed(id).kind };
      if (eventHandler === null) launchEvent = event;
      else await eventHandler(event);
    },
    async pressAction(id, action) {
      const { dose } = removeDisplayed(id);
      if (dose === null) throw new Error(`Notification "${id}" has no actions`);
      await eventHandler?.({ type: 'actionPressed', action, dose });
    },
    setPermission,
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
    setDeliverySettings(settingsChanges) {
      deliverySettings = { ...deliverySettings, ...settingsChanges };
      changes.emit();
      void eventHandler?.({ type: 'permissionChanged' });
    },
    setDeliveryDelay(delayMs) {
      deliveryDelayMs = delayMs;
    },
    subscribe: changes.subscribe,
  };
}
