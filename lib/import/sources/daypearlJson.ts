import { FLOWS, INTENSITIES, SEX_ACTIVITIES } from '@/constants/entryOptions';
import { JSON_EXPORT_FORMAT, JSON_EXPORT_VERSION } from '@/lib/dataExport/createJsonExport';

import type { ImportCollector } from '../createImportCollector';
import { ImportError } from '../ImportError';
import { isStorableCode } from '../limits';
import type { ImportedPack } from '../types';
import { isJsonObject, type JsonObject, toArray, toJsonObject } from '../untrustedValues';
import { readDaypearlPacks } from './daypearlPacks';

function readEntry(entry: JsonObject, collector: ImportCollector): void {
  const date = collector.readDate(entry.date);
  if (date === null) return;

  /** Returns undefined for a value that is absent or invalid, and counts an invalid one. */
  const readValue = <Value>(
    value: unknown,
    isValid: (value: unknown) => value is Value,
  ): Value | undefined => {
    if (isValid(value)) return value;
    if (value !== null && value !== undefined) collector.countSkipped('unreadable_value', date);
    return undefined;
  };
  const readChoice = <Value>(value: unknown, choices: readonly Value[]): Value | undefined =>
    readValue(value, (candidate): candidate is Value => choices.includes(candidate as Value));
  const readCodes = (codes: unknown): string[] =>
    toArray(codes).flatMap((code) => readValue(code, isStorableCode) ?? []);

  const sex = readValue(entry.sex, isJsonObject);
  collector.addValue(date, {
    flow: readChoice(entry.flow, FLOWS),
    moods: readCodes(entry.moods),
    body: readCodes(entry.body),
    activity: readChoice(sex?.activity, SEX_ACTIVITIES),
    libido: readChoice(sex?.libido, INTENSITIES),
    conditionSymptoms: toArray(entry.conditionSymptoms).flatMap((item) => {
      const { code, intensity } = toJsonObject(item);
      const validIntensity = INTENSITIES.find((candidate) => candidate === intensity);
      if (isStorableCode(code) && validIntensity) return [{ code, intensity: validIntensity }];
      collector.countSkipped('unreadable_value', date);
      return [];
    }),
    note: readValue(entry.note, (note) => typeof note === 'string'),
  });
}

export function isDaypearlExport(json: unknown): json is JsonObject {
  return toJsonObject(json).format === JSON_EXPORT_FORMAT;
}

export function readDaypearlExport(json: JsonObject, collector: ImportCollector): ImportedPack[] {
  if (Number(json.version) > JSON_EXPORT_VERSION) {
    throw new ImportError(
      'newer_version',
      'This file comes from a newer version of Daypearl. Update the app and try again.',
    );
  }
  if (!Array.isArray(json.entries)) {
    throw new ImportError(
      'incomplete',
      'This Daypearl file has no journal in it. Download your data again and choose the new copy.',
    );
  }
  for (const entry of json.entries) readEntry(toJsonObject(entry), collector);
  return readDaypearlPacks(toArray(json.packs), toArray(json.doses), collector);
}
