import type { ApiTransport } from '@/services/api/ApiTransport';
import { createApiClient, type ApiClient } from '@/services/api/createApiClient';

import { createCredentials } from './createCredentials';

/** Registers an account and returns a client that holds its token. */
export async function registerClient(
  transport: ApiTransport,
  credentials = createCredentials(),
): Promise<ApiClient> {
  const { data, response } = await createApiClient(transport).POST('/auth/register', {
    body: credentials,
  });
  if (!data) throw new Error(`Registration failed with status ${response.status}`);
  return createApiClient(transport, data.token);
}
