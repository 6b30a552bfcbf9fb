import { FLOWS } from '@/constants/entryOptions';
import {
  addDays,
  getDaysBetween,
  type CalendarDate,
  type DateRange,
} from '@/lib/dates/calendarDate';
import type { Formatters } from '@/lib/format/createFormatters';
import { getMoodSeries } from '@/lib/journal/moodSeries';
import { getDayCount } from '@/lib/journal/rangeSelection';
import type { SymptomCount } from '@/lib/journal/symptomCounts';
import { getDoseStatus } from '@/lib/pill/doseStatus';
import type { DoseStatus } from '@/lib/pill/types';
import type { Entry } from '@/lib/records/types';
import { getSymptomLabel } from '@/lib/symptoms/catalog';
import { findEntrySymptom } from '@/lib/symptoms/entrySymptoms';

import type { ReportRecords } from './listReportRecords';
import type { Timeline, TimelineMark, TimelineRow } from './types';

const MAX_SYMPTOM_ROW_COUNT = 4;
const MAX_TICK_COUNT = 5;
const DOSE_STRENGTHS: Partial<Record<DoseStatus, number>> = { late: 0.5, missed: 1 };

interface TimelineInput extends ReportRecords {
  range: DateRange;
  symptomCounts: SymptomCount[];
  now: number;
}

function getFlowStrength({ flow }: Entry): number {
  return flow === null ? 0 : FLOWS.indexOf(flow) / (FLOWS.length - 1);
}

/** A symptom without an intensity is drawn like a mild one. */
function getSymptomStrength(entry: Entry, code: string): number {
  const symptom = findEntrySymptom(entry, code);
  return symptom === undefined ? 0 : (symptom.intensity ?? 1) / 3;
}

function listTicks(range: DateRange, { formatDate }: Formatters): Timeline['ticks'] {
  const lastDayIndex = getDayCount(range) - 1;
  const dayIndexes = Array.from({ length: MAX_TICK_COUNT }, (_, tickIndex) =>
    Math.round((tickIndex * lastDayIndex) / (MAX_TICK_COUNT - 1)),
  );
  const style = lastDayIndex < 365 ? 'short' : 'shortWithYear';
  return [...new Set(dayIndexes)].map((dayIndex) => ({
    dayIndex,
    label: formatDate(addDays(range.startDate, dayIndex), style),
  }));
}

export function buildTimeline(
  { entries, doses, range, symptomCounts, now }: TimelineInput,
  formatters: Formatters,
): Timeline {
  function listMarks<Item extends { date: CalendarDate }>(
    items: Item[],
    getStrength: (item: Item) => number,
  ): TimelineMark[] {
    return items.flatMap((item) => {
      const strength = getStrength(item);
      return strength > 0
        ? [{ dayIndex: getDaysBetween(range.startDate, item.date), strength }]
        : [];
    });
  }

  const rows: TimelineRow[] = [
    { label: 'Flow', kind: 'flow', marks: listMarks(entries, getFlowStrength) },
    {
      label: 'Pill late or missed',
      kind: 'pill',
      marks: listMarks(doses, (dose) => DOSE_STRENGTHS[getDoseStatus(dose, now)] ?? 0),
    },
    ...symptomCounts.slice(0, MAX_SYMPTOM_ROW_COUNT).map(({ code }): TimelineRow => ({
      label: getSymptomLabel(code),
      kind: 'symptom',
      marks: listMarks(entries, (entry) => getSymptomStrength(entry, code)),
    })),
    { label: 'Days logged', kind: 'logged', marks: listMarks(entries, () => 1) },
  ];
  const hasMood = entries.some((entry) => entry.moods.length > 0);
  return {
    range,
    rows: rows.filter((row) => row.kind !== 'pill' || doses.length > 0),
    moodSeries: hasMood ? getMoodSeries(entries, range) : null,
    ticks: listTicks(range, formatters),
  };
}
