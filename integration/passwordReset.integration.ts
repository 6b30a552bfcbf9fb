import { createTestDevice, type TestDevice } from '@/dev/testing/createTestDevice';
import { selectEntry } from '@/store/records/selectors';
import { saveEntry } from '@/store/records/thunks';
import { selectHasSessionExpired } from '@/store/session/selectors';
import {
  requestPasswordReset,
  resetPassword,
  signIn,
  type Credentials,
} from '@/store/session/thunks';
import { syncNow } from '@/store/sync/thunks';

import { createCredentials } from './support/createCredentials';
import { startApiServer, type ApiServer } from './support/startApiServer';
import {
  startSmtpListener,
  type ReceivedMail,
  type SmtpListener,
} from './support/startSmtpListener';

const NEW_PASSWORD = 'replacement-password';

let smtp: SmtpListener;
let api: ApiServer;

beforeAll(async () => {
  smtp = await startSmtpListener();
  api = await startApiServer(smtp.settings);
});

afterAll(async () => {
  await api?.dispose();
  await smtp?.dispose();
});

interface PendingReset {
  credentials: Credentials;
  oldDevice: TestDevice;
  device: TestDevice;
  mail: ReceivedMail;
  reset: ReturnType<typeof resetPassword>;
}

async function requestResetMail(): Promise<PendingReset> {
  const credentials = createCredentials();
  const oldDevice = await createTestDevice({ transport: api.transport, credentials });
  oldDevice.dispatch(saveEntry('2027-02-10', { note: 'Before the reset' }));
  await oldDevice.flush();

  const device = await createTestDevice({ transport: api.transport, session: 'signedOut' });
  await device.dispatch(requestPasswordReset(credentials.email));
  const mail = await smtp.waitForMail(credentials.email);
  const body = mail.source.slice(mail.source.indexOf('\r\n\r\n'));
  const code = /\b\d{8}\b/.exec(body)?.[0] ?? '';
  const reset = resetPassword({ email: credentials.email, code, password: NEW_PASSWORD });
  return { credentials, oldDevice, device, mail, reset };
}

test('the mailed code signs the user in to her records', async () => {
  const { device, reset } = await requestResetMail();
  expect(await device.dispatch(reset)).toEqual({ status: 'signedIn' });
  await device.flush();
  expect(selectEntry(device.getState(), '2027-02-10').note).toBe('Before the reset');
});

test('the mail travels over TLS', async () => {
  const { mail } = await requestResetMail();
  expect(mail.wasEncrypted).toBe(true);
});

test('a code works once', async () => {
  const { device, reset } = await requestResetMail();
  await device.dispatch(reset);
  expect(await device.dispatch(reset)).toEqual({ status: 'invalidCode' });
});

test('only the new password works after a reset', async () => {
  const { credentials, device, reset } = await requestResetMail();
  await device.dispatch(reset);
  const oldResult = await device.dispatch(signIn(credentials));
  const newResult = await device.dispatch(signIn({ ...credentials, password: NEW_PASSWORD }));
  expect([oldResult.status, newResult.status]).toEqual(['invalidCredentials', 'signedIn']);
});

test('a reset expires the sessions of other devices', async () => {
  const { oldDevice, device, reset } = await requestResetMail();
  await device.dispatch(reset);
  await oldDevice.dispatch(syncNow());
  expect(selectHasSessionExpired(oldDevice.getState())).toBe(true);
});
