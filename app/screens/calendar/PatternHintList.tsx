import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { categoryColors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { describePatternEvidence, describePatternHint } from '@/lib/cycle/describePatternHint';
import type { PatternHint } from '@/lib/cycle/patternHints';
import { getSymptomAppearance } from '@/lib/symptoms/catalog';
import { getSelfCareIdea } from '@/lib/symptoms/selfCare';
import { selectToday } from '@/store/clock/selectors';

const COLLAPSED_HINT_COUNT = 4;

export function PatternHintList({ hints }: { hints: PatternHint[] }): ReactElement {
  const formatters = useFormatters();
  const today = useAppSelector(selectToday);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleHints = isExpanded ? hints : hints.slice(0, COLLAPSED_HINT_COUNT);
  const hiddenCount = hints.length - visibleHints.length;

  return (
    <RowGroup>
      {visibleHints.map((hint) => (
        <ListRow
          key={hint.code}
          icon={getSymptomAppearance(hint.code).icon}
          iconColor={categoryColors.body}
          title={describePatternHint(hint, today, formatters)}
          subtitle={`${describePatternEvidence(hint)}.\n${getSelfCareIdea(hint.code)}`}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} more`}
          variant="text"
          color={categoryColors.body}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
