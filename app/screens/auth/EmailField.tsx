import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/TextField';

export function EmailField(fieldProps: Omit<TextFieldProps, 'label'>): ReactElement {
  return (
    <TextField
      label="Email"
      placeholder="you@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      {...fieldProps}
    />
  );
}
