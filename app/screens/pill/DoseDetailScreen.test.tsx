import { screen } from '@testing-library/react-native';

import { renderAppWithPack } from '@/dev/testing/renderAppWithPack';

async function openLateDose() {
  const app = await renderAppWithPack('2027-02-01T23:30Z');
  await app.press(/^Mark taken/);
  await app.press(/^Pill 1 of 28.*Taken late/);
  return app;
}

async function editTime(app, time) {
  await app.press('Edit time');
  await app.pickValue(/^Time taken/, time);
  await app.press('Save time');
}

test('editing the time recomputes the status', async () => {
  await editTime(await openLateDose(), '21:10');

  expect(screen.getByText('Taken at 9:10 PM')).toBeVisible();
});

test('a time in the future is refused', async () => {
  const app = await openLateDose();

  await editTime(app, '23:45');

  expect(screen.getByText(/That time hasn’t come yet/)).toBeVisible();
  await app.press('Close');
  expect(screen.getByText('Taken late, 11:30 PM')).toBeVisible();
});

test('a mark can be removed later', async () => {
  const app = await openLateDose();

  await app.press('Mark as not taken');

  expect(screen.getByText('Was due at 9:00 PM')).toBeVisible();
});
