import { createHistory } from '@/dev/demo/createHistory';
import {
  buildPack,
  buildPillData,
  buildPillType,
  markDoses,
  PROGESTIN_ONLY_PILL,
} from '@/dev/testing/buildPack';
import { HOUR_MS } from '@/lib/dates/durations';

import { openTab, openToday, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../support/environment';
import { buildScenePillData, toAccountSeed } from '../support/pillSeed';
import { expect, test } from '../support/test';

test('A pill from due to taken, with its details', async ({ page }) => {
  await openToday(
    page,
    createHistory({ now: DEFAULT_NOW, timeZone: DEFAULT_TIME_ZONE, dayCount: 183 }),
  );
  await captureScreen(page, 'pill-due');
  await pressButton(page, /^Pill 12 of 28/);
  await captureScreen(page, 'pill-dose-pending');
  await pressButton(page, 'Back');
  await pressButton(page, /^Mark taken/);
  await captureScreen(page, 'pill-taken');
  await pressButton(page, /^Pill 12 of 28/);
  await captureScreen(page, 'pill-dose-taken');
  await pressButton(page, 'Edit time');
  await captureScreen(page, 'pill-dose-edit');
});

test('The Pill tab and its prompts', async ({ page }) => {
  await openToday(
    page,
    createHistory({ now: DEFAULT_NOW, timeZone: DEFAULT_TIME_ZONE, dayCount: 183 }),
  );
  await openTab(page, 'Pill');
  await captureScreen(page, 'pill-tab');
  await pressButton(page, /^Start new pack/);
  await captureScreen(page, 'pill-new-pack');
  await pressButton(page, 'Close');
  await pressButton(page, /^Skip the break/);
  await captureScreen(page, 'pill-skip-break');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Stop taking the pill');
  await captureScreen(page, 'pill-stop');
  await pressButton(page, 'Stop and end this pack');
  await captureScreen(page, 'pill-tab-stopped');
  await pressButton(page, /^Dec 4 to Dec 31/);
  await captureScreen(page, 'pill-pack-detail');
});

test('No pack', async ({ page }) => {
  await openToday(page);
  await captureScreen(page, 'pill-none');
  await openTab(page, 'Pill');
  await captureScreen(page, 'pill-tab-none');
});

test('A pack that starts in the future', async ({ page }) => {
  await openToday(page, toAccountSeed(buildScenePillData({ startDate: '2027-01-17' })));
  await expect(page.getByText('Not started yet')).toBeVisible();
  await captureScreen(page, 'pill-future');
});

test('An overdue pill that becomes yesterday’s', async ({ page }) => {
  await openToday(page, toAccountSeed(markDoses(buildScenePillData(), '2027-01-01', '2027-01-11')));
  await page.evaluate((durationMs) => daypearl.clock.advance(durationMs), 2.5 * HOUR_MS);
  await captureScreen(page, 'pill-overdue');
  await page.evaluate((durationMs) => daypearl.clock.advance(durationMs), 10 * HOUR_MS);
  await captureScreen(page, 'pill-yesterday');
});

for (const breakType of ['placebo', 'pill_free', 'low_dose_estrogen'] as const) {
  test(`A ${breakType} break`, async ({ page }) => {
    const pillData = buildScenePillData({
      pillType: buildPillType({ breakType }),
      startDate: '2026-12-20',
      trackingStartDate: '2027-01-11',
      packsOnHand: breakType === 'placebo' ? 1 : 3,
      refillAlertDaysBefore: 7,
    });
    await openToday(page, toAccountSeed(pillData));
    await captureScreen(page, `pill-break-${breakType}`);
  });
}

test('A 91-day pack with a long name', async ({ page }) => {
  const pillType = buildPillType({
    name: 'Levonorgestrel 0.15 mg + ethinyl estradiol 30 mcg',
    activeDays: 84,
  });
  const pack = { pillType, startDate: '2026-12-04', trackingStartDate: '2027-01-12' };
  await openToday(page, toAccountSeed(buildScenePillData(pack)));
  await captureScreen(page, 'pill-extended');
  await openTab(page, 'Pill');
  await captureScreen(page, 'pill-tab-extended');
});

test('Travel on a progestin-only pill', async ({ page }) => {
  const pillData = buildScenePillData({ pillType: PROGESTIN_ONLY_PILL });
  await openToday(page, toAccountSeed(markDoses(pillData, '2027-01-01', '2027-01-11')));
  await page.evaluate(() => daypearl.clock.setTimeZone('America/Los_Angeles'));
  await captureScreen(page, 'pill-shift');
  await openTab(page, 'Pill');
  await captureScreen(page, 'pill-tab-shift');
  await openTab(page, 'Today');
  await pressButton(page, 'Keep home time instead');
  await captureScreen(page, 'pill-home-mode');
});

test('A time that moved into the past', async ({ page }) => {
  await openToday(page, toAccountSeed(markDoses(buildScenePillData(), '2027-01-01', '2027-01-11')));
  await page.evaluate(() => daypearl.clock.setTimeZone('America/Sao_Paulo'));
  await captureScreen(page, 'pill-displaced');
});

test('A progestin-only pill taken very early', async ({ page }) => {
  const pillData = buildScenePillData({ pillType: PROGESTIN_ONLY_PILL, startDate: '2027-01-12' });
  await openToday(page, { ...toAccountSeed(pillData), now: DEFAULT_NOW - 10 * HOUR_MS });
  await pressButton(page, /^Mark taken/);
  await captureScreen(page, 'pill-early');
});

test('Two active packs', async ({ page }) => {
  const packs = [
    buildPack({
      startDate: '2027-01-05',
      trackingStartDate: '2027-01-12',
      timeZone: DEFAULT_TIME_ZONE,
    }),
    buildPack({ id: crypto.randomUUID(), startDate: '2027-01-12', timeZone: DEFAULT_TIME_ZONE }),
  ];
  await openToday(page, toAccountSeed(buildPillData(packs)));
  await captureScreen(page, 'pill-conflict');
});

test('A whole pack without a mark', async ({ page }) => {
  await openToday(page, toAccountSeed(buildScenePillData({ startDate: '2026-12-10' })));
  await captureScreen(page, 'pill-still-taking');
});
