import { toDayNumber, type CalendarDate } from '@/lib/dates/calendarDate';
import { MAX_REMINDER_COUNT } from '@/lib/pill/reminderTimes';

// No text names a brand, birth control, a period or a symptom.

/**
 * These suit any hour and discreet mode. The count is not a multiple of MAX_REMINDER_COUNT, so
 * that a user with one reminder time sees them all.
 */
export const REMINDER_MESSAGES = [
  'A small thing, just for you.',
  'Ten seconds now, and it’s off your mind.',
  'Got some water nearby? Perfect timing.',
  'Here’s the nudge you asked for.',
  'Hello again. You know what to do.',
  'Pause the day for a moment. It will wait.',
  'Future you says thank you.',
  'The easiest thing on your list today.',
  'A sip of water and you’re all set.',
  'Just stopping by, as promised.',
  'You have a lot going on. This part is quick.',
  'One for the done list.',
  'A good moment to look after yourself.',
  'Psst. It’s that time.',
  'Quick break? This won’t take long.',
  'Now is a lovely time for it.',
  'Small habit, steady you.',
  'Wherever today finds you, here’s your cue.',
  'Before the next thing, this thing.',
  'Knock, knock. It’s your reminder.',
  'Stretch, sip, done.',
  'We watch the clock so you don’t have to.',
  'A little care goes a long way.',
  'Ready when you are. Now is good.',
  'Your shortest appointment of the day.',
  'Deep breath, glass of water, carry on.',
  'This one’s all about you.',
  'A friendly tap on the shoulder.',
  'Less time than it takes to read this twice.',
  'Busy day or slow day, here we are.',
  'One more pearl for the string.',
  'Do it now and enjoy forgetting about it.',
] as const;

export function getReminderMessage(date: CalendarDate, reminderIndex: number): string {
  const messageIndex = toDayNumber(date) * MAX_REMINDER_COUNT + reminderIndex;
  return REMINDER_MESSAGES[messageIndex % REMINDER_MESSAGES.length] ?? REMINDER_MESSAGES[0];
}

export interface Message {
  title: string;
  text: string;
}

export interface Wording {
  reminderTitle: string;
  newPackReminderTitle: string;
  repeatReminderTitle: string;
  /** Replaces the friendly message of a reminder that fires after the miss threshold. */
  overdueReminderText: string;
  earlyReminder: Message;
  snooze: Message;
  takeNow: Message;
  missedPill: Message;
  lateMark: Message;
  refill: Message;
}

const STANDARD_WORDING: Wording = {
  reminderTitle: 'Time for your pill',
  newPackReminderTitle: 'Time for the first pill of your pack',
  repeatReminderTitle: 'Your pill is still waiting',
  overdueReminderText: 'It is now overdue. Open Daypearl to see what to do.',
  earlyReminder: {
    title: 'Take your pill within the hour',
    text: 'Your last one was early, so this one can’t wait for its usual time.',
  },
  snooze: { title: 'Time for your pill', text: 'Back again, as you asked.' },
  takeNow: {
    title: 'Take your pill now',
    text: 'Your schedule changed, and today’s time has already passed.',
  },
  missedPill: {
    title: 'You may have missed a pill',
    text: 'It isn’t marked as taken. Open Daypearl now to see what to do.',
  },
  lateMark: { title: 'That pill was taken late', text: 'Open Daypearl now to see what to do.' },
  refill: {
    title: 'Time for a refill',
    text: 'Your pills are running low. Order your next pack so that it arrives in time.',
  },
};

const DISCREET_ALERT: Message = {
  title: 'Something needs your attention',
  text: 'Open Daypearl now to see what to do.',
};

const DISCREET_WORDING: Wording = {
  ...STANDARD_WORDING,
  reminderTitle: 'Your daily reminder',
  newPackReminderTitle: 'Your daily reminder',
  repeatReminderTitle: 'Your reminder is still waiting',
  earlyReminder: {
    ...STANDARD_WORDING.earlyReminder,
    title: 'Your reminder is due within the hour',
  },
  snooze: { ...STANDARD_WORDING.snooze, title: 'Your daily reminder' },
  takeNow: { ...STANDARD_WORDING.takeNow, title: 'Your reminder is due now' },
  missedPill: DISCREET_ALERT,
  lateMark: DISCREET_ALERT,
  refill: { title: 'Something to plan this week', text: 'Open Daypearl for the details.' },
};

export function getWording(isDiscreet: boolean): Wording {
  return isDiscreet ? DISCREET_WORDING : STANDARD_WORDING;
}

export const SCHEDULE_EXPIRY_MESSAGE: Message = {
  title: 'Your reminders are about to stop',
  text: 'Open Daypearl today to keep them coming.',
};

export const TEST_MESSAGE: Message = {
  title: 'Test reminder',
  text: 'It works. Your reminders will arrive like this.',
};

export const ACTION_FAILED_MESSAGE: Message = {
  title: 'That wasn’t saved',
  text: 'Open Daypearl to try again.',
};
