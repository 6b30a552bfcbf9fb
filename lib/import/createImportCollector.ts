import { FLOW_OPTIONS, SEX_ACTIVITY_OPTIONS } from '@/constants/entryOptions';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { EMPTY_ENTRY_FIELDS, isEntryEmpty } from '@/lib/records/entryFields';
import { getSymptomLabel } from '@/lib/symptoms/catalog';

import { addImportedValue } from './addImportedValue';
import { createGroupCounter, type GroupCounter } from './createGroupCounter';
import { ImportError } from './ImportError';
import { isStorableDate } from './limits';
import type {
  Assumption,
  ImportedEntry,
  ImportedPack,
  ImportedValue,
  ImportSource,
  MappedValue,
  ParsedImport,
  SkipReason,
} from './types';
import { toText } from './untrustedValues';

const MAX_QUOTED_DATE_LENGTH = 30;

/** Gathers a file's values into one entry for each date, and counts what it leaves out. */
export interface ImportCollector {
  /** Returns null, and counts the record as skipped, unless its date is valid and not future. */
  readDate(value: unknown): CalendarDate | null;
  addValue(date: CalendarDate, value: ImportedValue): void;
  /** Also reports an approximation. */
  addMappedValue(date: CalendarDate, value: MappedValue): void;
  countSkipped: GroupCounter<SkipReason>['increment'];
  countAssumption: GroupCounter<Assumption>['increment'];
  getResult(source: ImportSource, packs?: ImportedPack[]): ParsedImport;
}

/** The time and zone after a date are labels in every source, so they never shift it. */
export function getDatePrefix(value: unknown): string {
  return toText(value).trim().slice(0, 10);
}

function getMappedLabel({ flow, activity, moods = [], body = [] }: MappedValue): string {
  if (flow !== undefined) return FLOW_OPTIONS[flow].label;
  if (activity !== undefined) return SEX_ACTIVITY_OPTIONS[activity].label;
  return [...moods, ...body].map(getSymptomLabel).join(', ');
}

export function createImportCollector(currentDate: CalendarDate): ImportCollector {
  const entries = new Map<CalendarDate, ImportedEntry>();
  const validDates = new Set<CalendarDate>();
  const skipped = createGroupCounter<SkipReason>();
  const assumptions = createGroupCounter<Assumption>();

  function readDate(value: unknown): CalendarDate | null {
    const date = getDatePrefix(value);
    if (!validDates.has(date) && !isStorableDate(date)) {
      skipped.increment('unreadable_date', toText(value).trim().slice(0, MAX_QUOTED_DATE_LENGTH));
      return null;
    }
    validDates.add(date);
    if (date <= currentDate) return date;
    skipped.increment('future_date');
    return null;
  }

  function addValue(date: CalendarDate, value: ImportedValue): void {
    const entry = entries.get(date) ?? { date, ...EMPTY_ENTRY_FIELDS };
    entries.set(date, entry);
    addImportedValue(entry, value, (reason) => skipped.increment(reason, date));
  }

  function addMappedValue(date: CalendarDate, value: MappedValue): void {
    addValue(date, value);
    if (value.approximates !== undefined) {
      assumptions.increment(
        'closest_match',
        `“${value.approximates}” as “${getMappedLabel(value)}”`,
      );
    }
  }

  function checkAnyDateIsReadable(): void {
    const unreadableDates = skipped.listGroups().find(({ reason }) => reason === 'unreadable_date');
    if (validDates.size > 0 || unreadableDates === undefined) return;
    const [example] = unreadableDates.subjects;
    throw new ImportError(
      'unreadable_date',
      `Daypearl can’t read the dates in this file${example ? `, such as “${example}”` : ''}. ` +
        'Choose the original export, or save the dates as year-month-day, like 2024-03-25.',
    );
  }

  function getResult(source: ImportSource, packs: ImportedPack[] = []): ParsedImport {
    checkAnyDateIsReadable();
    return {
      source,
      entries: [...entries.values()]
        .filter((entry) => !isEntryEmpty(entry))
        .sort((first, second) => (first.date < second.date ? -1 : 1)),
      packs,
      skipped: skipped.listGroups(),
      assumptions: assumptions.listGroups(),
    };
  }

  return {
    readDate,
    addValue,
    addMappedValue,
    countSkipped: skipped.increment,
    countAssumption: assumptions.increment,
    getResult,
  };
}
