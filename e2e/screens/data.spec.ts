import type { Page } from '@playwright/test';

import { createHistory } from '@/dev/demo/createHistory';
import { buildClueExport } from '@/dev/testing/buildClueExport';
import { readImportFixture } from '@/dev/testing/readImportFixture';

import { openTab, openToday, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { chooseFile } from '../support/chooseFile';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../support/environment';
import { expect, test } from '../support/test';

async function openSettingsRow(page: Page, name: RegExp) {
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

test('Import: instructions, error, previews and result', async ({ page }) => {
  await openToday(page);
  await openSettingsRow(page, /^Import/);
  await captureScreen(page, 'import-instructions');

  await chooseFile(page, { name: 'ClueDataDownload.zip', content: 'PK\u0003\u0004' });
  await expect(page.getByText('Unzip this file first')).toBeVisible();
  await captureScreen(page, 'import-error');

  await chooseFile(page, readImportFixture('daypearl-v1.json'));
  await expect(page.getByText('Pill history')).toBeVisible();
  await captureScreen(page, 'import-preview-daypearl');

  await pressButton(page, 'Import');
  await expect(page.getByText('Up to date', { exact: true }).last()).toBeVisible();
  await captureScreen(page, 'import-done');

  await pressButton(page, 'Go to Today');
  await openSettingsRow(page, /^Import/);
  await chooseFile(page, readImportFixture('daypearl-journal.csv'));
  await expect(page.getByText('Nothing new to add')).toBeVisible();
  await captureScreen(page, 'import-nothing-new');

  await chooseFile(page, readImportFixture('flo.json'));
  await expect(page.getByText('7 days to add')).toBeVisible();
  await captureScreen(page, 'import-preview-flo');
});

test('Import: ten years, from reading to sync', async ({ page }) => {
  await openToday(page);
  await openSettingsRow(page, /^Import/);
  // Holds the read until the reading state is captured.
  await page.evaluate(() => {
    const readText = Blob.prototype.text;
    const resumed = new Promise((resolve) => (window.resumeRead = resolve));
    Blob.prototype.text = async function () {
      await resumed;
      return readText.call(this);
    };
  });
  const content = buildClueExport({ startDate: '2017-01-12', endDate: '2027-01-11' });
  await chooseFile(page, { name: 'measurements.json', content });
  await captureScreen(page, 'import-reading');
  await page.evaluate(() => window.resumeRead());

  // Holds the storage write, which is the import's last step.
  await page.evaluate(() => {
    daypearl.network.setOnline(false);
    const { setItem } = daypearl.keyValueStorage;
    const resumed = new Promise((resolve) => (window.resumeStorage = resolve));
    daypearl.keyValueStorage.setItem = (key, value) => resumed.then(() => setItem(key, value));
  });
  await pressButton(page, 'Import');
  await captureScreen(page, 'import-progress');
  await page.evaluate(() => window.resumeStorage());
  await expect(page.getByText('0 of 3,652 changes synced')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'import-done-offline');

  await page.evaluate(() => daypearl.network.setOnline(true));
  await expect(page.getByText(/^Everything is saved/)).toBeVisible({ timeout: 60_000 });
});

test('Download my data', async ({ page }) => {
  await openToday(
    page,
    createHistory({ now: DEFAULT_NOW, timeZone: DEFAULT_TIME_ZONE, dayCount: 60 }),
  );
  await openSettingsRow(page, /^Download my data/);
  await captureScreen(page, 'download');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Save complete copy');
  expect((await download).suggestedFilename()).toBe('Daypearl-data-2027-01-12.json');

  await page.evaluate(() => {
    daypearl.network.setOnline(false);
    daypearl.fileExporter.shareText = () => Promise.reject(new Error('No space left'));
  });
  await pressButton(page, 'Save spreadsheet');
  await expect(page.getByText(/^The file couldn’t be created/)).toBeVisible();
  await captureScreen(page, 'download-offline-error');
});
