import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { JournalData } from '@/lib/journal/JournalData';
import { findFirstEntryDate, listEntries } from '@/lib/journal/listEntries';
import { getDoseStatus } from '@/lib/pill/doseStatus';
import { getSavedPacks } from '@/lib/pill/savedPacks';
import { listScheduledDoses } from '@/lib/pill/scheduledDoses';
import type { ScheduledDose } from '@/lib/pill/types';
import { isEntryEmpty } from '@/lib/records/entryFields';
import type { Entry } from '@/lib/records/types';

import type { ReportOptions } from './types';

/** The catalog has no such code, but an import or a newer version of the app can store one. */
const SEX_CODE_PATTERN = /sex|libido|orgasm|masturbat|intercourse|horny/i;

export interface ReportRecords {
  entries: Entry[];
  /** The tracked active doses that are taken, late or missed. */
  doses: ScheduledDose[];
}

function removeSex(entry: Entry): Entry {
  const isIncluded = (code: string): boolean => !SEX_CODE_PATTERN.test(code);
  return {
    ...entry,
    sex: null,
    moods: entry.moods.filter(isIncluded),
    body: entry.body.filter(isIncluded),
    conditionSymptoms: entry.conditionSymptoms.filter(({ code }) => isIncluded(code)),
  };
}

/** Excluded fields are removed here, before any count, so that a report holds no trace of them. */
export function listReportRecords(
  { entriesByMonth, pillData, now }: JournalData,
  { range, includesNotes, includesSex }: ReportOptions,
): ReportRecords {
  return {
    entries: listEntries(entriesByMonth, range)
      .map((entry) => (includesSex ? entry : removeSex(entry)))
      .map((entry) => (includesNotes ? entry : { ...entry, note: '' }))
      .filter((entry) => !isEntryEmpty(entry)),
    doses: listScheduledDoses(pillData, range).filter(
      (dose) => dose.isActive && dose.isTracked && getDoseStatus(dose, now) !== 'pending',
    ),
  };
}

/** Returns the date of the first entry or the first pack, whichever is earlier. */
export function findFirstRecordDate({
  entriesByMonth,
  pillData,
}: JournalData): CalendarDate | null {
  const firstPackDate = getSavedPacks(pillData).timeline[0]?.startDate ?? null;
  const dates = [findFirstEntryDate(entriesByMonth), firstPackDate].filter((date) => date !== null);
  return dates.sort()[0] ?? null;
}
