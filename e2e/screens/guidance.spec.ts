import { buildPillType, markDoses, SLYND } from '@/dev/testing/buildPack';

import { openApp, openToday, pressButton, seedAccount, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { buildScenePillData, toAccountSeed } from '../support/pillSeed';
import { expect, test } from '../support/test';

const YAZ = buildPillType({ id: 'us-yaz', name: 'Yaz', activeDays: 24, placeboDays: 4 });
const TWO_MISSED = markDoses(buildScenePillData({ pillType: YAZ }), '2027-01-01', '2027-01-09');

test('Two missed combination pills', async ({ page }) => {
  await openToday(page, toAccountSeed(TWO_MISSED));
  await captureScreen(page, 'guidance-banner');
  await pressButton(page, /^You missed 2 pills/);
  await captureScreen(page, 'guidance');
  await pressButton(page, 'I took these but forgot to log them');
  await captureScreen(page, 'guidance-forgot-to-log');
  await pressButton(page, 'Close');
  await pressButton(page, 'Take now');
  await captureScreen(page, 'guidance-resumed');
  await pressButton(page, 'Back');
  await captureScreen(page, 'guidance-banner-backup');
});

test('One missed combination pill, then static help', async ({ page }) => {
  const now = Date.parse('2027-01-12T22:00:00-05:00');
  const pillData = markDoses(buildScenePillData(), '2027-01-01', '2027-01-10');
  await openToday(page, { ...toAccountSeed(pillData), now });
  await pressButton(page, /^You missed a pill/);
  await captureScreen(page, 'guidance-one-missed');
  await pressButton(page, 'Take now');
  await captureScreen(page, 'guidance-none');
  await pressButton(page, /^When the pill may not work/);
  await captureScreen(page, 'guidance-help');
});

test('Missed pills in the last active week', async ({ page }) => {
  const pack = { startDate: '2026-12-25', trackingStartDate: '2027-01-10' };
  await openToday(page, toAccountSeed(buildScenePillData(pack)));
  await pressButton(page, /^You missed 2 pills/);
  await captureScreen(page, 'guidance-last-week');
});

test('A missed progestin-only pill', async ({ page }) => {
  const pack = { pillType: SLYND, reminderTimes: ['16:00'], trackingStartDate: '2027-01-12' };
  await openToday(page, toAccountSeed(buildScenePillData(pack)));
  await captureScreen(page, 'pill-missed');
  await pressButton(page, /^You missed a pill/);
  await captureScreen(page, 'guidance-progestin-only');
});

test('Advice without a subscription', async ({ page }) => {
  const seed = { ...toAccountSeed(TWO_MISSED), isSubscribed: false };
  const [login] = await Promise.all([seedAccount(seed), openApp(page)]);
  await signIn(page, login);
  await expect(page.getByText('2 pills missed')).toBeVisible();
  await captureScreen(page, 'guidance-paywall');
});
