import type { Page } from '@playwright/test';

import { pickValue, pressButton } from './app';

export async function choosePill(page: Page, name: string): Promise<void> {
  await page.getByLabel('Search pills').fill(name);
  await pressButton(page, new RegExp(`^${name},`));
}

/** Picks a past `startDate` and answers that every earlier pill was taken. */
export async function startMidPack(page: Page, startDate: string): Promise<void> {
  await pickValue(page, /^Start date/, startDate);
  await page.getByRole('radio', { name: /^Yes/ }).click();
}

/** Accepts the defaults from the pack step on. */
export async function finishSetup(page: Page): Promise<void> {
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save pack');
}
