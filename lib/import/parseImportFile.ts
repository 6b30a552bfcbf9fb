import { createImportCollector, type ImportCollector } from './createImportCollector';
import { checkFileContent } from './fileChecks';
import { ImportError } from './ImportError';
import { hasDamagedCharacter } from './limits';
import { parseCsvTable } from './parseCsvTable';
import {
  isClueBackup,
  isClueMeasurements,
  readClueBackup,
  readClueMeasurements,
} from './sources/clue';
import { isDaypearlCsvHeader, readDaypearlTable } from './sources/daypearlCsv';
import { isDaypearlExport, readDaypearlExport } from './sources/daypearlJson';
import { isDripHeader, readDripTable } from './sources/drip';
import { isFloExport, readFloExport } from './sources/flo';
import type { ParsedImport } from './types';
import { normalizeName } from './untrustedValues';

export { ImportError };

/** Unlike a CSV title such as `[Export]`, JSON continues with a bracket or a quote. */
const JSON_START = /^[{[]\s*([{}[\]"]|$)/;

function createUnknownFormatError(): ImportError {
  return new ImportError(
    'unknown_format',
    'This isn’t an export that Daypearl recognizes. Choose measurements.json or a .cluedata file ' +
      'from Clue, the .json file from Flo, the .csv file from drip, or a Daypearl download.',
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError(
      'incomplete',
      'This JSON file is cut off or damaged. Download it again and choose the new copy.',
    );
  }
}

function readJsonFile(text: string, collector: ImportCollector): ParsedImport {
  const json = parseJson(text);
  if (isDaypearlExport(json)) {
    const packs = readDaypearlExport(json, collector);
    return collector.getResult('daypearl_json', packs);
  }
  if (isFloExport(json)) {
    readFloExport(json, collector);
    return collector.getResult('flo');
  }
  if (isClueMeasurements(json)) readClueMeasurements(json, collector);
  else if (isClueBackup(json)) readClueBackup(json, collector);
  else throw createUnknownFormatError();
  return collector.getResult('clue');
}

function readCsvFile(text: string, collector: ImportCollector): ParsedImport {
  if (hasDamagedCharacter(text)) {
    throw new ImportError(
      'encoding',
      'This file isn’t UTF-8 text, so some characters would be lost. Choose the original export, ' +
        'or save it from your spreadsheet as “CSV UTF-8”.',
    );
  }
  const table = parseCsvTable(text, (names) => isDripHeader(names) || isDaypearlCsvHeader(names));
  if (table === null) throw createUnknownFormatError();

  if (isDripHeader(table.columnNames.map(normalizeName))) {
    readDripTable(table, collector);
    return collector.getResult('drip');
  }
  readDaypearlTable(table, collector);
  return collector.getResult('daypearl_csv');
}

/**
 * Recognizes an export by its shape and returns what it holds, with counts of what it leaves out.
 * Days after `currentDate` are skipped. Throws `ImportError` when the file as a whole is unusable.
 */
export function parseImportFile(fileContent: string, currentDate: string): ParsedImport {
  checkFileContent(fileContent);
  const collector = createImportCollector(currentDate);
  // `trimStart` also removes a byte order mark.
  const trimmedText = fileContent.trimStart();
  return JSON_START.test(trimmedText)
    ? readJsonFile(trimmedText, collector)
    : readCsvFile(fileContent, collector);
}
