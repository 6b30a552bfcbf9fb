import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';

export function PackSetupCard({ onDismiss }: { onDismiss?: () => void }): ReactElement {
  const navigation = useNavigation();
  return (
    <SectionCard color={tabColors.pill}>
      <EmptyState
        icon="pill"
        color={tabColors.pill}
        title="Set up your pill pack"
        message="Get a reminder each day, and clear steps if you ever miss one."
      >
        <Button label="Choose my pill" onPress={() => navigation.navigate('PillSetup')} />
        {onDismiss && <Button label="I don’t take the pill" variant="text" onPress={onDismiss} />}
      </EmptyState>
    </SectionCard>
  );
}
