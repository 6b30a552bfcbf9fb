import {
  applyWrites,
  buildPack,
  buildPillData,
  markDose,
  markDoses,
  PROGESTIN_ONLY_PILL,
} from '@/dev/testing/buildPack';
import { getLocalDate, getLocalTime } from '@/lib/dates/timeZone';

import { getDoseStatus } from './doseStatus';
import { planRescheduleWrites } from './rescheduleWrites';
import { findDoseOnDate, listScheduledDoses } from './scheduledDoses';
import { listShiftSteps } from './shiftSteps';
import { findDisplacedDose } from './urgentDoses';

const NEW_YORK = 'America/New_York';

function editTime(pillData, time, now) {
  const change = { reminderTimes: [time] };
  return applyWrites(pillData, planRescheduleWrites(pillData, change, Date.parse(now), 'UTC'));
}

function changeZone(pillData, timeZone, now) {
  const change = { scheduleTimeZone: timeZone };
  return applyWrites(pillData, planRescheduleWrites(pillData, change, Date.parse(now), timeZone));
}

function listDueTimes(pillData, startDate, endDate, timeZone = 'UTC') {
  return listScheduledDoses(pillData, { startDate, endDate }).map(
    ({ dueAt }) => `${getLocalDate(dueAt, timeZone).slice(5)} ${getLocalTime(dueAt, timeZone)}`,
  );
}

describe('an edit', () => {
  const morningPack = buildPillData([buildPack({ reminderTimes: ['08:00'] })]);

  test('keeps ten taken doses taken with the same dueAt', () => {
    const before = markDoses(morningPack, '2027-02-01', '2027-02-10');

    const after = editTime(before, '20:00', '2027-02-10T12:00Z');

    const doses = listScheduledDoses(after, { startDate: '2027-02-01', endDate: '2027-02-10' });
    expect(doses.map((dose) => getDoseStatus(dose, Infinity))).toEqual(Array(10).fill('taken'));
    expect(listDueTimes(after, '2027-02-09', '2027-02-11')).toEqual([
      '02-09 08:00',
      '02-10 08:00',
      '02-11 20:00',
    ]);
  });

  test('rewrites the whole first pack while no dose is marked', () => {
    const after = editTime(morningPack, '20:00', '2027-02-02T12:00Z');

    expect(listDueTimes(after, '2027-02-01', '2027-02-02')).toEqual(['02-01 20:00', '02-02 20:00']);
  });

  test('does not rewrite an unmarked second pack', () => {
    const after = editTime(morningPack, '20:00', '2027-03-02T12:00Z');

    expect(listDueTimes(after, '2027-03-02', '2027-03-03')).toEqual(['03-02 08:00', '03-03 20:00']);
  });

  test('to a later time does not hide a long gap', () => {
    const after = editTime(markDose(morningPack, '2027-02-01'), '20:00', '2027-02-01T12:00Z');

    expect(findDoseOnDate(after, '2027-02-02').missedAt).toBe(Date.parse('2027-02-03T08:00Z'));
  });

  test('that puts today’s time in the past keeps its dueAt and displaces the dose', () => {
    const now = '2027-02-02T12:00Z';

    const after = editTime(markDose(buildPillData(), '2027-02-01'), '08:00', now);

    expect(listDueTimes(after, '2027-02-02', '2027-02-03')).toEqual(['02-02 21:00', '02-03 08:00']);
    expect(findDisplacedDose(after, Date.parse(now), 'UTC').date).toBe('2027-02-02');
  });

  test('that is reverted no longer displaces the dose', () => {
    const edited = editTime(markDose(buildPillData(), '2027-02-01'), '08:00', '2027-02-02T12:00Z');

    const reverted = editTime(edited, '21:00', '2027-02-02T12:01Z');

    expect(findDoseOnDate(reverted, '2027-02-02').displacedAt).toBeNull();
  });
});

