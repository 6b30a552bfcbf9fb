import { FLOW_OPTIONS } from '@/constants/entryOptions';
import type { Formatters } from '@/lib/format/createFormatters';
import { formatDoseTitle, getDoseStatusLabel } from '@/lib/pill/doseText';

import type { CalendarDay, CycleMarker } from './calendarDays';

export const CYCLE_MARKER_DESCRIPTIONS: Record<CycleMarker, string> = {
  period: 'Period',
  spotting: 'Spotting',
  predicted: 'Estimated period',
  fertile: 'Estimated fertile window',
};

/** Names every marker of the day, for screen readers. */
export function describeCalendarDay(
  day: CalendarDay,
  now: number,
  { formatDate }: Formatters,
): string {
  const { date, cycleMarker, flow, dose } = day;
  const parts = [
    formatDate(date, 'fullWithYear'),
    day.isToday && 'Today',
    cycleMarker && CYCLE_MARKER_DESCRIPTIONS[cycleMarker],
    cycleMarker === 'period' && flow && FLOW_OPTIONS[flow].label,
    dose && `${formatDoseTitle(dose)}: ${getDoseStatusLabel(dose, now)}`,
    day.hasEntry && 'Logged',
  ];
  return parts.filter(Boolean).join('. ');
}
