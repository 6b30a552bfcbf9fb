import moment from 'moment-timezone';

import type { CalendarDate, ClockTime } from './calendarDate';
import { MINUTE_MS } from './durations';

// Instants are milliseconds since the Unix epoch. These functions read moment-timezone's zone
// tables directly, because constructing a moment for each dose is many times slower.

function getZone(timeZone: string): moment.MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (zone === null) {
    throw new RangeError(`timeZone must be an IANA zone name, got "${timeZone}"`);
  }
  return zone;
}

/** Letter case must match, as the server requires. */
export function isTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone)?.name === timeZone;
}

/** Positive east of UTC. */
export function getUtcOffsetMinutes(instant: number, timeZone: string): number {
  return 0 - getZone(timeZone).utcOffset(instant);
}

function toLocalIsoString(instant: number, timeZone: string): string {
  return new Date(instant + getUtcOffsetMinutes(instant, timeZone) * MINUTE_MS).toISOString();
}

export function getLocalDate(instant: number, timeZone: string): CalendarDate {
  return toLocalIsoString(instant, timeZone).slice(0, 10);
}

export function getLocalTime(instant: number, timeZone: string): ClockTime {
  return toLocalIsoString(instant, timeZone).slice(11, 16);
}

/** A time that daylight saving skips moves forward; a repeated time takes its first occurrence. */
export function getInstant(date: CalendarDate, time: ClockTime, timeZone: string): number {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  return wallClockMs + getZone(timeZone).parse(wallClockMs) * MINUTE_MS;
}

export function toTimestamp(instant: number): string {
  return new Date(instant).toISOString();
}
