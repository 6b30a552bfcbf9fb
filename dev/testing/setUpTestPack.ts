import { setUpPack, type NewPackSettings } from '@/store/pill/packThunks';
import type { TravelMode } from '@/lib/records/types';

import { buildPillType } from './buildPack';
import type { TestDevice } from './createTestDevice';

export interface TestPackOptions extends Partial<NewPackSettings> {
  travelMode?: TravelMode;
}

/** Sets up a pack as Pill Setup does. Defaults to 21/7 from 2027-02-01 at 21:00, with no refill alert. */
export async function setUpTestPack(
  device: TestDevice,
  { travelMode = 'local', ...overrides }: TestPackOptions = {},
): Promise<void> {
  const settings: NewPackSettings = {
    pillType: buildPillType(),
    startDate: '2027-02-01',
    reminderTimes: ['21:00'],
    packsOnHand: 3,
    refillAlertDaysBefore: 0,
    hasTakenEarlierPills: true,
    ...overrides,
  };
  device.dispatch(setUpPack(settings, travelMode));
  await device.flush();
}
