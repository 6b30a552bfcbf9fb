import type { CalendarDate } from '@/lib/dates/calendarDate';

import type { ImportCollector } from '../createImportCollector';
import {
  createNameLookup,
  formatName,
  isJsonObject,
  type JsonObject,
  toArray,
  toJsonObject,
  toText,
} from '../untrustedValues';
import { getFloCategory } from './floMappings';
import { readFloPeriod } from './floPeriods';

const getCategoryLabel = createNameLookup({
  Bbt: 'Temperature',
  Fluid: 'Discharge type',
  Disturber: 'Stress, travel and alcohol',
});

/** Returns null, and counts the record as skipped, when it is deleted or has no usable date. */
function readRecordDate(record: JsonObject, collector: ImportCollector): CalendarDate | null {
  if (['true', '1'].includes(toText(record.deleted).toLowerCase())) {
    collector.countSkipped('deleted');
    return null;
  }
  return collector.readDate(record.local_date || record.date);
}

function readEvent(event: JsonObject, collector: ImportCollector): void {
  const date = readRecordDate(event, collector);
  if (date === null) return;
  const category = toText(event.category);
  const subcategory = toText(event.subcategory);
  const getMappedValue = getFloCategory(category);
  const mappedValue = getMappedValue?.(subcategory);
  if (mappedValue !== undefined) return collector.addMappedValue(date, mappedValue);

  const name = getMappedValue !== undefined && subcategory !== '' ? subcategory : category;
  collector.countSkipped('unsupported', getCategoryLabel(category) ?? formatName(name));
}

function readNote(note: JsonObject, collector: ImportCollector): void {
  const date = readRecordDate(note, collector);
  if (date !== null) collector.addValue(date, { note: toText(note.text).trim() });
}

function countUnsupportedRecord(record: JsonObject, collector: ImportCollector): void {
  const category = toText(record.category) || 'Other records';
  collector.countSkipped('unsupported', getCategoryLabel(category) ?? formatName(category));
}

const getRecordReader = createNameLookup({
  cycles: readFloPeriod,
  point_events_manual_v2: readEvent,
  notes: readNote,
});

export function isFloExport(json: unknown): json is JsonObject {
  const { operationalData, pointEventsManualData } = toJsonObject(json);
  return isJsonObject(operationalData) || isJsonObject(pointEventsManualData);
}

export function readFloExport(floExport: JsonObject, collector: ImportCollector): void {
  const containers = [floExport.operationalData, floExport.pointEventsManualData].map(toJsonObject);
  for (const [name, records] of containers.flatMap((container) => Object.entries(container))) {
    const readRecord = getRecordReader(name);
    // Other keys that hold no array are account settings, not logs.
    if (readRecord === undefined && !Array.isArray(records)) continue;
    for (const record of toArray(records)) {
      (readRecord ?? countUnsupportedRecord)(toJsonObject(record), collector);
    }
  }
}
