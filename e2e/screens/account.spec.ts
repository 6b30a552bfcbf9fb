import { createLogin, fillLogin, openApp, openToday, pressButton, signIn } from '../support/app';
import { captureMessage } from '../support/captureMessage';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

test('Welcome', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'welcome');

  await signIn(page, { email: 'you@example.com', password: 'abc123' });
  await captureMessage(page, 'Use at least 8 characters.', 'welcome-invalid');

  await signIn(page, createLogin());
  await captureMessage(page, /don’t match/, 'welcome-wrong-password');

  await page.evaluate(() => daypearl.network.setOnline(false));
  await pressButton(page, 'Sign in');
  await captureMessage(page, /couldn’t reach/, 'welcome-unreachable');
});

test('Welcome, rate limited', async ({ page }) => {
  await openApp(page);
  await fillLogin(page, createLogin());
  await expect(async () => {
    await pressButton(page, 'Sign in');
    await expect(page.getByRole('alert')).toBeVisible();
    expect(await page.getByRole('alert').textContent()).toContain('Too many attempts');
  }).toPass({ intervals: [0] });
  await captureScreen(page, 'welcome-rate-limited');
});

test('Welcome, with an expired session', async ({ page }) => {
  const login = await openToday(page);
  await page.evaluate(() => daypearl.runtime.store.dispatch({ type: 'session/sessionExpired' }));
  await captureMessage(page, /Your session has ended/, 'welcome-session-expired');

  await fillLogin(page, login);
  await pressButton(page, 'Create account');
  await captureMessage(page, /already has an account/, 'welcome-email-taken');

  await fillLogin(page, createLogin());
  await pressButton(page, 'Create account');
  await captureMessage(page, 'Switch accounts?', 'welcome-account-switch');
});

test('password reset', async ({ page }) => {
  await openApp(page);
  await fillLogin(page, createLogin());
  await pressButton(page, 'Forgot password');
  await captureMessage(page, 'Get a reset code', 'forgot-password');

  await pressButton(page, 'Send code');
  await captureMessage(page, 'Check your email', 'reset-password');

  await page.getByLabel('Code', { exact: true }).fill('1234 5678');
  await page.getByLabel('New password').fill('new-password');
  await pressButton(page, 'Save and sign in');
  await captureMessage(page, /wrong or has expired/, 'reset-password-wrong-code');
  await pressButton(page, 'Send a new code');
  await captureMessage(page, /on its way/, 'reset-password-resent');
});