describe('a trip from London to New York in local mode', () => {
  function applyZoneChange(options, lastTakenDate, now) {
    const pillData = buildPillData([buildPack({ ...options, timeZone: 'Europe/London' })]);
    return changeZone(markDose(pillData, lastTakenDate), NEW_YORK, now);
  }

  test('steps a progestin-only pill by an hour a day', () => {
    const pillData = applyZoneChange(
      { pillType: PROGESTIN_ONLY_PILL },
      '2027-02-01',
      '2027-02-02T15:00Z',
    );

    expect(listDueTimes(pillData, '2027-02-02', '2027-02-07', NEW_YORK)).toEqual([
      '02-02 17:00',
      '02-03 18:00',
      '02-04 19:00',
      '02-05 20:00',
      '02-06 21:00',
      '02-07 21:00',
    ]);
  });

  test('lists the steps through the first day at the new time', () => {
    const now = '2027-02-02T15:00Z';
    const pillData = applyZoneChange({ pillType: PROGESTIN_ONLY_PILL }, '2027-02-01', now);

    const dates = listShiftSteps(pillData, Date.parse(now), NEW_YORK).map((dose) => dose.date);

    expect([dates[0], dates.at(-1)]).toEqual(['2027-02-02', '2027-02-06']);
  });

  test('continues the steps in the next pack', () => {
    const pillData = applyZoneChange(
      { pillType: PROGESTIN_ONLY_PILL },
      '2027-02-27',
      '2027-02-28T15:00Z',
    );

    expect(listDueTimes(pillData, '2027-02-28', '2027-03-02', NEW_YORK)).toEqual([
      '02-28 17:00',
      '03-01 18:00',
      '03-02 19:00',
    ]);
  });

  test('moves a combination pill at once', () => {
    const pillData = applyZoneChange({}, '2027-02-01', '2027-02-02T15:00Z');

    expect(listDueTimes(pillData, '2027-02-02', '2027-02-02', NEW_YORK)).toEqual(['02-02 21:00']);
  });

  test('saves the projected pack that is in use', () => {
    const { packs } = applyZoneChange({}, '2027-02-01', '2027-03-02T15:00Z');

    expect(Object.values(packs).map((pack) => pack.status)).toEqual(['finished', 'active']);
  });
});

describe('the date line', () => {
  test('westward from Los Angeles, the pill of the skipped day is displaced', () => {
    const pack = buildPack({ timeZone: 'America/Los_Angeles' });
    const now = '2027-02-03T06:00+13:00';

    const pillData = changeZone(
      markDose(buildPillData([pack]), '2027-02-01'),
      'Pacific/Auckland',
      now,
    );

    expect(findDisplacedDose(pillData, Date.parse(now), 'Pacific/Auckland').date).toBe(
      '2027-02-02',
    );
    expect(listDueTimes(pillData, '2027-02-03', '2027-02-03', 'Pacific/Auckland')).toEqual([
      '02-03 21:00',
    ]);
  });

  test('eastward from Auckland, a progestin-only pill stays within 25 hours of the last', () => {
    const pack = buildPack({ pillType: PROGESTIN_ONLY_PILL, timeZone: 'Pacific/Auckland' });
    const taken = markDose(buildPillData([pack]), '2027-02-01');

    const pillData = changeZone(taken, 'America/Los_Angeles', '2027-02-01T15:00-08:00');

    expect(listDueTimes(pillData, '2027-02-01', '2027-02-03', 'America/Los_Angeles')).toEqual([
      '02-01 00:00',
      '02-02 01:00',
      '02-03 02:00',
    ]);
  });

  test('a shift of 25 hours keeps the doses in order', () => {
    const taken = markDose(
      buildPillData([buildPack({ timeZone: 'Pacific/Pago_Pago' })]),
      '2027-02-01',
    );

    const pillData = changeZone(taken, 'Pacific/Kiritimati', '2027-02-02T12:00Z');

    expect(listDueTimes(pillData, '2027-02-02', '2027-02-04')).toEqual([
      '02-03 08:00',
      '02-03 09:00',
      '02-04 07:00',
    ]);
  });
});
