import { Directory, File, Paths } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { addPageRule } from '@/lib/report/pageLayout';

import type { FileExporter, PdfExport } from './FileExporter';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-print writes here, and leaves its file behind when rendering fails or is interrupted. */
const PRINT_DIRECTORY_NAME = 'Print';

function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** iOS takes its margins from the `margins` option, and Android from a CSS `@page` rule. */
function getPrintOptions({ html, pageLayout }: PdfExport): FilePrintOptions {
  const { width, height, margin } = pageLayout;
  if (Platform.OS === 'ios') {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    return { html, width, height, margins };
  }
  // Without textZoom, the WebView scales the page's text by the system font size.
  return { html: addPageRule(html, pageLayout), width, height, textZoom: 100 };
}

// A shared file outlives the share sheet, because the receiving app can read it afterwards.
export function createFileExporter(): FileExporter {
  return {
    async shareText({ fileName, mimeType, text }) {
      const file = prepareExportFile(fileName);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },

    async sharePdf(pdfExport) {
      const { uri } = await printToFileAsync(getPrintOptions(pdfExport));
      const file = prepareExportFile(pdfExport.fileName);
      await new File(uri).move(file, { overwrite: true });
      await shareAsync(file.uri, { mimeType: 'application/pdf' });
    },

    async deleteExportedFiles() {
      for (const name of [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
      }
    },
  };
}
