import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';

const CONTENT = {
  icon: 'pill',
  color: tabColors.pill,
  title: 'Set up your pill pack',
  message: 'Get a reminder each day, and clear steps if you ever miss one.',
} as const;

interface PackSetupCardProps {
  isCompact?: boolean;
  onDismiss?: () => void;
}

export function PackSetupCard({ isCompact = false, onDismiss }: PackSetupCardProps): ReactElement {
  const navigation = useNavigation();
  const setupAction = { label: 'Choose my pill', onPress: () => navigation.navigate('PillSetup') };

  if (isCompact) return <Banner {...CONTENT} actions={[setupAction]} onDismiss={onDismiss} />;
  return (
    <SectionCard color={CONTENT.color}>
      <EmptyState {...CONTENT}>
        <Button {...setupAction} />
        {onDismiss && <Button label="I don’t take the pill" variant="text" onPress={onDismiss} />}
      </EmptyState>
    </SectionCard>
  );
}
