import type { AnyFieldApi } from '@tanstack/react-form';

import type { TextFieldProps } from '@/components/TextField';

type InputProps = Pick<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error'>;

/** Binds a `TextField` to a form field whose errors are strings. */
export function getInputProps(field: AnyFieldApi): InputProps {
  return {
    value: field.state.value,
    onChangeText: field.handleChange,
    onBlur: field.handleBlur,
    error: field.state.meta.errors[0],
  };
}
