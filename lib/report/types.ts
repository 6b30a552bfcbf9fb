import type { DateRange } from '@/lib/dates/calendarDate';
import type { DoseDescription } from '@/lib/journal/describeDose';
import type { MoodSeries } from '@/lib/journal/moodSeries';

export interface ReportOptions {
  range: DateRange;
  includesNotes: boolean;
  includesSex: boolean;
}

export interface ReportFact {
  label: string;
  value: string;
  /** A second, smaller line. */
  detail?: string;
}

export interface ReportSection {
  title: string;
  facts: ReportFact[];
  /** Defines the terms, or says why there are no facts. */
  footnote: string;
}

export interface TimelineMark {
  /** Days since the start of the range. */
  dayIndex: number;
  /** From 0 to 1. */
  strength: number;
}

export interface TimelineRow {
  label: string;
  kind: 'logged' | 'flow' | 'pill' | 'symptom';
  marks: TimelineMark[];
}

export interface Timeline {
  range: DateRange;
  rows: TimelineRow[];
  /** Null when no mood is logged. */
  moodSeries: MoodSeries | null;
  ticks: { dayIndex: number; label: string }[];
}

export interface ReportDay {
  date: string;
  /** Empty when not logged. */
  flow: string;
  dose: DoseDescription | null;
  /** Symptoms, mood, sex and the note, as far as they are logged and included. */
  facts: ReportFact[];
}

/** Everything that a report says. Its strings are plain text, which a renderer must escape. */
export interface Report {
  title: string;
  dateRange: string;
  description: string;
  /** Without an extension. */
  fileName: string;
  sections: ReportSection[];
  timeline: Timeline;
  /** Oldest first. */
  days: ReportDay[];
}
