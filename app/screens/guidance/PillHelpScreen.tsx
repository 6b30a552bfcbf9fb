import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Footnote } from '@/components/Footnote';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { MEDICAL_DISCLAIMER } from '@/lib/guidance/describeAdvice';

import { HELP_TOPICS } from './helpTopics';

export function PillHelpScreen(): ReactElement {
  return (
    <Screen title="When the pill may not work">
      {HELP_TOPICS.map(({ paragraphs, ...sectionProps }) => (
        <SectionCard key={sectionProps.title} {...sectionProps}>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </SectionCard>
      ))}
      <Footnote>{MEDICAL_DISCLAIMER}</Footnote>
    </Screen>
  );
}
