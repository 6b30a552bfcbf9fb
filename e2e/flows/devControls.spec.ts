import { DEMO_LOGIN } from '@/dev/demo/demoLogin';

import { openApp, openToday, signIn } from '../support/app';
import { pressDevControls } from '../support/devControls';
import { expect, test } from '../support/test';

test('the demo login opens on its current pack', async ({ page }) => {
  await openApp(page, Date.now());
  await signIn(page, DEMO_LOGIN);

  await expect(page.getByText('Yaz · 24/4')).toBeVisible();
});

test('the dev controls move the app’s clock', async ({ page }) => {
  await openToday(page);

  await pressDevControls(page, '+1 day');

  await expect(page.getByText('Wednesday, January 13')).toBeVisible();
});
