import type {
  Dose,
  DoseFields,
  Entry,
  EntryFields,
  Pack,
  PackFields,
  Profile,
  ProfileFields,
} from './types';

/** Each `fieldUpdatedAt` key, with the properties that merge under it. */
export type FieldGroups<Fields> = Record<string, (keyof Fields)[]>;

function createSingleFieldGroups<Fields>(fields: Record<keyof Fields, true>): FieldGroups<Fields> {
  return Object.fromEntries(Object.keys(fields).map((name) => [name, [name as keyof Fields]]));
}

export const PROFILE_FIELD_GROUPS = createSingleFieldGroups<ProfileFields>({
  homeTimeZone: true,
  travelMode: true,
  enabledConditions: true,
});

export const ENTRY_FIELD_GROUPS = createSingleFieldGroups<EntryFields>({
  flow: true,
  moods: true,
  body: true,
  sex: true,
  conditionSymptoms: true,
  note: true,
});

export const PACK_FIELD_GROUPS = createSingleFieldGroups<PackFields>({
  pillTypeId: true,
  pillType: true,
  startDate: true,
  reminderTimes: true,
  packsOnHand: true,
  refillAlertDaysBefore: true,
  status: true,
  scheduleSegments: true,
  trackingStartDate: true,
  endDate: true,
  previousPackId: true,
  previousDueAt: true,
  startedAt: true,
});

export const DOSE_FIELD_GROUPS: FieldGroups<DoseFields> = {
  dueAt: ['dueAt'],
  takenAt: ['takenAt', 'source'],
};

/** A whole record, with the table that it belongs to. */
export type TableRecord =
  | { table: 'profile'; payload: Profile }
  | { table: 'packs'; payload: Pack }
  | { table: 'doses'; payload: Dose }
  | { table: 'entries'; payload: Entry };
