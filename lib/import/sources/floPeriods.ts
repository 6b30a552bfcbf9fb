import { addDays, getDaysBetween } from '@/lib/dates/calendarDate';
import type { Flow } from '@/lib/records/types';

import { getDatePrefix, type ImportCollector } from '../createImportCollector';
import { isStorableDate } from '../limits';
import { createNameLookup, type JsonObject, toJsonObject, toText } from '../untrustedValues';

/** A longer span is far more likely a wrong end date than a period. */
export const MAX_PERIOD_DAYS = 60;

const getFlow = createNameLookup<Flow>({ 1: 'light', 2: 'medium', 3: 'heavy' });

/** `period_intensity` is JSON inside a string: a level for each day offset from the start. */
function readIntensities(value: unknown, collector: ImportCollector): JsonObject {
  if (typeof value !== 'string' || value.trim() === '') return toJsonObject(value);
  try {
    return toJsonObject(JSON.parse(value));
  } catch {
    collector.countSkipped('unreadable_value', 'Flow');
    return {};
  }
}

/** Without an end date, the period lasts to the last day that has an intensity. */
function getLastDayOffset(startDate: string, endDate: string, intensities: JsonObject): number {
  if (endDate === '') return Math.max(0, ...Object.keys(intensities).map(Number));
  return isStorableDate(endDate) ? getDaysBetween(startDate, endDate) : NaN;
}

export function readFloPeriod(cycle: JsonObject, collector: ImportCollector): void {
  const startDate = collector.readDate(cycle.period_start_date);
  if (startDate === null) return;
  // Its start date may be calculated from a due date instead of logged.
  if (cycle.pregnant === true) return collector.countSkipped('pregnancy_cycle', startDate);

  const intensities = readIntensities(cycle.period_intensity, collector);
  const endDate = getDatePrefix(cycle.period_end_date);
  const lastDayOffset = getLastDayOffset(startDate, endDate, intensities);
  const isPlausible = lastDayOffset >= 0 && lastDayOffset < MAX_PERIOD_DAYS;
  if (!isPlausible) return collector.countSkipped('implausible_period', startDate);
  if (endDate === '') collector.countAssumption('missing_period_end', startDate);

  for (let dayOffset = 0; dayOffset <= lastDayOffset; dayOffset += 1) {
    const date = collector.readDate(addDays(startDate, dayOffset));
    if (date === null) continue;
    const flow = getFlow(toText(intensities[dayOffset]));
    collector.addValue(date, { flow: flow ?? 'medium' });
    if (flow === undefined) collector.countAssumption('medium_flow');
  }
}
