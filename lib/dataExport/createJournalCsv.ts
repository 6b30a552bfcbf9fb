import Papa from 'papaparse';

import type { Entry } from '@/lib/records/types';
import { getSymptomLabel } from '@/lib/symptoms/catalog';
import { formatSymptom } from '@/lib/symptoms/entrySymptoms';

import {
  ACTIVITY_LABELS,
  FORMULA_PATTERN,
  getFlowLabel,
  JOURNAL_CSV_COLUMNS,
  type JournalCsvColumn,
  LIBIDO_LABELS,
} from './journalCsvFormat';

const LIST_SEPARATOR = ', ';

function formatEntry(entry: Entry): Record<JournalCsvColumn, string> {
  return {
    date: entry.date,
    flow: entry.flow ? getFlowLabel(entry.flow) : '',
    moods: entry.moods.map(getSymptomLabel).join(LIST_SEPARATOR),
    body: entry.body.map(getSymptomLabel).join(LIST_SEPARATOR),
    conditionSymptoms: entry.conditionSymptoms.map(formatSymptom).join(LIST_SEPARATOR),
    activity: entry.sex?.activity ? ACTIVITY_LABELS[entry.sex.activity] : '',
    libido: entry.sex?.libido ? LIBIDO_LABELS[entry.sex.libido] : '',
    note: entry.note,
  };
}

export function createJournalCsv(entries: Entry[]): string {
  const csv = Papa.unparse([JOURNAL_CSV_COLUMNS, ...entries.map(formatEntry)], {
    header: false,
    // With every cell quoted, an import detects a file that is cut off inside a note.
    quotes: true,
    escapeFormulae: FORMULA_PATTERN,
  });
  // Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
