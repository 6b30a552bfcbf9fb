import {
  buildPack,
  buildPillData,
  buildPillType,
  markDose,
  PROGESTIN_ONLY_PILL,
  TEST_PACK_ID,
} from '@/dev/testing/buildPack';
import { toTimestamp } from '@/lib/dates/timeZone';
import { getNextPackId } from '@/lib/records/ids';

import { getDoseStatus } from './doseStatus';
import { listReminderInstants } from './reminderTimes';
import { findDoseOnDate, listScheduledDoses } from './scheduledDoses';

const getDueAt = (pillData, date) => toTimestamp(findDoseOnDate(pillData, date).dueAt);

test.each([
  [21, 7],
  [24, 4],
  [26, 2],
  [28, 0],
  [35, 0],
  [84, 7],
])('a %i/%i pack repeats its active and break days', (activeDays, placeboDays) => {
  const pillData = buildPillData([
    buildPack({ pillType: buildPillType({ activeDays, placeboDays }) }),
  ]);
  const onePack = [...Array(activeDays).fill(true), ...Array(placeboDays).fill(false)];

  const doses = listScheduledDoses(pillData, { startDate: '2027-01-01', endDate: '2027-12-31' });

  expect(doses.slice(0, 2 * onePack.length).map((dose) => dose.isActive)).toEqual([
    ...onePack,
    ...onePack,
  ]);
});

test.each([
  ['placebo', true],
  ['low_dose_estrogen', true],
  ['pill_free', false],
])('a %s break day has a tablet: %s', (breakType, expected) => {
  const pillData = buildPillData([buildPack({ pillType: buildPillType({ breakType }) })]);

  expect(findDoseOnDate(pillData, '2027-02-22').hasTablet).toBe(expected);
});

test.each([
  ['07:00', '2027-03-27', '2027-03-27T06:00:00.000Z'],
  ['07:00', '2027-03-28', '2027-03-28T05:00:00.000Z'],
  ['02:30', '2027-03-28', '2027-03-28T01:30:00.000Z'],
  ['02:30', '2027-10-31', '2027-10-31T00:30:00.000Z'],
])('%s in Berlin on %s is due at %s', (time, date, expected) => {
  const pillData = buildPillData([buildPack({ reminderTimes: [time], timeZone: 'Europe/Berlin' })]);

  expect(getDueAt(pillData, date)).toBe(expected);
});

test('the 25-hour day of autumn does not extend the miss threshold', () => {
  const pack = buildPack({ pillType: PROGESTIN_ONLY_PILL, timeZone: 'Europe/Berlin' });

  const dose = findDoseOnDate(buildPillData([pack]), '2027-10-31');

  expect(toTimestamp(dose.dueAt)).toBe('2027-10-31T20:00:00.000Z');
  expect(toTimestamp(dose.missedAt)).toBe('2027-10-31T22:00:00.000Z');
});

test('later reminder times follow the first across midnight', () => {
  const pillData = buildPillData([buildPack({ reminderTimes: ['23:00', '00:30', '23:30'] })]);

  expect(listReminderInstants(findDoseOnDate(pillData, '2027-02-10')).map(toTimestamp)).toEqual([
    '2027-02-10T23:00:00.000Z',
    '2027-02-10T23:30:00.000Z',
    '2027-02-11T00:30:00.000Z',
  ]);
});

test('a pack without schedule segments follows the home zone', () => {
  const pillData = buildPillData([buildPack({ scheduleSegments: [] })]);

  expect(getDueAt({ ...pillData, homeTimeZone: 'Asia/Tokyo' }, '2027-02-01')).toBe(
    '2027-02-01T12:00:00.000Z',
  );
});

describe('projection', () => {
  const pillData = buildPillData([buildPack({ pillType: PROGESTIN_ONLY_PILL, packsOnHand: 1 })]);

  test('day 29 of a 28/0 pack can be missed without a new pack', () => {
    const dose = findDoseOnDate(pillData, '2027-03-01');

    expect(getDoseStatus(dose, Date.parse('2027-03-02T00:01Z'))).toBe('missed');
  });

  test('the id derives from the previous pack and the start date', () => {
    expect(findDoseOnDate(pillData, '2027-03-01').packId).toBe(
      getNextPackId(TEST_PACK_ID, '2027-03-01'),
    );
  });

  test('packsOnHand decrements and stops at 0', () => {
    const dates = ['2027-02-01', '2027-03-01', '2027-03-29'];

    expect(dates.map((date) => findDoseOnDate(pillData, date).pack.packsOnHand)).toEqual([1, 0, 0]);
  });

  test('marking a dose saves its pack and finishes the earlier ones', () => {
    const { packs } = markDose(pillData, '2027-03-29');

    expect(Object.values(packs).map(({ startDate, status }) => [startDate, status])).toEqual([
      ['2027-02-01', 'finished'],
      ['2027-03-01', 'finished'],
      ['2027-03-29', 'active'],
    ]);
  });

  test('a finished pack projects nothing', () => {
    expect(
      findDoseOnDate(buildPillData([buildPack({ status: 'finished' })]), '2027-03-01'),
    ).toBeNull();
  });
});

test('a mark leaves the other doses identical, so their markers do not render', () => {
  const before = markDose(buildPillData(), '2027-02-01');
  const unmarkedDose = findDoseOnDate(before, '2027-02-03');
  const { dosesByPack } = markDose(before, '2027-02-02');

  expect(findDoseOnDate({ ...before, dosesByPack }, '2027-02-03')).toBe(unmarkedDose);
});
