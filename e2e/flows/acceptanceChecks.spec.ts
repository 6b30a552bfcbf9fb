import type { Locator, Page } from '@playwright/test';

import { pickValue, pressButton, signUp } from '../support/app';
import { pressDevControls } from '../support/devControls';
import { choosePill, finishSetup } from '../support/pillSetup';
import { expect, test } from '../support/test';

// Each test uses only the screens and the dev controls, so it can be repeated by hand.

function locateDelivered(page: Page): Locator {
  return page.getByRole('group', { name: /^Delivered/ });
}

function locateScheduled(page: Page): Locator {
  return page.getByRole('group', { name: 'Scheduled notifications' });
}

test('acceptance check 4: marking the pill cancels the later reminders', async ({ page }) => {
  await signUp(page);
  await choosePill(page, 'Sprintec');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Add a reminder');
  await pressButton(page, 'Add a reminder');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save pack');
  await pressDevControls(page, '+1 hour');

  await pressButton(page, /^Mark taken/);
  await page.keyboard.press('F2');

  await expect(locateScheduled(page)).toHaveText(/^2027-01-13 21:00/);
});

test('acceptance check 5: two missed combination pills need 7 days of backup', async ({ page }) => {
  await signUp(page);
  await choosePill(page, 'Sprintec');
  await finishSetup(page);

  await pressDevControls(page, '+1 day', '+1 day');
  await pressButton(page, /^You missed 2 pills/);

  await expect(page.getByText('Use backup for 7 days')).toBeVisible();
  await expect(page.getByText('Through Thursday, January 21')).toBeVisible();
});

test('acceptance check 6: a progestin-only pill 4 hours overdue is missed', async ({ page }) => {
  await signUp(page);
  await choosePill(page, 'Opill');
  await finishSetup(page);

  await pressDevControls(page, ...Array(5).fill('+1 hour'));
  await pressButton(page, /^You missed a pill/);

  await expect(page.getByText('Use backup for 2 days')).toBeVisible();
});

test('acceptance check 7: the reminder stays at 08:00 six hours east', async ({ page }) => {
  await signUp(page);
  await choosePill(page, 'Sprintec');
  await pressButton(page, 'Continue');
  await pickValue(page, /^Pill time/, '08:00');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save pack');
  await pressButton(page, /^Mark taken/);

  await page.keyboard.press('F2');
  await pressButton(page, 'Europe/Berlin');

  await expect(page.getByText(/^Clock: 2027-01-13 02:0\d/)).toBeVisible();
  await expect(locateScheduled(page)).toHaveText(/^2027-01-13 08:00reminder/);
});

test('acceptance check 12: the refill alert fires 5 days before the last pill', async ({
  page,
}) => {
  await signUp(page);
  await choosePill(page, 'Sprintec');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Decrease Refill alert');
  await pressButton(page, 'Decrease Refill alert');
  await pressButton(page, 'Save pack');
  const refillAlert = locateDelivered(page).filter({ hasText: /refill/i });
  await pressDevControls(page, '+7 days', '+7 days', '+7 days');
  await page.keyboard.press('F2');
  await expect(locateScheduled(page)).toContainText('2027-02-03 09:00refill');

  await pressButton(page, '+1 day');

  await expect(refillAlert).toBeVisible();
});
