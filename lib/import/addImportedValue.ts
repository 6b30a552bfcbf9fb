import { FLOWS, INTENSITIES, SEX_ACTIVITIES } from '@/constants/entryOptions';
import { getNoteLength, MAX_NOTE_LENGTH } from '@/lib/records/entryFields';
import type { EntryFields } from '@/lib/records/types';

import { hasDamagedCharacter, MAX_LIST_LENGTH } from './limits';
import type { ImportedValue, SkipReason } from './types';

type ReportSkip = (reason: SkipReason) => void;

/** Of two answers to a single-choice question, keeps the later one in `precedence`. */
function chooseValue<Value>(
  precedence: readonly Value[],
  current: Value | null,
  added: Value | undefined,
  reportSkip: ReportSkip,
): Value | null {
  if (added === undefined || added === current) return current;
  if (current === null) return added;
  reportSkip('conflicting_value');
  return precedence.indexOf(added) > precedence.indexOf(current) ? added : current;
}

function appendItem<Item>(items: Item[], item: Item, reportSkip: ReportSkip): Item[] {
  if (items.length < MAX_LIST_LENGTH) return [...items, item];
  reportSkip('long_list');
  return items;
}

function appendNote(current: string, added: string, reportSkip: ReportSkip): string {
  if (added === current) return current;
  const note = current === '' ? added : `${current}\n${added}`;
  if (hasDamagedCharacter(added)) {
    reportSkip('damaged_note');
  } else if (note.length > MAX_NOTE_LENGTH && getNoteLength(note) > MAX_NOTE_LENGTH) {
    reportSkip('long_note');
  } else {
    return note;
  }
  return current;
}

/** Mutates `entry`, and calls `reportSkip` for each part of `value` that it cannot hold. */
export function addImportedValue(
  entry: EntryFields,
  value: ImportedValue,
  reportSkip: ReportSkip,
): void {
  entry.flow = chooseValue(FLOWS, entry.flow, value.flow, reportSkip);
  for (const field of ['moods', 'body'] as const) {
    for (const code of value[field] ?? []) {
      if (!entry[field].includes(code)) entry[field] = appendItem(entry[field], code, reportSkip);
    }
  }
  if (value.activity !== undefined || value.libido !== undefined) {
    const { activity = null, libido = null } = entry.sex ?? {};
    entry.sex = {
      activity: chooseValue(SEX_ACTIVITIES, activity, value.activity, reportSkip),
      libido: chooseValue(INTENSITIES, libido, value.libido, reportSkip),
    };
  }
  for (const symptom of value.conditionSymptoms ?? []) {
    if (entry.conditionSymptoms.every(({ code }) => code !== symptom.code)) {
      entry.conditionSymptoms = appendItem(entry.conditionSymptoms, symptom, reportSkip);
    }
  }
  if (value.note) entry.note = appendNote(entry.note, value.note, reportSkip);
}
