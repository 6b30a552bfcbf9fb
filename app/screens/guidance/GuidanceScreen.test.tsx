import { screen } from '@testing-library/react-native';

import { PROGESTIN_ONLY_PILL } from '@/dev/testing/buildPack';
import { renderAppWithPack } from '@/dev/testing/renderAppWithPack';

const MORNING_PROGESTIN_PACK = { pillType: PROGESTIN_ONLY_PILL, reminderTimes: ['08:00'] };

async function openGuidance(now, packOptions = {}) {
  const app = await renderAppWithPack(now, packOptions);
  await app.press(/^You missed/);
  return app;
}

test('acceptance check 5: two unmarked combination days show 7 days of backup with the end date', async () => {
  await openGuidance('2027-02-03T09:00Z');

  expect(screen.getByText('2 pills missed')).toBeVisible();
  expect(screen.getByText('Use backup for 7 days')).toBeVisible();
  expect(screen.getByText('Through Wednesday, February 10')).toBeVisible();
  expect(screen.getByText('Not medical advice; ask your clinician.')).toBeVisible();
});

test('acceptance check 6: a progestin-only dose 4 hours overdue shows missed and 2 days of backup', async () => {
  const app = await renderAppWithPack('2027-02-01T12:00Z', MORNING_PROGESTIN_PACK);
  expect(screen.getByText('Missed')).toBeVisible();

  await app.press(/^You missed a pill/);

  expect(screen.getByText('Use backup for 2 days')).toBeVisible();
  expect(screen.getByText('Through Wednesday, February 3')).toBeVisible();
});

test('the banner appears when the threshold passes with the app open', async () => {
  const app = await renderAppWithPack('2027-02-01T11:00Z', MORNING_PROGESTIN_PACK);
  expect(screen.queryByText(/You missed/)).toBeNull();

  await app.applyChange(() => app.services.clock.advance(60_000));

  expect(screen.getByText(/You missed a pill/)).toBeVisible();
});

test('Take now leaves the backup date on Today', async () => {
  const app = await openGuidance('2027-02-03T09:00Z');

  await app.press('Take now');
  await app.press('Back');

  expect(screen.getByText('Use backup through Wed, Feb 10')).toBeVisible();
});

test('Take now on a single combination miss ends the advice and names today’s pill', async () => {
  const app = await openGuidance('2027-02-02T22:00Z');

  await app.press('Take now');

  expect(screen.getByText('Take today’s pill now, as it’s due.')).toBeVisible();
  await app.press('Back to Today');
  expect(screen.queryByText(/You missed/)).toBeNull();
});

describe('forgetting to log', () => {
  test('clears the advice when the pills were on time', async () => {
    const app = await openGuidance('2027-02-03T09:00Z');

    await app.press('I took these but forgot to log them');
    await app.press('Save times');

    expect(screen.getByText('No missed pill to take')).toBeVisible();
  });

  test('keeps a pill that was not taken as missed', async () => {
    const app = await openGuidance('2027-02-03T22:00Z');

    await app.press('I took these but forgot to log them');
    await app.press(/^I took pill 2/, 'checkbox');
    await app.press('Save times');

    expect(screen.getByText('1 pill missed')).toBeVisible();
  });

  test('keeps the backup when the entered time is past the threshold', async () => {
    const app = await openGuidance('2027-02-01T13:00Z', MORNING_PROGESTIN_PACK);

    await app.press('I took it but forgot to log it');
    await app.pickValue(/^Time taken/, '11:30');
    await app.press('Save time');

    expect(screen.getByText('Through Wednesday, February 3')).toBeVisible();
  });
});

test('Skip the break brings the end date forward', async () => {
  const app = await openGuidance('2027-02-19T09:00Z', { trackingStartDate: '2027-02-17' });
  expect(screen.getByText('Through Monday, March 8')).toBeVisible();

  await app.press('Skip the break');
  await app.press('Skip it');

  expect(screen.getByText('Through Friday, February 26')).toBeVisible();
});

test('the Paywall shows the advice in full and records the pill', async () => {
  const app = await renderAppWithPack('2027-02-03T09:00Z', {}, { isSubscribed: false });
  expect(screen.getByText('Through Wednesday, February 10')).toBeVisible();
  expect(screen.getByText(/emergency contraception/)).toBeVisible();

  await app.press('Take now');

  expect(screen.getByText('Pill 3 of 28')).toBeVisible();
});
