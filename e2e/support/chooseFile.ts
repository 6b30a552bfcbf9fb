import type { Page } from '@playwright/test';

import { pressButton } from './app';

/** Answers the Import screen's file picker. */
export async function chooseFile(
  page: Page,
  { name, content }: { name: string; content: string },
): Promise<void> {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a|another) file/);
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}
