import { createHistory } from '@/dev/demo/createHistory';

import { openToday } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../support/environment';
import { expect, test } from '../support/test';

test('Today with six months of history', async ({ page }) => {
  await openToday(
    page,
    createHistory({ now: DEFAULT_NOW, timeZone: DEFAULT_TIME_ZONE, dayCount: 183 }),
  );
  await expect(page.getByText('Good evening')).toBeVisible();
  await captureScreen(page, 'today');
});
