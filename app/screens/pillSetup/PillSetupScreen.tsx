import { useEffect, useState, type ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { DiscardPrompt } from '@/components/DiscardPrompt';

import { PillSetupFlow } from './PillSetupFlow';

export function PillSetupScreen({ navigation }: RootScreenProps<'PillSetup'>): ReactElement {
  const [status, setStatus] = useState<'unchanged' | 'edited' | 'saved'>('unchanged');

  useEffect(() => {
    if (status === 'saved') navigation.goBack();
  }, [navigation, status]);

  return (
    <>
      <PillSetupFlow onEdit={() => setStatus('edited')} onSaved={() => setStatus('saved')} />
      <DiscardPrompt hasUnsavedChanges={status === 'edited'} />
    </>
  );
}
