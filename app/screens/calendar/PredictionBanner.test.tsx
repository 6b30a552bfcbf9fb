import { screen } from '@testing-library/react-native';

import { buildPackFields, TEST_PACK_ID } from '@/dev/testing/buildPack';
import { renderApp } from '@/dev/testing/renderApp';
import { seedPeriods } from '@/dev/testing/seedPeriods';
import { savePack } from '@/store/records/thunks';

test('acceptance check 9: three periods 30 days apart predict the next one 30 days after the last start', async () => {
  await renderApp({
    now: '2027-02-10T12:00:00Z',
    seed: (device) => seedPeriods(device, ['2026-11-15', '2026-12-15', '2027-01-14']),
  });
  expect(screen.getByText('Period likely in 3 days')).toBeOnTheScreen();
  expect(screen.getByText('Estimate · Feb 11 to Feb 15')).toBeOnTheScreen();
});

test('the first logged flow replaces the empty state with a prediction', async () => {
  const app = await renderApp();
  expect(screen.getByText('No period estimate yet')).toBeOnTheScreen();
  await app.press('Medium flow', 'checkbox');
  expect(screen.getByText('Period likely in 28 days')).toBeOnTheScreen();
});

test('predicts the pack’s break until a period is logged', async () => {
  await renderApp({ seed: ({ dispatch }) => dispatch(savePack(TEST_PACK_ID, buildPackFields())) });
  expect(screen.getByText('Estimate · Your pack’s break, Feb 22 to Feb 28')).toBeOnTheScreen();
});

test('opens the Calendar', async () => {
  const app = await renderApp();
  await app.press(/^No period estimate yet/);
  expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
});
