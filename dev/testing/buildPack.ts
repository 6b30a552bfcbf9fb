import { listDates } from '@/lib/dates/calendarDate';
import { toTimestamp } from '@/lib/dates/timeZone';
import { BUNDLED_GUIDANCE_TABLE } from '@/lib/guidance/table';
import { createPack } from '@/lib/pill/createPack';
import { findDoseOnDate } from '@/lib/pill/scheduledDoses';
import { planProjectedPackWrites } from '@/lib/pill/projectedPackWrites';
import type { PackWrite, PillData } from '@/lib/pill/types';
import { getDoseId } from '@/lib/records/ids';
import type { Dose, Pack, PackFields, PillType, SyncMetadata } from '@/lib/records/types';

export const TEST_PACK_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

const SYNC_METADATA: SyncMetadata = { updatedAt: toTimestamp(0), fieldUpdatedAt: {} };

/** Defaults to a 21/7 combination pill with placebo tablets. */
export function buildPillType(overrides: Partial<PillType> = {}): PillType {
  return {
    id: 'us-sprintec',
    name: 'Sprintec',
    kind: 'combination',
    activeDays: 21,
    placeboDays: 7,
    isCustom: false,
    breakType: 'placebo',
    ruleSet: 'combined',
    ...overrides,
  };
}

export const PROGESTIN_ONLY_PILL = buildPillType({
  id: 'us-camila',
  name: 'Camila',
  kind: 'progestin_only',
  activeDays: 28,
  placeboDays: 0,
  breakType: 'none',
  ruleSet: 'progestin_only',
});

export const SLYND = buildPillType({
  id: 'us-slynd',
  name: 'Slynd',
  kind: 'progestin_only',
  activeDays: 24,
  placeboDays: 4,
  ruleSet: 'drospirenone_only',
});

export const NATAZIA = buildPillType({
  id: 'us-natazia',
  name: 'Natazia',
  activeDays: 26,
  placeboDays: 2,
  ruleSet: 'estradiol_valerate',
});

export interface PackOptions extends Partial<PackFields> {
  /** The zone of the initial schedule segment. */
  timeZone?: string;
}

/** Defaults to a pack from 2027-02-01 at 21:00 UTC, with 3 packs on hand and no refill alert. */
export function buildPackFields({ timeZone = 'UTC', ...overrides }: PackOptions = {}): PackFields {
  const settings = {
    pillType: buildPillType(),
    startDate: '2027-02-01',
    reminderTimes: ['21:00'],
    packsOnHand: 3,
    refillAlertDaysBefore: 0,
    scheduleTimeZone: timeZone,
    hasTakenEarlierPills: false,
    ...overrides,
  };
  return { ...createPack(settings, Date.parse(settings.startDate), timeZone), ...overrides };
}

export function buildPack({
  id = TEST_PACK_ID,
  ...options
}: PackOptions & { id?: string } = {}): Pack {
  return { ...buildPackFields(options), ...SYNC_METADATA, id };
}

export function buildPillData(packs: Pack[] = [buildPack()]): PillData {
  return {
    packs: Object.fromEntries(packs.map((pack) => [pack.id, pack])),
    dosesByPack: {},
    guidanceTable: BUNDLED_GUIDANCE_TABLE,
    homeTimeZone: 'UTC',
  };
}

export function applyWrites(pillData: PillData, writes: PackWrite[]): PillData {
  const packs = { ...pillData.packs };
  for (const { id, changes } of writes) {
    packs[id] = { ...(packs[id] ?? buildPack({ id })), ...changes };
  }
  return { ...pillData, packs };
}

/** Marks the dose of `date`, at its `dueAt` unless `takenAt` is given. */
export function markDose(pillData: PillData, date: string, takenAt?: string | number): PillData {
  const dose = findDoseOnDate(pillData, date);
  if (dose === null) throw new RangeError(`date must be in a pack, got ${date}`);
  const { packId, dayIndex } = dose;
  const record: Dose = {
    ...SYNC_METADATA,
    id: getDoseId(packId, dayIndex),
    packId,
    dayIndex,
    dueAt: toTimestamp(dose.dueAt),
    takenAt: new Date(takenAt ?? dose.dueAt).toISOString(),
    source: 'manual',
  };
  const { dosesByPack } = pillData;
  return {
    ...applyWrites(pillData, planProjectedPackWrites(pillData, date)),
    dosesByPack: { ...dosesByPack, [packId]: { ...dosesByPack[packId], [dayIndex]: record } },
  };
}

/** Marks each dose from `startDate` through `endDate` on time. */
export function markDoses(pillData: PillData, startDate: string, endDate: string): PillData {
  return listDates({ startDate, endDate }).reduce((data, date) => markDose(data, date), pillData);
}
