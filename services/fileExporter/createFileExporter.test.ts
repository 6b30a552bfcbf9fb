import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { getPageLayout } from '@/lib/report/pageLayout';

import { createFileExporter } from './createFileExporter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const exporter = createFileExporter();
const textExport = { fileName: 'report.txt', mimeType: 'text/plain', text: 'Café 🌸' };
const pdfExport = {
  fileName: 'report.pdf',
  html: '<html><head></head><body>First</body></html>',
  pageLayout: getPageLayout('GB'),
};

function writeTemporaryPdf(content) {
  const file = new File(Paths.cache, 'Print', 'temporary.pdf');
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(async () => {
  jest.resetAllMocks();
  printToFileAsync.mockImplementation(async ({ html }) => ({ uri: writeTemporaryPdf(html).uri }));
  await exporter.deleteExportedFiles();
});

test('shares text under its file name and MIME type', async () => {
  await exporter.shareText(textExport);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/exports\/report\.txt$/), {
    mimeType: 'text/plain',
  });
  expect(await getSharedFile().text()).toBe('Café 🌸');
});

test('replaces an earlier text file of the same name', async () => {
  await exporter.shareText(textExport);
  await exporter.shareText({ ...textExport, text: 'New' });

  expect(await getSharedFile().text()).toBe('New');
});

test('moves the temporary PDF to its file name before sharing it', async () => {
  await exporter.sharePdf(pdfExport);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/exports\/report\.pdf$/), {
    mimeType: 'application/pdf',
  });
  expect(new Directory(Paths.cache, 'Print').list()).toEqual([]);
});

test('replaces an earlier PDF of the same name', async () => {
  await exporter.sharePdf(pdfExport);
  await exporter.sharePdf({ ...pdfExport, html: pdfExport.html.replace('First', 'Second') });

  expect(await getSharedFile().text()).toContain('Second');
});

test('sets the paper size, and the margins in the one way that the platform reads', async () => {
  await exporter.sharePdf(pdfExport);

  const expectedOptions = Platform.select({
    ios: { html: pdfExport.html, margins: { top: 40, right: 40, bottom: 40, left: 40 } },
    android: {
      html: expect.stringContaining('@page { size: 595pt 842pt; margin: 40pt; }'),
      textZoom: 100,
    },
  });
  expect(printToFileAsync).toHaveBeenCalledWith({ width: 595, height: 842, ...expectedOptions });
});

test('rejects without opening the share sheet when printing fails', async () => {
  printToFileAsync.mockRejectedValue(new Error('PDF not rendered'));

  await expect(exporter.sharePdf(pdfExport)).rejects.toThrow('PDF not rendered');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('deletes a shared file', async () => {
  await exporter.shareText(textExport);

  await exporter.deleteExportedFiles();

  expect(getSharedFile().exists).toBe(false);
});

test('deletes the temporary PDF of an interrupted export', async () => {
  const temporaryPdf = writeTemporaryPdf('partial');

  await exporter.deleteExportedFiles();

  expect(temporaryPdf.exists).toBe(false);
});

test('keeps other files in the cache', async () => {
  const otherFile = new File(Paths.cache, 'font.ttf');
  otherFile.create();

  await exporter.deleteExportedFiles();

  expect(otherFile.exists).toBe(true);
});
