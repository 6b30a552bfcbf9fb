import { buildPack, buildPillData, markDose } from '@/dev/testing/buildPack';
import { createFormatters } from '@/lib/format/createFormatters';
import { findDoseOnDate } from '@/lib/pill/scheduledDoses';

import { describeDose } from './describeDose';

const NOW = Date.parse('2027-02-25T12:00Z');
const formatters = createFormatters({ regionCode: 'US', uses24HourClock: false, firstWeekday: 0 });

function describeDate(pillData, date) {
  return describeDose(findDoseOnDate(pillData, date), NOW, formatters);
}

test.each([
  ['2027-02-01T21:04Z', 'taken 9:04 PM'],
  ['2027-02-01T23:40Z', 'taken late, 11:40 PM'],
  ['2027-02-02T08:00Z', 'taken late, Feb 2, 8:00 AM'],
  ['2027-02-03T08:00Z', 'missed, taken Feb 3, 8:00 AM'],
])('a dose due 1 February 21:00 and marked %s is "%s"', (takenAt, expectedText) => {
  const pillData = markDose(buildPillData(), '2027-02-01', takenAt);

  expect(describeDate(pillData, '2027-02-01').text).toBe(expectedText);
});

test('an unmarked dose past its threshold is missed', () => {
  expect(describeDate(buildPillData(), '2027-02-01')).toEqual({ status: 'missed', text: 'missed' });
});

test('a break day has no description', () => {
  expect(describeDate(buildPillData(), '2027-02-23')).toBeNull();
});

test('a day before tracking began has no description', () => {
  const pillData = buildPillData([buildPack({ trackingStartDate: '2027-02-05' })]);

  expect(describeDate(pillData, '2027-02-01')).toBeNull();
});
