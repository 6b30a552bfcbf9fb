import {
  applyWrites,
  buildPack,
  buildPackFields,
  buildPillData,
  buildPillType,
  markDose,
  PROGESTIN_ONLY_PILL,
} from '@/dev/testing/buildPack';
import { planStartWrites } from '@/lib/pill/packWrites';

import { getMissedPillAdvice } from './advice';

const NEW_PACK_ID = '16fd2706-8baf-433b-82eb-8c7fada847da';

/** The old pill of 11 February is missed, and the first new pill is taken on 12 February. */
function getAdviceAfterChange(oldPillType, newPillType) {
  const oldPack = buildPack({ pillType: oldPillType, trackingStartDate: '2027-02-11' });
  const oldData = buildPillData([oldPack]);
  const fields = buildPackFields({ pillType: newPillType, startDate: '2027-02-12' });
  const newData = applyWrites(oldData, planStartWrites(oldData, NEW_PACK_ID, fields));
  const pillData = markDose(newData, '2027-02-12');
  return getMissedPillAdvice(pillData, Date.parse('2027-02-12T22:00Z'), 'UTC');
}

test('a missed progestin-only pill before a combination pill needs 7 days', () => {
  expect(getAdviceAfterChange(PROGESTIN_ONLY_PILL, buildPillType()).backup.days).toBe(7);
});

test('one missed combination pill before a progestin-only pill needs 2 days', () => {
  expect(getAdviceAfterChange(buildPillType(), PROGESTIN_ONLY_PILL).backup.days).toBe(2);
});

test('the old pill is not offered once a new one is taken', () => {
  expect(getAdviceAfterChange(buildPillType(), PROGESTIN_ONLY_PILL).doseToTake).toBeNull();
});
