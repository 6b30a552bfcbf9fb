import { ImportError } from './ImportError';

const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

const ZIP_SIGNATURE = 'PK\u0003\u0004';

function createArchiveError(): ImportError {
  return new ImportError(
    'archive',
    'This is a ZIP archive. Unzip it in your Files app, then choose the file inside. ' +
      'For Clue, that’s measurements.json.',
  );
}

function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ImportError(
      'too_large',
      `This file is larger than ${MAX_FILE_MEGABYTES} MB, the most that Daypearl can import. ` +
        'Check that you chose the export itself: a .json, .csv or .cluedata file.',
    );
  }
}

/** Runs before the file is read. iOS cannot read an archive as text, so its name must tell. */
export function checkFileMetadata(fileName: string, sizeBytes: number): void {
  if (/\.zip$/i.test(fileName)) throw createArchiveError();
  if (/\.(xlsx?|ods|numbers)$/i.test(fileName)) {
    throw new ImportError(
      'workbook',
      'This is a spreadsheet workbook. Save or export it as “CSV UTF-8”, then choose that file.',
    );
  }
  checkFileSize(sizeBytes);
}

export function checkFileContent(fileContent: string): void {
  if (fileContent.startsWith(ZIP_SIGNATURE)) throw createArchiveError();
  checkFileSize(fileContent.length);
  if (fileContent.trim() === '') {
    throw new ImportError('empty', 'This file is empty. Export it again and choose the new copy.');
  }
}
