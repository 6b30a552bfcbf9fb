import moment from 'moment-timezone';

import { getUtcOffsetMinutes } from '@/lib/dates/timeZone';
import { normalizeSearchText } from '@/lib/format/normalizeSearchText';
import { formatTimeZone } from '@/lib/format/text';

export interface TimeZoneOption {
  timeZone: string;
  city: string;
  /** The other segments of the zone's name, such as "America, Indiana". */
  region: string;
}

function toTimeZoneOption(timeZone: string): TimeZoneOption {
  const region = timeZone.split('/').slice(0, -1).join(', ').replaceAll('_', ' ');
  return { timeZone, city: formatTimeZone(timeZone), region };
}

/**
 * Lists `firstTimeZones`, then by city the zones that some country uses. That leaves out legacy
 * aliases such as `US/Pacific`.
 */
export function listTimeZoneOptions(firstTimeZones: string[] = []): TimeZoneOption[] {
  const countryTimeZones = moment.tz
    .countries()
    .flatMap((countryCode) => moment.tz.zonesForCountry(countryCode))
    .sort((left, right) => (formatTimeZone(left) < formatTimeZone(right) ? -1 : 1));
  return [...new Set([...firstTimeZones, ...countryTimeZones])].map(toTimeZoneOption);
}

function normalizeZoneText(text: string): string {
  return normalizeSearchText(text)
    .replace(/[_/,.\s-]+/g, ' ')
    .trim();
}

/** Returns the options that contain every word of `query`, with cities that start with it first. */
export function searchTimeZones(options: TimeZoneOption[], query: string): TimeZoneOption[] {
  const normalizedQuery = normalizeZoneText(query);
  const words = normalizedQuery.split(' ');
  const matches = options.filter(({ timeZone }) => {
    const searchText = normalizeZoneText(timeZone);
    return words.every((word) => searchText.includes(word));
  });
  const isPrefixMatch = ({ city }: TimeZoneOption): boolean =>
    normalizeZoneText(city).startsWith(normalizedQuery);
  return [...matches.filter(isPrefixMatch), ...matches.filter((option) => !isPrefixMatch(option))];
}

/** Formats as "UTC+5:30" or "UTC−8". */
export function formatUtcOffset(now: number, timeZone: string): string {
  const offsetMinutes = getUtcOffsetMinutes(now, timeZone);
  if (offsetMinutes === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes > 0 ? '+' : '−'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}
