import { openToday } from '../support/app';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/test';

test('an edit survives a reload while the server is unreachable', async ({ page }) => {
  await openToday(page);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.getByRole('checkbox', { name: 'Calm' }).click();
  await page.evaluate(() => daypearl.runtime.flush());

  await page.reload();

  await expect(page.getByRole('checkbox', { name: 'Calm' })).toBeChecked();
});
