import type { ApiTransport } from './ApiTransport';

export function createHttpTransport(baseUrl: string): ApiTransport {
  return { baseUrl, fetch: (request) => fetch(request) };
}
