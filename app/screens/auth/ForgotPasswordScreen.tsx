import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { colors } from '@/constants/colors';
import { useAppDispatch } from '@/hooks/useStore';
import { getFieldErrors } from '@/lib/forms/getFieldErrors';
import { forgotPasswordSchema, RESET_CODE_LENGTH } from '@/lib/account/schemas';
import { requestPasswordReset } from '@/store/session/thunks';

import type { AccountFailure } from './describeAccountFailure';
import { EmailField } from './EmailField';
import { FailureMessage } from './FailureMessage';
import { getInputProps } from './getInputProps';

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ForgotPassword'>): ReactElement {
  const dispatch = useAppDispatch();
  const [failure, setFailure] = useState<AccountFailure | null>(null);
  const form = useForm({
    defaultValues: { email: route.params.email },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => getFieldErrors(forgotPasswordSchema, value) },
    onSubmitMeta: { hasCode: false },
    async onSubmit({ value, meta }) {
      const { email } = forgotPasswordSchema.cast(value);
      setFailure(null);
      if (!meta.hasCode) {
        const result = await dispatch(requestPasswordReset(email));
        if (result.status !== 'sent') return setFailure(result);
      }
      navigation.navigate('ResetPassword', { email });
    },
  });
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);

  function submitForm(hasCode: boolean): void {
    if (!isSubmitting) void form.handleSubmit({ hasCode });
  }

  return (
    <Screen title="Forgot password">
      <SectionCard color={colors.primary}>
        <EmptyState
          icon="lock-reset"
          color={colors.primary}
          title="Get a reset code"
          message={`We’ll email you an ${RESET_CODE_LENGTH}-digit code. The email says nothing about your health.`}
        />
        <form.Field name="email">
          {(field) => (
            <EmailField
              {...getInputProps(field)}
              enterKeyHint="send"
              onSubmitEditing={() => submitForm(false)}
            />
          )}
        </form.Field>
        <FailureMessage failure={failure} />
        <Button label="Send code" isBusy={isSubmitting} onPress={() => submitForm(false)} />
        <Button label="I already have a code" variant="text" onPress={() => submitForm(true)} />
      </SectionCard>
    </Screen>
  );
}
