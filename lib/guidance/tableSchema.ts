import { boolean, number, object, string, type InferType } from 'yup';

/** The stepped shift moves a dose by (threshold minus 2 hours) a day, which must be positive. */
const MIN_THRESHOLD_HOURS = 3;
/** Bounds the dates that the advice rules must read. */
export const MAX_BACKUP_DAYS = 21;

const positiveInteger = number().integer().positive().required();
const dayCount = positiveInteger.max(MAX_BACKUP_DAYS);
const text = string().required().max(500);
const step = object({ title: text, detail: text }).required();

function createTemplateSchema(...placeholders: string[]): typeof text {
  return placeholders.reduce((schema, name) => schema.matches(new RegExp(`\\{${name}\\}`)), text);
}

const ruleSetSchema = object({
  missThresholdHours: positiveInteger.min(MIN_THRESHOLD_HOURS),
  backupDays: dayCount,
  backupFromMissedCount: positiveInteger,
  extendedBackup: object({ afterHours: positiveInteger, backupDays: dayCount })
    .nullable()
    .defined(),
  allowsCatchUp: boolean().required(),
  takeMissedPill: step,
  takeLatestMissedPill: step,
  nextPillDetail: text,
  leafletNote: object({ text, pillTypeId: string().nullable().defined() }).nullable().defined(),
}).required();

export const guidanceTableSchema = object({
  version: positiveInteger,
  lastActiveWeekDays: dayCount,
  afterBreakBackupDays: dayCount,
  ruleSets: object({
    combined: ruleSetSchema,
    progestin_only: ruleSetSchema,
    desogestrel_only: ruleSetSchema,
    drospirenone_only: ruleSetSchema,
    estradiol_valerate: ruleSetSchema,
  }).required(),
  text: object({
    takeNextPill: createTemplateSchema('pill', 'time'),
    takeDuePill: createTemplateSchema('pill'),
    useBackup: object({ title: createTemplateSchema('days'), detail: text }).required(),
    useBackupAcrossBreak: createTemplateSchema('days'),
    noBackup: step,
    skipBreak: step,
    endBreak: step,
    lateStart: text,
    longGap: text,
    backupNotStarted: text,
    backupAcrossBreak: createTemplateSchema('date'),
    backupAfterBreak: text,
    emergencyContraception: step,
  }).required(),
})
  .required()
  .strict();

export type GuidanceTable = InferType<typeof guidanceTableSchema>;
export type GuidanceRules = InferType<typeof ruleSetSchema>;
export type GuidanceStep = InferType<typeof step>;
