import { validate as isUuid } from 'uuid';
import { array, boolean, number, object, type ObjectSchema, string } from 'yup';

import { isClockTime } from '@/lib/dates/calendarDate';
import { isTimeZone } from '@/lib/dates/timeZone';
import type { PackFields } from '@/lib/records/types';

import type { ImportCollector } from '../createImportCollector';
import { hasDamagedCharacter, isStorableDate, isStorableTimestamp, MAX_DAY_INDEX } from '../limits';
import type { ImportedDose, ImportedPack } from '../types';
import { toJsonObject, toText } from '../untrustedValues';

const integerSchema = number().required().integer().min(0);
const nullableTextSchema = string().nullable().default(null);

function createTextSchema(isValid: (text: string) => boolean): typeof nullableTextSchema {
  return nullableTextSchema.test((text) => text === null || isValid(text));
}

const labelSchema = createTextSchema((text) => !hasDamagedCharacter(text))
  .required()
  .max(200);
const clockTimeSchema = createTextSchema(isClockTime).required();
const dateSchema = createTextSchema(isStorableDate);
const timestampSchema = createTextSchema(isStorableTimestamp);

/** The bounds mirror the server's. */
const packFieldsSchema: ObjectSchema<PackFields> = object({
  pillTypeId: labelSchema,
  pillType: object({
    id: labelSchema,
    name: labelSchema,
    kind: string()
      .required()
      .oneOf(['combination', 'progestin_only'] as const),
    activeDays: integerSchema.min(1).max(365),
    placeboDays: integerSchema.max(7),
    isCustom: boolean().required(),
    breakType: string()
      .required()
      .oneOf(['placebo', 'pill_free', 'low_dose_estrogen', 'none'] as const),
    ruleSet: string()
      .required()
      .oneOf([
        'combined',
        'progestin_only',
        'desogestrel_only',
        'drospirenone_only',
        'estradiol_valerate',
      ] as const),
  }),
  startDate: dateSchema.required(),
  reminderTimes: array(clockTimeSchema).required().min(1).max(3),
  packsOnHand: integerSchema.max(99),
  refillAlertDaysBefore: integerSchema.max(60),
  status: string()
    .required()
    .oneOf(['active', 'finished'] as const),
  scheduleSegments: array(
    object({
      firstDayIndex: integerSchema.max(MAX_DAY_INDEX),
      reminderTime: clockTimeSchema,
      timeZone: createTextSchema(isTimeZone).required(),
      changedAt: timestampSchema,
    }),
  )
    .required()
    .max(MAX_DAY_INDEX),
  trackingStartDate: dateSchema,
  endDate: dateSchema,
  previousPackId: createTextSchema(isUuid),
  previousDueAt: timestampSchema,
  startedAt: timestampSchema,
});

function readPack(value: unknown): ImportedPack | null {
  const id = toText(toJsonObject(value).id);
  if (!isUuid(id)) return null;
  try {
    return { id, fields: packFieldsSchema.validateSync(value, { stripUnknown: true }), doses: [] };
  } catch {
    return null;
  }
}

// Ten years hold thousands of doses, for which a yup schema is too slow.
function readDose(value: unknown): ImportedDose | null {
  const { packId, dayIndex, dueAt, takenAt, source } = toJsonObject(value);
  const isValid =
    typeof packId === 'string' &&
    typeof dayIndex === 'number' &&
    Number.isInteger(dayIndex) &&
    dayIndex >= 0 &&
    dayIndex <= MAX_DAY_INDEX &&
    isStorableTimestamp(dueAt) &&
    (takenAt === null || isStorableTimestamp(takenAt)) &&
    (source === 'manual' || source === 'case');
  return isValid ? { packId, dayIndex, dueAt, takenAt, source } : null;
}

/** A pack with an unreadable dose is skipped whole, because that pill would show as missed. */
export function readDaypearlPacks(
  packValues: unknown[],
  doseValues: unknown[],
  collector: ImportCollector,
): ImportedPack[] {
  const packsById = new Map<string, ImportedPack>();
  for (const pack of packValues.map(readPack)) {
    if (pack !== null) packsById.set(pack.id, pack);
  }
  for (const doseValue of doseValues) {
    const dose = readDose(doseValue);
    if (dose === null) packsById.delete(toText(toJsonObject(doseValue).packId));
    else packsById.get(dose.packId)?.doses.push(dose);
  }

  const packs = [...packsById.values()];
  const readCount = packs.reduce((count, pack) => count + 1 + pack.doses.length, 0);
  const skippedCount = packValues.length + doseValues.length - readCount;
  collector.countSkipped('unreadable_pill_record', '', skippedCount);
  return packs;
}
