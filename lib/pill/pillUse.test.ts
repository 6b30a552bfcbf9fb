import { buildPack, buildPillData, markDose } from '@/dev/testing/buildPack';

import { isPillUseInDoubt } from './pillUse';

describe('isPillUseInDoubt', () => {
  test('turns true after a whole pack with no mark', () => {
    expect(isPillUseInDoubt(buildPillData(), '2027-02-28')).toBe(false);
    expect(isPillUseInDoubt(buildPillData(), '2027-03-01')).toBe(true);
  });

  test.each(['2027-02-05', '2027-03-01'])('is false with a mark on %s', (date) => {
    expect(isPillUseInDoubt(markDose(buildPillData(), date), '2027-03-02')).toBe(false);
  });

  test('is false after a pack that was set up during its break', () => {
    const pillData = buildPillData([buildPack({ trackingStartDate: '2027-02-25' })]);

    expect(isPillUseInDoubt(pillData, '2027-03-01')).toBe(false);
  });
});
