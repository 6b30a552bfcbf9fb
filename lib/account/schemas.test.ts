import { getFieldErrors } from '@/lib/forms/getFieldErrors';

import { credentialsSchema, resetPasswordSchema } from './schemas';

function getCredentialErrors(overrides) {
  const values = { email: 'user@example.com', password: 'password', ...overrides };
  return getFieldErrors(credentialsSchema, values)?.fields;
}

test.each([' User@Example.com ', 'user+tag@mail.example.co.uk', 'josé@exämple.com'])(
  'accepts the email "%s"',
  (email) => {
    expect(getCredentialErrors({ email })).toBeUndefined();
  },
);

test.each(['user', 'user@example', 'user@example..com', 'two words@example.com', '@example.com'])(
  'rejects the email "%s"',
  (email) => {
    expect(getCredentialErrors({ email })).toEqual({
      email: 'Enter an email like you@example.com.',
    });
  },
);

test('asks for a blank email', () => {
  expect(getCredentialErrors({ email: '  ' })).toEqual({ email: 'Enter your email.' });
});

test.each([
  ['7 characters', 'x'.repeat(7), 'Use at least 8 characters.'],
  ['8 characters', 'x'.repeat(8), undefined],
  ['128 characters', 'x'.repeat(128), undefined],
  ['129 characters', 'x'.repeat(129), 'Use at most 128 characters.'],
  ['4 emoji', '🌸'.repeat(4), 'Use at least 8 characters.'],
])('checks the length of a password of %s', (_description, password, expected) => {
  expect(getCredentialErrors({ password })?.password).toBe(expected);
});

test.each(['01234567', ' 0123 4567\n', '0123-4567', '0123\u00a04567'])(
  'reads the reset code %j',
  (code) => {
    expect(resetPasswordSchema.validateSync({ code, password: 'password' }).code).toBe('01234567');
  },
);

test.each(['', '0123456', '012345678', '0123456x'])('rejects the reset code "%s"', (code) => {
  expect(getFieldErrors(resetPasswordSchema, { code, password: 'password' }).fields).toEqual({
    code: 'Enter the 8 digits from the email.',
  });
});
