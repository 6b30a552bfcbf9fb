import type { Page } from '@playwright/test';

import { createHistory } from '@/dev/demo/createHistory';

import { openTab, openToday, pressButton } from '../support/app';
import { captureMessage } from '../support/captureMessage';
import { captureScreen } from '../support/captureScreen';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../support/environment';
import { expect, test } from '../support/test';

const HISTORY = createHistory({ now: DEFAULT_NOW, timeZone: DEFAULT_TIME_ZONE, dayCount: 30 });

async function openSettings(page: Page, seed = {}) {
  await openToday(page, seed);
  await openTab(page, 'Settings');
}

test('Settings, About and leaving', async ({ page }) => {
  await openSettings(page, HISTORY);
  await captureScreen(page, 'settings');

  await pressButton(page, 'About');
  await captureMessage(page, /National Library of Medicine/, 'about');
  await pressButton(page, 'Back');

  await page.evaluate(() => daypearl.network.setOnline(false));
  await pressButton(page, 'Delete account');
  await captureMessage(page, 'Delete your account?', 'delete-account');
  await pressButton(page, 'Delete everything');
  await captureMessage(page, /isn’t confirmed/, 'delete-account-offline');
  await pressButton(page, 'Keep my account');

  await openTab(page, 'Today');
  await pressButton(page, /^Mark.*taken/);
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await captureMessage(page, /will be lost/, 'sign-out-unsynced');
});

test('Subscription', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, /^Subscription/);
  await captureMessage(page, /^Renews on/, 'subscription');

  await pressButton(page, 'Cancel subscription');
  await captureMessage(page, 'Cancel your subscription?', 'subscription-cancel');
  await pressButton(page, 'Continue to cancel');
  await captureMessage(page, /won’t renew/, 'subscription-canceled');

  await page.evaluate(async () => {
    daypearl.billing.setAvailability('throwing');
    await daypearl.billing.setStatus('active');
  });
  await captureMessage(page, /last known status/, 'subscription-offline');
});

test('Home time zone', async ({ page }) => {
  await openSettings(page, { ...HISTORY, profile: { ...HISTORY.profile, travelMode: 'home' } });
  await pressButton(page, /^Home time zone/);
  await captureMessage(page, 'Abidjan', 'home-time-zone');

  await page.getByLabel('Search time zones').fill('Springfield');
  await captureMessage(page, 'No match', 'home-time-zone-no-match');

  await page.getByLabel('Search time zones').fill('los');
  await page.getByRole('radio', { name: /^Los Angeles/ }).click();
  await captureMessage(page, /Move reminders/, 'home-time-zone-confirm');
});

test('Privacy and app lock', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, /^Privacy/);
  const appLockSwitch = page.getByRole('switch', { name: /^App lock/ });

  await page.evaluate(() => daypearl.deviceSecurity.setAuthenticationResult('notEnrolled'));
  await appLockSwitch.click();
  await captureMessage(page, /needs a passcode/, 'privacy-no-passcode');

  await page.evaluate(() => daypearl.deviceSecurity.setAuthenticationResult('authenticated'));
  await appLockSwitch.click();
  await captureScreen(page, 'privacy');

  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await page.evaluate(() => {
    daypearl.deviceSecurity.setAuthenticationResult('cancelled');
    daypearl.lifecycle.setState('background');
    daypearl.lifecycle.setState('active');
  });
  await captureMessage(page, 'Daypearl is locked', 'app-lock');

  await page.evaluate(() => daypearl.deviceSecurity.setAuthenticationResult('failed'));
  await page.getByRole('button', { name: 'Unlock' }).last().click();
  await captureMessage(page, /couldn’t confirm/, 'app-lock-failed');
});

test('the error boundary', async ({ page, consoleProblems }) => {
  await openToday(page);

  // Settings throws a RangeError when it formats this date.
  await page.evaluate(() => {
    const entitlement = { status: 'expired', currentPeriodEnd: 'invalid' };
    daypearl.runtime.store.dispatch({
      type: 'entitlement/entitlementReceived',
      payload: { entitlement, now: daypearl.clock.getNow() },
    });
  });
  await pressButton(page, 'Settings');

  await captureMessage(page, 'Something went wrong', 'error-boundary');
  expect(consoleProblems.splice(0).join()).toContain('RangeError');
});
