import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';

export function DeleteEntryButton({ onDelete }: { onDelete: () => void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Delete entry"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete this entry?"
        message="Everything you logged for this day will be removed from all your devices. Your pill record stays."
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
