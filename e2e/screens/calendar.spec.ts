import { createHistory } from '@/dev/demo/createHistory';
import { buildEntry, buildPeriodEntries } from '@/dev/testing/buildEntry';

import { openTab, openToday, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../support/environment';
import { expect, test } from '../support/test';

async function openCalendar(page, seed) {
  await openToday(page, seed);
  await openTab(page, 'Calendar');
  await expect(page.getByRole('heading', { name: 'January 2027' })).toBeVisible();
}

test('the Calendar on the pill', async ({ page }) => {
  await openCalendar(
    page,
    createHistory({ now: DEFAULT_NOW, timeZone: DEFAULT_TIME_ZONE, dayCount: 183 }),
  );
  await captureScreen(page, 'calendar');

  await pressButton(page, /^Friday, January 29/);
  await captureScreen(page, 'calendar-future-day');
  await pressButton(page, 'Close');

  for (let step = 0; step < 4; step += 1) await pressButton(page, 'Previous month');
  await captureScreen(page, 'calendar-earlier-month');
});

test('the Calendar without records', async ({ page }) => {
  await openCalendar(page, {});
  await captureScreen(page, 'calendar-empty');
});

test('the Calendar with a fertile window', async ({ page }) => {
  const periodEntries = buildPeriodEntries(['2026-11-06', '2026-12-04', '2027-01-02']);
  await openCalendar(page, {
    entries: [...periodEntries, buildEntry('2027-01-06', { flow: 'spotting' })],
  });
  await captureScreen(page, 'calendar-fertile-window');
});

test('the Calendar with irregular cycles and an overdue period', async ({ page }) => {
  await openCalendar(page, {
    entries: buildPeriodEntries(['2026-09-25', '2026-10-19', '2026-11-30']),
  });
  await captureScreen(page, 'calendar-irregular');
});

test('a swipe changes the month without opening a day', async ({ page }) => {
  await openCalendar(page, {});
  await page.getByRole('button', { name: /^Friday, January 8/ }).hover();
  await page.mouse.down();
  await page.mouse.move(60, 220, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'February 2027' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Sunday, February 7/ })).toBeInViewport({
    ratio: 1,
  });
});
