import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@/dev/testing/createTestDevice';
import { renderDevice } from '@/dev/testing/renderApp';

async function renderUnreadableStorage() {
  const device = await createTestDevice();
  device.services.keyValueStorage.setReadsFailing(true);
  return renderDevice(await device.restart());
}

test('a successful retry opens the app', async () => {
  const app = await renderUnreadableStorage();
  app.services.keyValueStorage.setReadsFailing(false);
  await app.press('Try again');
  expect(screen.queryByText('Can’t open your journal')).toBeNull();
});

test('a failed retry says what to do', async () => {
  const app = await renderUnreadableStorage();
  await app.press('Try again');
  expect(screen.getByText(/Restart your phone/)).toBeOnTheScreen();
});

test('nothing is erased without the confirmation', async () => {
  const app = await renderUnreadableStorage();
  await app.press('Erase and sign in again');
  await app.press('Keep it');
  expect(app.services.keyValueStorage.rows.size).toBeGreaterThan(0);
});

test('a confirmed erase leads to Welcome', async () => {
  const app = await renderUnreadableStorage();
  await app.press('Erase and sign in again');
  await app.press('Erase this copy');
  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});
