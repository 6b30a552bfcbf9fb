import { buildPack, buildPillData, markDose, PROGESTIN_ONLY_PILL } from '@/dev/testing/buildPack';

import { findIntervalLimit, isPillUseInDoubt } from './packChecks';

describe('findIntervalLimit', () => {
  function getTakeBy(takenAt) {
    const pack = buildPack({ pillType: PROGESTIN_ONLY_PILL });
    const pillData = markDose(buildPillData([pack]), '2027-02-01', takenAt);
    return findIntervalLimit(pillData, Date.parse(takenAt), 'UTC')?.takeBy ?? null;
  }

  test('a progestin-only pill taken 12 hours early needs the next within 27 hours', () => {
    expect(getTakeBy('2027-02-01T09:00Z')).toBe(Date.parse('2027-02-02T12:00Z'));
  });

  test.each([
    ['2027-02-02T11:00Z', '2027-02-02T22:00Z', false],
    ['2027-02-02T21:00Z', '2027-02-04T20:00Z', true],
    ['2027-02-02T21:00Z', '2027-02-04T21:00Z', false],
  ])(
    'with the next pill taken at %s, the limit is exceeded at %s: %s',
    (nextTakenAt, now, expected) => {
      const pack = buildPack({ pillType: PROGESTIN_ONLY_PILL });
      const early = markDose(buildPillData([pack]), '2027-02-01', '2027-02-01T09:00Z');
      const pillData = markDose(early, '2027-02-02', nextTakenAt);

      const limit = findIntervalLimit(pillData, Date.parse(now), 'UTC');

      expect(limit?.status === 'exceeded').toBe(expected);
    },
  );

  test('a pill taken 3 hours early sets no limit', () => {
    expect(getTakeBy('2027-02-01T18:00Z')).toBeNull();
  });
});

describe('isPillUseInDoubt', () => {
  test('turns true after a whole pack with no mark', () => {
    expect(isPillUseInDoubt(buildPillData(), '2027-02-28')).toBe(false);
    expect(isPillUseInDoubt(buildPillData(), '2027-03-01')).toBe(true);
  });

  test.each(['2027-02-05', '2027-03-01'])('is false with a mark on %s', (date) => {
    expect(isPillUseInDoubt(markDose(buildPillData(), date), '2027-03-02')).toBe(false);
  });

  test('is false after a pack that was set up during its break', () => {
    const pillData = buildPillData([buildPack({ trackingStartDate: '2027-02-25' })]);

    expect(isPillUseInDoubt(pillData, '2027-03-01')).toBe(false);
  });
});
