import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const PHONE_SIZE = { width: 390, height: 844 };
const SMALL_PHONE_SIZE = { width: 320, height: 568 };
const MAX_FULL_HEIGHT = 3200;
/** Covers a modal's fade and the layout pass after a resize. */
const SETTLE_DELAY_MS = 350;

async function saveScreenshot(
  page: Page,
  filePath: string,
  size: typeof PHONE_SIZE,
): Promise<void> {
  await page.setViewportSize(size);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, filePath), animations: 'disabled' });
}

function getScrollOverflow(): number {
  const scrollViews = Array.from(document.querySelectorAll('div')).filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

/** Saves the screen at both phone sizes, and at full length if it scrolls, then checks it with axe. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await saveScreenshot(page, `320x568/${name}.png`, SMALL_PHONE_SIZE);
  await saveScreenshot(page, `390x844/${name}.png`, PHONE_SIZE);
  const violations = await listAccessibilityViolations(page);

  const overflow = await page.evaluate(getScrollOverflow);
  if (overflow > 0) {
    const height = Math.min(PHONE_SIZE.height + overflow, MAX_FULL_HEIGHT);
    await saveScreenshot(page, `full/${name}.png`, { ...PHONE_SIZE, height });
    await page.setViewportSize(PHONE_SIZE);
  }
  expect.soft(violations, `axe violations in ${name}`).toEqual([]);
}
