import { INVALID_EMAIL_MESSAGE } from '@/lib/account/schemas';
import { formatCount } from '@/lib/format/text';
import type { AuthResult } from '@/store/session/results';

export type AccountFailure = Exclude<AuthResult, { status: 'signedIn' | 'differentUser' }>;

/** Rounds up, so that the limit has ended when the stated delay has passed. */
function formatRetryDelay(seconds: number): string {
  if (seconds < 60) return formatCount(Math.max(1, Math.ceil(seconds)), 'second');
  return formatCount(Math.ceil(seconds / 60), 'minute');
}

export function describeAccountFailure(failure: AccountFailure): string {
  switch (failure.status) {
    case 'invalidCredentials':
      return 'That email and password don’t match. Check them, or tap Forgot password.';
    case 'emailTaken':
      return 'That email already has an account. Sign in instead.';
    case 'invalidCode':
      return 'That code is wrong or has expired. Check it, or send a new one.';
    case 'invalidInput':
      return failure.fieldNames.includes('email')
        ? INVALID_EMAIL_MESSAGE
        : 'We couldn’t accept what you entered. Check it and try again.';
    case 'rateLimited':
      return `Too many attempts. Try again in ${formatRetryDelay(failure.retryAfterSeconds)}.`;
    case 'unreachable':
      return 'We couldn’t reach Daypearl. Check your connection.';
    case 'serverError':
      return 'Daypearl is having trouble right now. Try again in a moment.';
    case 'storageError':
      return 'This device couldn’t save your sign-in. Restart it and try again.';
  }
}
