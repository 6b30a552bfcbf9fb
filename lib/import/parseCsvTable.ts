import Papa from 'papaparse';

import { ImportError } from './ImportError';
import { normalizeName } from './untrustedValues';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header must be within this many characters, so that an unknown file is rejected quickly. */
const HEADER_SEARCH_LENGTH = 10_000;

export interface CsvRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  /** Trimmed, and as many as the table has columns. */
  cells: string[];
}

export interface CsvTable {
  /** As the header spells them. */
  columnNames: string[];
  rows: CsvRow[];
}

/** Receives a row's cells, normalized by `normalizeName`. */
export type HeaderPredicate = (normalizedNames: string[]) => boolean;

function findHeader(
  text: string,
  isHeader: HeaderPredicate,
): { delimiter: string; headerIndex: number } | null {
  // Papa Parse's own delimiter detection is misled by a title above the header.
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), { delimiter });
    const headerIndex = data.findIndex((cells) => isHeader(cells.map(normalizeName)));
    if (headerIndex !== -1) return { delimiter, headerIndex };
  }
  return null;
}

/** drip doubles the quotes in a note without always quoting the note, which is not valid CSV. */
function quoteFieldsWithDoubledQuotes(text: string, delimiter: string): string {
  if (!text.includes('""')) return text;
  const quotedField = `"[^"]*(?:""[^"]*)*"(?=[${delimiter}\\n]|$)`;
  const unquotedField = `[^${delimiter}\\n]+`;
  const fieldPattern = new RegExp(`${quotedField}|(${unquotedField})`, 'g');
  return text.replace(fieldPattern, (field, unquoted?: string) =>
    unquoted?.includes('""') && !unquoted.replaceAll('""', '').includes('"') ? `"${field}"` : field,
  );
}

function createIncompleteError(rowNumber: number): ImportError {
  return new ImportError(
    'incomplete',
    `This file is cut off or damaged at row ${rowNumber}. Export it again and choose the new copy.`,
  );
}

function checkColumnNames(columnNames: string[]): void {
  const normalizedNames = columnNames.map(normalizeName);
  const duplicateIndex = normalizedNames.findIndex(
    (name, index) => name !== '' && normalizedNames.indexOf(name) !== index,
  );
  if (duplicateIndex !== -1) {
    throw new ImportError(
      'invalid_columns',
      `This file has two columns named “${columnNames[duplicateIndex]}”. Remove one and try again.`,
    );
  }
}

/** Some spreadsheets omit trailing empty cells, so a short last row counts only if it is alone. */
function checkLastRowIsComplete(text: string, rows: CsvRow[], columnCount: number): void {
  const firstShortRow = rows.find(({ cells }) => cells.length < columnCount);
  if (firstShortRow !== undefined && firstShortRow === rows.at(-1) && !text.endsWith('\n')) {
    throw createIncompleteError(firstShortRow.rowNumber);
  }
}

function fitRowToColumns({ rowNumber, cells }: CsvRow, columnCount: number): CsvRow {
  if (cells.slice(columnCount).some((cell) => cell !== '')) {
    throw new ImportError(
      'invalid_columns',
      `Row ${rowNumber} has more cells than the header has columns. ` +
        'Choose the original export, or correct that row.',
    );
  }
  if (cells.length === columnCount) return { rowNumber, cells };
  return {
    rowNumber,
    cells: Array.from({ length: columnCount }, (_, index) => cells[index] ?? ''),
  };
}

/** Returns null when none of the first rows satisfies `isHeader`. */
export function parseCsvTable(fileText: string, isHeader: HeaderPredicate): CsvTable | null {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text, isHeader);
  if (header === null) return null;

  const { delimiter, headerIndex } = header;
  const validText = quoteFieldsWithDoubledQuotes(text, delimiter);
  const { data, errors } = Papa.parse<string[]>(validText, { delimiter, newline: '\n' });
  if (errors[0] !== undefined) throw createIncompleteError((errors[0].row ?? 0) + 1);

  const [headerRow, ...rows] = data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map((cell) => cell.trim()) }))
    .slice(headerIndex)
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
  const columnNames = headerRow?.cells ?? [];
  checkColumnNames(columnNames);
  checkLastRowIsComplete(text, rows, columnNames.length);
  return { columnNames, rows: rows.map((row) => fitRowToColumns(row, columnNames.length)) };
}
