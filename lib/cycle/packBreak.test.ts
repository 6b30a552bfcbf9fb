import { buildPack, buildPillData, PROGESTIN_ONLY_PILL } from '@/dev/testing/buildPack';

import { findNextPackBreak } from './packBreak';

test.each(['2027-02-10', '2027-02-28'])('finds the current pack’s break on %s', (today) => {
  expect(findNextPackBreak(buildPillData(), today)).toEqual({
    startDate: '2027-02-22',
    endDate: '2027-02-28',
  });
});

test('finds a projected pack’s break', () => {
  expect(findNextPackBreak(buildPillData(), '2027-03-01').startDate).toBe('2027-03-22');
});

test('finds the next pack’s break when the current one is skipped', () => {
  const pack = buildPack({ status: 'finished', endDate: '2027-02-21' });
  const nextPack = buildPack({
    id: '9b2f1c1e-3a54-4c7d-8a11-0d6f5f0c2b77',
    startDate: '2027-02-22',
    previousPackId: pack.id,
  });
  expect(findNextPackBreak(buildPillData([pack, nextPack]), '2027-02-18').startDate).toBe(
    '2027-03-15',
  );
});

test('is null for a regimen without a break', () => {
  expect(
    findNextPackBreak(buildPillData([buildPack({ pillType: PROGESTIN_ONLY_PILL })]), '2027-02-10'),
  ).toBeNull();
});

test('is null on no pill', () => {
  expect(findNextPackBreak(buildPillData([]), '2027-02-10')).toBeNull();
});
