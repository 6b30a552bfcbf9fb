import { createHistory } from '@/dev/demo/createHistory';
import { HOUR_MS } from '@/lib/dates/durations';

import { openTab, openToday, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../support/environment';
import { expect, test } from '../support/test';

async function pairCase(page) {
  await pressButton(page, 'Pair');
  await pressButton(page, 'Pill case 4F2A');
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
}

async function captureState(page, visibleText, name) {
  await expect(page.getByText(visibleText, { exact: true })).toBeVisible();
  await captureScreen(page, `case-${name}`);
}

test.beforeEach(async ({ page }) => {
  await openToday(
    page,
    createHistory({ now: DEFAULT_NOW, timeZone: DEFAULT_TIME_ZONE, dayCount: 30 }),
  );
  await openTab(page, 'Settings');
  await pressButton(page, /^Smart case/);
});

test('finding a case', async ({ page }) => {
  await captureState(page, 'Let your case log it', 'unpaired');

  await page.evaluate(() => daypearl.smartCase.setInRange(false));
  await pressButton(page, 'Pair');
  await captureState(page, 'No case found', 'not-found');

  await page.evaluate(() => daypearl.smartCase.setInRange(true));
  await pressButton(page, 'Search again');
  await captureState(page, 'Choose your case', 'found');

  await page.evaluate(() => (daypearl.smartCase.connect = () => new Promise(() => undefined)));
  await pressButton(page, 'Pill case 4F2A');
  await captureState(page, 'Pairing with Pill case 4F2A…', 'pairing');
});

test('Bluetooth unavailable', async ({ page }) => {
  await page.evaluate(() => daypearl.smartCase.setBluetoothState('permissionDenied'));
  await pressButton(page, 'Pair');
  await captureState(page, 'Bluetooth access is needed', 'denied');

  await page.evaluate(() => daypearl.smartCase.setBluetoothState('bluetoothOff'));
  await pressButton(page, 'Try again');
  await captureState(page, 'Bluetooth is off', 'bluetooth-off');

  await page.evaluate(() => (daypearl.smartCase.scan = () => new Promise(() => undefined)));
  await pressButton(page, 'Try again');
  await captureState(page, 'Looking for your case…', 'scanning');
});

test('a paired case', async ({ page }) => {
  await pairCase(page);
  await captureState(page, 'Nothing is waiting for you.', 'connected');

  await page.evaluate(
    (openingTimes) => {
      daypearl.smartCase.setBatteryPct(12);
      openingTimes.forEach((openedAt) => daypearl.smartCase.open(openedAt));
    },
    [DEFAULT_NOW - 30 * HOUR_MS, DEFAULT_NOW - 6 * HOUR_MS],
  );
  await captureState(page, '2 openings', 'openings');

  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  await captureState(page, 'Your case was opened', 'today-notice');
});

test('a paired case with problems', async ({ page }) => {
  await pairCase(page);
  await page.evaluate(() => daypearl.smartCase.setPacketsMalformed(true));
  await pressButton(page, 'Sync now');
  await captureState(page, 'Couldn’t read everything', 'malformed');

  await page.evaluate(() => daypearl.smartCase.setInRange(false));
  await pressButton(page, 'Sync now');
  await captureState(page, 'Couldn’t reach your case', 'out-of-range');

  await page.evaluate(() => daypearl.smartCase.setBluetoothState('permissionDenied'));
  await pressButton(page, 'Sync now');
  await captureState(page, 'Bluetooth access is needed', 'paired-denied');

  await pressButton(page, 'Unpair this case');
  await captureState(page, 'Unpair this case?', 'unpair');
});
