import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { categoryColors } from '@/constants/colors';
import { ENTRY_CATEGORIES } from '@/constants/entryOptions';
import { useAppSelector } from '@/hooks/useStore';
import { listLogSections } from '@/lib/symptoms/logSections';
import { selectEnabledConditions } from '@/store/logging/selectors';

import { QuickLogRow } from './QuickLogRow';
import { QuickNote } from './QuickNote';

/** Flow and mood, which most days need, come before anything else. */
const LEADING_ROW_COUNT = 2;

/** `children` go between the leading rows and the others. */
export function QuickLogSections({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const enabledConditions = useAppSelector(selectEnabledConditions);
  const rows = listLogSections(enabledConditions).map((section) => (
    <QuickLogRow key={section.id} section={section} />
  ));
  return (
    <>
      {rows.slice(0, LEADING_ROW_COUNT)}
      {children}
      {rows.slice(LEADING_ROW_COUNT)}
      <Banner
        icon={ENTRY_CATEGORIES.conditions.icon}
        color={categoryColors.conditions}
        title={enabledConditions.length === 0 ? 'Track a condition' : 'Change your conditions'}
        message="Migraine, PCOS, perimenopause, sleep and more"
        onPress={() => navigation.navigate('Conditions')}
      />
      <QuickNote />
    </>
  );
}
