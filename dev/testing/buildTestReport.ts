import { createFormatters } from '@/lib/format/createFormatters';
import { buildReport } from '@/lib/report/buildReport';
import type { Report, ReportOptions } from '@/lib/report/types';

import { buildJournalData, type JournalDataOptions } from './buildJournalData';

const FORMATTERS = createFormatters({ regionCode: 'US', uses24HourClock: false, firstWeekday: 0 });
const DEFAULT_OPTIONS: ReportOptions = {
  range: { startDate: '2027-01-12', endDate: '2027-02-10' },
  includesNotes: true,
  includesSex: false,
};

/** Defaults to the 30 days up to 2027-02-10, with notes and without sex. */
export function buildTestReport(
  records: JournalDataOptions,
  options: Partial<ReportOptions> = {},
): Report {
  return buildReport(buildJournalData(records), { ...DEFAULT_OPTIONS, ...options }, FORMATTERS);
}
