import { useState, type ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { isSameYear } from '@/lib/format/shortDates';
import { selectToday } from '@/store/clock/selectors';

import { EntryForm } from './EntryForm';

export function EntryEditorScreen({
  navigation,
  route,
}: RootScreenProps<'EntryEditor'>): ReactElement {
  const { date, section } = route.params;
  const { formatDate } = useFormatters();
  // Read once, so that a time zone change cannot replace a form that holds edits.
  const [today] = useState(useAppSelector(selectToday));
  const title = formatDate(date, isSameYear(date, today) ? 'full' : 'fullWithYear');

  if (date <= today) {
    return <EntryForm key={date} date={date} title={title} initialSectionId={section} />;
  }
  return (
    <Screen title={title}>
      <SectionCard color={tabColors.calendar}>
        <EmptyState
          icon="calendar-clock-outline"
          color={tabColors.calendar}
          title="This day is still ahead"
          message="You can log it when it comes."
        >
          <Button label="Go back" variant="outlined" onPress={navigation.goBack} />
        </EmptyState>
      </SectionCard>
    </Screen>
  );
}
