import { createFormatters } from '@/lib/format/createFormatters';
import { buildReport } from '@/lib/report/buildReport';
import { getPageLayout } from '@/lib/report/pageLayout';
import { renderReportHtml } from '@/lib/report/renderReportHtml';
import { renderReportText } from '@/lib/report/renderReportText';
import type { ReportOptions } from '@/lib/report/types';
import type { AppThunk } from '@/store/types';

import { selectJournalData } from './selectors';

export type ReportFormat = 'pdf' | 'text';

/** Rejects when the file cannot be written or the share sheet cannot open. */
export function shareReport(options: ReportOptions, format: ReportFormat): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { fileExporter, locale }) => {
    const report = buildReport(selectJournalData(getState()), options, createFormatters(locale));
    if (format === 'pdf') {
      await fileExporter.sharePdf({
        fileName: `${report.fileName}.pdf`,
        html: renderReportHtml(report),
        pageLayout: getPageLayout(locale.regionCode),
      });
    } else {
      await fileExporter.shareText({
        fileName: `${report.fileName}.txt`,
        mimeType: 'text/plain',
        text: renderReportText(report),
      });
    }
  };
}
