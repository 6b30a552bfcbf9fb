import { buildPack, buildPillData, markDose, PROGESTIN_ONLY_PILL } from '@/dev/testing/buildPack';

import { getDoseStatus } from './doseStatus';
import { findDoseOnDate } from './scheduledDoses';

const combination = buildPillData();
const progestinOnly = buildPillData([buildPack({ pillType: PROGESTIN_ONLY_PILL })]);

function getStatus(pillData, date, now) {
  return getDoseStatus(findDoseOnDate(pillData, date), Date.parse(now));
}

test.each([
  ['2027-02-01T09:00Z', 'taken'],
  ['2027-02-01T23:00Z', 'taken'],
  ['2027-02-01T23:01Z', 'late'],
  ['2027-02-02T21:00Z', 'late'],
  ['2027-02-02T21:01Z', 'missed'],
])('a combination pill due at 21:00 and taken at %s is %s', (takenAt, expected) => {
  const pillData = markDose(combination, '2027-02-01', takenAt);

  expect(getStatus(pillData, '2027-02-01', '2027-03-01T00:00Z')).toBe(expected);
});

test.each([
  ['combination', combination, '2027-02-02T21:00Z', 'pending'],
  ['combination', combination, '2027-02-02T21:01Z', 'missed'],
  ['progestin-only', progestinOnly, '2027-02-02T00:00Z', 'pending'],
  ['progestin-only', progestinOnly, '2027-02-02T00:01Z', 'missed'],
])(
  'an unmarked %s pill turns missed only after its threshold (%#)',
  (_, pillData, now, expected) => {
    expect(getStatus(pillData, '2027-02-01', now)).toBe(expected);
  },
);

test('a break day is never missed', () => {
  expect(getStatus(combination, '2027-02-22', '2027-03-01T00:00Z')).toBe('placebo');
});

test('a day before trackingStartDate shows as taken, and that date does not', () => {
  const pillData = buildPillData([buildPack({ trackingStartDate: '2027-02-10' })]);

  expect(getStatus(pillData, '2027-02-09', '2027-02-10T12:00Z')).toBe('taken');
  expect(getStatus(pillData, '2027-02-10', '2027-02-10T12:00Z')).toBe('pending');
});
