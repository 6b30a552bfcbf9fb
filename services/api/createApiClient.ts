import createClient, { type Client } from 'openapi-fetch';

import type { ApiTransport } from './ApiTransport';
import type { paths } from './generated/schema';

export type ApiClient = Client<paths>;

/** With `token`, every request carries it as a bearer header. */
export function createApiClient(transport: ApiTransport, token?: string): ApiClient {
  return createClient<paths>({
    baseUrl: transport.baseUrl,
    fetch: (request) => transport.fetch(request),
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
  });
}
