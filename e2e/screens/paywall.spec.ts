import type { Page } from '@playwright/test';

import { createHistory } from '@/dev/demo/createHistory';
import type { PurchaseBehavior, StoreAvailability } from '@/dev/fakes/createFakeBilling';

import { openApp, openToday, pressButton, seedAccount, signIn } from '../support/app';
import { captureMessage } from '../support/captureMessage';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../support/environment';
import { test } from '../support/test';

const HISTORY = createHistory({ now: DEFAULT_NOW, timeZone: DEFAULT_TIME_ZONE, dayCount: 30 });

async function openPaywall(page: Page, availability: StoreAvailability) {
  const [login] = await Promise.all([seedAccount({ isSubscribed: false }), openApp(page)]);
  await page.evaluate((value) => daypearl.billing.setAvailability(value), availability);
  await signIn(page, login);
}

async function attemptPurchase(page: Page, behavior: PurchaseBehavior) {
  await page.evaluate((value) => daypearl.billing.setPurchaseBehavior(value), behavior);
  await pressButton(page, 'Subscribe');
}

test('checkout outcomes', async ({ page }) => {
  await openPaywall(page, 'available');
  await captureMessage(page, '$4.99 a month', 'paywall');

  await attemptPurchase(page, 'fail');
  await captureMessage(page, /didn’t go through/, 'paywall-refused');
  await attemptPurchase(page, 'cancel');
  await captureMessage(page, /Checkout was canceled/, 'paywall-canceled');
  await attemptPurchase(page, 'pending');
  await captureMessage(page, /waiting for approval/, 'paywall-pending');
});

test('a slow store', async ({ page }) => {
  await openPaywall(page, 'slow');
  await captureMessage(page, /Getting the price/, 'paywall-loading');
  await captureMessage(page, /couldn’t get the price/, 'paywall-store-unreachable');
});

test('purchases unavailable', async ({ page }) => {
  await openPaywall(page, 'unsupported');
  await captureMessage(page, /Purchases are unavailable/, 'paywall-unavailable');
});

test('a lapsed subscription', async ({ page }) => {
  await openToday(page, HISTORY);
  await page.evaluate(() => daypearl.billing.setStatus('expired'));
  await captureMessage(page, 'Your subscription has ended', 'paywall-lapsed');

  await page.evaluate(() => daypearl.clock.advance(3 * 24 * 3_600_000));
  await captureMessage(page, /Not medical advice/, 'paywall-lapsed-missed-pills');

  await pressButton(page, 'Settings');
  await captureMessage(page, 'Needs a subscription', 'settings-lapsed');
  await pressButton(page, /^Subscription/);
  await captureMessage(page, /^Ended on/, 'subscription-ended');
});
