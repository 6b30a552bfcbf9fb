import {
  buildPack,
  buildPillData,
  markDose,
  markDoses,
  PROGESTIN_ONLY_PILL,
} from '@/dev/testing/buildPack';

import { getCurrentDose } from './currentDose';

function getCurrentDate(pillData, now, timeZone = 'UTC') {
  return getCurrentDose(pillData, Date.parse(now), timeZone)?.date ?? null;
}

const lateEvening = markDoses(
  buildPillData([buildPack({ reminderTimes: ['23:00'] })]),
  '2027-02-01',
  '2027-02-09',
);

test('yesterday’s pill comes first while it is overdue but not missed', () => {
  expect(getCurrentDate(lateEvening, '2027-02-11T00:30Z')).toBe('2027-02-10');
});

test('today’s pill follows once yesterday’s is marked', () => {
  const pillData = markDose(lateEvening, '2027-02-10', '2027-02-11T00:30Z');

  expect(getCurrentDate(pillData, '2027-02-11T00:30Z')).toBe('2027-02-11');
});

test('today’s pill follows once yesterday’s is missed', () => {
  const pillData = buildPillData([buildPack({ pillType: PROGESTIN_ONLY_PILL })]);

  expect(getCurrentDate(pillData, '2027-02-02T00:01Z')).toBe('2027-02-02');
});

test('a pill due just after midnight is offered 2 hours before', () => {
  const pillData = markDose(buildPillData([buildPack({ reminderTimes: ['00:30'] })]), '2027-02-01');

  expect(getCurrentDate(pillData, '2027-02-01T22:29Z')).toBe('2027-02-01');
  expect(getCurrentDate(pillData, '2027-02-01T22:30Z')).toBe('2027-02-02');
});

test('in home mode across the date line, the pill due on the local day is current', () => {
  const pack = buildPack({ reminderTimes: ['08:00'], timeZone: 'Pacific/Auckland' });
  const pillData = markDoses(buildPillData([pack]), '2027-02-01', '2027-02-10');

  expect(getCurrentDate(pillData, '2027-02-10T09:00-08:00', 'America/Los_Angeles')).toBe(
    '2027-02-11',
  );
});

test('there is none before the pack starts', () => {
  const pillData = buildPillData([buildPack({ startDate: '2027-02-14' })]);

  expect(getCurrentDate(pillData, '2027-02-13T12:00Z')).toBeNull();
});

test('there is none between a stopped pack and a future one', () => {
  const pillData = buildPillData([
    buildPack({ status: 'finished', endDate: '2027-02-09', trackingStartDate: '2027-02-10' }),
    buildPack({ id: '11111111-1111-4111-8111-111111111111', startDate: '2027-02-12' }),
  ]);

  expect(getCurrentDate(pillData, '2027-02-10T12:00Z')).toBeNull();
});
