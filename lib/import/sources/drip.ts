import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { Flow, Intensity } from '@/lib/records/types';

import type { ImportCollector } from '../createImportCollector';
import { DATE_COLUMN, listDatedRows } from '../listDatedRows';
import type { CsvTable } from '../parseCsvTable';
import { createNameLookup, formatName, normalizeName } from '../untrustedValues';
import {
  DRIP_CONTRACEPTIVE_COLUMNS,
  getDripColumnLabel,
  getDripFlagValue,
  getDripNotePrefix,
} from './dripMappings';

const FLOWS_BY_LEVEL: Flow[] = ['spotting', 'light', 'medium', 'heavy'];
const LIBIDOS_BY_LEVEL: Intensity[] = [1, 2, 3];

/** Spreadsheets save booleans in their own language. */
const TRUE_TEXTS = ['true', '1', 'yes', 'y', 'wahr', 'vrai', 'verdadero', 'vero', 'waar'];
const FALSE_TEXTS = ['', 'false', '0', 'no', 'n', 'falsch', 'faux', 'falso', 'onwaar'];

/** `isCycleStart` is derived from bleeding, so it holds nothing of its own. */
const SEPARATELY_READ_COLUMNS = [
  DATE_COLUMN,
  'isCycleStart',
  'bleeding.value',
  'bleeding.exclude',
  'desire.value',
  'sex.partner',
  'sex.solo',
  'sex.none',
  ...DRIP_CONTRACEPTIVE_COLUMNS,
].map(normalizeName);

interface DripRow {
  date: CalendarDate;
  getCell(columnName: string): string;
}

/** Returns null, and counts the cell as skipped, when it is neither true nor false. */
function readFlag(row: DripRow, columnName: string, collector: ImportCollector): boolean | null {
  const text = row.getCell(columnName).toLowerCase();
  if (FALSE_TEXTS.includes(text)) return false;
  if (TRUE_TEXTS.includes(text)) return true;
  collector.countSkipped('unreadable_value', row.date);
  return null;
}

function readLevel<Value>(
  row: DripRow,
  columnName: string,
  valuesByLevel: Value[],
  collector: ImportCollector,
): Value | undefined {
  const text = row.getCell(columnName);
  if (text === '') return undefined;
  const value = valuesByLevel[Number(text.replace(',', '.'))];
  if (value === undefined) collector.countSkipped('unreadable_value', row.date);
  return value;
}

function readBleeding(row: DripRow, collector: ImportCollector): void {
  const flow = readLevel(row, 'bleeding.value', FLOWS_BY_LEVEL, collector);
  if (flow === undefined) return;
  // Spotting never starts a period, so excluding it changes nothing.
  const isExcluded = flow !== 'spotting' && readFlag(row, 'bleeding.exclude', collector);
  if (isExcluded === true) collector.countSkipped('excluded_bleeding', row.date);
  if (isExcluded === false) collector.addValue(row.date, { flow });
}

function readSex(row: DripRow, collector: ImportCollector): void {
  // `sex.none` means that no contraceptive was used, not that there was no sex.
  const wasUnprotected = readFlag(row, 'sex.none', collector);
  const methods = DRIP_CONTRACEPTIVE_COLUMNS.filter((column) => readFlag(row, column, collector));
  const usedCondom = methods.includes('sex.condom');
  const wasSolo = readFlag(row, 'sex.solo', collector);
  if (wasSolo) collector.countSkipped('unsupported', 'Solo sex');
  // A pill or an IUD can be logged on any day, but a condom implies sex.
  const hadPartner = readFlag(row, 'sex.partner', collector) || (usedCondom && !wasSolo);

  if (!hadPartner) {
    if (methods.length > 0 || wasUnprotected)
      collector.countSkipped('unsupported', 'Contraceptives');
  } else if (wasUnprotected) {
    collector.addValue(row.date, { activity: 'unprotected' });
  } else if (methods.length > 0) {
    collector.addValue(row.date, { activity: 'protected' });
    if (!usedCondom) collector.countAssumption('contraceptive_as_protected');
  } else {
    collector.countSkipped('unknown_protection', row.date);
  }
}

function isDripColumn(normalizedName: string): boolean {
  return (
    SEPARATELY_READ_COLUMNS.includes(normalizedName) ||
    [getDripFlagValue, getDripNotePrefix, getDripColumnLabel].some(
      (lookUp) => lookUp(normalizedName) !== undefined,
    )
  );
}

export function isDripHeader(normalizedNames: string[]): boolean {
  return (
    normalizedNames.includes(DATE_COLUMN) &&
    normalizedNames.some((name) => name !== DATE_COLUMN && isDripColumn(name))
  );
}

export function readDripTable(table: CsvTable, collector: ImportCollector): void {
  const getColumnIndex = createNameLookup(
    Object.fromEntries(table.columnNames.map((name, index) => [name, index])),
  );
  const otherColumns = table.columnNames
    .map((name, index) => ({
      name,
      index,
      flagValue: getDripFlagValue(name),
      notePrefix: getDripNotePrefix(name),
      label: getDripColumnLabel(name) ?? formatName(name),
    }))
    .filter(({ name }) => !SEPARATELY_READ_COLUMNS.includes(normalizeName(name)));

  for (const { date, cells } of listDatedRows(table, collector)) {
    const row: DripRow = { date, getCell: (name) => cells[getColumnIndex(name) ?? -1] ?? '' };
    readBleeding(row, collector);
    readSex(row, collector);
    collector.addValue(date, {
      libido: readLevel(row, 'desire.value', LIBIDOS_BY_LEVEL, collector),
    });

    const unsupportedLabels = new Set<string>();
    for (const { name, index, flagValue, notePrefix, label } of otherColumns) {
      const text = cells[index];
      if (!text) continue;
      if (notePrefix !== undefined) {
        collector.addValue(date, { note: notePrefix + text });
      } else if (flagValue !== undefined) {
        if (readFlag(row, name, collector)) collector.addMappedValue(date, flagValue);
      } else if (text === '0' || !FALSE_TEXTS.includes(text.toLowerCase())) {
        // 0 is also the first level of drip's mucus and cervix scales.
        unsupportedLabels.add(label);
      }
    }
    unsupportedLabels.forEach((label) => collector.countSkipped('unsupported', label));
  }
}
