import {
  buildPack,
  buildPillData,
  buildPillType,
  markDose,
  TEST_PACK_ID,
} from '@/dev/testing/buildPack';

import { listConfirmableDoses, matchOpening } from './matchOpening';

const NOW = Date.parse('2027-03-01T00:00Z');

function getMatch(pillData, openedAt) {
  return matchOpening(pillData, Date.parse(openedAt), { pairedAt: 0, now: NOW, timeZone: 'UTC' });
}

function listConfirmableDates(pillData, openedAt) {
  return listConfirmableDoses(pillData, Date.parse(openedAt), NOW, 'UTC').map(({ date }) => date);
}

describe('matchOpening', () => {
  test('matches a placebo tablet', () => {
    expect(getMatch(buildPillData(), '2027-02-23T21:00Z').dose.date).toBe('2027-02-23');
  });

  test('matches nothing on a pill-free day', () => {
    const pack = buildPack({ pillType: buildPillType({ breakType: 'pill_free' }) });

    expect(getMatch(buildPillData([pack]), '2027-02-23T21:00Z').type).toBe('needsConfirmation');
  });

  test('recognizes an opening whose dose was stored before a crash', () => {
    const pillData = markDose(buildPillData(), '2027-02-01', '2027-02-01T21:05Z');
    pillData.dosesByPack[TEST_PACK_ID][0].source = 'case';

    expect(getMatch(pillData, '2027-02-01T21:05Z').type).toBe('alreadyRecorded');
  });
});

describe('listConfirmableDoses', () => {
  test('offers yesterday’s and today’s unmarked doses', () => {
    expect(listConfirmableDates(buildPillData(), '2027-02-05T09:00Z')).toEqual([
      '2027-02-04',
      '2027-02-05',
    ]);
  });

  test('omits a marked dose', () => {
    const pillData = markDose(buildPillData(), '2027-02-01');

    expect(listConfirmableDates(pillData, '2027-02-02T09:00Z')).toEqual(['2027-02-02']);
  });

  test('offers nothing for an opening in the future', () => {
    expect(listConfirmableDates(buildPillData(), '2027-03-02T09:00Z')).toEqual([]);
  });
});
