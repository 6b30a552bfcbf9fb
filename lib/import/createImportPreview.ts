import type { EntryCategory } from '@/constants/entryOptions';
import type { CalendarDate, DateRange } from '@/lib/dates/calendarDate';
import type { PillData } from '@/lib/pill/types';
import type { EntriesByMonth, EntryFields } from '@/lib/records/types';

import { overlapsEarlierImport, planEntryImport } from './planEntryImport';
import { planPackImport } from './planPackImport';
import type { Assumption, CountedGroup, ImportSource, ParsedImport, SkipReason } from './types';

const CATEGORY_FIELDS: Record<EntryCategory, keyof EntryFields> = {
  flow: 'flow',
  mood: 'moods',
  body: 'body',
  conditions: 'conditionSymptoms',
  sex: 'sex',
  note: 'note',
};

/** What importing a file would do to this account. */
export interface ImportPreview {
  source: ImportSource;
  /** Of all the file's entries. Null when it has none. */
  dateRange: DateRange | null;
  fileDayCount: number;
  changedDayCount: number;
  keptDayCount: number;
  /** The categories that gain a value, with the number of days. */
  categories: { category: EntryCategory; dayCount: number }[];
  packCount: number;
  doseCount: number;
  skipped: CountedGroup<SkipReason>[];
  assumptions: CountedGroup<Assumption>[];
}

export function createImportPreview(
  parsed: ParsedImport,
  entriesByMonth: EntriesByMonth,
  pillData: PillData,
  today: CalendarDate,
): ImportPreview {
  const { entries } = parsed;
  const isRepeatImport = overlapsEarlierImport(entries, entriesByMonth);
  const { writes, keptDayCount } = planEntryImport(entries, entriesByMonth, isRepeatImport);
  const { packs, skippedDoseCount } = planPackImport(parsed.packs, pillData, today);
  const skippedDoses = {
    reason: 'overlapping_dose' as const,
    count: skippedDoseCount,
    subjects: [],
  };
  const startDate = entries[0]?.date;
  const endDate = entries.at(-1)?.date;

  return {
    source: parsed.source,
    dateRange: startDate && endDate ? { startDate, endDate } : null,
    fileDayCount: entries.length,
    changedDayCount: writes.length,
    keptDayCount,
    categories: Object.entries(CATEGORY_FIELDS)
      .map(([category, field]) => ({
        category: category as EntryCategory,
        dayCount: writes.filter(({ changes }) => field in changes).length,
      }))
      .filter(({ dayCount }) => dayCount > 0),
    packCount: packs.length,
    doseCount: packs.reduce((count, pack) => count + pack.doses.length, 0),
    skipped: [...parsed.skipped, skippedDoses].filter(({ count }) => count > 0),
    assumptions: parsed.assumptions,
  };
}

export function hasChanges({ changedDayCount, packCount }: ImportPreview): boolean {
  return changedDayCount + packCount > 0;
}
