import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Footnote } from '@/components/Footnote';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { TextField } from '@/components/TextField';
import { colors } from '@/constants/colors';
import { getFieldErrors } from '@/lib/forms/getFieldErrors';
import { MIN_PASSWORD_LENGTH, RESET_CODE_LENGTH, resetPasswordSchema } from '@/lib/account/schemas';
import { resetPassword } from '@/store/session/thunks';

import { FailureMessage } from './FailureMessage';
import { getInputProps } from './getInputProps';
import { PasswordField } from './PasswordField';
import { ResendCodeButton } from './ResendCodeButton';
import { useAuthentication } from './useAuthentication';

export function ResetPasswordScreen({ route }: RootScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const passwordInput = useRef<TextInput>(null);
  const { submitAuthRequest, failure, setFailure, accountSwitchDialog } = useAuthentication();
  const form = useForm({
    defaultValues: { code: '', password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => getFieldErrors(resetPasswordSchema, value) },
    listeners: { onChange: () => setFailure(null) },
    onSubmit: ({ value }) =>
      submitAuthRequest(resetPassword({ email, ...resetPasswordSchema.cast(value) })),
  });
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);

  function submitForm(): void {
    if (!isSubmitting) void form.handleSubmit();
  }

  return (
    <Screen title="Reset password">
      <SectionCard color={colors.primary} title="Check your email" icon="email-outline">
        <AppText color={colors.secondaryText}>
          If <AppText variant="bodyStrong">{email}</AppText> has an account, we sent it a code that
          works for 15 minutes.
        </AppText>
        <form.Field name="code">
          {(field) => (
            <TextField
              {...getInputProps(field)}
              label="Code"
              placeholder={`${RESET_CODE_LENGTH} digits`}
              inputMode="numeric"
              autoComplete="one-time-code"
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
              label="New password"
              hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
              autoComplete="new-password"
              onSubmitEditing={submitForm}
            />
          )}
        </form.Field>
        <FailureMessage failure={failure} />
        <Button label="Save and sign in" isBusy={isSubmitting} onPress={submitForm} />
        <ResendCodeButton email={email} onSendStart={() => setFailure(null)} />
      </SectionCard>
      <Footnote>
        No email? Check your spam folder. A new password signs you out on your other devices.
      </Footnote>
      <ConfirmDialog {...accountSwitchDialog} />
    </Screen>
  );
}
