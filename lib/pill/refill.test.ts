import { buildPack, buildPillData, buildPillType } from '@/dev/testing/buildPack';

import { getRefill } from './refill';

function getAlertDate(options, today = '2027-02-01') {
  const pack = buildPack({ packsOnHand: 1, refillAlertDaysBefore: 5, ...options });
  return getRefill(buildPillData([pack]), today).alertDate;
}

test('28 tablets from 1 February with a 5-day alert give 23 February', () => {
  expect(getAlertDate({})).toBe('2027-02-23');
});

test('the last pill of a pack with a pill-free week is its last tablet', () => {
  expect(getAlertDate({ pillType: buildPillType({ breakType: 'pill_free' }) })).toBe('2027-02-16');
});

test('only the final pack on hand has an alert', () => {
  expect(getAlertDate({ packsOnHand: 3 })).toBe('2027-04-20');
});

test('a skipped break brings the alert forward', () => {
  expect(getAlertDate({ packsOnHand: 2, endDate: '2027-02-21' })).toBe('2027-03-16');
});

test('with no packs on hand, the current pack is the final one', () => {
  expect(getAlertDate({}, '2027-03-01')).toBe('2027-03-23');
});

test('0 days turns the alert off', () => {
  expect(getAlertDate({ refillAlertDaysBefore: 0 })).toBeNull();
});
