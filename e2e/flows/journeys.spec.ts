import { openTab, pressButton, signUp } from '../support/app';
import { pressDevControls } from '../support/devControls';
import { choosePill, finishSetup, startMidPack } from '../support/pillSetup';
import { expect, test } from '../support/test';

test('a user who starts mid-pack and misses two pills gets back on schedule', async ({ page }) => {
  await signUp(page);
  await choosePill(page, 'Sprintec');
  await startMidPack(page, '2027-01-04');
  await finishSetup(page);
  await pressButton(page, 'Mark taken for today, pill 9');

  await pressDevControls(page, '+1 day', '+1 day', '+6 hours', '+6 hours');
  await pressButton(page, /^You missed 2 pills/);
  await expect(page.getByText('Through Friday, January 22')).toBeVisible();
  await pressButton(page, 'Take now');
  await pressButton(page, 'Back');

  await pressDevControls(page, '+6 hours', '+6 hours');
  await pressButton(page, 'Mark taken for today, pill 12');
  await expect(page.getByRole('button', { name: /^Use backup through Fri, Jan 22/ })).toBeVisible();
});

test('a user on a progestin-only pill flies west and logs a migraine', async ({ page }) => {
  await signUp(page);
  await choosePill(page, 'Opill');
  await finishSetup(page);
  await pressButton(page, 'Mark taken for today, pill 1');
  await pressButton(page, /^Track a condition/);
  await page.getByRole('switch', { name: /^Migraine/ }).click();
  await pressButton(page, 'Back');

  await pressDevControls(page, '+1 day', 'America/Los_Angeles');
  await expect(page.getByText('Due at 6:00 PM')).toBeVisible();
  await expect(page.getByText('9:00 PM in New York')).toBeVisible();
  await pressButton(page, 'Mark taken for today, pill 2');
  await page.getByRole('checkbox', { name: 'Migraine aura' }).click();

  await openTab(page, 'Journal');
  await expect(page.getByRole('button', { name: /January 13.*aura/i })).toBeVisible();
});
