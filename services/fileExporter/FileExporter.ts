import type { PageLayout } from '@/lib/report/pageLayout';

export interface TextExport {
  /** Includes the extension. */
  fileName: string;
  mimeType: string;
  text: string;
}

export interface PdfExport {
  /** Includes the extension. */
  fileName: string;
  /** A complete document without an `@page` rule. */
  html: string;
  pageLayout: PageLayout;
}

/**
 * The share methods resolve when the share sheet closes, whether or not the file was sent, and
 * reject when the file cannot be written or the sheet cannot open.
 */
export interface FileExporter {
  shareText(file: TextExport): Promise<void>;
  sharePdf(file: PdfExport): Promise<void>;
  deleteExportedFiles(): Promise<void>;
}
