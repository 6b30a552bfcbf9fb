import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { GuidanceTable } from '@/lib/guidance/tableSchema';
import type { DoseSource, DosesByPack, Pack, PackFields } from '@/lib/records/types';

/** Everything that a schedule is computed from. */
export interface PillData {
  packs: Record<string, Pack>;
  dosesByPack: DosesByPack;
  guidanceTable: GuidanceTable;
  /** The zone of a pack that has no `scheduleSegments`, which the API allows. */
  homeTimeZone: string;
}

/** A saved or projected pack with the days that it covers. */
export interface ScheduledPack extends PackFields {
  id: string;
  /** True when the pack has no record yet. */
  isProjected: boolean;
  /** Less than the regimen's length when the pack was cut short. */
  dayCount: number;
  lastDate: CalendarDate;
}

/** One day of a pack, break days included. */
export interface ScheduledDose {
  /** `packId:dayIndex`. This is not the id of the dose record. */
  id: string;
  packId: string;
  pack: ScheduledPack;
  dayIndex: number;
  /** `startDate` plus `dayIndex`. During travel, `dueAt` can fall on another local date. */
  date: CalendarDate;
  /** The zone of the schedule segment that the dose belongs to. */
  timeZone: string;
  /** The instant of the reminder time. It differs from `dueAt` during a stepped shift. */
  targetAt: number;
  dueAt: number;
  /** The dose is missed after this instant, not at it. */
  missedAt: number;
  /**
   * The dose counts as missed in the guidance after this instant. It is before `missedAt` when the
   * previous active pill was taken early.
   */
  takeBy: number;
  takenAt: number | null;
  source: DoseSource;
  /** False on break days. */
  isActive: boolean;
  /** False on pill-free days. */
  hasTablet: boolean;
  /** False for an unmarked day before `trackingStartDate`, which shows as taken. */
  isTracked: boolean;
  /** When an edit or a zone change put this dose's time in the past, or null. */
  displacedAt: number | null;
}

export type DoseStatus = 'pending' | 'taken' | 'late' | 'missed' | 'placebo';

/** Creates the pack when `changes` has every field. */
export interface PackWrite {
  id: string;
  changes: Partial<PackFields>;
  origin: 'user' | 'automatic';
}
