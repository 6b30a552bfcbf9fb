import moment from 'moment';

import type { CalendarDate } from '@/lib/dates/calendarDate';

import { ImportError } from './ImportError';

/** What spreadsheets make of an ISO date, with each separator replaced by a space. */
const DATE_FORMATS = [
  'M D YYYY',
  'D M YYYY',
  'YYYY M D',
  'M D YY',
  'D M YY',
  'YY M D',
  'D MMM YYYY',
  'D MMM YY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
];

const ISO_DATE = /^\d{4}-\d{2}-\d{2}/;
const DATE_PARTS = /^(\w+)[\s/.,-]+(\w+)[\s/.,-]+(\d+)\.?$/;
const TIME_SUFFIX = /\s+\d{1,2}:\d{2}.*$/;

export interface DateCell {
  rowNumber: number;
  text: string;
}

function parseDate(text: string, format: string): CalendarDate | null {
  const parts = text.replace(TIME_SUFFIX, '').match(DATE_PARTS)?.slice(1);
  if (parts === undefined) return null;
  // In strict parsing, M and D reject a leading zero and YY requires one.
  const tokens = format.split(' ');
  const strictParts = parts.map((part, index) =>
    tokens[index] === 'YY' ? part : part.replace(/^0/, ''),
  );
  const date = moment.utc(strictParts.join(' '), format, 'en', true);
  return date.isValid() ? date.toISOString().slice(0, 10) : null;
}

function createAmbiguousDateError({ rowNumber, text }: DateCell): ImportError {
  return new ImportError(
    'ambiguous_date',
    `The date “${text}” in row ${rowNumber} is ambiguous: Daypearl can’t tell which number ` +
      'is the day. Choose the original export, or save the dates as year-month-day, like 2024-03-25.',
  );
}

/**
 * Returns each cell as an ISO date, or unchanged when it is no date in any format. The column as a
 * whole decides the order of day and month. Throws when it allows two readings, or needs both.
 */
export function normalizeDateColumn(cells: DateCell[]): string[] {
  const localizedCells = cells.filter(({ text }) => !ISO_DATE.test(text));
  const datesByCell = new Map<DateCell, Map<string, CalendarDate>>();
  let formats = DATE_FORMATS;

  for (const cell of localizedCells) {
    const datesByFormat = new Map<string, CalendarDate>();
    for (const format of formats) {
      const date = parseDate(cell.text, format);
      if (date !== null) datesByFormat.set(format, date);
    }
    if (datesByFormat.size > 0) {
      formats = [...datesByFormat.keys()];
      datesByCell.set(cell, datesByFormat);
    } else if (DATE_FORMATS.some((format) => parseDate(cell.text, format) !== null)) {
      throw createAmbiguousDateError(cell);
    }
  }

  return cells.map((cell) => {
    const [date, ...otherDates] = formats.map((format) => datesByCell.get(cell)?.get(format));
    if (otherDates.some((otherDate) => otherDate !== date)) throw createAmbiguousDateError(cell);
    return date ?? cell.text;
  });
}
