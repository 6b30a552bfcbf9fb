import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { categoryColors } from '@/constants/colors';
import { ENTRY_CATEGORIES } from '@/constants/entryOptions';
import { useAppSelector } from '@/hooks/useStore';
import { listLogSections } from '@/lib/symptoms/logSections';
import { selectEnabledConditions } from '@/store/logging/selectors';

import { QuickLogRow } from './QuickLogRow';
import { QuickNote } from './QuickNote';

export function QuickLogSections(): ReactElement {
  const navigation = useNavigation();
  const enabledConditions = useAppSelector(selectEnabledConditions);
  return (
    <>
      {listLogSections(enabledConditions).map((section) => (
        <QuickLogRow key={section.id} section={section} />
      ))}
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
