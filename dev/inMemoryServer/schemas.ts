import { array, number, object, string, ValidationError, type Schema } from 'yup';

import { isCalendarDate, isClockTime } from '@/lib/dates/calendarDate';
import { isTimeZone } from '@/lib/dates/timeZone';
import { getNoteLength, MAX_NOTE_LENGTH } from '@/lib/records/entryFields';

import { HttpError } from './HttpError';

// The bounds that the app can reach. server/ validates every field.

function createTextSchema(isValid: (text: string) => boolean): Schema<string | undefined> {
  return string().test('format', 'Input is invalid', (text) => text === undefined || isValid(text));
}

const email = string().required().email().max(254);
const password = string().required().min(8).max(128);
const date = createTextSchema(isCalendarDate).defined();
const instant = createTextSchema((text) => !Number.isNaN(Date.parse(text))).defined();
const level = number().integer().min(1).max(3);

export const emailSchema = object({ email });
export const credentialsSchema = object({ email, password });
export const resetSchema = object({
  email,
  password,
  code: string()
    .required()
    .matches(/^\d{8}$/),
});
export const cursorSchema = object({ since: number().required().integer().min(0) });

export const profileSchema = object({
  updatedAt: instant,
  homeTimeZone: createTextSchema(isTimeZone),
  travelMode: string().oneOf(['local', 'home']),
});

export const entrySchema = object({
  updatedAt: instant,
  date,
  flow: string().nullable().oneOf(['none', 'spotting', 'light', 'medium', 'heavy']),
  sex: object({ libido: level.nullable() }).nullable(),
  conditionSymptoms: array(object({ code: string().required(), intensity: level.required() })),
  note: createTextSchema((note) => getNoteLength(note) <= MAX_NOTE_LENGTH && !note.includes('\0')),
});

export const doseSchema = object({
  updatedAt: instant,
  packId: string().required(),
  dayIndex: number().required().integer().min(0).max(400),
  dueAt: instant,
  source: string().oneOf(['manual', 'case']),
});

export const packSchema = object({
  updatedAt: instant,
  startDate: date,
  pillType: object({
    name: string().required().max(200),
    activeDays: number().required().integer().min(1).max(365),
    placeboDays: number().required().integer().min(0).max(7),
  }).required(),
  reminderTimes: array(createTextSchema(isClockTime)).required().min(1).max(3),
  packsOnHand: number().required().integer().min(0).max(99),
  refillAlertDaysBefore: number().required().integer().min(0).max(60),
  status: string().required().oneOf(['active', 'finished']),
});

/** Returns `input` unchanged, or throws a 422 that names the invalid field. */
export function validateInput<Output>(schema: Schema<Output>, input: unknown): Output {
  try {
    return schema.required().validateSync(input, { strict: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const field = error.path?.replaceAll(/\[(\d+)\]/g, '.$1') || 'body';
    throw new HttpError(422, 'Request validation failed', [{ field, message: 'Input is invalid' }]);
  }
}
