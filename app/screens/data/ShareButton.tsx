import { type ReactElement, useState } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { useAppDispatch } from '@/hooks/useStore';
import type { AppThunk } from '@/store/types';

interface ShareButtonProps extends Pick<ButtonProps, 'label' | 'color' | 'variant'> {
  createShareThunk: () => AppThunk<Promise<void>>;
  /** When set, a press shows this message and shares nothing. */
  unavailableMessage?: string;
}

export function ShareButton({
  createShareThunk,
  unavailableMessage,
  ...buttonProps
}: ShareButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function shareFile(): Promise<void> {
    setErrorMessage(unavailableMessage);
    if (unavailableMessage !== undefined) return;
    setIsBusy(true);
    try {
      await dispatch(createShareThunk());
    } catch {
      setErrorMessage(
        'The file couldn’t be created. Check that this phone has free space, then try again.',
      );
    }
    setIsBusy(false);
  }

  return (
    <>
      <Button {...buttonProps} icon="export-variant" isBusy={isBusy} onPress={shareFile} />
      {errorMessage !== undefined && <InlineMessage message={errorMessage} />}
    </>
  );
}
