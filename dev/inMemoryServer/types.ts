import type { Entitlement } from '@/lib/entitlement/types';
import type { Clock } from '@/services/clock/Clock';
import type { User } from '@/store/session/sessionSlice';

import type { RecordLog } from './createRecordLog';

export interface ResetCode {
  code: string;
  expiresAt: number;
  attemptCount: number;
}

export interface Account {
  user: User;
  password: string;
  tokens: Set<string>;
  resetCode: ResetCode | null;
  records: RecordLog;
  entitlement: Entitlement;
}

export interface ServerContext {
  /** By normalized email. */
  accounts: Map<string, Account>;
  pageSize: number;
  clock: Pick<Clock, 'getNow'>;
  onResetCode(email: string, code: string): void;
}

export interface RouteRequest {
  /** The `{id}` of the path, or ''. */
  id: string;
  query: URLSearchParams;
  body: unknown;
  bodyByteCount: number;
  token: string;
  /** Returns the account of the bearer token, or throws a 401. */
  authenticate(): Account;
}

/** Handlers by `<METHOD> <path>`. */
export type Routes = Record<
  string,
  (request: RouteRequest, context: ServerContext) => { status: number; body?: unknown }
>;
