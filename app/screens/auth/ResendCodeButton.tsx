import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { useAppDispatch } from '@/hooks/useStore';
import type { PasswordResetRequestResult } from '@/store/session/results';
import { requestPasswordReset } from '@/store/session/thunks';

import { FailureMessage } from './FailureMessage';

interface ResendCodeButtonProps {
  email: string;
  onSendStart: () => void;
}

export function ResendCodeButton({ email, onSendStart }: ResendCodeButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isSending, setIsSending] = useState(false);
  const [result, setResult] = useState<PasswordResetRequestResult | null>(null);

  async function resendCode(): Promise<void> {
    onSendStart();
    setIsSending(true);
    setResult(null);
    setResult(await dispatch(requestPasswordReset(email)));
    setIsSending(false);
  }

  return (
    <>
      <Button label="Send a new code" variant="text" isBusy={isSending} onPress={resendCode} />
      {result?.status === 'sent' ? (
        <InlineMessage tone="success" message="A new code is on its way. Use the latest one." />
      ) : (
        <FailureMessage failure={result} />
      )}
    </>
  );
}
