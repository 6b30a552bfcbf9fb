import { v5 as createUuidV5 } from 'uuid';

import { getDoseId, getNextPackId } from './ids';

const PACK_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const PACK_ID_WITHOUT_VERSION = '00000000-0000-0000-0000-000000000001';

test('a dose id is the UUIDv5 of its dayIndex in the namespace of its pack', () => {
  expect(getDoseId(PACK_ID, 3)).toBe(createUuidV5('dose:3', PACK_ID));
});

test('a pack id without version bits, which the API accepts, has a next pack id', () => {
  expect(getNextPackId(PACK_ID_WITHOUT_VERSION, '2027-03-01')).toMatch(/^[0-9a-f-]{36}$/);
});
