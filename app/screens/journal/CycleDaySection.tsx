import type { ReactElement } from 'react';

import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';
import { formatCount } from '@/lib/format/text';
import {
  formatPeakDays,
  MIN_FREQUENCY_CYCLE_COUNT,
  type CycleDayFrequency,
} from '@/lib/journal/cycleDayFrequency';

import { Caption } from './Caption';
import { CycleDayChart } from './CycleDayChart';
import { InsufficientDataNotice } from './InsufficientDataNotice';

export function CycleDaySection({ frequency }: { frequency: CycleDayFrequency }): ReactElement {
  const { cycleCount, loggedCycleCounts, symptoms } = frequency;
  const hasEnoughCycles = cycleCount >= MIN_FREQUENCY_CYCLE_COUNT;
  return (
    <SectionCard
      color={tabColors.journal}
      icon="chart-timeline-variant"
      title="Symptoms by cycle day"
      accessory={cycleCount > 0 ? formatCount(cycleCount, 'cycle') : undefined}
    >
      {!hasEnoughCycles && (
        <InsufficientDataNotice
          title={`Patterns show after ${MIN_FREQUENCY_CYCLE_COUNT} cycles`}
          message="Log your flow. Each new period completes a cycle."
        />
      )}
      {hasEnoughCycles && symptoms.length === 0 && (
        <InsufficientDataNotice
          title="No symptoms in these cycles"
          message="Log how your body feels to see where in your cycle each symptom falls."
        />
      )}
      {hasEnoughCycles && symptoms.length > 0 && (
        <>
          <CycleDayChart frequency={frequency} />
          <Caption>
            {formatPeakDays(frequency)}
            {loggedCycleCounts.includes(0) && ' Faded days weren’t logged.'}
          </Caption>
        </>
      )}
    </SectionCard>
  );
}
