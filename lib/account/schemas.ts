import { object, string } from 'yup';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
export const RESET_CODE_LENGTH = 8;

export const INVALID_EMAIL_MESSAGE = 'Enter an email like you@example.com.';

/** The server counts code points, where `String.length` counts UTF-16 units. */
function countCodePoints(text: string): number {
  return [...text].length;
}

const emailSchema = string()
  .trim()
  .required('Enter your email.')
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  // yup's email() accepts a domain without a dot and rejects non-ASCII; the server does the reverse.
  .matches(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, {
    message: INVALID_EMAIL_MESSAGE,
    excludeEmptyString: true,
  });

const passwordSchema = string()
  .defined()
  .test(
    'minLength',
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
  )
  .test(
    'maxLength',
    `Use at most ${MAX_PASSWORD_LENGTH} characters.`,
    (password) => countCodePoints(password) <= MAX_PASSWORD_LENGTH,
  );

/** Removes the spaces and hyphens that a pasted code can contain. */
function normalizeResetCode(code: string): string {
  return code.replace(/[\s-]/g, '');
}

const resetCodeSchema = string()
  .defined()
  .transform(normalizeResetCode)
  .matches(
    new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`),
    `Enter the ${RESET_CODE_LENGTH} digits from the email.`,
  );

export const credentialsSchema = object({ email: emailSchema, password: passwordSchema });
export const forgotPasswordSchema = object({ email: emailSchema });
export const resetPasswordSchema = object({ code: resetCodeSchema, password: passwordSchema });
