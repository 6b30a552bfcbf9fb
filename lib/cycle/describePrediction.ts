import { getDaysBetween, type CalendarDate, type DateRange } from '@/lib/dates/calendarDate';
import type { Formatters } from '@/lib/format/createFormatters';
import { formatShortDate } from '@/lib/format/shortDates';
import { formatCount } from '@/lib/format/text';

import { getForecast, isPeriodOverdue, type ForecastInput } from './forecast';
import { MIN_CYCLE_COUNT, type PeriodPrediction } from './prediction';

export const NOT_CONTRACEPTION_NOTICE =
  'This is not contraception: you can get pregnant on other days too.';

export interface PredictionText {
  title: string;
  message: string;
}

function describeCountdown(today: CalendarDate, startDate: CalendarDate): string {
  const dayCount = getDaysBetween(today, startDate);
  if (dayCount === 0) return 'Period likely today';
  return dayCount === 1 ? 'Period likely tomorrow' : `Period likely in ${dayCount} days`;
}

function describeNextPeriod(
  prediction: PeriodPrediction,
  today: CalendarDate,
  formatters: Formatters,
): PredictionText {
  const { startDate, startRange, cycleLength, lastPeriodStartDate } = prediction;
  if (isPeriodOverdue(prediction, today)) {
    const elapsedDays = formatCount(getDaysBetween(lastPeriodStartDate, today), 'day');
    return {
      title: `${elapsedDays} since your last period began`,
      message: `The estimated date, ${formatShortDate(startDate, today, formatters)}, has passed`,
    };
  }
  const dates =
    startRange.startDate < today
      ? `Any day until ${formatters.formatDate(startRange.endDate, 'short')}`
      : formatters.formatDateRange(startRange);
  const basis =
    prediction.countedCycleCount < MIN_CYCLE_COUNT ? ` · Assumes a ${cycleLength}-day cycle` : '';
  return {
    title: describeCountdown(today, startDate),
    message: `Estimate · ${dates}${basis}`,
  };
}

function describePackBreak(
  packBreak: DateRange,
  today: CalendarDate,
  { formatDateRange }: Formatters,
): PredictionText {
  return {
    title:
      packBreak.startDate <= today
        ? 'Period likely during this break'
        : describeCountdown(today, packBreak.startDate),
    message: `Estimate · Your pack’s break, ${formatDateRange(packBreak)}`,
  };
}

export function describePrediction(
  { prediction, packBreak, today }: ForecastInput,
  formatters: Formatters,
): PredictionText {
  if (prediction) return describeNextPeriod(prediction, today, formatters);
  if (packBreak) return describePackBreak(packBreak, today, formatters);
  return {
    title: 'No period estimate yet',
    message: 'Log the flow of your last period to see one.',
  };
}

/** Returns null when there is no window to describe, such as with an active pack. */
export function describeFertileWindow(
  input: ForecastInput,
  { formatDateRange }: Formatters,
): PredictionText | null {
  if (input.prediction === null || input.hasActivePack) return null;
  if (input.prediction.isIrregular) {
    return {
      title: 'No fertile window estimate',
      message: 'Your recent cycles vary too much to estimate it.',
    };
  }
  const fertileWindow = getForecast(input).fertileWindows.find(
    ({ endDate }) => endDate >= input.today,
  );
  if (fertileWindow === undefined) {
    return {
      title: 'No fertile window estimate',
      message: 'It will be back when you log your next period.',
    };
  }
  return {
    title: `Fertile window: ${formatDateRange(fertileWindow)}`,
    message: `Estimate · ${NOT_CONTRACEPTION_NOTICE}`,
  };
}
