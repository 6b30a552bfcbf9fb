import { HOUR_MS } from '@/lib/dates/durations';
import type { Formatters } from '@/lib/format/createFormatters';
import { formatCount, formatNumber } from '@/lib/format/text';
import type { JournalData } from '@/lib/journal/JournalData';
import { getDoseStatus, ON_TIME_WINDOW_MS } from '@/lib/pill/doseStatus';
import { formatRegimen, getMissThresholdMs } from '@/lib/pill/regimen';
import type { DoseStatus, ScheduledDose } from '@/lib/pill/types';

import type { ReportSection } from './types';

const KIND_LABELS = { combination: 'combination', progestin_only: 'progestin-only' };

/** Consecutive doses of one pill type. */
type DoseGroup = [ScheduledDose, ...ScheduledDose[]];

function formatPillType({ pack: { pillType } }: ScheduledDose): string {
  return `${pillType.name} (${KIND_LABELS[pillType.kind]}, ${formatRegimen(pillType)})`;
}

function groupByPillType(doses: ScheduledDose[]): DoseGroup[] {
  const groups: DoseGroup[] = [];
  for (const dose of doses) {
    const group = groups.at(-1);
    if (group && formatPillType(group[0]) === formatPillType(dose)) group.push(dose);
    else groups.push([dose]);
  }
  return groups;
}

function summarizeGroup(
  doses: DoseGroup,
  { pillData, now }: JournalData,
  { formatDateRange }: Formatters,
): ReportSection {
  const [firstDose] = doses;
  const filterDoses = (status: DoseStatus): ScheduledDose[] =>
    doses.filter((dose) => getDoseStatus(dose, now) === status);
  const formatShare = (status: DoseStatus): string =>
    `${formatNumber(filterDoses(status).length)} of ${formatCount(doses.length, 'active pill')}`;

  const takenAfterMissCount = filterDoses('missed').filter((dose) => dose.takenAt !== null).length;
  const missedDetail = takenAfterMissCount > 0 ? ` (${takenAfterMissCount} taken afterward)` : '';
  const range = { startDate: firstDose.date, endDate: (doses.at(-1) ?? firstDose).date };
  const missThresholdMs = getMissThresholdMs(firstDose.pack.pillType, pillData.guidanceTable);
  return {
    title: 'Pill',
    facts: [
      { label: 'Type', value: formatPillType(firstDose) },
      { label: 'On time', value: formatShare('taken') },
      { label: 'Late', value: formatShare('late') },
      { label: 'Missed', value: formatShare('missed') + missedDetail },
    ],
    footnote:
      `Tracked ${formatDateRange(range, 'shortWithYear')}. ` +
      `Late is over ${ON_TIME_WINDOW_MS / HOUR_MS} hours after the due time; ` +
      `missed is not marked as taken within ${missThresholdMs / HOUR_MS} hours.`,
  };
}

/** Returns one section for each pill that was in use, oldest first. */
export function summarizePill(
  data: JournalData,
  doses: ScheduledDose[],
  formatters: Formatters,
): ReportSection[] {
  if (doses.length === 0) {
    return [{ title: 'Pill', facts: [], footnote: 'No pill was tracked on these dates.' }];
  }
  return groupByPillType(doses).map((group) => summarizeGroup(group, data, formatters));
}
