import { getDaysBetween, addDays, type CalendarDate } from '@/lib/dates/calendarDate';

import { isPeriodOverdue } from './forecast';
import type { SymptomPattern } from './patterns';
import type { PeriodPrediction } from './prediction';

export const TODAY_HINT_DAYS = 3;
export const CALENDAR_HINT_DAYS = 7;

export interface PatternHint extends SymptomPattern {
  /** The first date, from today on, that falls on the pattern's cycle days. */
  date: CalendarDate;
}

/** Unless the period is overdue, cycle days restart at its predicted date. */
function predictCycleDay(
  prediction: PeriodPrediction,
  today: CalendarDate,
  date: CalendarDate,
): number {
  const isInNextCycle = date >= prediction.startDate && !isPeriodOverdue(prediction, today);
  const cycleStartDate = isInNextCycle ? prediction.startDate : prediction.lastPeriodStartDate;
  return getDaysBetween(cycleStartDate, date) + 1;
}

/** Returns one hint per code, soonest first, from `today` through `daysAhead` days after it. */
export function listPatternHints(
  patterns: SymptomPattern[],
  prediction: PeriodPrediction,
  today: CalendarDate,
  daysAhead: number,
): PatternHint[] {
  const strongestFirst = [...patterns].sort((a, b) => b.matchingCycleCount - a.matchingCycleCount);
  const hintsByCode = new Map<string, PatternHint>();
  for (let dayOffset = 0; dayOffset <= daysAhead; dayOffset += 1) {
    const date = addDays(today, dayOffset);
    const cycleDay = predictCycleDay(prediction, today, date);
    for (const pattern of strongestFirst) {
      const isExpected = pattern.firstCycleDay <= cycleDay && cycleDay <= pattern.lastCycleDay;
      if (isExpected && !hintsByCode.has(pattern.code)) {
        hintsByCode.set(pattern.code, { ...pattern, date });
      }
    }
  }
  return [...hintsByCode.values()];
}
