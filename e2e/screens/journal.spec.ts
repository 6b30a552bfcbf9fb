import { createHistory } from '@/dev/demo/createHistory';
import { buildEntry, buildPeriodEntries } from '@/dev/testing/buildEntry';

import { openTab, openToday, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../support/environment';
import { expect, test } from '../support/test';

function createDemoHistory(dayCount) {
  return createHistory({ now: DEFAULT_NOW, timeZone: DEFAULT_TIME_ZONE, dayCount });
}

async function openJournal(page, seed) {
  await openToday(page, seed);
  await openTab(page, 'Journal');
}

async function captureSheet(page, buttonName, sceneName) {
  await pressButton(page, buttonName);
  await captureScreen(page, sceneName);
  await pressButton(page, 'Close');
}

async function chooseRange(page, name) {
  await pressButton(page, /^Date range/);
  await page.getByRole('radio', { name }).click();
}

test('Journal with six months of history', async ({ page }) => {
  await openJournal(page, createDemoHistory(183));
  await expect(page.getByText('Mood over time')).toBeVisible();
  await captureScreen(page, 'journal');
  await captureSheet(page, /^What changed/, 'journal-changes');
  await captureSheet(page, /^Cycle history/, 'journal-cycles');
  await captureSheet(page, /^Date range/, 'journal-range');
});

test('Journal filters', async ({ page }) => {
  await openJournal(page, createDemoHistory(183));
  await page.getByRole('checkbox', { name: 'Flow' }).click();
  await expect(page.getByText(/of \d+ entries/)).toBeVisible();
  await captureScreen(page, 'journal-category');

  await page.getByRole('checkbox', { name: 'Flow' }).click();
  await pressButton(page, 'Search notes');
  await page.getByLabel('Search your notes').fill('volcano');
  await expect(page.getByText('No entries match')).toBeVisible();
  await captureScreen(page, 'journal-no-match');

  await pressButton(page, 'Search all time');
  await page.getByLabel('Search your notes').fill('walk');
  await captureScreen(page, 'journal-search');
});

test('Journal over other ranges', async ({ page }) => {
  await openJournal(page, createDemoHistory(1100));
  await chooseRange(page, '7 days');
  await captureScreen(page, 'journal-one-week');

  await chooseRange(page, '180 days');
  await expect(page.getByText('Weekly average')).toBeVisible();
  await captureScreen(page, 'journal-weeks');

  await chooseRange(page, 'All time');
  await expect(page.getByText('Monthly average')).toBeVisible();
  await captureScreen(page, 'journal-months');

  await pressButton(page, /^Date range/);
  await pressButton(page, /^To,/);
  await page.getByLabel('Date (YYYY-MM-DD)').fill('2024-02-29');
  await pressButton(page, 'Done');
  await pressButton(page, 'Show entries');
  await captureScreen(page, 'journal-custom-range');
});

test('Journal with one entry', async ({ page }) => {
  await openJournal(page, { entries: [buildEntry('2027-01-11', { moods: ['calm'] })] });
  await expect(page.getByText('A few more moods to go')).toBeVisible();
  await captureScreen(page, 'journal-little-data');
  await captureSheet(page, /^What changed/, 'journal-changes-little-data');
  await captureSheet(page, /^Cycle history/, 'journal-cycles-little-data');
});

test('Journal with an old, irregular history', async ({ page }) => {
  const periodStarts = [
    '2025-12-01',
    '2026-04-20',
    '2026-05-18',
    '2026-06-17',
    '2026-08-15',
    '2026-09-11',
  ];
  await openJournal(page, { entries: buildPeriodEntries(periodStarts) });
  await expect(page.getByText('Nothing logged on these dates')).toBeVisible();
  await captureScreen(page, 'journal-empty-range');

  await pressButton(page, 'Show all time');
  await captureScreen(page, 'journal-no-symptoms');
  await captureSheet(page, /^Cycle history/, 'journal-cycles-left-out');
});

test('Journal without entries', async ({ page }) => {
  await openJournal(page);
  await expect(page.getByText('Your first log will appear here')).toBeVisible();
  await captureScreen(page, 'journal-empty');
});

test('Export report', async ({ page }) => {
  await openJournal(page, createDemoHistory(183));
  await pressButton(page, 'Export');
  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeVisible();
  await captureScreen(page, 'report');

  await page.evaluate(() => {
    daypearl.fileExporter.sharePdf = () => Promise.reject(new Error('No space left on device'));
  });
  await pressButton(page, 'Share PDF');
  await expect(page.getByText(/couldn’t be created/)).toBeVisible();
  await captureScreen(page, 'report-failed');
});

test('Export report without records on its dates', async ({ page }) => {
  await openJournal(page, { entries: [buildEntry('2026-03-01', { moods: ['calm'] })] });
  await pressButton(page, 'Export');
  await pressButton(page, 'Share PDF');
  await expect(page.getByText(/nothing to report/)).toBeVisible();
  await captureScreen(page, 'report-empty');
});
