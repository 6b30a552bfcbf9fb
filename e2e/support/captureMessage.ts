import { expect, type Page } from '@playwright/test';

import { captureScreen } from './captureScreen';

/** Waits until `message` shows, then captures the screen as `name`. */
export async function captureMessage(
  page: Page,
  message: string | RegExp,
  name: string,
): Promise<void> {
  await expect(page.getByText(message).filter({ visible: true }).last()).toBeVisible();
  await captureScreen(page, name);
}
