import {
  buildPack,
  buildPillData,
  buildPillType,
  markDose,
  markDoses,
  NATAZIA,
  PROGESTIN_ONLY_PILL,
  SLYND,
} from '@/dev/testing/buildPack';
import { addDays } from '@/lib/dates/calendarDate';

import { getMissedPillAdvice } from './advice';

// Every pack starts on 1 February, so day N of the first pack is N February.
const getDayDate = (dayNumber) => addDays('2027-02-01', dayNumber - 1);

function buildTakenThrough(dayNumber, options = {}) {
  return markDoses(buildPillData([buildPack(options)]), '2027-02-01', getDayDate(dayNumber));
}

function getSummary(pillData, now) {
  const advice = getMissedPillAdvice(pillData, Date.parse(now), 'UTC');
  return (
    advice && {
      missedCount: advice.missedDoses.length,
      takeNow: advice.doseToTake?.date ?? null,
      backupDays: advice.backup?.days ?? 0,
      backupUntil: advice.backup?.untilDate ?? null,
      skipsBreak: advice.breakToSkip !== null,
    }
  );
}

describe('a combination pill', () => {
  const unmarked = buildPillData();
  const resumed = markDose(unmarked, '2027-02-02', '2027-02-03T09:00Z');

  test('gets no advice exactly at its threshold', () => {
    expect(getSummary(unmarked, '2027-02-02T21:00Z')).toBeNull();
  });

  test('needs no backup after one miss', () => {
    expect(getSummary(unmarked, '2027-02-02T22:00Z')).toEqual({
      missedCount: 1,
      takeNow: '2027-02-01',
      backupDays: 0,
      backupUntil: null,
      skipsBreak: false,
    });
  });

  test.each(['09:00', '22:00'])('needs 7 days after two misses, opened 3 February %s', (time) => {
    expect(getSummary(unmarked, `2027-02-03T${time}Z`)).toEqual({
      missedCount: 2,
      takeNow: '2027-02-02',
      backupDays: 7,
      backupUntil: '2027-02-10',
      skipsBreak: false,
    });
  });

  test('leaves no advice once a single missed pill is taken', () => {
    const pillData = markDose(unmarked, '2027-02-01', '2027-02-02T22:00Z');

    expect(getSummary(pillData, '2027-02-02T22:00Z')).toBeNull();
  });

  test('does not count the next pill at midnight when the missed one was taken before it', () => {
    const pillData = markDose(unmarked, '2027-02-01', '2027-02-02T22:00Z');

    expect(getSummary(pillData, '2027-02-03T09:00Z')).toBeNull();
  });

  test('does not count a 23:00 pill at midnight until it is 2 hours overdue', () => {
    const pillData = buildPillData([buildPack({ reminderTimes: ['23:00'] })]);

    expect(getSummary(pillData, '2027-02-03T01:00Z').missedCount).toBe(1);
    expect(getSummary(pillData, '2027-02-03T01:01Z').missedCount).toBe(2);
  });

  test('still offers a single missed pill on the day that the next one is taken', () => {
    const pillData = markDose(unmarked, '2027-02-02');

    expect(getSummary(pillData, '2027-02-02T21:05Z').takeNow).toBe('2027-02-01');
  });

  test('drops a single untaken pill once two later ones are taken', () => {
    const pillData = markDoses(unmarked, '2027-02-02', '2027-02-03');

    expect(getSummary(pillData, '2027-02-03T21:05Z')).toBeNull();
  });

  test('moves the end date until pills resume', () => {
    expect(getSummary(unmarked, '2027-02-05T09:00Z').backupUntil).toBe('2027-02-12');
  });

  test('keeps the end date once pills resume, through its last day', () => {
    const pillData = markDoses(resumed, '2027-02-03', '2027-02-10');

    expect(getSummary(pillData, '2027-02-10T23:59Z')).toMatchObject({
      takeNow: null,
      backupUntil: '2027-02-10',
    });
    expect(getSummary(pillData, '2027-02-11T00:00Z')).toBeNull();
  });

  test('restarts backup on a further single miss', () => {
    const bothTaken = markDose(resumed, '2027-02-01', '2027-02-03T09:00Z');
    const pillData = markDoses(bothTaken, '2027-02-03', '2027-02-05');

    expect(getSummary(pillData, '2027-02-07T22:00Z').backupUntil).toBe('2027-02-14');
  });

  describe('with two separate misses', () => {
    const firstLeftUntaken = markDoses(buildTakenThrough(2), '2027-02-04', '2027-02-09');

    test('needs backup when the first is still untaken', () => {
      expect(getSummary(firstLeftUntaken, '2027-02-11T22:00Z')).toMatchObject({
        missedCount: 2,
        backupUntil: '2027-02-18',
      });
    });

    test('keeps that backup after the second is taken', () => {
      const pillData = markDose(firstLeftUntaken, '2027-02-10', '2027-02-11T22:00Z');

      expect(getSummary(pillData, '2027-02-11T22:00Z').backupUntil).toBe('2027-02-18');
    });

    test('needs none when the first was made up', () => {
      const pillData = markDose(firstLeftUntaken, '2027-02-03', '2027-02-04T22:00Z');

      expect(getSummary(pillData, '2027-02-11T22:00Z')).toMatchObject({
        missedCount: 1,
        backupDays: 0,
      });
    });
  });

  test('never counts the days before trackingStartDate', () => {
    const pillData = buildPillData([buildPack({ trackingStartDate: '2027-02-10' })]);

    expect(getSummary(pillData, '2027-02-10T12:00Z')).toBeNull();
  });

  test('gets no advice before the pack starts', () => {
    const pillData = buildPillData([buildPack({ startDate: '2027-02-14' })]);

    expect(getSummary(pillData, '2027-02-10T12:00Z')).toBeNull();
  });
});

