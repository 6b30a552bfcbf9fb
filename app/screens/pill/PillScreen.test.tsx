import { screen } from '@testing-library/react-native';

import { buildPillType, PROGESTIN_ONLY_PILL } from '@/dev/testing/buildPack';
import { renderAppWithPack } from '@/dev/testing/renderAppWithPack';
import { selectCurrentPack } from '@/store/pill/selectors';

async function openPillTab(packOptions = {}, now = '2027-02-10T12:00Z') {
  const app = await renderAppWithPack(now, { trackingStartDate: '2027-02-10', ...packOptions });
  await app.openTab('Pill');
  return app;
}

const listCells = () => screen.getAllByLabelText(/^(Pill|Day) \d+, /);

test.each([
  [21, 7, 28],
  [26, 2, 28],
  [35, 0, 35],
  [84, 7, 28],
])('a %i/%i pack shows %i cells', async (activeDays, placeboDays, expectedCount) => {
  await openPillTab({ pillType: buildPillType({ activeDays, placeboDays }) });

  expect(listCells()).toHaveLength(expectedCount);
});

test('a long pack turns pages', async () => {
  const app = await openPillTab({ pillType: buildPillType({ activeDays: 84 }) });

  await app.press('Later days');

  expect(screen.getByText('Days 29 to 56 of 91')).toBeVisible();
});

test('a changed pill time reaches Today', async () => {
  const app = await openPillTab();

  await app.pickValue(/^Pill time/, '18:30');
  await app.openTab('Today');

  expect(screen.getByText('Due at 6:30 PM')).toBeVisible();
});

test('a duplicate reminder time is refused', async () => {
  const app = await openPillTab({ reminderTimes: ['21:00', '22:00'] });

  await app.pickValue(/^Second reminder/, '21:00');

  expect(screen.getByText('You already have a reminder at 9:00 PM.')).toBeVisible();
  expect(selectCurrentPack(app.getState()).reminderTimes).toEqual(['21:00', '22:00']);
});

test('home time is recommended for a progestin-only pill', async () => {
  await openPillTab({ pillType: PROGESTIN_ONLY_PILL });

  expect(screen.getByText(/Home time is recommended/)).toBeVisible();
});

test('packs on hand move the last pill', async () => {
  const app = await openPillTab({ packsOnHand: 1 });

  await app.press('Increase Packs on hand');

  expect(screen.getByText('Last pill on hand: Sunday, March 28, 2027.')).toBeVisible();
});

test('Start new pack lists the old pack with its adherence', async () => {
  const app = await openPillTab({ trackingStartDate: '2027-02-21' }, '2027-02-24T12:00Z');

  await app.press(/^Start new pack/);
  await app.press('Start pack');

  expect(screen.getByText('Feb 24 to Mar 23')).toBeVisible();
  expect(screen.getByText('Sprintec · 0 of 1 on time, 1 missed')).toBeVisible();
});

test('Skip the break leaves only the active days', async () => {
  const app = await openPillTab();

  await app.press(/^Skip the break/);
  await app.press('Skip it');

  expect(listCells()).toHaveLength(21);
});

test('Stop taking the pill keeps the history', async () => {
  const app = await openPillTab();

  await app.press('Stop taking the pill');
  await app.press('Stop and end this pack');

  expect(screen.getByText('No pack in use')).toBeVisible();
  expect(screen.getByText('Feb 1 to Feb 9, 2027')).toBeVisible();
});
