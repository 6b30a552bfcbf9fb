import type { Page } from '@playwright/test';

import { createHistory } from '@/dev/demo/createHistory';

import { openApp, openToday, pressButton, seedAccount, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { API_URL, DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../support/environment';
import { expect, test } from '../support/test';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };
const HISTORY = createHistory({ now: DEFAULT_NOW, timeZone: DEFAULT_TIME_ZONE, dayCount: 20 });

async function captureState(page: Page, text: string, name: string) {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `sync-${name}`);
}

function failRequests(page: Page, path: string, status: number) {
  return page.route(`${API_URL}${path}`, (route) =>
    route.fulfill({ status, headers: CORS_HEADERS, json: { message: 'Simulated' } }),
  );
}

function tapMood(page: Page) {
  return page.getByLabel('Happy', { exact: true }).click();
}

test('Sync: up to date, offline and failing', async ({ page }) => {
  await openToday(page, HISTORY);
  await pressButton(page, /^Sync:/);
  await captureState(page, 'Up to date', 'synced');

  await pressButton(page, 'Back');
  await page.evaluate(() => daypearl.network.setOnline(false));
  await tapMood(page);
  await pressButton(page, /^Sync:/);
  await captureState(page, '1 change', 'offline');

  await failRequests(page, '/entries/*', 503);
  await page.evaluate(() => daypearl.network.setOnline(true));
  await captureState(page, 'Can’t sync right now', 'failed');
});

test('Sync: refused changes', async ({ page }) => {
  await openToday(page, HISTORY);
  await failRequests(page, '/{entries,doses}/*', 422);
  await pressButton(page, /^Mark taken/);
  await tapMood(page);
  await captureState(page, '2 changes didn’t sync', 'refused-notice');
  await pressButton(page, /^Sync:/);
  await captureState(page, 'Not synced', 'refused');
});

test('Sync: a large upload', async ({ page }) => {
  await openToday(page, HISTORY);
  await pressButton(page, /^Sync:/);
  let batchCount = 0;
  await page.route(`${API_URL}/entries/batch`, async (route) => {
    if (++batchCount === 1) await route.continue();
  });
  const { entries } = createHistory({ now: DEFAULT_NOW, timeZone: 'UTC', dayCount: 1500 });
  const writes = entries.map((payload) => ({
    id: payload.id,
    op: 'upsert',
    table: 'entries',
    payload,
  }));
  await page.evaluate(
    (payload) => void daypearl.runtime.store.dispatch({ type: 'records/written', payload }),
    writes,
  );
  await captureState(page, '500 of', 'uploading');
});

test('Storage: a failed write', async ({ page }) => {
  await openToday(page, HISTORY);
  await page.evaluate(() => {
    daypearl.keyValueStorage.setItem = () => Promise.reject(new Error('Simulated full disk'));
  });
  await tapMood(page);
  await captureState(page, 'Can’t save on this device', 'write-failed');
});

test('Storage: recovery', async ({ page }) => {
  await openToday(page, HISTORY);
  await page.evaluate(async () => {
    await daypearl.runtime.flush();
    await daypearl.secureStorage.removeItem('daypearl.storageKey');
  });
  await page.reload();
  await captureState(page, 'Can’t open your journal', 'recovery');
  await pressButton(page, 'Try again');
  await captureState(page, 'That didn’t work', 'recovery-retry-failed');
  await pressButton(page, 'Erase and sign in again');
  await captureState(page, 'Erase this device’s copy?', 'recovery-confirm');
  await pressButton(page, 'Erase this copy');
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
});

test('First sync: loading, failing and offline', async ({ page }) => {
  const [login] = await Promise.all([seedAccount(HISTORY), openApp(page)]);
  let finishLoading = () => {};
  const loadingCaptured = new Promise<void>((resolve) => (finishLoading = resolve));
  await page.route(`${API_URL}/changes*`, (route) => loadingCaptured.then(() => route.abort()));
  await signIn(page, login);
  await captureState(page, 'Getting your journal ready', 'first-loading');
  finishLoading();
  await captureState(page, 'Can’t reach your account', 'first-failed');
  await page.evaluate(() => daypearl.network.setOnline(false));
  await captureState(page, 'You’re offline', 'first-offline');
});
