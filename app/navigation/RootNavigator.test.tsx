import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@/dev/testing/createTestDevice';
import { renderApp } from '@/dev/testing/renderApp';
import { saveEntry } from '@/store/records/thunks';

test('a signed-out user sees Welcome', async () => {
  await renderApp({ session: 'signedOut' });
  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

test('a user without a subscription has no tabs', async () => {
  await renderApp({ isSubscribed: false });
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('a subscriber opens on Today', async () => {
  await renderApp();
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('pressing a tab selects it', async () => {
  const app = await renderApp();
  await app.openTab('Calendar');
  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});

test('a second device of an account with entries and no pack opens on Today', async () => {
  const phone = await createTestDevice();
  phone.dispatch(saveEntry('2027-02-10', { flow: 'light' }));
  await phone.flush();

  await renderApp({ server: phone.server, skipsOnboarding: false });

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
