import { MINUTE_MS } from '@/lib/dates/durations';
import { toTimestamp } from '@/lib/dates/timeZone';
import { NO_ENTITLEMENT, type Entitlement } from '@/lib/entitlement/types';

import { createRecordLog } from './createRecordLog';
import { HttpError } from './HttpError';
import { createRandomDigits, createRandomUuid } from './random';
import { credentialsSchema, emailSchema, resetSchema, validateInput } from './schemas';
import type { Account, Routes } from './types';

const RESET_CODE_LENGTH = 8;
const RESET_CODE_LIFETIME_MS = 15 * MINUTE_MS;
const MAX_RESET_ATTEMPT_COUNT = 5;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function withNormalizedEmail(body: unknown): unknown {
  const { email } = (body ?? {}) as { email?: unknown };
  return typeof email === 'string' ? { ...(body as object), email: normalizeEmail(email) } : body;
}

function createSession(account: Account): object {
  const token = createRandomUuid();
  account.tokens.add(token);
  const { homeTimeZone, travelMode, enabledConditions } = account.records.getProfile();
  return { token, user: { ...account.user, homeTimeZone, travelMode, enabledConditions } };
}

function attemptResetCode({ resetCode }: Account, code: string, now: number): boolean {
  if (resetCode === null || now > resetCode.expiresAt) return false;
  resetCode.attemptCount += 1;
  return resetCode.attemptCount <= MAX_RESET_ATTEMPT_COUNT && resetCode.code === code;
}

export const accountRoutes: Routes = {
  'POST /auth/register'({ body }, { accounts, clock }) {
    const { email, password } = validateInput(credentialsSchema, withNormalizedEmail(body));
    if (accounts.has(email)) throw new HttpError(409, 'Email is already registered');
    const account: Account = {
      user: { id: createRandomUuid(), email, createdAt: toTimestamp(clock.getNow()) },
      password,
      tokens: new Set(),
      resetCode: null,
      records: createRecordLog(),
      entitlement: NO_ENTITLEMENT,
    };
    accounts.set(email, account);
    return { status: 201, body: createSession(account) };
  },

  'POST /auth/login'({ body }, { accounts }) {
    const { email, password } = validateInput(credentialsSchema, withNormalizedEmail(body));
    const account = accounts.get(email);
    if (account?.password !== password) throw new HttpError(401, 'Invalid email or password');
    return { status: 200, body: createSession(account) };
  },

  'POST /auth/forgot'({ body }, { accounts, clock, onResetCode }) {
    const { email } = validateInput(emailSchema, withNormalizedEmail(body));
    const account = accounts.get(email);
    if (account) {
      const code = createRandomDigits(RESET_CODE_LENGTH);
      account.resetCode = {
        code,
        expiresAt: clock.getNow() + RESET_CODE_LIFETIME_MS,
        attemptCount: 0,
      };
      onResetCode(email, code);
    }
    return { status: 202 };
  },

  'POST /auth/reset'({ body }, { accounts, clock }) {
    const { email, password, code } = validateInput(resetSchema, withNormalizedEmail(body));
    const account = accounts.get(email);
    if (!account || !attemptResetCode(account, code, clock.getNow())) {
      throw new HttpError(400, 'Invalid or expired reset code');
    }
    account.password = password;
    account.resetCode = null;
    account.tokens.clear();
    return { status: 200, body: createSession(account) };
  },

  'POST /auth/logout'({ authenticate, token }) {
    authenticate().tokens.delete(token);
    return { status: 204 };
  },

  'DELETE /account'({ authenticate }, { accounts }) {
    accounts.delete(authenticate().user.email);
    return { status: 204 };
  },

  'GET /dev/entitlement': ({ authenticate }) => ({ status: 200, body: authenticate().entitlement }),

  'PUT /dev/entitlement'({ authenticate, body }) {
    authenticate().entitlement = body as Entitlement;
    return { status: 200, body };
  },
};
