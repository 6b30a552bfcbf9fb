import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/dates/durations';
import { isDoseReached, listNearbyDoses } from '@/lib/pill/currentDose';
import { isAwaitingMark } from '@/lib/pill/doseStatus';
import type { PillData, ScheduledDose } from '@/lib/pill/types';

export const MATCH_WINDOW_HOURS = 4;
/** The case's clock drifts between connections, so a new opening can be slightly in the future. */
const MAX_CLOCK_DRIFT_MS = 2 * MINUTE_MS;
const CONFIRMATION_WINDOW_MS = 2 * DAY_MS;

export type OpeningMatch =
  | { type: 'dose'; dose: ScheduledDose; takenAt: number }
  | { type: 'alreadyRecorded' }
  | { type: 'needsConfirmation' };

interface MatchContext {
  pairedAt: number;
  now: number;
  timeZone: string;
}

/** Decides what an opening means. It depends on `openedAt`, however late the event arrives. */
export function matchOpening(
  pillData: PillData,
  openedAt: number,
  { pairedAt, now, timeZone }: MatchContext,
): OpeningMatch {
  const doses = listNearbyDoses(pillData, openedAt, timeZone);
  if (doses.some(({ source, takenAt }) => source === 'case' && takenAt === openedAt)) {
    return { type: 'alreadyRecorded' };
  }
  // Before pairing, the case is opened to unpack and fill it.
  if (openedAt < pairedAt || openedAt > now + MAX_CLOCK_DRIFT_MS) {
    return { type: 'needsConfirmation' };
  }

  const getDistanceMs = (dose: ScheduledDose): number => Math.abs(dose.dueAt - openedAt);
  const [nearestDose] = doses
    .filter((dose) => isAwaitingMark(dose) && getDistanceMs(dose) <= MATCH_WINDOW_HOURS * HOUR_MS)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
  return nearestDose === undefined
    ? { type: 'needsConfirmation' }
    : { type: 'dose', dose: nearestDose, takenAt: Math.min(openedAt, now) };
}

/** Returns the unmarked doses that the user can assign an opening to, oldest first. */
export function listConfirmableDoses(
  pillData: PillData,
  openedAt: number,
  now: number,
  timeZone: string,
): ScheduledDose[] {
  if (openedAt > now) return [];
  return listNearbyDoses(pillData, openedAt, timeZone)
    .filter(
      (dose) =>
        isAwaitingMark(dose) &&
        dose.dueAt > openedAt - CONFIRMATION_WINDOW_MS &&
        isDoseReached(dose, openedAt, timeZone),
    )
    .slice(-2);
}
