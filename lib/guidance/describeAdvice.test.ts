import {
  buildPack,
  buildPillData,
  markDose,
  NATAZIA,
  PROGESTIN_ONLY_PILL,
  SLYND,
} from '@/dev/testing/buildPack';
import { createFormatters } from '@/lib/format/createFormatters';

import { getMissedPillAdvice } from './advice';
import { describeAdvice } from './describeAdvice';

const formatters = createFormatters({ regionCode: 'US', uses24HourClock: false, firstWeekday: 0 });

function describeAt(pillData, isoNow) {
  const now = Date.parse(isoNow);
  const context = { table: pillData.guidanceTable, formatters, now, timeZone: 'UTC' };
  return describeAdvice(getMissedPillAdvice(pillData, now, 'UTC'), context);
}

function getAdviceText(packOptions, isoNow) {
  return describeAt(buildPillData([buildPack(packOptions)]), isoNow);
}

const listTitles = ({ steps }) => steps.map((step) => step.title);

test('two missed combination pills get three steps', () => {
  expect(listTitles(getAdviceText({}, '2027-02-03T09:00Z'))).toEqual([
    'Take the latest missed pill now',
    'Take today’s pill at 9:00 PM',
    'Use backup for 7 days',
  ]);
});

test('one missed combination pill needs no backup', () => {
  expect(listTitles(getAdviceText({}, '2027-02-02T22:00Z'))).toEqual([
    'Take the missed pill now',
    'Take today’s pill too, as it is due',
    'No backup needed',
  ]);
});

test('emergency contraception is mentioned exactly when backup is advised', () => {
  expect(getAdviceText({}, '2027-02-02T22:00Z').emergencyContraception).toBeNull();
  expect(getAdviceText({}, '2027-02-03T09:00Z').emergencyContraception.detail).toContain('ella');
});

test('a progestin-only pill says to take one pill only', () => {
  const { steps } = getAdviceText({ pillType: PROGESTIN_ONLY_PILL }, '2027-02-03T09:00Z');

  expect(steps[0].detail).toContain('Take one pill only');
});

test('backup across a break gives the end date with the break skipped', () => {
  const { backupNotes } = getAdviceText({ trackingStartDate: '2027-02-17' }, '2027-02-19T09:00Z');

  expect(backupNotes[0]).toContain('Friday, February 26');
});

test('a miss caused by an early pill says so', () => {
  const pack = buildPack({ pillType: PROGESTIN_ONLY_PILL });
  const pillData = markDose(buildPillData([pack]), '2027-02-01', '2027-02-01T09:00Z');

  expect(describeAt(pillData, '2027-02-02T13:00Z').backupNotes[0]).toContain('too long a gap');
});

test('a break that has begun is ended today', () => {
  const adviceText = getAdviceText({ trackingStartDate: '2027-02-20' }, '2027-02-23T09:00Z');

  expect(adviceText.steps.at(-1).detail).toBe('Start a new pack today.');
});

test.each([
  ['Slynd', SLYND, expect.stringContaining('24 hours')],
  ['a custom pill with Slynd’s rules', { ...SLYND, id: 'custom' }, null],
  [
    'desogestrel',
    { ...PROGESTIN_ONLY_PILL, ruleSet: 'desogestrel_only' },
    expect.stringContaining('12 hours'),
  ],
  ['Natazia', NATAZIA, expect.stringContaining('vary by day')],
])('the leaflet note for %s', (_, pillType, expected) => {
  expect(getAdviceText({ pillType }, '2027-02-02T12:00Z').leafletNote).toEqual(expected);
});
