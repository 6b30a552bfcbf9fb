import { FLOW_OPTIONS } from '@/constants/entryOptions';
import type { Flow, Intensity, SexActivity } from '@/lib/records/types';

// The journal CSV's vocabulary, which its writer and its reader share.

export const JOURNAL_CSV_COLUMNS = {
  date: 'Date',
  flow: 'Flow',
  moods: 'Moods',
  body: 'Body',
  conditionSymptoms: 'Condition symptoms',
  activity: 'Sex',
  libido: 'Libido',
  note: 'Note',
} as const;

export type JournalCsvColumn = keyof typeof JOURNAL_CSV_COLUMNS;

export const ACTIVITY_LABELS: Record<SexActivity, string> = {
  none: 'None',
  protected: 'Protected',
  unprotected: 'Unprotected',
};

export const LIBIDO_LABELS: Record<Intensity, string> = { 1: 'Low', 2: 'Medium', 3: 'High' };

/**
 * Text that a spreadsheet would evaluate, which is written after an apostrophe. Papa Parse's
 * default pattern misses multi-line text. Matching leading apostrophes makes the escape reversible.
 */
export const FORMULA_PATTERN = /^['\s]*[=+\-@]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

export function getFlowLabel(flow: Flow): string {
  return FLOW_OPTIONS[flow].shortLabel ?? FLOW_OPTIONS[flow].label;
}
