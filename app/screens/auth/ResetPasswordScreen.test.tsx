import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice, TEST_CREDENTIALS } from '@/dev/testing/createTestDevice';
import { renderApp } from '@/dev/testing/renderApp';
import { selectIsSignedIn } from '@/store/session/selectors';
import { requestPasswordReset, signIn } from '@/store/session/thunks';

const { email } = TEST_CREDENTIALS;

async function renderForgotPassword() {
  const { server } = await createTestDevice();
  const app = await renderApp({ server, session: 'signedOut' });
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await app.press('Forgot password');
  return app;
}

async function submitCode(app, code) {
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
  fireEvent.changeText(screen.getByLabelText('New password'), 'new-password');
  await app.press('Save and sign in');
}

test('a code pasted with spaces sets the new password and signs in', async () => {
  const app = await renderForgotPassword();
  await app.press('Send code');
  const code = app.server.getResetCode(email);

  await submitCode(app, ` ${code.slice(0, 4)} ${code.slice(4)} `);

  expect(selectIsSignedIn(app.getState())).toBe(true);
  const secondDevice = await createTestDevice({ server: app.server, session: 'signedOut' });
  expect(await secondDevice.dispatch(signIn({ email, password: 'new-password' }))).toEqual({
    status: 'signedIn',
  });
});

test('a wrong code is explained and the new password stays typed', async () => {
  const app = await renderForgotPassword();
  await app.press('Send code');
  const wrongCode = app.server.getResetCode(email) === '00000000' ? '11111111' : '00000000';

  await submitCode(app, wrongCode);

  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('new-password');
});

test('Send a new code replaces the code', async () => {
  const app = await renderForgotPassword();
  await app.press('Send code');
  const firstCode = app.server.getResetCode(email);

  await app.press('Send a new code');

  expect(await screen.findByText(/A new code is on its way/)).toBeOnTheScreen();
  expect(app.server.getResetCode(email)).not.toBe(firstCode);
});

test('"I already have a code" leaves the earlier code valid', async () => {
  const app = await renderForgotPassword();
  await app.dispatch(requestPasswordReset(email));
  const code = app.server.getResetCode(email);

  await app.press('I already have a code');
  await submitCode(app, code);

  expect(selectIsSignedIn(app.getState())).toBe(true);
});

test('an unreachable server does not lead to the code screen', async () => {
  const app = await renderForgotPassword();
  await app.applyChange(() => app.services.network.setOnline(false));

  await app.press('Send code');

  expect(await screen.findByText(/couldn’t reach Daypearl/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Code')).toBeNull();
});
