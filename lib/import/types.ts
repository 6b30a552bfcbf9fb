import type { MoodCode } from '@/constants/moods';
import type { SymptomCode } from '@/constants/symptoms';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import type {
  ConditionSymptom,
  DoseFields,
  EntryFields,
  Flow,
  Intensity,
  PackFields,
  SexActivity,
} from '@/lib/records/types';

export type ImportSource = 'clue' | 'flo' | 'drip' | 'daypearl_json' | 'daypearl_csv';

export type SkipReason =
  | 'unsupported'
  | 'unreadable_value'
  | 'unreadable_date'
  | 'future_date'
  | 'conflicting_value'
  | 'long_note'
  | 'damaged_note'
  | 'long_list'
  | 'deleted'
  | 'excluded_bleeding'
  | 'unknown_protection'
  | 'implausible_period'
  | 'pregnancy_cycle'
  | 'unreadable_pill_record'
  | 'overlapping_dose';

/** An interpretation that the source's data does not state itself. */
export type Assumption =
  'medium_flow' | 'missing_period_end' | 'contraceptive_as_protected' | 'closest_match';

export interface CountedGroup<Reason> {
  reason: Reason;
  count: number;
  /** The distinct category names, values or dates concerned, in file order. */
  subjects: string[];
}

/** What one answer in the source adds to its day. */
export interface ImportedValue {
  flow?: Flow;
  moods?: string[];
  body?: string[];
  activity?: SexActivity;
  libido?: Intensity;
  conditionSymptoms?: ConditionSymptom[];
  note?: string;
}

/** Daypearl's equivalent of an answer in another app. */
export interface MappedValue extends ImportedValue {
  moods?: MoodCode[];
  body?: SymptomCode[];
  /** The source's name for the answer, when Daypearl has only an approximation of it. */
  approximates?: string;
}

export interface ImportedEntry extends EntryFields {
  date: CalendarDate;
}

export interface ImportedDose extends DoseFields {
  packId: string;
  dayIndex: number;
}

export interface ImportedPack {
  id: string;
  fields: PackFields;
  doses: ImportedDose[];
}

export interface ParsedImport {
  source: ImportSource;
  /** One for each date with a value, ascending. */
  entries: ImportedEntry[];
  /** Only Daypearl's JSON export has packs. */
  packs: ImportedPack[];
  skipped: CountedGroup<SkipReason>[];
  assumptions: CountedGroup<Assumption>[];
}
