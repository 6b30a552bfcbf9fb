import { buildPeriods } from '@/dev/testing/buildPeriods';
import { createFormatters } from '@/lib/format/createFormatters';

import { describeFertileWindow, describePrediction } from './describePrediction';
import { predictNextPeriod } from './prediction';

const formatters = createFormatters({ regionCode: 'US', uses24HourClock: false, firstWeekday: 0 });

function buildInput(today, cycleLengths = [28, 28]) {
  const prediction = predictNextPeriod(buildPeriods(cycleLengths, '2027-04-12'), 28);
  return { prediction, packBreak: null, hasActivePack: false, today };
}

test.each([
  ['2027-05-08', 'Period likely in 2 days'],
  ['2027-05-09', 'Period likely tomorrow'],
  ['2027-05-10', 'Period likely today'],
])('on %s the title is "%s"', (today, expectedTitle) => {
  expect(describePrediction(buildInput(today), formatters).title).toBe(expectedTitle);
});

test('leaves out the part of the range that has passed', () => {
  expect(describePrediction(buildInput('2027-05-09'), formatters).message).toBe(
    'Estimate · Any day until May 12',
  );
});

test('says that the date has passed, with the days since the last period', () => {
  expect(describePrediction(buildInput('2027-05-11'), formatters)).toEqual({
    title: '29 days since your last period began',
    message: 'The estimated date, May 10, has passed',
  });
});

test('names the year of an estimated date in an earlier year', () => {
  expect(describePrediction(buildInput('2028-06-01'), formatters).message).toBe(
    'The estimated date, May 10, 2027, has passed',
  );
});

test('says when the cycle length is assumed', () => {
  expect(describePrediction(buildInput('2027-04-20', []), formatters).message).toBe(
    'Estimate · May 8 to May 12 · Assumes a 28-day cycle',
  );
});

test('describes a break in progress', () => {
  const packBreak = { startDate: '2027-02-22', endDate: '2027-02-28' };
  const input = { prediction: null, packBreak, hasActivePack: true, today: '2027-02-24' };
  expect(describePrediction(input, formatters).title).toBe('Period likely during this break');
});

test.each([
  ['2027-04-27', 'Fertile window: Apr 21 to Apr 27'],
  ['2027-04-28', 'Fertile window: May 19 to May 25'],
])('on %s the window is the current or next one', (today, expectedTitle) => {
  expect(describeFertileWindow(buildInput(today), formatters).title).toBe(expectedTitle);
});

test('gives no past fertile window while the period is overdue', () => {
  expect(describeFertileWindow(buildInput('2027-05-11'), formatters)).toEqual({
    title: 'No fertile window estimate',
    message: 'It will be back when you log your next period.',
  });
});
