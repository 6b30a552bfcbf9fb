import type { Page } from '@playwright/test';

import { openApp, pickValue, pressButton, seedAccount, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

async function openOnboarding(page: Page) {
  const [login] = await Promise.all([seedAccount(), openApp(page)]);
  await signIn(page, login);
  await expect(page.getByLabel('Search pills')).toBeVisible();
}

test('Pill Setup with a catalog pill', async ({ page }) => {
  await openOnboarding(page);
  await captureScreen(page, 'setup-search');
  await page.getByLabel('Search pills').fill('generic 1/20');
  await captureScreen(page, 'setup-search-generics');
  await page.getByLabel('Search pills').fill('aspirin');
  await captureScreen(page, 'setup-search-empty');
  await page.getByLabel('Search pills').fill('opill');
  await pressButton(page, /^Opill/);
  await captureScreen(page, 'setup-pack');
  await pickValue(page, /^Start date/, '2027-01-05');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'setup-pack-earlier-pills');
  await page.getByRole('radio', { name: /^Yes/ }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Add a reminder');
  await pickValue(page, /^Second reminder/, '01:00');
  await captureScreen(page, 'setup-reminders');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'setup-refill');
  await pressButton(page, 'Save pack');
  await expect(page.getByText('Pill 8', { exact: true })).toBeVisible();
});

test('Pill Setup with a custom pill', async ({ page }) => {
  await openOnboarding(page);
  await pressButton(page, /^Custom pill/);
  await captureScreen(page, 'setup-custom');
  await page.getByLabel('Placebo days').fill('9');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'setup-custom-errors');
});
