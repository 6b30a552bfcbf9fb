import type { CalendarDate } from '@/lib/dates/calendarDate';

import type { ImportCollector } from '../createImportCollector';
import {
  createNameLookup,
  formatName,
  isJsonObject,
  toArray,
  toJsonObject,
  toText,
} from '../untrustedValues';
import { getClueCategory } from './clueMappings';

const getCategoryLabel = createNameLookup({ bbt: 'Temperature', pms: 'PMS', iud: 'IUD' });

function addCategoryValue(
  collector: ImportCollector,
  date: CalendarDate,
  category: string,
  value: unknown,
): void {
  const getMappedValue = getClueCategory(category);
  // A null value is a category that the user opened and left empty.
  for (const item of toArray(value)) {
    const option = toText(isJsonObject(item) ? item.option : item);
    const mappedValue = getMappedValue?.(option);
    if (mappedValue !== undefined) {
      collector.addMappedValue(date, mappedValue);
    } else if (getMappedValue !== undefined && option !== '') {
      collector.countSkipped('unsupported', formatName(option));
    } else {
      collector.countSkipped('unsupported', getCategoryLabel(category) ?? formatName(category));
    }
  }
}

export function isClueMeasurements(json: unknown): json is unknown[] {
  return (
    Array.isArray(json) &&
    json.some((item) => isJsonObject(item) && 'type' in item && 'date' in item && 'value' in item)
  );
}

/** Reads `measurements.json`, which has one record for each category on each date. */
export function readClueMeasurements(measurements: unknown[], collector: ImportCollector): void {
  for (const measurement of measurements.map(toJsonObject)) {
    const date = collector.readDate(measurement.date);
    if (date !== null)
      addCategoryValue(collector, date, toText(measurement.type), measurement.value);
  }
}

export function isClueBackup(json: unknown): json is { data: unknown[] } {
  const { data } = toJsonObject(json);
  return Array.isArray(data) && data.some((item) => 'day' in toJsonObject(item));
}

/** Reads a `.cluedata` backup, which has one record for each date and a key for each category. */
export function readClueBackup(backup: { data: unknown[] }, collector: ImportCollector): void {
  for (const { day, ...valuesByCategory } of backup.data.map(toJsonObject)) {
    const date = collector.readDate(day);
    if (date === null) continue;
    for (const [category, value] of Object.entries(valuesByCategory)) {
      addCategoryValue(collector, date, category, value);
    }
  }
}
