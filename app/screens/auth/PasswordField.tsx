import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { TextField, type TextFieldProps } from '@/components/TextField';

export function PasswordField(fieldProps: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      accessory={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          size={22}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
