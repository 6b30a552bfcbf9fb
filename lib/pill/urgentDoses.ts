import { listNearbyDoses } from './currentDose';
import { getDoseStatus } from './doseStatus';
import { isNeededEarly } from './takeBy';
import type { PillData, ScheduledDose } from './types';

function listPendingDoses(pillData: PillData, now: number, timeZone: string): ScheduledDose[] {
  return listNearbyDoses(pillData, now, timeZone).filter(
    (dose) => getDoseStatus(dose, now) === 'pending',
  );
}

/** Returns the pending dose whose time an edit or a zone change put in the past. */
export function findDisplacedDose(
  pillData: PillData,
  now: number,
  timeZone: string,
): ScheduledDose | null {
  return (
    listPendingDoses(pillData, now, timeZone).find((dose) => dose.displacedAt !== null) ?? null
  );
}

/** Returns the pending dose that is needed before its `dueAt`, until its `takeBy` has passed. */
export function findDoseNeededEarly(
  pillData: PillData,
  now: number,
  timeZone: string,
): ScheduledDose | null {
  return (
    listPendingDoses(pillData, now, timeZone).find(
      (dose) => isNeededEarly(dose) && now <= dose.takeBy,
    ) ?? null
  );
}
