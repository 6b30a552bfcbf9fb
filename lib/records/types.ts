import type { CalendarDate, ClockTime } from '@/lib/dates/calendarDate';

/** An ISO 8601 instant in UTC with milliseconds, as `Date.prototype.toISOString` writes it. */
export type Timestamp = string;

export interface SyncMetadata {
  updatedAt: Timestamp;
  /** When each field was last written. A field without a key has never been written. */
  fieldUpdatedAt: Record<string, Timestamp>;
}

export type TravelMode = 'local' | 'home';

export interface ProfileFields {
  homeTimeZone: string;
  travelMode: TravelMode;
  enabledConditions: string[];
}

export type Profile = ProfileFields & SyncMetadata;

export type Flow = 'none' | 'spotting' | 'light' | 'medium' | 'heavy';
export type SexActivity = 'none' | 'protected' | 'unprotected';
export type Intensity = 1 | 2 | 3;

export interface SexLog {
  activity: SexActivity | null;
  libido: Intensity | null;
}

export interface ConditionSymptom {
  code: string;
  intensity: Intensity;
}

export interface EntryFields {
  flow: Flow | null;
  moods: string[];
  body: string[];
  sex: SexLog | null;
  conditionSymptoms: ConditionSymptom[];
  note: string;
}

export interface Entry extends EntryFields, SyncMetadata {
  id: string;
  date: CalendarDate;
}

/** Entries by `YYYY-MM`, then by date. An edit replaces only its own month's object. */
export type EntriesByMonth = Record<string, Record<CalendarDate, Entry>>;

export type PillKind = 'combination' | 'progestin_only';
export type BreakType = 'placebo' | 'pill_free' | 'low_dose_estrogen' | 'none';
export type RuleSet =
  'combined' | 'progestin_only' | 'desogestrel_only' | 'drospirenone_only' | 'estradiol_valerate';

export interface PillType {
  id: string;
  name: string;
  kind: PillKind;
  activeDays: number;
  placeboDays: number;
  isCustom: boolean;
  breakType: BreakType;
  ruleSet: RuleSet;
}

/** From `firstDayIndex` on, doses aim for `reminderTime` on the clock of `timeZone`. */
export interface ScheduleSegment {
  firstDayIndex: number;
  reminderTime: ClockTime;
  timeZone: string;
  /** When an edit or a zone change added the segment; null for the pack's initial segment. */
  changedAt: Timestamp | null;
}

export interface PackFields {
  pillTypeId: string;
  pillType: PillType;
  startDate: CalendarDate;
  reminderTimes: ClockTime[];
  /** Includes this pack. */
  packsOnHand: number;
  /** 0 turns the refill alert off. */
  refillAlertDaysBefore: number;
  status: 'active' | 'finished';
  scheduleSegments: ScheduleSegment[];
  /** Days before this date show as taken and never count as missed. */
  trackingStartDate: CalendarDate | null;
  /** The last day in use, when the pack was finished before its regimen ran out. */
  endDate: CalendarDate | null;
  previousPackId: string | null;
  /** The `dueAt` of the day before `startDate`, so that a schedule needs no earlier pack. */
  previousDueAt: Timestamp | null;
  /** When the user started this pack or the one that it was projected from. */
  startedAt: Timestamp | null;
}

export interface Pack extends PackFields, SyncMetadata {
  id: string;
}

export type DoseSource = 'manual' | 'case';

export interface DoseFields {
  dueAt: Timestamp;
  takenAt: Timestamp | null;
  source: DoseSource;
}

/** A dose has a record only once it has been marked. Its status is computed, never stored. */
export interface Dose extends DoseFields, SyncMetadata {
  id: string;
  packId: string;
  dayIndex: number;
}

/** Doses by pack id, then by `dayIndex`. An edit replaces only its own pack's object. */
export type DosesByPack = Record<string, Record<number, Dose>>;
