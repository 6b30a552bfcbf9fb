import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { getLogSelection, type LogSection } from '@/lib/symptoms/logSections';
import { selectToday } from '@/store/clock/selectors';
import { closeNoteDraft, editTodayEntry } from '@/store/logging/thunks';
import { selectEntry } from '@/store/records/selectors';

import { LogSectionCard } from './LogSectionCard';

export function QuickLogRow({ section }: { section: LogSection }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const selection = useAppSelector(
    (state) => getLogSelection(section, selectEntry(state, today)),
    shallowEqual,
  );

  function openEditor(): void {
    // The editor reads the entry when it mounts, which is before this screen's blur event.
    dispatch(closeNoteDraft());
    navigation.navigate('EntryEditor', { date: today, section: section.id });
  }

  return (
    <LogSectionCard
      key={today}
      section={section}
      selection={selection}
      layout="row"
      onEdit={(edit) => dispatch(editTodayEntry(edit))}
      onHeaderPress={openEditor}
    />
  );
}
