import { addPageRule } from '@/lib/report/pageLayout';
import type { FileExporter } from '@/services/fileExporter/FileExporter';

/**
 * Downloads files, since a desktop browser has no share sheet. A page cannot write a PDF either,
 * so a PDF downloads as the HTML that the phone would print.
 */
export function createBrowserFileExporter(): FileExporter {
  const objectUrls: string[] = [];

  async function downloadFile(fileName: string, mimeType: string, text: string): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    objectUrls.push(link.href);
    link.click();
  }

  return {
    shareText: ({ fileName, mimeType, text }) => downloadFile(fileName, mimeType, text),
    sharePdf: ({ fileName, html, pageLayout }) =>
      downloadFile(fileName.replace(/\.pdf$/, '.html'), 'text/html', addPageRule(html, pageLayout)),
    async deleteExportedFiles() {
      objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
    },
  };
}
