import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardPromptProps {
  hasUnsavedChanges: boolean;
}

/**
 * Asks before a back button, gesture or key drops unsaved edits. To leave after saving, render
 * with `hasUnsavedChanges` false first and navigate from an effect.
 */
export function DiscardPrompt({ hasUnsavedChanges }: DiscardPromptProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title="Discard your changes?"
      message="What you changed here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
