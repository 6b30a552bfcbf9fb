import guidanceTable from '@/lib/guidance/generated/guidanceTable.json';
import type { ApiTransport } from '@/services/api/ApiTransport';

import { accountRoutes, normalizeEmail } from './accountRoutes';
import { HttpError } from './HttpError';
import { recordRoutes } from './recordRoutes';
import type { Account, Routes, ServerContext } from './types';

const BASE_URL = 'https://in-memory.invalid';
const UUID_SUFFIX_PATTERN = /[0-9a-f-]{36}$/;

const ROUTES: Routes = {
  ...accountRoutes,
  ...recordRoutes,
  'GET /guidance': () => ({ status: 200, body: guidanceTable }),
  'GET /health': () => ({ status: 200, body: { status: 'ok' } }),
};

export interface InMemoryServer {
  transport: ApiTransport;
  /** Returns the code that the real server would have mailed. */
  getResetCode(email: string): string | null;
  /** Makes the account's next request fail with a 401. */
  revokeTokens(email: string): void;
}

function findAccountByToken({ accounts }: ServerContext, token: string): Account {
  const account = [...accounts.values()].find(({ tokens }) => tokens.has(token));
  if (!account) throw new HttpError(401, 'Missing, invalid or expired token');
  return account;
}

function createJsonResponse(status: number, body: unknown): Response {
  const headers = { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' };
  return new Response(body === undefined ? null : JSON.stringify(body), { status, headers });
}

async function handleRequest(request: Request, context: ServerContext): Promise<Response> {
  const { pathname, searchParams } = new URL(request.url);
  const handler = ROUTES[`${request.method} ${pathname.replace(UUID_SUFFIX_PATTERN, '{id}')}`];
  const bodyText = await request.text();
  const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
  try {
    if (!handler) throw new HttpError(404, 'Not Found');
    const routeRequest = {
      id: UUID_SUFFIX_PATTERN.exec(pathname)?.[0] ?? '',
      query: searchParams,
      body: bodyText === '' ? undefined : JSON.parse(bodyText),
      bodyByteCount: new TextEncoder().encode(bodyText).length,
      token,
      authenticate: () => findAccountByToken(context, token),
    };
    const { status, body } = handler(routeRequest, context);
    return createJsonResponse(status, body);
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return createJsonResponse(error.status, error.toBody());
  }
}

/** The routes of server/ and of its development entry, without rate limits or persistence. */
export function createInMemoryServer(
  options: Partial<Omit<ServerContext, 'accounts'>> = {},
): InMemoryServer {
  const context: ServerContext = {
    accounts: new Map(),
    pageSize: 1000,
    clock: { getNow: () => Date.now() },
    onResetCode: () => undefined,
    ...options,
  };
  const findAccount = (email: string): Account | undefined =>
    context.accounts.get(normalizeEmail(email));

  return {
    transport: { baseUrl: BASE_URL, fetch: (request) => handleRequest(request, context) },
    getResetCode: (email) => findAccount(email)?.resetCode?.code ?? null,
    revokeTokens: (email) => findAccount(email)?.tokens.clear(),
  };
}
