import {
  buildPack,
  buildPillData,
  markDose,
  markDoses,
  PROGESTIN_ONLY_PILL,
  SLYND,
} from '@/dev/testing/buildPack';
import { getDoseStatus } from '@/lib/pill/doseStatus';
import { findDoseOnDate } from '@/lib/pill/scheduledDoses';

import { getMissedPillAdvice } from './advice';

const getAdvice = (pillData, now) => getMissedPillAdvice(pillData, Date.parse(now), 'UTC');

/** The 21:00 pill of 1 February is taken 12 hours early. */
function buildTakenEarly(packOptions) {
  return markDose(buildPillData([buildPack(packOptions)]), '2027-02-01', '2027-02-01T09:00Z');
}

describe('after a progestin-only pill taken 12 hours early', () => {
  const pillData = buildTakenEarly({ pillType: PROGESTIN_ONLY_PILL });
  const nextTakenOnTime = markDose(pillData, '2027-02-02');

  test('there is no advice at exactly 27 hours', () => {
    expect(getAdvice(pillData, '2027-02-02T12:00Z')).toBeNull();
  });

  test('the next pill is to be taken, with backup, after 27 hours', () => {
    expect(getAdvice(pillData, '2027-02-02T12:01Z')).toMatchObject({
      doseToTake: { date: '2027-02-02' },
      backup: { untilDate: '2027-02-04' },
    });
  });

  test('taking the next pill at its dueAt keeps the backup', () => {
    expect(getAdvice(nextTakenOnTime, '2027-02-03T09:00Z').backup.untilDate).toBe('2027-02-04');
  });

  test('the status of the next pill still follows its dueAt', () => {
    const dose = findDoseOnDate(nextTakenOnTime, '2027-02-02');

    expect(getDoseStatus(dose, dose.dueAt)).toBe('taken');
  });

  test('taking the next pill within 27 hours needs no advice', () => {
    const nextTaken = markDose(pillData, '2027-02-02', '2027-02-02T11:00Z');

    expect(getAdvice(nextTaken, '2027-02-02T22:00Z')).toBeNull();
  });

  test('the pill after the made-up one is advised within 27 hours of it', () => {
    expect(getAdvice(pillData, '2027-02-02T13:00Z').nextPillAt).toBe(
      Date.parse('2027-02-03T15:00Z'),
    );
  });
});

test('a pill 2 hours early and the next 2 hours late need backup', () => {
  const pillData = buildPillData([buildPack({ pillType: PROGESTIN_ONLY_PILL })]);
  const takenEarly = markDose(pillData, '2027-02-01', '2027-02-01T19:00Z');
  const takenLate = markDose(takenEarly, '2027-02-02', '2027-02-02T23:00Z');

  expect(getAdvice(takenLate, '2027-02-02T23:00Z').backup.days).toBe(2);
});

test('the gap is measured across packs', () => {
  const pack = buildPack({ pillType: PROGESTIN_ONLY_PILL, trackingStartDate: '2027-02-28' });
  const pillData = markDose(buildPillData([pack]), '2027-02-28', '2027-02-28T09:00Z');

  expect(getAdvice(pillData, '2027-03-01T12:01Z').doseToTake.date).toBe('2027-03-01');
});

test('a placebo pill taken early sets no limit for the next pack', () => {
  const activeTaken = markDoses(buildPillData([buildPack()]), '2027-02-01', '2027-02-21');
  const pillData = markDose(activeTaken, '2027-02-28', '2027-02-28T09:00Z');

  expect(getAdvice(pillData, '2027-03-02T20:00Z')).toBeNull();
});

test('a gap over 48 hours on a combination pill is one missed pill', () => {
  expect(getAdvice(buildTakenEarly({}), '2027-02-03T09:01Z')).toMatchObject({
    missedDoses: [{ date: '2027-02-02' }],
    backup: null,
  });
});

test('a gap over 48 hours on Slynd needs 7 days', () => {
  expect(getAdvice(buildTakenEarly({ pillType: SLYND }), '2027-02-03T09:01Z').backup.days).toBe(7);
});
