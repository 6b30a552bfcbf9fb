import {
  buildPack,
  buildPillData,
  buildPillType,
  markDose,
  markDoses,
  PROGESTIN_ONLY_PILL,
  TEST_PACK_ID,
} from '@/dev/testing/buildPack';

import { getWording, REMINDER_MESSAGES } from './messages';
import { planNotifications } from './planNotifications';

const DEFAULT_OPTIONS = { snoozes: [], isDiscreet: false, isForeground: false };
const THREE_TIMES = ['08:00', '09:00', '10:00'];

function buildData(packOptions = {}) {
  return buildPillData([buildPack(packOptions)]);
}

function getPlan(pillData, now, { timeZone = 'UTC', ...options } = {}) {
  return planNotifications(pillData, { ...DEFAULT_OPTIONS, ...options }, Date.parse(now), timeZone);
}

/** Returns the times in UTC, as `MM-DD HH:mm`. */
function listTimes(notifications, kind = 'reminder') {
  return notifications
    .filter((notification) => notification.kind === kind)
    .map(({ fireAt }) => new Date(fireAt).toISOString().slice(5, 16).replace('T', ' '));
}

describe('reminders', () => {
  test('plans nothing without a pack', () => {
    expect(getPlan(buildPillData([]), '2027-02-01T00:00Z')).toEqual({ upcoming: [], due: [] });
  });

  test('plans 42 reminders, two missed-pill alerts, the refill and the expiry', () => {
    const pillData = buildData({ reminderTimes: THREE_TIMES, refillAlertDaysBefore: 5 });

    const { upcoming } = getPlan(pillData, '2027-02-01T07:00Z');

    const counts = ['reminder', 'missedPill', 'refill', 'scheduleExpiry'].map(
      (kind) => listTimes(upcoming, kind).length,
    );
    expect(counts).toEqual([42, 2, 1, 1]);
  });

  test('covers 14 days', () => {
    const times = listTimes(getPlan(buildData(), '2027-02-01T07:00Z').upcoming);

    expect([times[0], times.at(-1), times.length]).toEqual(['02-01 21:00', '02-14 21:00', 14]);
  });

  test('a reminder at exactly now is due, not upcoming', () => {
    expect(listTimes(getPlan(buildData(), '2027-02-01T21:00Z').due)).toEqual(['02-01 21:00']);
  });

  test('a reminder is no longer due after 24 hours', () => {
    expect(listTimes(getPlan(buildData(), '2027-02-02T21:00Z').due)).toEqual(['02-02 21:00']);
  });

  test('marking yesterday’s pill after midnight keeps today’s reminder', () => {
    const pillData = markDose(
      buildData({ reminderTimes: ['23:00'] }),
      '2027-02-10',
      '2027-02-11T00:30Z',
    );

    expect(listTimes(getPlan(pillData, '2027-02-11T00:30Z').upcoming)[0]).toBe('02-11 23:00');
  });

  test('the first reminder of a future pack is on its start date', () => {
    const { upcoming } = getPlan(buildData({ startDate: '2027-02-14' }), '2027-02-10T12:00Z');

    expect(listTimes(upcoming)[0]).toBe('02-14 21:00');
  });

  test('day 29 of a 28/0 pack has a reminder and a missed-pill alert without a new pack', () => {
    const pillData = buildData({ pillType: PROGESTIN_ONLY_PILL });

    const { upcoming } = getPlan(pillData, '2027-03-01T12:00Z');

    expect(listTimes(upcoming)[0]).toBe('03-01 21:00');
    expect(listTimes(upcoming, 'missedPill')[0]).toBe('03-02 00:01');
  });

  test('pill-free days have no reminder', () => {
    const pillData = buildData({ pillType: buildPillType({ breakType: 'pill_free' }) });

    const times = listTimes(getPlan(pillData, '2027-02-21T12:00Z').upcoming);

    expect(times.slice(0, 2)).toEqual(['02-21 21:00', '03-01 21:00']);
  });

  test('placebo tablets have reminders but no missed-pill alert', () => {
    const { upcoming } = getPlan(buildData(), '2027-02-23T12:00Z');

    expect(listTimes(upcoming)[0]).toBe('02-23 21:00');
    expect(listTimes(upcoming, 'missedPill')[0]).toBe('03-02 21:01');
  });

  test('later times follow the first across midnight', () => {
    const pillData = buildData({ reminderTimes: ['23:30', '00:15'] });

    const times = listTimes(getPlan(pillData, '2027-02-01T12:00Z').upcoming);

    expect(times.slice(0, 2)).toEqual(['02-01 23:30', '02-02 00:15']);
  });

  test('a reminder keeps its id, time and text from one day to the next', () => {
    const pillData = buildData({ reminderTimes: THREE_TIMES });
    const listReminders = (now) =>
      getPlan(pillData, now).upcoming.filter(({ kind }) => kind === 'reminder');

    expect(listReminders('2027-02-02T07:00Z').slice(0, 39)).toEqual(
      listReminders('2027-02-01T07:00Z').slice(3),
    );
  });

  test('the expiry notification precedes the first reminder that is not planned', () => {
    const { upcoming } = getPlan(buildData({ reminderTimes: ['00:05'] }), '2027-02-01T00:00Z');

    expect(listTimes(upcoming).at(-1)).toBe('02-14 00:05');
    expect(listTimes(upcoming, 'scheduleExpiry')).toEqual(['02-14 12:00']);
  });

  test('a pack that starts after the planned days still has an expiry notification', () => {
    const { upcoming } = getPlan(buildData({ startDate: '2027-03-01' }), '2027-02-01T12:00Z');

    expect(upcoming.map(({ kind }) => kind)).toEqual(['scheduleExpiry']);
  });
});

