import { createLogin, fillLogin, openApp, pressButton, signIn } from '../support/app';
import { expect, test } from '../support/test';

test('a new user’s pill and mood appear in a second browser profile', async ({ page, browser }) => {
  const login = createLogin();
  await openApp(page);
  await fillLogin(page, login);
  await pressButton(page, 'Create account');
  await pressButton(page, 'Subscribe');
  await page.getByLabel('Search pills').fill('yaz');
  await pressButton(page, /^Yaz/);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save pack');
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