describe('the break', () => {
  const resumeOnDay19 = (options) =>
    markDose(buildTakenThrough(16, options), '2027-02-18', '2027-02-19T09:00Z');

  test('extends backup to day 36 after days 17 and 18 are missed', () => {
    expect(getSummary(resumeOnDay19({}), '2027-02-19T09:00Z')).toMatchObject({
      backupUntil: getDayDate(36),
      skipsBreak: true,
    });
  });

  test('leaves backup at day 26 when it is skipped', () => {
    const pillData = resumeOnDay19({ endDate: getDayDate(21) });

    expect(getSummary(pillData, '2027-02-19T09:00Z')).toMatchObject({
      backupUntil: getDayDate(26),
      skipsBreak: false,
    });
  });

  test('extends backup from the early start when it is cut short', () => {
    const pillData = markDoses(
      resumeOnDay19({ endDate: getDayDate(23) }),
      '2027-02-19',
      '2027-02-21',
    );

    expect(getSummary(pillData, '2027-02-24T09:00Z').backupUntil).toBe(getDayDate(31));
  });

  test('that can only be skipped from tomorrow counts the shorter backup from tomorrow', () => {
    const pillData = buildTakenThrough(23, { pillType: SLYND, reminderTimes: ['08:00'] });

    const { backup } = getMissedPillAdvice(pillData, Date.parse('2027-02-25T12:00Z'), 'UTC');

    expect(backup.untilDateIfSkipped).toBe('2027-03-05');
  });

  test('keeps the extended backup into the next pack', () => {
    const pillData = markDoses(resumeOnDay19({}), '2027-02-19', getDayDate(35));

    expect(getSummary(pillData, `${getDayDate(36)}T09:00Z`)).toMatchObject({
      backupUntil: getDayDate(36),
      skipsBreak: false,
    });
  });

  test.each([
    [21, 7, 14, false],
    [21, 7, 15, true],
    [21, 7, 21, true],
    [24, 4, 17, false],
    [24, 4, 18, true],
    [84, 7, 77, false],
    [84, 7, 78, true],
    [28, 0, 27, false],
  ])(
    'of %i/%i after one miss on day %i is skipped: %s',
    (activeDays, placeboDays, day, expected) => {
      const pillType = buildPillType({ activeDays, placeboDays });
      const pillData = buildTakenThrough(day - 1, { pillType });

      expect(getSummary(pillData, `${getDayDate(day + 1)}T22:00Z`).skipsBreak).toBe(expected);
    },
  );

  test('is still to be skipped after a single last-week pill is taken, until it has begun', () => {
    const madeUp = markDose(buildTakenThrough(17), '2027-02-18', '2027-02-19T22:00Z');
    const pillData = markDoses(madeUp, '2027-02-19', '2027-02-21');

    expect(getSummary(pillData, '2027-02-22T12:00Z').skipsBreak).toBe(true);
    expect(getSummary(pillData, '2027-02-23T12:00Z')).toBeNull();
  });

  test('is skipped when backup from the second week would run into it', () => {
    expect(getSummary(buildTakenThrough(12), '2027-02-15T09:00Z').skipsBreak).toBe(true);
  });

  test('is kept when backup ends on the last active day', () => {
    expect(getSummary(buildTakenThrough(11), '2027-02-14T09:00Z')).toMatchObject({
      backupUntil: '2027-02-21',
      skipsBreak: false,
    });
  });

  test('followed by a missed first pill means 7 days of backup', () => {
    expect(getSummary(buildTakenThrough(21), '2027-03-02T22:00Z')).toMatchObject({
      missedCount: 1,
      backupUntil: '2027-03-09',
    });
  });

  test('that was skipped makes a missed first pill an ordinary miss', () => {
    const pillData = buildTakenThrough(21, { endDate: '2027-02-21' });

    expect(getSummary(pillData, '2027-02-23T22:00Z').backupDays).toBe(0);
  });
});

