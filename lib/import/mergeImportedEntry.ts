import { DAY_MS } from '@/lib/dates/durations';
import { EMPTY_ENTRY_FIELDS } from '@/lib/records/entryFields';
import type { Entry, EntryFields, SexLog } from '@/lib/records/types';
import { listEntrySymptoms } from '@/lib/symptoms/entrySymptoms';

import { MAX_LIST_LENGTH } from './limits';

export interface EntryMerge {
  changes: Partial<EntryFields>;
  /** True when an imported value gave way to something that the entry holds or held. */
  hasKeptValue: boolean;
}

type ListField = 'moods' | 'body' | 'conditionSymptoms';

/** An import stamps a field that was never written with the Unix epoch, plus 1 ms for each rewrite. */
export function isImportTimestamp(timestamp: string): boolean {
  return Date.parse(timestamp) < DAY_MS;
}

/**
 * Fills fields that were never written and adds to lists. An entry does not record which items the
 * user removed from a list, so with `isRepeatImport` the lists that she edited are left unchanged.
 */
export function mergeImportedEntry(
  storedEntry: Entry | undefined,
  imported: EntryFields,
  isRepeatImport: boolean,
): EntryMerge {
  const current = storedEntry ?? EMPTY_ENTRY_FIELDS;
  const merge: EntryMerge = { changes: {}, hasKeptValue: false };

  function isEditedByUser(field: keyof EntryFields): boolean {
    const timestamp = storedEntry?.fieldUpdatedAt[field];
    return timestamp !== undefined && !isImportTimestamp(timestamp);
  }

  function canExtend(field: keyof EntryFields, isEmpty: boolean): boolean {
    return !isEditedByUser(field) || (!isEmpty && !isRepeatImport);
  }

  function fillField<Field extends 'flow' | 'note'>(field: Field): void {
    const emptyValue = EMPTY_ENTRY_FIELDS[field];
    if (imported[field] === emptyValue || imported[field] === current[field]) return;
    if (current[field] === emptyValue && !isEditedByUser(field))
      merge.changes[field] = imported[field];
    else merge.hasKeptValue = true;
  }

  function extendList<Field extends ListField>(field: Field, newItems: EntryFields[Field]): void {
    if (newItems.length === 0) return;
    const items = [...current[field], ...newItems] as EntryFields[Field];
    if (canExtend(field, current[field].length === 0) && items.length <= MAX_LIST_LENGTH) {
      merge.changes[field] = items;
    } else {
      merge.hasKeptValue = true;
    }
  }

  function fillSex(importedSex: SexLog): void {
    const { activity = null, libido = null } = current.sex ?? {};
    const filledSex = {
      activity: activity ?? importedSex.activity,
      libido: libido ?? importedSex.libido,
    };
    const hasNewValue = filledSex.activity !== activity || filledSex.libido !== libido;
    if (hasNewValue && canExtend('sex', current.sex === null)) merge.changes.sex = filledSex;

    const sex = merge.changes.sex ?? { activity, libido };
    merge.hasKeptValue ||= (['activity', 'libido'] as const).some(
      (key) => importedSex[key] !== null && importedSex[key] !== sex[key],
    );
  }

  const loggedCodes = new Set([
    ...current.moods,
    ...listEntrySymptoms(current).map(({ code }) => code),
  ]);
  const isNewCode = (code: string): boolean => !loggedCodes.has(code);

  fillField('flow');
  fillField('note');
  extendList('moods', imported.moods.filter(isNewCode));
  extendList('body', imported.body.filter(isNewCode));
  extendList(
    'conditionSymptoms',
    imported.conditionSymptoms.filter(({ code }) => isNewCode(code)),
  );
  if (imported.sex !== null) fillSex(imported.sex);
  return merge;
}
