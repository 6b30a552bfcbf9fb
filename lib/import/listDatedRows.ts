import type { CalendarDate } from '@/lib/dates/calendarDate';

import type { ImportCollector } from './createImportCollector';
import { normalizeDateColumn } from './normalizeDateColumn';
import type { CsvTable } from './parseCsvTable';
import { normalizeName } from './untrustedValues';

export const DATE_COLUMN = 'date';

export interface DatedRow {
  date: CalendarDate;
  cells: string[];
}

/** Leaves out, and counts as skipped, each row whose date is unreadable or in the future. */
export function listDatedRows(table: CsvTable, collector: ImportCollector): DatedRow[] {
  const dateIndex = table.columnNames.map(normalizeName).indexOf(DATE_COLUMN);
  const dateTexts = normalizeDateColumn(
    table.rows.map(({ rowNumber, cells }) => ({ rowNumber, text: cells[dateIndex] ?? '' })),
  );
  return table.rows.flatMap(({ cells }, rowIndex) => {
    const date = collector.readDate(dateTexts[rowIndex]);
    return date === null ? [] : [{ date, cells }];
  });
}
