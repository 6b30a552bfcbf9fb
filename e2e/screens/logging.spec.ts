import { buildEntry } from '@/dev/testing/buildEntry';
import { createHistory } from '@/dev/demo/createHistory';
import { CONDITIONS } from '@/constants/conditions';

import { openToday, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../support/environment';
import { expect, test } from '../support/test';

const history = createHistory({ now: DEFAULT_NOW, timeZone: DEFAULT_TIME_ZONE, dayCount: 100 });

async function toggleItems(page, labels) {
  for (const name of labels)
    await page.getByRole('checkbox', { name, exact: true }).first().click();
}

test('quick logging and the Entry Editor', async ({ page }) => {
  await openToday(page, history);
  await toggleItems(page, ['Light flow', 'Happy', 'Calm', 'Headache']);
  await captureScreen(page, 'logging-rows');

  await toggleItems(page, ['Migraine aura', 'Migraine']);
  await page.getByRole('radio', { name: 'Moderate' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Started after lunch, eased by evening.');
  await captureScreen(page, 'logging-today');

  await pressButton(page, 'Edit Migraine');
  await expect(page.getByRole('group', { name: 'Migraine' })).toBeInViewport();
  await captureScreen(page, 'entry-at-section');

  await pressButton(page, 'Delete entry');
  await captureScreen(page, 'entry-delete');
  await pressButton(page, 'Cancel');

  await page.getByRole('textbox', { name: 'Note' }).fill('A long paste. '.repeat(150));
  await pressButton(page, 'Save');
  await expect(page.getByText('Remove 100 characters')).toBeInViewport();
  await captureScreen(page, 'entry-note-too-long');

  await pressButton(page, 'Back');
  await captureScreen(page, 'entry-discard');
});

test('the Entry Editor with symptoms that no enabled set lists', async ({ page }) => {
  const conditionSymptoms = [{ code: 'hot_flashes', intensity: 3 }];
  await openToday(page, {
    entries: [buildEntry('2027-01-12', { body: ['ear_ache'], conditionSymptoms })],
  });
  await pressButton(page, 'Edit Flow');
  await captureScreen(page, 'entry-also-logged');
});

test('Conditions, and the Entry Editor with every set', async ({ page }) => {
  await openToday(page);
  await pressButton(page, /^Track a condition/);
  await page.getByRole('switch', { name: /^Migraine/ }).click();
  await captureScreen(page, 'conditions');

  for (const { label } of CONDITIONS.slice(1)) {
    await page.getByRole('switch', { name: new RegExp(`^${label}`) }).click();
  }
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit Semaglutide side effects');
  await captureScreen(page, 'entry-every-condition');
});
