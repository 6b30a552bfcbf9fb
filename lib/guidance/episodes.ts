import { addDays } from '@/lib/dates/calendarDate';
import { getInstant, getLocalDate } from '@/lib/dates/timeZone';
import { ON_TIME_WINDOW_MS } from '@/lib/pill/doseStatus';
import type { ScheduledDose } from '@/lib/pill/types';

/** Active doses in a row that count as missed. A break between them does not end the episode. */
export interface Episode {
  doses: ScheduledDose[];
  lastDose: ScheduledDose;
  /** Earlier counted doses of the same pack that were still untaken when this episode began. */
  earlierUntakenDoses: ScheduledDose[];
  /** True when the episode includes the first pill after the previous pack's break. */
  isLateStart: boolean;
}

function getEndOfDueDay({ dueAt, timeZone }: ScheduledDose): number {
  return getInstant(addDays(getLocalDate(dueAt, timeZone), 1), '00:00', timeZone);
}

function wasUntakenAt(dose: ScheduledDose, instant: number): boolean {
  return dose.takenAt === null || dose.takenAt > instant;
}

/** `countedPreviousDose` is the dose of the day before, if that one counts. */
function isCounted(
  dose: ScheduledDose,
  countedPreviousDose: ScheduledDose | undefined,
  now: number,
): boolean {
  if (!dose.isTracked) return false;
  const instant = dose.takenAt ?? now;
  if (instant > dose.takeBy) return true;
  if (countedPreviousDose === undefined || instant <= dose.dueAt + ON_TIME_WINDOW_MS) return false;
  const midnight = getEndOfDueDay(dose);
  return midnight < instant && wasUntakenAt(countedPreviousDose, midnight);
}

/** `doses` must be consecutive days. Returns the episodes, oldest first. */
export function listEpisodes(doses: ScheduledDose[], now: number): Episode[] {
  const episodes: Episode[] = [];
  let openEpisode: Episode | null = null;

  for (const [index, dose] of doses.entries()) {
    if (!dose.isActive) continue;
    const previousDose = doses[index - 1];
    const countedPreviousDose = openEpisode?.lastDose === previousDose ? previousDose : undefined;
    if (!isCounted(dose, countedPreviousDose, now)) {
      openEpisode = null;
      continue;
    }
    if (openEpisode === null) {
      const earlierUntakenDoses = episodes
        .flatMap((episode) => episode.doses)
        .filter((earlier) => earlier.packId === dose.packId && wasUntakenAt(earlier, dose.takeBy));
      openEpisode = { doses: [], lastDose: dose, earlierUntakenDoses, isLateStart: false };
      episodes.push(openEpisode);
    }
    openEpisode.doses.push(dose);
    openEpisode.lastDose = dose;
    openEpisode.isLateStart ||= previousDose?.isActive === false;
  }
  return episodes;
}
