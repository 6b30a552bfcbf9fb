import { openApp, pressButton, signIn, signUp } from '../support/app';
import { choosePill, finishSetup } from '../support/pillSetup';
import { expect, test } from '../support/test';

test('a new user’s pill and mood appear in a second browser profile', async ({ page, browser }) => {
  const login = await signUp(page);
  await choosePill(page, 'Yaz');
  await finishSetup(page);
  await pressButton(page, /^Mark taken/);
  await page.getByRole('checkbox', { name: 'Happy' }).click();
  await page.evaluate(() => daypearl.runtime.flush());

  const secondPage = await browser.newPage();
  await openApp(secondPage);
  await signIn(secondPage, login);

  await expect(secondPage.getByText(/^Taken at 8:0\d PM/)).toBeVisible();
  await expect(secondPage.getByRole('checkbox', { name: 'Happy' })).toBeChecked();
  await secondPage.close();
});
