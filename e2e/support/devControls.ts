import type { Page } from '@playwright/test';

import { pressButton } from './app';

/** Opens the dev controls, presses each of `labels` in order and closes them. */
export async function pressDevControls(page: Page, ...labels: string[]): Promise<void> {
  await page.keyboard.press('F2');
  for (const label of labels) await pressButton(page, label);
  await pressButton(page, 'Close');
}
