import { buildPack, buildPillData, markDose, PROGESTIN_ONLY_PILL } from '@/dev/testing/buildPack';

import { findDoseNeededEarly } from './urgentDoses';

describe('findDoseNeededEarly after a 21:00 progestin-only pill', () => {
  function getTakeBy(takenAt, now = takenAt) {
    const pack = buildPack({ pillType: PROGESTIN_ONLY_PILL });
    const pillData = markDose(buildPillData([pack]), '2027-02-01', takenAt);
    return findDoseNeededEarly(pillData, Date.parse(now), 'UTC')?.takeBy ?? null;
  }

  test.each([
    ['2027-02-01T09:00Z', '2027-02-02T12:00Z'],
    ['2027-02-01T18:00Z', '2027-02-02T21:00Z'],
  ])('taken at %s needs the next by %s', (takenAt, expected) => {
    expect(getTakeBy(takenAt)).toBe(Date.parse(expected));
  });

  test('taken 2 hours early leaves the next at its dueAt', () => {
    expect(getTakeBy('2027-02-01T19:00Z')).toBeNull();
  });

  test('finds nothing once takeBy has passed', () => {
    expect(getTakeBy('2027-02-01T09:00Z', '2027-02-02T12:01Z')).toBeNull();
  });
});
