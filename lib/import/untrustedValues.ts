import { capitalizeFirstLetter } from '@/lib/format/text';

// Accessors for parsed JSON and CSV, whose shape is not guaranteed.

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns an object without keys for any other type. */
export function toJsonObject(value: unknown): JsonObject {
  return isJsonObject(value) ? value : {};
}

/** Returns no items for null and undefined, and one item for any other value but an array. */
export function toArray(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  return value === null || value === undefined ? [] : [value];
}

/** Returns an empty string for anything but a string, number or boolean. */
export function toText(value: unknown): string {
  return ['string', 'number', 'boolean'].includes(typeof value) ? String(value) : '';
}

/** Makes `bleeding.value`, `Bleeding Value` and `BLEEDING_VALUE` compare equal. */
export function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s._-]/g, '');
}

/** `formatName('sleep_duration')` and `formatName('SleepDuration')` are "Sleep duration". */
export function formatName(name: string): string {
  const words = name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[._-]/g, ' ')
    .trim()
    .toLowerCase();
  return capitalizeFirstLetter(words);
}

export type NameLookup<Value> = (name: string) => Value | undefined;

/** The lookup ignores letter case and separators, and never finds `Object.prototype` members. */
export function createNameLookup<Value>(valuesByName: Record<string, Value>): NameLookup<Value> {
  const values = new Map(
    Object.entries(valuesByName).map(([name, value]) => [normalizeName(name), value]),
  );
  return (name) => values.get(normalizeName(name));
}
