import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { EntryEdit } from '@/lib/symptoms/entryEdits';
import { getNoteError } from '@/lib/symptoms/entrySchema';
import { mergeNoteDraft, normalizeNote } from '@/lib/symptoms/noteDraft';
import { selectToday } from '@/store/clock/selectors';
import { refreshClock } from '@/store/clock/thunks';
import { selectEntry } from '@/store/records/selectors';
import { saveEntry, saveProfile } from '@/store/records/thunks';
import type { AppThunk } from '@/store/types';

import {
  noteDraftClosed,
  noteDraftEdited,
  noteDraftRebased,
  selectNoteDraft,
} from './loggingSlice';
import { selectEnabledConditions } from './selectors';

/** Keeps the ids of conditions that this version does not know. */
export function setConditionEnabled(conditionId: string, isEnabled: boolean): AppThunk {
  return (dispatch, getState) => {
    const otherIds = selectEnabledConditions(getState()).filter((id) => id !== conditionId);
    dispatch(saveProfile({ enabledConditions: isEnabled ? [...otherIds, conditionId] : otherIds }));
  };
}

export function editTodayEntry(edit: EntryEdit): AppThunk {
  return (dispatch, getState) => {
    dispatch(refreshClock());
    const today = selectToday(getState());
    dispatch(saveEntry(today, edit(selectEntry(getState(), today))));
  };
}

/** An open draft keeps its own date, so a note begun before midnight stays on that day. */
export function editNoteDraft(date: CalendarDate, text: string): AppThunk {
  return (dispatch, getState) => {
    const draft = selectNoteDraft(getState()) ?? {
      date,
      baseNote: selectEntry(getState(), date).note,
    };
    dispatch(noteDraftEdited({ ...draft, text }));
  };
}

/** Writes the draft to its entry. Returns false, and keeps the draft, when it is too long. */
export function saveNoteDraft(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const draft = selectNoteDraft(getState());
    if (draft === null) return true;

    const { date } = draft;
    const storedNote = selectEntry(getState(), date).note;
    const text = mergeNoteDraft(draft, storedNote);
    const isValid = getNoteError(text) === undefined;
    const note = isValid ? normalizeNote(text) : storedNote;
    if (note !== storedNote) dispatch(saveEntry(date, { note }));
    dispatch(noteDraftRebased({ date, text, baseNote: note }));
    return isValid;
  };
}

export function closeNoteDraft(): AppThunk {
  return (dispatch, getState) => {
    if (selectNoteDraft(getState()) === null) return;
    if (dispatch(saveNoteDraft())) dispatch(noteDraftClosed());
  };
}
