import { addDays, getDaysBetween, type CalendarDate } from '@/lib/dates/calendarDate';
import { DAY_MS } from '@/lib/dates/durations';
import { getLocalDate } from '@/lib/dates/timeZone';
import { NEARBY_DAY_COUNT } from '@/lib/pill/currentDose';
import { isAwaitingMark } from '@/lib/pill/doseStatus';
import { getMissThresholdMs } from '@/lib/pill/regimen';
import { getSavedPacks } from '@/lib/pill/savedPacks';
import { listPackDoses } from '@/lib/pill/scheduledDoses';
import { listScheduledPacks } from '@/lib/pill/scheduledPacks';
import { getTakeAt, getTakeBy } from '@/lib/pill/takeBy';
import type { PillData, ScheduledDose, ScheduledPack } from '@/lib/pill/types';

import {
  findNextBreakDose,
  getBackup,
  getRules,
  getTakenAt,
  type AdviceContext,
  type Backup,
} from './backup';
import { listEpisodes, type Episode } from './episodes';
import { MAX_BACKUP_DAYS } from './tableSchema';

/** The longest backup, then a break, then the longest backup again. */
const LOOKBACK_DAYS = 2 * MAX_BACKUP_DAYS + 7 + NEARBY_DAY_COUNT;

export interface MissedPillAdvice {
  /** The pack of the latest missed pill. */
  pack: ScheduledPack;
  /** Oldest first, and never empty. */
  missedDoses: ScheduledDose[];
  /** The pill that "Take now" records, or null once the user has resumed. */
  doseToTake: ScheduledDose | null;
  /** When to take the next active pill. Null after the day of the made-up pill, or before a break. */
  nextPillAt: number | null;
  backup: Backup | null;
  /** The first day of the break that the user should skip, or null. */
  breakToSkip: ScheduledDose | null;
  isLateStart: boolean;
  guidanceVersion: number;
}

/** Returns whole packs around `today`, from after the last time that the user stopped the pill. */
function listRecentDoses(pillData: PillData, today: CalendarDate): ScheduledDose[] {
  const packs = listScheduledPacks(pillData, {
    startDate: addDays(today, -LOOKBACK_DAYS),
    endDate: addDays(today, MAX_BACKUP_DAYS),
  });
  const firstIndex = packs.findLastIndex((pack, index) => {
    const previousPack = packs[index - 1];
    return previousPack === undefined || getDaysBetween(previousPack.lastDate, pack.startDate) > 1;
  });
  return packs.slice(firstIndex).flatMap((pack) => listPackDoses(pillData, pack));
}

function wasTakenToday({ takenAt }: ScheduledDose, { now, timeZone }: AdviceContext): boolean {
  return takenAt !== null && getLocalDate(takenAt, timeZone) === getLocalDate(now, timeZone);
}

function findDoseToTake({ lastDose }: Episode, context: AdviceContext): ScheduledDose | null {
  if (lastDose.takenAt !== null) return null;
  const laterTakenDoses = context.doses.filter(
    (dose) => dose.isActive && dose.date > lastDose.date && getTakenAt(dose) !== null,
  );
  const canCatchUp =
    getRules(lastDose, context.table).allowsCatchUp &&
    laterTakenDoses.length === 1 &&
    laterTakenDoses[0]?.pack.pillType.id === lastDose.pack.pillType.id &&
    context.now <= lastDose.missedAt + DAY_MS;
  return laterTakenDoses.length === 0 || canCatchUp ? lastDose : null;
}

/** A missed pill that is still untaken is assumed to be taken now. */
function getNextPillAt({ lastDose }: Episode, { doses, table, now }: AdviceContext): number | null {
  const dose = doses.find(
    (candidate) =>
      candidate.date > lastDose.date && (!candidate.isActive || isAwaitingMark(candidate)),
  );
  if (!dose?.isActive) return null;
  const thresholdMs = getMissThresholdMs(dose.pack.pillType, table);
  const takeBy = getTakeBy(dose.takeBy, lastDose.takenAt === null ? now : null, thresholdMs);
  return getTakeAt({ dueAt: dose.dueAt, takeBy });
}

function findBreakToSkip(
  episode: Episode,
  backup: Backup | null,
  context: AdviceContext,
): ScheduledDose | null {
  const today = getLocalDate(context.now, context.timeZone);
  const breakDose = findNextBreakDose(episode, context);
  if (breakDose === undefined || breakDose.pack.lastDate < today) return null;
  if (backup?.includesBreak) return breakDose;

  const { pack, dayIndex, takenAt } = episode.lastDose;
  const isInLastActiveWeek =
    pack.id === breakDose.packId &&
    pack.pillType.kind === 'combination' &&
    dayIndex >= pack.pillType.activeDays - context.table.lastActiveWeekDays;
  // After the first break day, a made-up pill no longer keeps the advice on screen.
  const isDecided =
    takenAt !== null && breakDose.date < today && !wasTakenToday(episode.lastDose, context);
  return isInLastActiveWeek && !isDecided ? breakDose : null;
}

/** Returns the advice for the latest missed pills, or null when nothing is left to do. */
export function getMissedPillAdvice(
  pillData: PillData,
  now: number,
  timeZone: string,
): MissedPillAdvice | null {
  if (getSavedPacks(pillData).followedPack === null) return null;
  const today = getLocalDate(now, timeZone);
  const doses = listRecentDoses(pillData, today);
  const context: AdviceContext = { doses, table: pillData.guidanceTable, now, timeZone };
  const episodes = listEpisodes(doses, now);
  const episode = episodes.at(-1);
  if (episode === undefined) return null;

  const latestBackup = episodes.reduce<Backup | null>(
    (previousBackup, nextEpisode) => getBackup(nextEpisode, previousBackup, context),
    null,
  );
  const backup = latestBackup !== null && latestBackup.untilDate >= today ? latestBackup : null;
  const doseToTake = findDoseToTake(episode, context);
  const breakToSkip = findBreakToSkip(episode, backup, context);
  if (backup === null && doseToTake === null && breakToSkip === null) return null;

  const addsEarlierDoses = getRules(episode.lastDose, context.table).backupFromMissedCount > 1;
  return {
    pack: episode.lastDose.pack,
    missedDoses: [...(addsEarlierDoses ? episode.earlierUntakenDoses : []), ...episode.doses],
    doseToTake,
    nextPillAt:
      doseToTake !== null || wasTakenToday(episode.lastDose, context)
        ? getNextPillAt(episode, context)
        : null,
    backup,
    breakToSkip,
    isLateStart: episode.isLateStart,
    guidanceVersion: context.table.version,
  };
}
