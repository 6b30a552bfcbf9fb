import type { PackStart } from '@/app/screens/pill/StartDateFields';
import type { PillProduct } from '@/constants/pillCatalog';
import { getDaysBetween, type CalendarDate, type ClockTime } from '@/lib/dates/calendarDate';
import { getDefaultStartDate } from '@/lib/pill/nextPackDefaults';
import { createRegimenInput, type RegimenInput } from '@/lib/pill/pillType';
import { MAX_PACKS_ON_HAND } from '@/lib/pill/refill';
import { getRegimenLength } from '@/lib/pill/regimen';
import { DEFAULT_REMINDER_TIME, getReminderTimes } from '@/lib/pill/reminderTimes';
import { getLatestPack } from '@/lib/pill/scheduledPacks';
import type { PillData } from '@/lib/pill/types';
import type { PillType, TravelMode } from '@/lib/records/types';
import type { NewPackSettings, RefillSettings } from '@/store/pill/packThunks';

const DEFAULT_REFILL_ALERT_DAYS = 7;

export interface SetupDraft extends PackStart, RefillSettings {
  /** Null for a custom pill. */
  product: PillProduct | null;
  regimen: RegimenInput;
  reminderTimes: ClockTime[];
  /** Null until the user chooses, so that the default can follow the pill's kind. */
  travelMode: TravelMode | null;
}

export interface SetupStepProps {
  draft: SetupDraft;
  onChange: (changes: Partial<SetupDraft>) => void;
  onContinue: () => void;
}

/** When the user changes pill, her reminder times and refill alert carry over. */
export function createSetupDraft(pillData: PillData, today: CalendarDate): SetupDraft {
  const pack = getLatestPack(pillData, today);
  return {
    product: null,
    regimen: createRegimenInput(null),
    startDate: getDefaultStartDate(pillData, today),
    hasTakenEarlierPills: null,
    reminderTimes: pack ? getReminderTimes(pack) : [DEFAULT_REMINDER_TIME],
    travelMode: null,
    packsOnHand: 1,
    refillAlertDaysBefore: pack?.refillAlertDaysBefore ?? DEFAULT_REFILL_ALERT_DAYS,
  };
}

export function toPackSettings(
  draft: SetupDraft,
  pillType: PillType,
  today: CalendarDate,
): NewPackSettings {
  const { startDate, reminderTimes, refillAlertDaysBefore } = draft;
  // The user counts the packs that she has today, and each pack since startDate subtracts one.
  const elapsedDayCount = Math.max(0, getDaysBetween(startDate, today));
  const usedPackCount = Math.floor(elapsedDayCount / getRegimenLength(pillType));
  return {
    pillType,
    startDate,
    reminderTimes,
    refillAlertDaysBefore,
    packsOnHand: Math.min(MAX_PACKS_ON_HAND, draft.packsOnHand + usedPackCount),
    hasTakenEarlierPills: draft.hasTakenEarlierPills === true,
  };
}
