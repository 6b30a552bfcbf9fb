import { createTestDevice, TEST_CREDENTIALS } from '@/dev/testing/createTestDevice';
import { interceptRequests } from '@/dev/testing/interceptRequests';
import { selectEntry } from '@/store/records/selectors';
import { saveEntry } from '@/store/records/thunks';
import { selectQueuedItems } from '@/store/sync/selectors';

import { selectHasSessionExpired, selectIsSignedIn, selectUser } from './selectors';
import {
  confirmAccountSwitch,
  register,
  requestPasswordReset,
  resetPassword,
  signIn,
} from './thunks';

const DATE = '2027-02-10';
const OTHER_CREDENTIALS = { email: 'other@example.com', password: 'password2' };

describe('signed out', () => {
  let device;

  beforeEach(async () => {
    const { server } = await createTestDevice();
    device = await createTestDevice({ server, session: 'signedOut' });
  });

  test.each([
    ['invalidCredentials', signIn({ ...TEST_CREDENTIALS, password: 'wrong-password' })],
    ['emailTaken', register(TEST_CREDENTIALS)],
    ['invalidInput', register({ email: 'no-at-sign', password: 'password1' })],
    ['invalidCode', resetPassword({ ...TEST_CREDENTIALS, code: '00000000' })],
  ])('a refusal is reported as %s', async (status, thunk) => {
    expect(await device.dispatch(thunk)).toMatchObject({ status });
  });

  test('an unreachable server is reported', async () => {
    device.services.network.setOnline(false);
    expect(await device.dispatch(signIn(TEST_CREDENTIALS))).toEqual({ status: 'unreachable' });
  });

  test('a 429 carries its delay', async () => {
    const requests = interceptRequests(device.services.apiTransport);
    requests.failNext('POST /auth/login', 429, { 'Retry-After': '120' });
    expect(await device.dispatch(signIn(TEST_CREDENTIALS))).toEqual({
      status: 'rateLimited',
      retryAfterSeconds: 120,
    });
  });

  test('a token that cannot be stored starts no session', async () => {
    device.services.secureStorage.setLocked(true);
    expect(await device.dispatch(signIn(TEST_CREDENTIALS))).toEqual({ status: 'storageError' });
    expect(selectIsSignedIn(device.getState())).toBe(false);
  });

  test('a password reset signs in', async () => {
    const { email } = TEST_CREDENTIALS;
    await device.dispatch(requestPasswordReset(email));
    const code = device.server.getResetCode(email);
    await device.dispatch(resetPassword({ email, code, password: 'new-password' }));
    expect(selectIsSignedIn(device.getState())).toBe(true);
  });
});

describe('after a 401', () => {
  let device;

  beforeEach(async () => {
    device = await createTestDevice();
    device.server.revokeTokens(TEST_CREDENTIALS.email);
    device.dispatch(saveEntry(DATE, { note: 'Unsynced' }));
    await device.flush();
  });

  test('the session is expired and the outbox is kept, across a restart', async () => {
    const state = (await device.restart()).getState();
    expect(selectHasSessionExpired(state)).toBe(true);
    expect(selectQueuedItems(state)).toHaveLength(1);
  });

  test('the same user’s sign-in uploads the outbox', async () => {
    await device.dispatch(signIn(TEST_CREDENTIALS));
    await device.flush();
    const otherDevice = await createTestDevice({ server: device.server });
    expect(selectEntry(otherDevice.getState(), DATE).note).toBe('Unsynced');
  });

  test('another user’s sign-in changes nothing until it is confirmed', async () => {
    const result = await device.dispatch(register(OTHER_CREDENTIALS));
    expect(result.status).toBe('differentUser');
    expect(selectUser(device.getState()).email).toBe(TEST_CREDENTIALS.email);
  });

  test('a confirmed switch gives the other user none of the data', async () => {
    const { session } = await device.dispatch(register(OTHER_CREDENTIALS));
    await device.dispatch(confirmAccountSwitch(session));
    await device.flush();
    const state = (await device.restart()).getState();
    expect(selectUser(state).email).toBe(OTHER_CREDENTIALS.email);
    expect(selectEntry(state, DATE).note).toBe('');
  });
});
