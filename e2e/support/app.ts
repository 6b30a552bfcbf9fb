import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { TabName } from '@/constants/tabs';
import { createSeededAccount, type AccountSeed } from '@/dev/demo/createSeededAccount';

import { API_URL, DEFAULT_NOW } from './environment';

export interface Login {
  email: string;
  password: string;
}

export function createLogin(): Login {
  return { email: `${randomUUID().slice(0, 8)}@example.com`, password: 'correct-password' };
}

/** Opens the preview, signed out. The page's clock starts at `now` and runs. */
export async function openApp(page: Page, now = DEFAULT_NOW): Promise<void> {
  // Without Metro's sockets, saving a file cannot reload the page during a test.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await page.clock.setSystemTime(now);
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible({
    timeout: 60_000,
  });
}

export async function fillLogin(page: Page, { email, password }: Login): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function signIn(page: Page, login: Login): Promise<void> {
  await fillLogin(page, login);
  await pressButton(page, 'Sign in');
}

/** Creates an account and subscribes through the screens, and ends on Pill Setup. */
export async function signUp(page: Page): Promise<Login> {
  const login = createLogin();
  await openApp(page);
  await fillLogin(page, login);
  await pressButton(page, 'Create account');
  await pressButton(page, 'Subscribe');
  return login;
}

/** Presses a `DateTimeField` and confirms a `YYYY-MM-DD` or `HH:mm` value. */
export async function pickValue(page: Page, fieldName: RegExp, value: string): Promise<void> {
  await pressButton(page, fieldName);
  await page.getByLabel(/^(Date|Time) \(/).fill(value);
  await pressButton(page, 'Done');
}

export async function seedAccount(seed: Partial<AccountSeed> = {}): Promise<Login> {
  const accountSeed = { ...createLogin(), now: DEFAULT_NOW, isSubscribed: true, ...seed };
  await createSeededAccount({ baseUrl: API_URL, fetch }, accountSeed);
  return { email: accountSeed.email, password: accountSeed.password };
}

/** Seeds an account on the real server, signs in, and ends on Today with reminders on. */
export async function openToday(page: Page, seed: Partial<AccountSeed> = {}): Promise<Login> {
  const [login] = await Promise.all([seedAccount(seed), openApp(page, seed.now)]);
  await signIn(page, login);
  if (!seed.packs?.length && !seed.entries?.length) await pressButton(page, /^Skip/);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await page.evaluate(() => daypearl.enableReminders());
  return login;
}

export async function openTab(page: Page, name: TabName): Promise<void> {
  await page.getByRole('tab', { name }).click();
}
