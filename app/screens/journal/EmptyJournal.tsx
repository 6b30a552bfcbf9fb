import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';
import type { CalendarDate } from '@/lib/dates/calendarDate';

export function EmptyJournal({ today }: { today: CalendarDate }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Journal" subtitle="Your days, patterns and changes">
      <SectionCard color={tabColors.journal}>
        <EmptyState
          icon="book-open-page-variant-outline"
          color={tabColors.journal}
          title="Your first log will appear here"
          message="Log a mood, a symptom or a note. If you tracked in Clue, Flo or drip, you can bring that history with you."
        >
          <Button
            label="Log today"
            icon="plus"
            onPress={() => navigation.navigate('EntryEditor', { date: today })}
          />
          <Button
            variant="outlined"
            label="Import"
            icon="tray-arrow-down"
            onPress={() => navigation.navigate('ImportData')}
          />
        </EmptyState>
      </SectionCard>
    </Screen>
  );
}
