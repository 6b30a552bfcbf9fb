import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { colors } from '@/constants/colors';
import { useAppDispatch } from '@/hooks/useStore';
import { unpairCase } from '@/store/smartCase/thunks';

export function UnpairButton(): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Unpair this case"
        variant="text"
        color={colors.error}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Unpair this case?"
        message="Pills that it already recorded stay marked. From now on, you mark each pill yourself. To pair it again later, first forget it in your phone’s Bluetooth settings."
        confirmLabel="Unpair"
        isDestructive
        onConfirm={() => dispatch(unpairCase())}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
