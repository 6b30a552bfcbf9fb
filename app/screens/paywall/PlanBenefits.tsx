import type { ReactElement } from 'react';

import { StatementList, type Statement } from '@/app/screens/settings/StatementList';
import { SectionCard } from '@/components/SectionCard';
import { categoryColors, colors, tabColors } from '@/constants/colors';

const BENEFITS: Statement[] = [
  {
    icon: 'pill',
    color: tabColors.pill,
    title: 'Your pill, on time',
    text: 'Reminders that follow you across time zones, and clear steps after a missed pill.',
  },
  {
    icon: 'emoticon-happy-outline',
    color: categoryColors.mood,
    title: 'Your day in a few taps',
    text: 'Flow, mood, body and sex, plus nine symptom sets, from migraine to perimenopause.',
  },
  {
    icon: 'calendar-month-outline',
    color: tabColors.calendar,
    title: 'The week ahead',
    text: 'Period estimates and patterns drawn from your own cycles.',
  },
  {
    icon: 'shield-lock-outline',
    color: categoryColors.body,
    title: 'Private by design',
    text: 'No ads and no analytics. Your data is never sold.',
  },
];

export function PlanBenefits(): ReactElement {
  return (
    <SectionCard color={colors.primary} title="Everything is included" icon="check-decagram">
      <StatementList statements={BENEFITS} />
    </SectionCard>
  );
}
