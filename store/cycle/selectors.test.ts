import { buildPackFields, buildPillType, TEST_PACK_ID } from '@/dev/testing/buildPack';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { seedPeriods } from '@/dev/testing/seedPeriods';
import { saveEntry, savePack } from '@/store/records/thunks';

import { selectTodayHints } from './patternSelectors';
import { selectCycleDay, selectPeriodPrediction, selectPeriods } from './selectors';

const TODAY = '2027-02-10';

async function createDeviceWithPeriods(startDates) {
  const device = await createTestDevice();
  seedPeriods(device, startDates);
  return device;
}

test('a period continues from an earlier month into the current one', async () => {
  const { getState } = await createDeviceWithPeriods(['2027-01-30']);
  expect(selectPeriods(getState())).toEqual([
    { startDate: '2027-01-30', endDate: '2027-02-02', bleedingDayCount: 4 },
  ]);
});

test('months that were logged out of order give ordered periods', async () => {
  const { getState } = await createDeviceWithPeriods(['2027-01-05', '2026-11-05', '2026-12-05']);
  expect(selectPeriods(getState()).map((period) => period.startDate)).toEqual([
    '2026-11-05',
    '2026-12-05',
    '2027-01-05',
  ]);
});

test('flow dated after today, from a device further east, does not start a cycle yet', async () => {
  const { getState } = await createDeviceWithPeriods(['2027-01-15', '2027-02-11']);
  expect(selectPeriodPrediction(getState()).lastPeriodStartDate).toBe('2027-01-15');
});

test('flow logged two days after the predicted date is cycle day 1', async () => {
  const { dispatch, getState } = await createDeviceWithPeriods(['2027-01-11']);
  expect(selectPeriodPrediction(getState()).startDate).toBe('2027-02-08');
  dispatch(saveEntry(TODAY, { flow: 'medium' }));
  expect(selectCycleDay(getState())).toBe(1);
});

test('the regimen length is the fallback cycle length', async () => {
  const { dispatch, getState } = await createDeviceWithPeriods(['2027-01-25']);
  dispatch(
    savePack(TEST_PACK_ID, buildPackFields({ pillType: buildPillType({ activeDays: 84 }) })),
  );
  expect(selectPeriodPrediction(getState()).cycleLength).toBe(91);
});

test.each([TODAY, '2027-01-20'])('a mood on %s does not recompute the periods', async (date) => {
  const { dispatch, getState } = await createDeviceWithPeriods(['2027-01-05', '2027-02-02']);
  const periods = selectPeriods(getState());
  dispatch(saveEntry(date, { moods: ['calm'] }));
  expect(selectPeriods(getState())).toBe(periods);
});

test('a flow tap reuses the periods of earlier months', async () => {
  const { dispatch, getState } = await createDeviceWithPeriods(['2026-12-05', '2027-01-05']);
  const [firstPeriod] = selectPeriods(getState());
  dispatch(saveEntry(TODAY, { flow: 'light' }));
  expect(selectPeriods(getState())).toHaveLength(3);
  expect(selectPeriods(getState())[0]).toBe(firstPeriod);
});

test('a symptom tap keeps the identity of the pattern hints', async () => {
  const { dispatch, getState } = await createDeviceWithPeriods([
    '2026-12-08',
    '2027-01-05',
    '2027-02-02',
  ]);
  dispatch(saveEntry('2026-12-17', { body: ['headache'] }));
  dispatch(saveEntry('2027-01-14', { body: ['headache'] }));
  const hints = selectTodayHints(getState());
  dispatch(saveEntry(TODAY, { body: ['acne'] }));
  expect(hints).toHaveLength(1);
  expect(selectTodayHints(getState())).toBe(hints);
});
