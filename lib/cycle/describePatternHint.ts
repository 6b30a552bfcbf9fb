import { getDaysBetween, type CalendarDate } from '@/lib/dates/calendarDate';
import type { Formatters } from '@/lib/format/createFormatters';
import { getSymptomNoun } from '@/lib/symptoms/catalog';

import type { PatternHint } from './patternHints';

const WEEK_DAY_COUNT = 7;

function describeDate(date: CalendarDate, today: CalendarDate, { formatDate }: Formatters): string {
  const dayCount = getDaysBetween(today, date);
  if (dayCount === 0) return 'possible today';
  if (dayCount === 1) return 'possible tomorrow';
  return `around ${dayCount < WEEK_DAY_COUNT ? '' : 'next '}${formatDate(date, 'weekday')}`;
}

/** "Headache around Friday". */
export function describePatternHint(
  hint: PatternHint,
  today: CalendarDate,
  formatters: Formatters,
): string {
  return `${getSymptomNoun(hint.code)} ${describeDate(hint.date, today, formatters)}`;
}

/** "Logged on days 14 to 15, in 3 of your last 3 cycles". */
export function describePatternEvidence(hint: PatternHint): string {
  const { firstCycleDay, lastCycleDay, matchingCycleCount, comparedCycleCount } = hint;
  const days =
    firstCycleDay === lastCycleDay
      ? `day ${firstCycleDay}`
      : `days ${firstCycleDay} to ${lastCycleDay}`;
  return `Logged on ${days}, in ${matchingCycleCount} of your last ${comparedCycleCount} cycles`;
}
