import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { getNoteError } from '@/lib/symptoms/entrySchema';
import { selectToday } from '@/store/clock/selectors';
import { selectNoteDraft } from '@/store/logging/loggingSlice';
import { closeNoteDraft, editNoteDraft } from '@/store/logging/thunks';
import { selectEntry } from '@/store/records/selectors';

import { NoteCard } from './NoteCard';

export function QuickNote(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const draftDate = useAppSelector((state) => selectNoteDraft(state)?.date ?? today);
  const note = useAppSelector(
    (state) => selectNoteDraft(state)?.text ?? selectEntry(state, today).note,
  );

  // The input can keep its focus when the screen loses it.
  useEffect(
    () => navigation.addListener('blur', () => dispatch(closeNoteDraft())),
    [navigation, dispatch],
  );

  return (
    <NoteCard
      title={draftDate === today ? undefined : `Note for ${formatDate(draftDate, 'medium')}`}
      note={note}
      error={getNoteError(note)}
      hint="Saves as you type."
      onChange={(text) => dispatch(editNoteDraft(today, text))}
      onBlur={() => dispatch(closeNoteDraft())}
    />
  );
}
