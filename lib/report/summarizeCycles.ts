import { FLOW_OPTIONS } from '@/constants/entryOptions';
import { isCycleLeftOut, type CycleHistoryItem } from '@/lib/cycle/cycles';
import { isBleeding } from '@/lib/cycle/periods';
import { getMedian } from '@/lib/cycle/statistics';
import { addDays, type DateRange } from '@/lib/dates/calendarDate';
import type { Formatters } from '@/lib/format/createFormatters';
import { formatCount, formatNumber } from '@/lib/format/text';
import type { JournalData } from '@/lib/journal/JournalData';
import type { Entry, Flow } from '@/lib/records/types';

import type { ReportFact, ReportSection } from './types';

const MAX_LISTED_CYCLE_COUNT = 13;

/** Returns the cycles whose next period starts in `range`, oldest first. */
function listCompletedCycles(history: CycleHistoryItem[], range: DateRange): CycleHistoryItem[] {
  return history
    .filter(({ startDate, length }) => {
      const nextStartDate = addDays(startDate, length);
      return nextStartDate >= range.startDate && nextStartDate <= range.endDate;
    })
    .reverse();
}

function listLengthFacts(cycles: CycleHistoryItem[]): ReportFact[] {
  if (cycles.length === 0) return [{ label: 'Cycle lengths', value: 'No completed cycle' }];
  const listedLengths = cycles
    .slice(-MAX_LISTED_CYCLE_COUNT)
    .map((cycle) => `${cycle.length}${isCycleLeftOut(cycle) ? '*' : ''}`);
  const isTruncated = listedLengths.length < cycles.length;
  const lengthsFact = {
    label: isTruncated ? `Last ${listedLengths.length} cycles` : 'Cycle lengths',
    value: `${listedLengths.join(', ')} days${cycles.length > 1 ? ' (oldest first)' : ''}`,
  };
  if (cycles.length < 3) return [lengthsFact];

  const lengths = cycles.map((cycle) => cycle.length);
  const extremes = `shortest ${Math.min(...lengths)}, longest ${Math.max(...lengths)}`;
  const value = `${getMedian(lengths)} days over ${cycles.length} cycles (${extremes})`;
  return [lengthsFact, { label: 'Median cycle', value }];
}

function listBleedingFacts(entries: Entry[]): ReportFact[] {
  const countFlow = (flow: Flow): number => entries.filter((entry) => entry.flow === flow).length;
  const formatProportion = (dayCount: number): string =>
    `${formatNumber(dayCount)} of ${formatCount(entries.length, 'logged day')}`;

  const breakdown = (['heavy', 'medium', 'light'] as const)
    .filter((flow) => countFlow(flow) > 0)
    .map((flow) => `${formatNumber(countFlow(flow))} ${flow}`)
    .join(', ');
  const bleedingProportion = formatProportion(
    entries.filter((entry) => isBleeding(entry.flow)).length,
  );
  const spottingDayCount = countFlow('spotting');
  return [
    {
      label: 'Bleeding',
      value: breakdown === '' ? 'None logged' : `${bleedingProportion} (${breakdown})`,
    },
    ...(spottingDayCount > 0
      ? [{ label: FLOW_OPTIONS.spotting.label, value: formatProportion(spottingDayCount) }]
      : []),
  ];
}

export function summarizeCycles(
  { periods, cycleHistory }: JournalData,
  entries: Entry[],
  range: DateRange,
  { formatDate }: Formatters,
): ReportSection {
  const cycles = listCompletedCycles(cycleHistory, range);
  const lastPeriod = periods.findLast((period) => period.startDate <= range.endDate);
  const hasMarkedCycle = cycles.slice(-MAX_LISTED_CYCLE_COUNT).some(isCycleLeftOut);
  return {
    title: 'Cycle and bleeding',
    facts: [
      {
        label: 'Last period began',
        value: lastPeriod ? formatDate(lastPeriod.startDate, 'shortWithYear') : 'None logged',
      },
      ...listLengthFacts(cycles),
      ...listBleedingFacts(entries),
    ],
    footnote: hasMarkedCycle
      ? '* Unusually long; it may include a period that was not logged.'
      : '',
  };
}