describe('a progestin-only pill', () => {
  const buildMorningPack = (pillType) =>
    buildPillData([buildPack({ pillType, reminderTimes: ['08:00'] })]);
  const unmarked = buildMorningPack(PROGESTIN_ONLY_PILL);

  test('is not missed at 3 hours', () => {
    expect(getSummary(unmarked, '2027-02-01T11:00Z')).toBeNull();
  });

  test('needs 2 days of backup at 4 hours', () => {
    expect(getSummary(unmarked, '2027-02-01T12:00Z')).toMatchObject({
      missedCount: 1,
      backupUntil: '2027-02-03',
    });
  });

  test('keeps its backup when taken after the threshold', () => {
    const pillData = markDose(unmarked, '2027-02-01', '2027-02-01T12:00Z');

    expect(getSummary(pillData, '2027-02-02T07:00Z')).toMatchObject({
      takeNow: null,
      backupUntil: '2027-02-03',
    });
  });

  test('is not offered once the next pill is taken', () => {
    expect(getSummary(markDose(unmarked, '2027-02-02'), '2027-02-02T08:05Z')).toMatchObject({
      takeNow: null,
      backupUntil: '2027-02-04',
    });
  });

  test.each([
    ['4 hours', '2027-02-01T12:00Z', 2],
    ['24 hours', '2027-02-02T08:00Z', 2],
    ['30 hours', '2027-02-02T14:00Z', 7],
  ])('Slynd, %s overdue, needs the table’s backup', (_, now, expectedDays) => {
    expect(getSummary(buildMorningPack(SLYND), now).backupDays).toBe(expectedDays);
  });
});

describe('Natazia on day 10', () => {
  const pillData = buildTakenThrough(9, { pillType: NATAZIA });

  test('is not missed at 12 hours', () => {
    expect(getSummary(pillData, '2027-02-11T09:00Z')).toBeNull();
  });

  test('needs 9 days of backup at 13 hours', () => {
    expect(getSummary(pillData, '2027-02-11T10:00Z')).toMatchObject({
      backupDays: 9,
      backupUntil: '2027-02-20',
    });
  });
});

test('advice reads no dose record of an old pack', () => {
  const pillData = markDose(buildPillData(), '2028-02-01');
  const [oldestPackId] = Object.keys(pillData.packs);
  const readOldDoses = jest.fn();
  Object.defineProperty(pillData.dosesByPack, oldestPackId, { get: readOldDoses });

  getSummary(pillData, '2028-02-01T22:00Z');

  expect(readOldDoses).not.toHaveBeenCalled();
});
