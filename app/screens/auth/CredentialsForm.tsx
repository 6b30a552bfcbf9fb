import { useNavigation } from '@react-navigation/native';
import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { spacing } from '@/constants/spacing';
import { getFieldErrors } from '@/lib/forms/getFieldErrors';
import { credentialsSchema } from '@/lib/account/schemas';
import { register, signIn } from '@/store/session/thunks';

import { EmailField } from './EmailField';
import { FailureMessage } from './FailureMessage';
import { getInputProps } from './getInputProps';
import { PasswordField } from './PasswordField';
import { useAuthentication } from './useAuthentication';

const REQUESTS = { signIn, register };

type RequestName = keyof typeof REQUESTS;

export function CredentialsForm({ initialEmail }: { initialEmail: string }): ReactElement {
  const navigation = useNavigation();
  const passwordInput = useRef<TextInput>(null);
  const { submitAuthRequest, failure, setFailure, accountSwitchDialog } = useAuthentication();
  const [latestRequestName, setLatestRequestName] = useState<RequestName>('signIn');
  const form = useForm({
    defaultValues: { email: initialEmail, password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => getFieldErrors(credentialsSchema, value) },
    listeners: { onChange: () => setFailure(null) },
    onSubmitMeta: { requestName: 'signIn' as RequestName },
    onSubmit: ({ value, meta }) =>
      submitAuthRequest(REQUESTS[meta.requestName](credentialsSchema.cast(value))),
  });
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);

  function submitForm(requestName: RequestName): void {
    if (isSubmitting) return;
    setLatestRequestName(requestName);
    void form.handleSubmit({ requestName });
  }

  return (
    <View style={styles.form}>
      <form.Field name="email">
        {(field) => (
          <EmailField
            {...getInputProps(field)}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field name="password">
        {(field) => (
          <PasswordField
            {...getInputProps(field)}
            ref={passwordInput}
            label="Password"
            autoComplete="current-password"
            onSubmitEditing={() => submitForm(latestRequestName)}
          />
        )}
      </form.Field>
      <FailureMessage failure={failure} onRetry={() => submitForm(latestRequestName)} />
      <Button
        label="Sign in"
        isBusy={isSubmitting && latestRequestName === 'signIn'}
        onPress={() => submitForm('signIn')}
        style={styles.firstButton}
      />
      <Button
        label="Create account"
        variant="outlined"
        isBusy={isSubmitting && latestRequestName === 'register'}
        onPress={() => submitForm('register')}
      />
      <Button
        label="Forgot password"
        variant="text"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.state.values.email })}
      />
      <ConfirmDialog {...accountSwitchDialog} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  firstButton: { marginTop: spacing.xs },
});
