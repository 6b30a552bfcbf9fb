import { screen } from '@testing-library/react-native';

import { interceptRequests } from '@/dev/testing/interceptRequests';
import { renderApp } from '@/dev/testing/renderApp';
import { saveProfile } from '@/store/records/thunks';

function renderFailedFirstPull() {
  return renderApp({
    configureServices: ({ apiTransport }) =>
      interceptRequests(apiTransport).failNext('GET /changes', 503, { 'Retry-After': '600' }),
  });
}

test('the tabs open only after the first pull succeeds', async () => {
  const app = await renderFailedFirstPull();
  expect(screen.getByText('Can’t reach your account')).toBeOnTheScreen();
  await app.press('Try again');
  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('a failed first pull offers a way back to Welcome', async () => {
  const app = await renderFailedFirstPull();
  await app.press('Sign out');
  await app.press('Yes, sign out');
  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

test('sign-out warns about an unsynced change', async () => {
  const app = await renderFailedFirstPull();
  await app.applyChange(() => app.dispatch(saveProfile({ homeTimeZone: 'Asia/Tokyo' })));
  await app.press('Sign out');
  expect(screen.getByText(/1 change hasn’t synced/)).toBeOnTheScreen();
});
