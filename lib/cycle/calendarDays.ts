import {
  getMonthRange,
  listDates,
  type CalendarDate,
  type CalendarMonth,
  type DateRange,
} from '@/lib/dates/calendarDate';
import { getDoseStatus } from '@/lib/pill/doseStatus';
import { listScheduledDoses } from '@/lib/pill/scheduledDoses';
import type { DoseStatus, PillData, ScheduledDose } from '@/lib/pill/types';
import { isEntryEmpty } from '@/lib/records/entryFields';
import type { Entry, Flow } from '@/lib/records/types';

import type { Forecast } from './forecast';
import { isBleeding } from './periods';

export type CycleMarker = 'period' | 'spotting' | 'predicted' | 'fertile';

export interface CalendarDay {
  date: CalendarDate;
  isToday: boolean;
  isFuture: boolean;
  cycleMarker: CycleMarker | null;
  flow: Flow | null;
  hasEntry: boolean;
  dose: ScheduledDose | null;
  doseStatus: DoseStatus | null;
}

export interface CalendarData {
  entriesByDate: Record<CalendarDate, Entry> | undefined;
  pillData: PillData;
  forecast: Forecast;
  today: CalendarDate;
  now: number;
}

function isInAnyRange(date: CalendarDate, ranges: DateRange[]): boolean {
  return ranges.some(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

/** Logged flow outranks an estimate, and a predicted period is drawn only from today on. */
function getCycleMarker(
  date: CalendarDate,
  flow: Flow | null,
  { forecast, today }: CalendarData,
): CycleMarker | null {
  if (isBleeding(flow)) return 'period';
  if (flow === 'spotting') return 'spotting';
  const isPredictable = date >= today && flow === null;
  if (isPredictable && isInAnyRange(date, forecast.predictedPeriods)) return 'predicted';
  return isInAnyRange(date, forecast.fertileWindows) ? 'fertile' : null;
}

export function listCalendarDays(month: CalendarMonth, data: CalendarData): CalendarDay[] {
  const range = getMonthRange(month);
  const doses = listScheduledDoses(data.pillData, range);
  const dosesByDate = new Map(doses.map((dose) => [dose.date, dose]));

  return listDates(range).map((date) => {
    const entry = data.entriesByDate?.[date];
    const flow = entry?.flow ?? null;
    const dose = dosesByDate.get(date) ?? null;
    return {
      date,
      isToday: date === data.today,
      isFuture: date > data.today,
      cycleMarker: getCycleMarker(date, flow, data),
      flow,
      hasEntry: entry !== undefined && !isEntryEmpty(entry),
      dose,
      doseStatus: dose && getDoseStatus(dose, data.now),
    };
  });
}
