import { HOUR_MS } from '@/lib/dates/durations';
import type { Formatters } from '@/lib/format/createFormatters';
import { formatCount, formatNumber } from '@/lib/format/text';
import type { JournalData } from '@/lib/journal/JournalData';
import { getDoseStatus, ON_TIME_WINDOW_MS } from '@/lib/pill/doseStatus';
import { formatRegimen, getMissThresholdMs, KIND_LABELS } from '@/lib/pill/regimen';
import type { DoseStatus, ScheduledDose } from '@/lib/pill/types';

import type { ReportFact, ReportSection } from './types';

/** Consecutive doses of one pill type. */
type DoseGroup = [ScheduledDose, ...ScheduledDose[]];

function describePillType({ pack: { pillType } }: ScheduledDose): string {
  return `${KIND_LABELS[pillType.kind]}, ${formatRegimen(pillType)}`;
}

function isSamePill(dose: ScheduledDose, otherDose: ScheduledDose): boolean {
  return (
    dose.pack.pillType.name === otherDose.pack.pillType.name &&
    describePillType(dose) === describePillType(otherDose)
  );
}

function groupByPillType(doses: ScheduledDose[]): DoseGroup[] {
  const groups: DoseGroup[] = [];
  for (const dose of doses) {
    const group = groups.at(-1);
    if (group && isSamePill(group[0], dose)) group.push(dose);
    else groups.push([dose]);
  }
  return groups;
}

/** 5 on time, 1 late, 2 missed (1 taken afterward), of 8 active pills */
function formatDoseCounts(doses: ScheduledDose[], now: number): string {
  const filterDoses = (status: DoseStatus): ScheduledDose[] =>
    doses.filter((dose) => getDoseStatus(dose, now) === status);
  const missedDoses = filterDoses('missed');
  const takenAfterMissCount = missedDoses.filter((dose) => dose.takenAt !== null).length;
  const missedDetail = takenAfterMissCount > 0 ? ` (${takenAfterMissCount} taken afterward)` : '';
  return [
    `${formatNumber(filterDoses('taken').length)} on time`,
    `${formatNumber(filterDoses('late').length)} late`,
    `${formatNumber(missedDoses.length)} missed${missedDetail}`,
    `of ${formatCount(doses.length, 'active pill')}`,
  ].join(', ');
}

function summarizeGroup(
  doses: DoseGroup,
  { pillData, now }: JournalData,
  { formatDateRange }: Formatters,
): ReportFact {
  const [firstDose] = doses;
  const { pillType } = firstDose.pack;
  const range = { startDate: firstDose.date, endDate: (doses.at(-1) ?? firstDose).date };
  const missThresholdHours = getMissThresholdMs(pillType, pillData.guidanceTable) / HOUR_MS;
  return {
    label: pillType.name,
    value: formatDoseCounts(doses, now),
    detail: [
      describePillType(firstDose),
      formatDateRange(range, 'shortWithYear'),
      `missed after ${missThresholdHours} hours`,
    ].join(' · '),
  };
}

/** Has one fact for each pill that was in use, oldest first. */
export function summarizePill(
  data: JournalData,
  doses: ScheduledDose[],
  formatters: Formatters,
): ReportSection {
  return {
    title: 'Pill',
    facts: groupByPillType(doses).map((group) => summarizeGroup(group, data, formatters)),
    footnote:
      doses.length === 0
        ? 'No pill was tracked on these dates.'
        : `Late is over ${ON_TIME_WINDOW_MS / HOUR_MS} hours after the due time. ` +
          'A pill that was not marked as taken counts as missed.',
  };
}
