import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDoseText } from '@/app/screens/pill/useDoseText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SectionCard } from '@/components/SectionCard';
import { colors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { getDoseStatus } from '@/lib/pill/doseStatus';
import { getTakeAt } from '@/lib/pill/takeBy';
import { selectNow } from '@/store/clock/selectors';
import { selectCurrentDose } from '@/store/pill/selectors';

/** A made-up pill does not replace the one for today, so that one is named while it is pending. */
export function NoMissedPillCard(): ReactElement {
  const navigation = useNavigation();
  const doseText = useDoseText();
  const now = useAppSelector(selectNow);
  const dose = useAppSelector(selectCurrentDose);

  let message = 'There’s nothing to make up. Keep to your usual time.';
  if (dose !== null && getDoseStatus(dose, now) === 'pending') {
    const takeAt = getTakeAt(dose);
    const time = takeAt > now ? `at ${doseText.formatTime(takeAt)}` : 'now, as it’s due';
    message = `Take ${doseText.formatDoseName(dose)} ${time}.`;
  }

  return (
    <SectionCard color={colors.primary}>
      <EmptyState
        icon="check-circle-outline"
        color={colors.primary}
        title="No missed pill to take"
        message={message}
      >
        <Button
          label="Back to Today"
          onPress={() => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })}
        />
      </EmptyState>
    </SectionCard>
  );
}
