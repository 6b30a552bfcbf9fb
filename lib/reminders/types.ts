export const NOTIFICATION_KINDS = [
  'reminder',
  'snooze',
  'takeNow',
  'missedPill',
  'refill',
  'scheduleExpiry',
  'test',
] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** Identifies a dose, also in a projected pack that has no record yet. */
export interface DoseReference {
  packId: string;
  dayIndex: number;
}

export interface NotificationDetails {
  kind: NotificationKind;
  title: string;
  /** The dose that Taken and Snooze act on. When null, the notification has no actions. */
  dose: DoseReference | null;
}

export interface LocalNotification extends NotificationDetails {
  id: string;
  fireAt: number;
  text: string;
}

export type NotificationAction = 'taken' | 'snooze';

export interface NotificationPlan {
  /** To be scheduled. Soonest first. */
  upcoming: LocalNotification[];
  /** Their time has passed but they still apply, so they may stay pending or displayed. */
  due: LocalNotification[];
}

export interface Snooze extends DoseReference {
  snoozedUntil: number;
}

/** For each one-time alert's id, the instant at which it was or will be displayed. */
export type AlertTimes = Record<string, number>;
