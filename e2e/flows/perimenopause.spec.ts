import { readFile } from 'node:fs/promises';

import { addDays } from '@/lib/dates/calendarDate';

import { openApp, openTab, pressButton, signIn, signUp } from '../support/app';
import { chooseFile } from '../support/chooseFile';
import { expect, test } from '../support/test';

/** Cycles of 24, 61, 19 and 45 days. */
const PERIOD_STARTS = ['2026-07-20', '2026-08-13', '2026-10-13', '2026-11-01', '2026-12-16'];
const CLUE_MEASUREMENTS = PERIOD_STARTS.flatMap((date) => [
  { date, type: 'period', value: { option: 'heavy' } },
  { date: addDays(date, 1), type: 'period', value: { option: 'light' } },
  { date: addDays(date, 12), type: 'sleep_quality', value: [{ option: 'night_sweats' }] },
]);

test('a user on no pill imports irregular cycles and reports them from a second device', async ({
  page,
  browser,
}) => {
  const login = await signUp(page);
  await pressButton(page, /^Skip/);

  await openTab(page, 'Journal');
  await pressButton(page, /^Import/);
  await chooseFile(page, { name: 'measurements.json', content: JSON.stringify(CLUE_MEASUREMENTS) });
  await pressButton(page, 'Import');
  await pressButton(page, 'Go to Today');
  await expect(page.getByText('Period likely in 10 days')).toBeVisible();

  await pressButton(page, /^Track a condition/);
  await page.getByRole('switch', { name: /^Perimenopause/ }).click();
  await pressButton(page, 'Back');
  await page.getByRole('checkbox', { name: 'Hot flashes' }).click();
  await page.getByRole('radio', { name: 'Severe' }).click();
  await openTab(page, 'Calendar');
  await expect(page.getByText('Your recent cycles vary too much')).toBeVisible();
  await page.evaluate(() => daypearl.runtime.flush());

  const secondPage = await browser.newPage();
  await openApp(secondPage);
  await signIn(secondPage, login);
  await openTab(secondPage, 'Journal');
  await pressButton(secondPage, 'Export');
  await secondPage.getByRole('radio', { name: '180 days' }).click();
  const download = secondPage.waitForEvent('download');
  await pressButton(secondPage, 'Share PDF');
  const reportHtml = await readFile(await (await download).path(), 'utf8');

  expect(reportHtml).toContain('24, 61, 19, 45 days');
  expect(reportHtml).toContain('Hot flashes (severe)');
  await secondPage.close();
});
