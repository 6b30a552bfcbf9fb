import type { FileExporter } from '@/services/fileExporter/FileExporter';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** The text of the file; for a PDF, the HTML that it is printed from. */
  content: string;
}

export interface FakeFileExporter extends FileExporter {
  /** The files that were shared and have not been deleted, oldest first. */
  getSharedFiles(): SharedFile[];
  setFailing(isFailing: boolean): void;
}

export function createFakeFileExporter(): FakeFileExporter {
  let sharedFiles: SharedFile[] = [];
  let isFailing = false;

  async function shareFile(file: SharedFile): Promise<void> {
    if (isFailing) throw new Error(`Could not write "${file.fileName}"`);
    sharedFiles = [...sharedFiles, file];
  }

  return {
    shareText: ({ fileName, mimeType, text }) => shareFile({ fileName, mimeType, content: text }),
    sharePdf: ({ fileName, html }) =>
      shareFile({ fileName, mimeType: 'application/pdf', content: html }),
    async deleteExportedFiles() {
      sharedFiles = [];
    },
    getSharedFiles: () => sharedFiles,
    setFailing(value) {
      isFailing = value;
    },
  };
}
