import { createHistory } from '@/dev/demo/createHistory';

import { openApp, openTab, openToday, pressButton, seedAccount, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../support/environment';
import { expect, test } from '../support/test';

const HISTORY = createHistory({ now: DEFAULT_NOW, timeZone: DEFAULT_TIME_ZONE, dayCount: 30 });

async function openDiagnostics(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Notifications, /);
}

test('Today’s reminder banners', async ({ page }) => {
  const [login] = await Promise.all([seedAccount(HISTORY), openApp(page)]);
  await signIn(page, login);
  await expect(page.getByText('Get pill reminders on this device?')).toBeVisible();
  await captureScreen(page, 'reminders-today-question');

  await pressButton(page, 'Remind me');
  await page.evaluate(() => daypearl.notifier.setPermission('denied'));
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'reminders-today-denied');

  await page.evaluate(() => {
    daypearl.notifier.setPermission('granted');
    daypearl.notifier.setDeliverySettings({ areExactAlarmsAllowed: false });
  });
  await expect(page.getByText('Reminders may arrive late')).toBeVisible();
  await captureScreen(page, 'reminders-today-inexact');
});

test('the reminder check', async ({ page }) => {
  await openToday(page, HISTORY);
  await openDiagnostics(page);
  await expect(page.getByText('Your reminders are ready')).toBeVisible();
  await captureScreen(page, 'reminders-check-ready');

  await page.evaluate(() =>
    daypearl.notifier.setDeliverySettings({
      isSoundEnabled: false,
      areExactAlarmsAllowed: false,
      isBatteryOptimized: true,
    }),
  );
  await pressButton(page, 'Send a test reminder');
  await expect(page.getByText('3 settings to fix')).toBeVisible();
  await captureScreen(page, 'reminders-check-problems');
});

test('the reminder check when no reminder can arrive', async ({ page }) => {
  await openToday(page, HISTORY);
  await openDiagnostics(page);
  await page.evaluate(() => daypearl.notifier.setPermission('denied'));
  await expect(page.getByText('Reminders can’t reach you', { exact: true })).toBeVisible();
  await captureScreen(page, 'reminders-check-denied');

  await page.evaluate(async () => {
    await daypearl.notifier.cancelAll();
    daypearl.notifier.schedule = () => Promise.reject(new Error('The OS refused the trigger'));
    daypearl.notifier.setPermission('granted');
  });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'reminders-check-failed');

  await page.getByRole('switch', { name: /Remind me on this device/ }).click();
  await expect(page.getByText('Reminders are off on this device')).toBeVisible();
  await captureScreen(page, 'reminders-check-off');
});

test('the reminder check without a pack', async ({ page }) => {
  await openToday(page);
  await openDiagnostics(page);
  await expect(page.getByText('Nothing to remind you about')).toBeVisible();
  await captureScreen(page, 'reminders-check-no-pack');
});

test('the permission request in set-up', async ({ page }) => {
  const [login] = await Promise.all([seedAccount(), openApp(page)]);
  await page.evaluate(() => {
    daypearl.notifier.setPermission('undetermined');
    daypearl.notifier.setPromptAnswer('denied');
  });
  await signIn(page, login);
  await page.getByLabel('Search pills').fill('Sprintec');
  await pressButton(page, /^Sprintec/);
  await pressButton(page, 'Continue');
  await page.getByRole('button', { name: 'Allow notifications' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders-setup-ask');

  await pressButton(page, 'Allow notifications');
  await page.getByRole('button', { name: 'Open phone settings' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders-setup-denied');

  await page.evaluate(() => {
    daypearl.notifier.setPermission('granted');
    daypearl.notifier.setDeliverySettings({ areExactAlarmsAllowed: false });
  });
  await page.getByRole('button', { name: 'Allow alarms & reminders' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders-setup-exact-alarms');
});
