import { isCalendarDate } from '@/lib/dates/calendarDate';

// These mirror the server's bounds, so that no imported record is refused when it syncs.

export const MAX_LIST_LENGTH = 200;
export const MAX_DAY_INDEX = 400;
const MAX_CODE_LENGTH = 100;
const MIN_DATE = '1900-01-01';
const MAX_DATE = '2999-12-31';

/** Finds NUL, an unpaired surrogate, or the replacement character that a failed decode leaves. */
export function hasDamagedCharacter(text: string): boolean {
  return /[\0\uFFFD\uD800-\uDFFF]/u.test(text);
}

export function isStorableCode(value: unknown): value is string {
  return (
    typeof value === 'string' &&
    value !== '' &&
    value.length <= MAX_CODE_LENGTH &&
    !hasDamagedCharacter(value)
  );
}

export function isStorableDate(text: string): boolean {
  return text >= MIN_DATE && text <= MAX_DATE && isCalendarDate(text);
}

/** Accepts only the form that `Date.prototype.toISOString` writes. */
export function isStorableTimestamp(value: unknown): value is string {
  return (
    typeof value === 'string' &&
    value >= MIN_DATE &&
    value <= MAX_DATE &&
    new Date(value).toJSON() === value
  );
}
