import { createHistory } from '@/dev/demo/createHistory';

import { openToday } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../support/environment';
import { buildScenePillData, toAccountSeed } from '../support/pillSeed';
import { expect, test } from '../support/test';

test('Today with six months of history', async ({ page }) => {
  await openToday(
    page,
    createHistory({ now: DEFAULT_NOW, timeZone: DEFAULT_TIME_ZONE, dayCount: 183 }),
  );
  await expect(page.getByText('Good evening')).toBeVisible();
  await captureScreen(page, 'today');
});

for (const size of [
  { width: 320, height: 568 },
  { width: 375, height: 647 },
  { width: 360, height: 700 },
]) {
  test(`the pill and the first log row fit at ${size.width}x${size.height}`, async ({ page }) => {
    await page.setViewportSize(size);
    await openToday(page, toAccountSeed(buildScenePillData({ trackingStartDate: '2027-01-12' })));

    await expect(page.getByRole('checkbox', { name: 'Heavy flow' })).toBeInViewport({ ratio: 1 });
  });
}
