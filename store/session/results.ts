import type { ApiFailure } from '@/services/api/sendRequest';

import type { User } from './sessionSlice';

export interface Session {
  token: string;
  user: User;
}

/** The failures that any account request can have. */
export type RequestFailure =
  | { status: 'unreachable' }
  | { status: 'serverError' }
  | { status: 'rateLimited'; retryAfterSeconds: number }
  | { status: 'invalidInput'; fieldNames: string[] };

export type AuthResult =
  | { status: 'signedIn' }
  /** This device holds another user's data. Confirm or cancel the switch with `session`. */
  | { status: 'differentUser'; session: Session }
  /** Only from `signIn`. */
  | { status: 'invalidCredentials' }
  /** Only from `register`. */
  | { status: 'emailTaken' }
  /** Only from `resetPassword`. */
  | { status: 'invalidCode' }
  /** The device could not store the token or erase the previous user's data. */
  | { status: 'storageError' }
  | RequestFailure;

export type PasswordResetRequestResult = { status: 'sent' } | RequestFailure;

export type DeleteAccountResult =
  { status: 'deleted' } | { status: 'sessionExpired' } | RequestFailure;

const DEFAULT_RETRY_AFTER_MS = 60_000;

export function toRequestFailure({
  status,
  retryAfterMs,
  fieldErrors,
}: ApiFailure): RequestFailure {
  switch (status) {
    case null:
      return { status: 'unreachable' };
    case 422:
      return { status: 'invalidInput', fieldNames: fieldErrors.map(({ field }) => field) };
    case 429:
      return {
        status: 'rateLimited',
        retryAfterSeconds: (retryAfterMs ?? DEFAULT_RETRY_AFTER_MS) / 1000,
      };
    default:
      return { status: 'serverError' };
  }
}
