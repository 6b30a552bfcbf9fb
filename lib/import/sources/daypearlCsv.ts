import { FLOWS, INTENSITIES, SEX_ACTIVITIES } from '@/constants/entryOptions';
import { MOODS } from '@/constants/moods';
import { SYMPTOMS } from '@/constants/symptoms';
import {
  ACTIVITY_LABELS,
  getFlowLabel,
  JOURNAL_CSV_COLUMNS,
  LIBIDO_LABELS,
  unescapeFormula,
} from '@/lib/dataExport/journalCsvFormat';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { getSymptomLabel } from '@/lib/symptoms/catalog';
import { formatSymptom } from '@/lib/symptoms/entrySymptoms';

import type { ImportCollector } from '../createImportCollector';
import { DATE_COLUMN, listDatedRows } from '../listDatedRows';
import type { CsvTable } from '../parseCsvTable';
import type { ImportedValue } from '../types';
import { createNameLookup, type NameLookup, normalizeName } from '../untrustedValues';

/** The user may have deleted columns, such as Sex, before she saved the file again. */
const MIN_RECOGNIZED_COLUMNS = 4;

function createLabelLookup<Item>(
  items: readonly Item[],
  getLabel: (item: Item) => string,
  getValue: (item: Item) => ImportedValue,
): NameLookup<ImportedValue> {
  return createNameLookup(
    Object.fromEntries(items.map((item) => [getLabel(item), getValue(item)])),
  );
}

const CONDITION_SYMPTOMS = Object.keys(SYMPTOMS).flatMap((code) =>
  INTENSITIES.map((intensity) => ({ code, intensity })),
);

const getColumnLookup = createNameLookup({
  [JOURNAL_CSV_COLUMNS.flow]: createLabelLookup(FLOWS, getFlowLabel, (flow) => ({ flow })),
  [JOURNAL_CSV_COLUMNS.moods]: createLabelLookup(Object.keys(MOODS), getSymptomLabel, (code) => ({
    moods: [code],
  })),
  [JOURNAL_CSV_COLUMNS.body]: createLabelLookup(Object.keys(SYMPTOMS), getSymptomLabel, (code) => ({
    body: [code],
  })),
  [JOURNAL_CSV_COLUMNS.conditionSymptoms]: createLabelLookup(
    CONDITION_SYMPTOMS,
    formatSymptom,
    (symptom) => ({ conditionSymptoms: [symptom] }),
  ),
  [JOURNAL_CSV_COLUMNS.activity]: createLabelLookup(
    SEX_ACTIVITIES,
    (activity) => ACTIVITY_LABELS[activity],
    (activity) => ({ activity }),
  ),
  [JOURNAL_CSV_COLUMNS.libido]: createLabelLookup(
    INTENSITIES,
    (libido) => LIBIDO_LABELS[libido],
    (libido) => ({ libido }),
  ),
});

type CellReader = (date: CalendarDate, text: string) => void;

function createCellReader(columnName: string, collector: ImportCollector): CellReader {
  if (normalizeName(columnName) === DATE_COLUMN) return () => undefined;
  if (normalizeName(columnName) === normalizeName(JOURNAL_CSV_COLUMNS.note)) {
    return (date, text) => collector.addValue(date, { note: unescapeFormula(text) });
  }
  const getValue = getColumnLookup(columnName);
  if (getValue === undefined) return () => collector.countSkipped('unsupported', columnName);

  return (date, text) => {
    for (const label of text.split(/\s*[,;\n]\s*/).filter(Boolean)) {
      const value = getValue(label);
      if (value === undefined) collector.countSkipped('unsupported', label);
      else collector.addValue(date, value);
    }
  };
}

export function isDaypearlCsvHeader(normalizedNames: string[]): boolean {
  const recognizedColumns = Object.values(JOURNAL_CSV_COLUMNS).filter((name) =>
    normalizedNames.includes(normalizeName(name)),
  );
  return (
    normalizedNames.includes(DATE_COLUMN) && recognizedColumns.length >= MIN_RECOGNIZED_COLUMNS
  );
}

export function readDaypearlTable(table: CsvTable, collector: ImportCollector): void {
  const cellReaders = table.columnNames.map((name) => createCellReader(name, collector));
  for (const { date, cells } of listDatedRows(table, collector)) {
    cells.forEach((text, columnIndex) => {
      if (text !== '') cellReaders[columnIndex]?.(date, text);
    });
  }
}
