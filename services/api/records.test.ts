import { buildPack } from '@/dev/testing/buildPack';
import { EMPTY_RECORDS, mergeRecords } from '@/lib/records/mergeRecords';

import { toPack, toProfile } from './records';

const UNKNOWN_TIME_ZONE = 'America/Future_City';
const UPDATED_AT = '2027-02-10T12:00:00.000Z';

test('a schedule segment in an unknown zone is left out', () => {
  const pack = buildPack();
  const [knownSegment] = pack.scheduleSegments;
  const unknownSegment = { ...knownSegment, firstDayIndex: 5, timeZone: UNKNOWN_TIME_ZONE };

  expect(toPack({ ...pack, scheduleSegments: [knownSegment, unknownSegment] }).payload).toEqual(
    pack,
  );
});

test('a profile with an unknown home zone changes only its other fields', () => {
  const record = toProfile({
    homeTimeZone: UNKNOWN_TIME_ZONE,
    travelMode: 'home',
    enabledConditions: [],
    updatedAt: UPDATED_AT,
    fieldUpdatedAt: { homeTimeZone: UPDATED_AT, travelMode: UPDATED_AT },
  });

  expect(mergeRecords(EMPTY_RECORDS, [record], 'incoming').profile).toMatchObject({
    homeTimeZone: EMPTY_RECORDS.profile.homeTimeZone,
    travelMode: 'home',
  });
});
