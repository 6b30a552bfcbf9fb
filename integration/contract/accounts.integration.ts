import guidanceTable from '@/lib/guidance/generated/guidanceTable.json';
import { createApiClient, type ApiClient } from '@/services/api/createApiClient';

import { createCredentials } from '../support/createCredentials';
import { describeEachServer } from '../support/describeEachServer';
import { registerClient } from '../support/registerClient';

describeEachServer((getTransport) => {
  const createPublicClient = (): ApiClient => createApiClient(getTransport());

  test('registration returns a token and the user', async () => {
    const body = createCredentials();
    const { data, response } = await createPublicClient().POST('/auth/register', { body });
    expect(response.status).toBe(201);
    expect(data).toEqual({
      token: expect.any(String),
      user: {
        id: expect.any(String),
        email: body.email,
        createdAt: expect.stringMatching(/\.\d{3}Z$/),
        homeTimeZone: 'UTC',
        travelMode: 'local',
        enabledConditions: [],
      },
    });
  });

  test('a registered email gets 409', async () => {
    const body = createCredentials();
    await registerClient(getTransport(), body);
    const { response } = await createPublicClient().POST('/auth/register', { body });
    expect(response.status).toBe(409);
  });

  test.each([
    ['password', 'short'],
    ['email', 'no-at-sign'],
  ])('an invalid %s gets 422 with its name', async (field, value) => {
    const body = { ...createCredentials(), [field]: value };
    const { error, response } = await createPublicClient().POST('/auth/register', { body });
    expect([response.status, error?.fieldErrors?.[0]?.field]).toEqual([422, field]);
  });

  test('login ignores the case and padding of the email', async () => {
    const credentials = createCredentials();
    await registerClient(getTransport(), credentials);
    const body = { ...credentials, email: ` ${credentials.email.toUpperCase()} ` };
    const { data } = await createPublicClient().POST('/auth/login', { body });
    expect(data?.user.email).toBe(credentials.email);
  });

  test('a wrong password gets 401', async () => {
    const credentials = createCredentials();
    await registerClient(getTransport(), credentials);
    const body = { ...credentials, password: 'wrong-password' };
    const { response } = await createPublicClient().POST('/auth/login', { body });
    expect(response.status).toBe(401);
  });

  test('a reset request for an unknown email gets 202', async () => {
    const body = { email: createCredentials().email };
    const { response } = await createPublicClient().POST('/auth/forgot', { body });
    expect(response.status).toBe(202);
  });

  test('a reset without a requested code gets 400', async () => {
    const credentials = createCredentials();
    await registerClient(getTransport(), credentials);
    const body = { ...credentials, code: '12345678' };
    const { response } = await createPublicClient().POST('/auth/reset', { body });
    expect(response.status).toBe(400);
  });

  test('logout revokes the token', async () => {
    const api = await registerClient(getTransport());
    await api.POST('/auth/logout');
    expect((await api.GET('/changes')).response.status).toBe(401);
  });

  test('a deleted account cannot log in', async () => {
    const body = createCredentials();
    const api = await registerClient(getTransport(), body);
    await api.DELETE('/account');
    const { response } = await createPublicClient().POST('/auth/login', { body });
    expect(response.status).toBe(401);
  });

  test('the change feed requires a token', async () => {
    expect((await createPublicClient().GET('/changes')).response.status).toBe(401);
  });

  test('the guidance table is public and equals the bundled one', async () => {
    expect((await createPublicClient().GET('/guidance')).data).toMatchObject(guidanceTable);
  });

  test('the health check is public', async () => {
    expect((await createPublicClient().GET('/health')).data).toEqual({ status: 'ok' });
  });
});
