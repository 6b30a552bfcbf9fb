import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';

interface NoMatchingEntriesProps {
  isFiltered: boolean;
  isAllTime: boolean;
  onShowAllTime: () => void;
  onClearFilter: () => void;
}

export function NoMatchingEntries({
  isFiltered,
  isAllTime,
  onShowAllTime,
  onClearFilter,
}: NoMatchingEntriesProps): ReactElement {
  return (
    <SectionCard color={tabColors.journal}>
      <EmptyState
        icon={isFiltered ? 'text-search' : 'calendar-blank-outline'}
        color={tabColors.journal}
        title={isFiltered ? 'No entries match' : 'Nothing logged on these dates'}
        message={
          isFiltered
            ? `Try another word or category${isAllTime ? '' : ', or look beyond these dates'}.`
            : 'Your journal has entries on other dates.'
        }
      >
        {!isAllTime && (
          <Button
            label={isFiltered ? 'Search all time' : 'Show all time'}
            onPress={onShowAllTime}
          />
        )}
        {isFiltered && <Button variant="outlined" label="Clear filters" onPress={onClearFilter} />}
      </EmptyState>
    </SectionCard>
  );
}
