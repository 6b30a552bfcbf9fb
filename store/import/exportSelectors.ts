import { createSelector } from '@reduxjs/toolkit';

import type { AccountRecords } from '@/lib/dataExport/createJsonExport';
import { isEntryEmpty } from '@/lib/records/entryFields';
import { selectDosesByPack, selectEntriesByMonth, selectPacks } from '@/store/records/selectors';

/** Oldest first, without the tombstones of deleted entries. */
export const selectAccountRecords = createSelector(
  [selectPacks, selectDosesByPack, selectEntriesByMonth],
  (packs, dosesByPack, entriesByMonth): AccountRecords => ({
    packs: Object.values(packs).sort((first, second) =>
      first.startDate < second.startDate ? -1 : 1,
    ),
    doses: Object.values(dosesByPack)
      .flatMap((doses) => Object.values(doses))
      .sort((first, second) => (first.dueAt < second.dueAt ? -1 : 1)),
    entries: Object.values(entriesByMonth)
      .flatMap((entries) => Object.values(entries))
      .filter((entry) => !isEntryEmpty(entry))
      .sort((first, second) => (first.date < second.date ? -1 : 1)),
  }),
);
