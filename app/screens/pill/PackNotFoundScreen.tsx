import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';

/** A sync or an old notification can lead to a pack or a day that no longer exists. */
export function PackNotFoundScreen({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <SectionCard color={tabColors.pill}>
        <EmptyState
          icon="pill-off"
          color={tabColors.pill}
          title="Your pack has changed"
          message="This is no longer part of your schedule."
        >
          <Button
            label="See my pack"
            onPress={() => navigation.navigate('Tabs', { screen: 'Pill' }, { pop: true })}
          />
        </EmptyState>
      </SectionCard>
    </Screen>
  );
}
