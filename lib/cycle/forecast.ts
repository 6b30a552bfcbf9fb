import { addDays, type CalendarDate, type DateRange } from '@/lib/dates/calendarDate';

import type { PeriodPrediction } from './prediction';

const FORECAST_CYCLE_COUNT = 3;
const FERTILE_WINDOW_START_OFFSET = -19;
const FERTILE_WINDOW_END_OFFSET = -13;

export function isPeriodOverdue(prediction: PeriodPrediction, today: CalendarDate): boolean {
  return prediction.startDate < today;
}

/** An overdue period gives no basis for the ones after it. */
function listPredictedStartDates(
  prediction: PeriodPrediction,
  today: CalendarDate,
): CalendarDate[] {
  const length = isPeriodOverdue(prediction, today) ? 1 : FORECAST_CYCLE_COUNT;
  return Array.from({ length }, (_, cycleIndex) =>
    addDays(prediction.startDate, cycleIndex * prediction.cycleLength),
  );
}

export function listPredictedPeriods(
  prediction: PeriodPrediction,
  today: CalendarDate,
): DateRange[] {
  return listPredictedStartDates(prediction, today).map((startDate) => ({
    startDate,
    endDate: addDays(startDate, prediction.periodLength - 1),
  }));
}

/** Returns one window per predicted period, or none when the cycles are irregular. */
export function listFertileWindows(prediction: PeriodPrediction, today: CalendarDate): DateRange[] {
  if (prediction.isIrregular) return [];
  return listPredictedStartDates(prediction, today).map((startDate) => ({
    startDate: addDays(startDate, FERTILE_WINDOW_START_OFFSET),
    endDate: addDays(startDate, FERTILE_WINDOW_END_OFFSET),
  }));
}

export interface ForecastInput {
  prediction: PeriodPrediction | null;
  /** Predicts the period until one has been logged. */
  packBreak: DateRange | null;
  hasActivePack: boolean;
  today: CalendarDate;
}

export interface Forecast {
  predictedPeriods: DateRange[];
  fertileWindows: DateRange[];
}

export function getForecast({
  prediction,
  packBreak,
  hasActivePack,
  today,
}: ForecastInput): Forecast {
  if (prediction === null) {
    return { predictedPeriods: packBreak ? [packBreak] : [], fertileWindows: [] };
  }
  return {
    predictedPeriods: listPredictedPeriods(prediction, today),
    fertileWindows: hasActivePack ? [] : listFertileWindows(prediction, today),
  };
}
