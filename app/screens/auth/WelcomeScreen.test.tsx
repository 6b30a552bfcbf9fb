import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice, TEST_CREDENTIALS } from '@/dev/testing/createTestDevice';
import { fillCredentials } from '@/dev/testing/fillCredentials';
import { renderApp } from '@/dev/testing/renderApp';
import { selectEntry } from '@/store/records/selectors';
import { saveEntry } from '@/store/records/thunks';
import { selectUser } from '@/store/session/selectors';

const OTHER_CREDENTIALS = { email: 'other@example.com', password: 'password2' };

function renderWelcome(options = {}) {
  return renderApp({ session: 'signedOut', isSubscribed: false, ...options });
}

async function renderWelcomeWithAccount(options = {}) {
  const { server } = await createTestDevice();
  return renderWelcome({ server, ...options });
}

test('acceptance check 1: a 6-character password gets an error that requires 8', async () => {
  const app = await renderWelcome();

  fillCredentials({ email: 'new@example.com', password: 'abc123' });
  await app.press('Create account');

  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(selectUser(app.getState())).toBeNull();
});

test('no validation error shows before the first submission', async () => {
  const app = await renderWelcome();

  await app.applyChange(() => fillCredentials({ email: 'n', password: 'a' }));

  expect(screen.queryByRole('alert')).toBeNull();
});

test('correcting the fields clears their errors and allows the submission', async () => {
  const app = await renderWelcome();
  await app.press('Create account');
  expect(screen.getAllByRole('alert')).toHaveLength(2);

  fillCredentials(TEST_CREDENTIALS);
  expect(screen.queryByRole('alert')).toBeNull();
  await app.press('Create account');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

test('the return key signs a subscriber in, whatever the case and spaces of her email', async () => {
  const app = await renderWelcomeWithAccount({ isSubscribed: true, skipsOnboarding: true });

  fillCredentials({ ...TEST_CREDENTIALS, email: ' Test@Example.com ' });
  await app.applyChange(() => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('the password can be revealed', async () => {
  const app = await renderWelcome();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await app.press('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a wrong password is explained', async () => {
  const app = await renderWelcomeWithAccount();

  fillCredentials({ ...TEST_CREDENTIALS, password: 'wrong-password' });
  await app.press('Sign in');

  expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
});

test('registering an existing email points to Sign in', async () => {
  const app = await renderWelcomeWithAccount();

  fillCredentials(TEST_CREDENTIALS);
  await app.press('Create account');

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

test('Try again repeats the request that could not reach the server', async () => {
  const app = await renderWelcome({ seed: ({ services }) => services.network.setOnline(false) });
  fillCredentials(TEST_CREDENTIALS);
  await app.press('Create account');
  expect(await screen.findByText(/couldn’t reach Daypearl/)).toBeOnTheScreen();

  await app.applyChange(() => app.services.network.setOnline(true));
  await app.press('Try again');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

test.each([
  ['45', 'Too many attempts. Try again in 45 seconds.'],
  ['61', 'Too many attempts. Try again in 2 minutes.'],
])('a 429 with Retry-After %s states the delay', async (retryAfter, expected) => {
  const fetch = async () =>
    new Response('{}', { status: 429, headers: { 'Retry-After': retryAfter } });
  const app = await renderWelcome({ transport: { baseUrl: 'https://api.test', fetch } });

  fillCredentials(TEST_CREDENTIALS);
  await app.press('Sign in');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

describe('after the session expires with an unsynced note', () => {
  async function renderExpiredSession() {
    const app = await renderApp();
    app.server.revokeTokens(TEST_CREDENTIALS.email);
    await app.applyChange(() => app.dispatch(saveEntry('2027-02-10', { note: 'Unsynced' })));
    return app;
  }

  function getNote(app) {
    return selectEntry(app.getState(), '2027-02-10').note;
  }

  test('Welcome explains it and fills in the email', async () => {
    await renderExpiredSession();

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_CREDENTIALS.email);
  });

  test('the same user signs in and keeps the note', async () => {
    const app = await renderExpiredSession();

    fillCredentials(TEST_CREDENTIALS);
    await app.press('Sign in');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
    expect(getNote(app)).toBe('Unsynced');
  });

  test('another user is asked first, and Cancel keeps the note', async () => {
    const app = await renderExpiredSession();
    fillCredentials(OTHER_CREDENTIALS);
    await app.press('Create account');
    expect(await screen.findByText(/1 change that never synced will be lost/)).toBeOnTheScreen();

    await app.press('Cancel');

    expect(getNote(app)).toBe('Unsynced');
  });

  test('another user who confirms gets an erased device', async () => {
    const app = await renderExpiredSession();
    fillCredentials(OTHER_CREDENTIALS);
    await app.press('Create account');

    await app.press('Erase and continue');

    expect(selectUser(app.getState()).email).toBe(OTHER_CREDENTIALS.email);
    expect(getNote(app)).toBe('');
  });

  test('the records can be erased without signing in', async () => {
    const app = await renderExpiredSession();

    await app.press('Erase them from this device');
    await app.press('Sign out anyway');

    expect(getNote(app)).toBe('');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
  });
});