describe('daylight saving in Berlin', () => {
  function listBerlinTimes(reminderTime, now) {
    const timeZone = 'Europe/Berlin';
    const pillData = buildData({ reminderTimes: [reminderTime], timeZone });
    return listTimes(getPlan(pillData, now, { timeZone }).upcoming).slice(0, 2);
  }

  test('07:00 follows the wall clock', () => {
    expect(listBerlinTimes('07:00', '2027-03-27T00:00Z')).toEqual(['03-27 06:00', '03-28 05:00']);
  });

  test('a skipped 02:30 fires once', () => {
    expect(listBerlinTimes('02:30', '2027-03-27T12:00Z')).toEqual(['03-28 01:30', '03-29 00:30']);
  });

  test('a repeated 02:30 fires once', () => {
    expect(listBerlinTimes('02:30', '2027-10-30T12:00Z')).toEqual(['10-31 00:30', '11-01 01:30']);
  });
});

describe('missed-pill alerts', () => {
  test('fire just after the thresholds of the next two unmarked pills', () => {
    const pillData = markDoses(buildData(), '2027-02-01', '2027-02-02');

    const { upcoming } = getPlan(pillData, '2027-02-02T22:00Z');

    expect(listTimes(upcoming, 'missedPill')).toEqual(['02-04 21:01', '02-05 21:01']);
  });

  test('have no Taken action', () => {
    const { upcoming } = getPlan(buildData(), '2027-02-01T12:00Z');

    expect(upcoming.find(({ kind }) => kind === 'missedPill').dose).toBeNull();
  });
});

describe('after a progestin-only pill taken 12 hours early', () => {
  const buildTakenEarly = (packOptions) =>
    markDose(
      buildData({ pillType: PROGESTIN_ONLY_PILL, ...packOptions }),
      '2027-02-01',
      '2027-02-01T09:00Z',
    );

  test('a reminder fires an hour before the gap reaches 27 hours', () => {
    const { upcoming } = getPlan(buildTakenEarly(), '2027-02-01T09:00Z');

    expect(listTimes(upcoming).slice(0, 2)).toEqual(['02-02 11:00', '02-02 21:00']);
  });

  test('that reminder counts toward the 42', () => {
    const pillData = buildTakenEarly({ reminderTimes: ['21:00', '22:00', '23:00'] });

    expect(listTimes(getPlan(pillData, '2027-02-01T23:30Z').upcoming)).toHaveLength(42);
  });

  test('the missed-pill alert fires once the gap is over 27 hours', () => {
    const { upcoming } = getPlan(buildTakenEarly(), '2027-02-01T09:00Z');

    expect(listTimes(upcoming, 'missedPill')[0]).toBe('02-02 12:01');
  });

  test('a mark that arrives after those 27 hours keeps the alert at the threshold', () => {
    const { upcoming } = getPlan(buildTakenEarly(), '2027-02-02T13:00Z');

    expect(listTimes(upcoming, 'missedPill')[0]).toBe('02-03 00:01');
  });
});

describe('wording', () => {
  /** Covers every kind, a new pack, and a reminder after the miss threshold. */
  function listAllTexts(isDiscreet) {
    const initialSegment = { firstDayIndex: 0, reminderTime: '21:00', timeZone: 'UTC' };
    const changedAt = '2027-02-27T12:00:00.000Z';
    const pillData = buildData({
      pillType: PROGESTIN_ONLY_PILL,
      reminderTimes: ['08:00', '09:00', '12:00'],
      refillAlertDaysBefore: 5,
      scheduleSegments: [
        { ...initialSegment, changedAt: null },
        { ...initialSegment, firstDayIndex: 27, reminderTime: '08:00', changedAt },
      ],
    });
    const snoozes = [{ packId: TEST_PACK_ID, dayIndex: 26, snoozedUntil: Date.parse(changedAt) }];
    const { upcoming, due } = getPlan(pillData, changedAt, { isDiscreet, snoozes });
    const notifications = [...upcoming, ...due];
    expect(new Set(notifications.map(({ kind }) => kind)).size).toBe(6);
    const { earlyReminder, lateMark } = getWording(isDiscreet);
    const messages = [...notifications, earlyReminder, lateMark];
    return [...messages.flatMap(({ title, text }) => [title, text]), ...REMINDER_MESSAGES];
  }

  test('no text names a brand, birth control, a period or a symptom', () => {
    expect(listAllTexts(false).join(' ')).not.toMatch(
      /camila|birth control|contracept|pregnan|period|cramp|symptom/i,
    );
  });

  test('discreet texts omit even the word "pill"', () => {
    expect(listAllTexts(true).join(' ')).not.toMatch(/pill|pack|dose|tablet|refill|medic/i);
  });

  test('one daily reminder rotates through at least 30 messages', () => {
    const texts = ['2027-02-01', '2027-02-15', '2027-03-01'].flatMap((date) =>
      getPlan(buildData(), date)
        .upcoming.filter(({ kind }) => kind === 'reminder')
        .map(({ text }) => text),
    );

    expect(new Set(texts.slice(0, 30)).size).toBe(30);
  });

  test('a reminder after the miss threshold is not playful', () => {
    const pillData = buildData({
      pillType: PROGESTIN_ONLY_PILL,
      reminderTimes: ['08:00', '12:00'],
    });

    const { upcoming } = getPlan(pillData, '2027-02-01T11:30Z');

    expect(upcoming[0].text).toBe('It is now overdue. Open Daypearl to see what to do.');
  });
});
