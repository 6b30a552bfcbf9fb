import { ENTRY_CATEGORIES } from '@/constants/entryOptions';
import type { Formatters } from '@/lib/format/createFormatters';
import { describeDose } from '@/lib/journal/describeDose';
import { describeEntry } from '@/lib/journal/describeEntry';
import type { JournalData } from '@/lib/journal/JournalData';
import { formatLoggedDays } from '@/lib/journal/rangeSelection';
import { countSymptoms } from '@/lib/journal/symptomCounts';
import { getDoseStatus } from '@/lib/pill/doseStatus';
import { EMPTY_ENTRY_FIELDS } from '@/lib/records/entryFields';

import { buildTimeline } from './buildTimeline';
import { listReportRecords, type ReportRecords } from './listReportRecords';
import { summarizeCycles } from './summarizeCycles';
import { summarizePill } from './summarizePill';
import { summarizeMood, summarizeSymptoms } from './summarizeSymptoms';
import type { Report, ReportDay, ReportOptions } from './types';

/** Lists each day with an entry, and each day with a late or missed pill. */
function listDays(
  { entries, doses }: ReportRecords,
  now: number,
  formatters: Formatters,
): ReportDay[] {
  const entriesByDate = new Map(entries.map((entry) => [entry.date, entry]));
  const dosesByDate = new Map(doses.map((dose) => [dose.date, dose]));
  const lateOrMissedDates = doses
    .filter((dose) => getDoseStatus(dose, now) !== 'taken')
    .map((dose) => dose.date);

  return [...new Set([...entriesByDate.keys(), ...lateOrMissedDates])].sort().map((date) => {
    const entry = entriesByDate.get(date) ?? EMPTY_ENTRY_FIELDS;
    const dose = dosesByDate.get(date);
    const { flow, moods, symptoms, sex } = describeEntry(entry);
    return {
      date: formatters.formatDate(date, 'shortWithYear'),
      flow,
      dose: dose ? describeDose(dose, now, formatters) : null,
      facts: [
        { label: 'Body', value: symptoms },
        { label: ENTRY_CATEGORIES.mood.label, value: moods },
        { label: 'Sex', value: sex },
        { label: ENTRY_CATEGORIES.note.label, value: entry.note },
      ].filter((fact) => fact.value !== ''),
    };
  });
}

export function buildReport(
  data: JournalData,
  options: ReportOptions,
  formatters: Formatters,
): Report {
  const { range } = options;
  const { now, today } = data;
  const records = listReportRecords(data, options);
  const { entries, doses } = records;
  const symptomCounts = countSymptoms(entries);
  return {
    title: 'Health journal summary',
    dateRange: formatters.formatDateRange(range, 'shortWithYear'),
    description:
      `Self-reported in Daypearl and exported ${formatters.formatDate(today, 'shortWithYear')}. ` +
      `${formatLoggedDays(entries.length, range)}; a day without a log is unknown, not symptom-free.`,
    fileName: `Daypearl-report-${range.startDate}-to-${range.endDate}`,
    sections: [
      summarizeCycles(data, entries, range, formatters),
      summarizePill(data, doses, formatters),
      summarizeSymptoms(symptomCounts, entries.length),
      summarizeMood(entries),
    ],
    timeline: buildTimeline({ ...records, range, symptomCounts, now }, formatters),
    days: listDays(records, now, formatters),
  };
}
