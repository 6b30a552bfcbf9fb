import { addDays, type CalendarDate } from '@/lib/dates/calendarDate';
import { HOUR_MS } from '@/lib/dates/durations';
import { getLocalDate } from '@/lib/dates/timeZone';
import type { ScheduledDose } from '@/lib/pill/types';

import type { Episode } from './episodes';
import type { GuidanceRules, GuidanceTable } from './tableSchema';

export interface AdviceContext {
  /** Consecutive days, from before the episodes until after any backup can end. */
  doses: ScheduledDose[];
  table: GuidanceTable;
  now: number;
  timeZone: string;
}

export interface Backup {
  days: number;
  /** The day that pills resumed, or today until the user takes one. */
  startDate: CalendarDate;
  hasResumed: boolean;
  /** The last day of backup. */
  untilDate: CalendarDate;
  /** True when a break falls during backup, which moves `untilDate` past the break. */
  includesBreak: boolean;
  /** The last day of backup if the user skips what is left of that break. */
  untilDateIfSkipped: CalendarDate;
}

export function getRules(dose: ScheduledDose, table: GuidanceTable): GuidanceRules {
  return table.ruleSets[dose.pack.pillType.ruleSet];
}

/** An untracked dose stands for a pill that the user says she took on time. */
export function getTakenAt(dose: ScheduledDose): number | null {
  return dose.isTracked ? dose.takenAt : dose.dueAt;
}

function getDoseBackupDays(
  dose: ScheduledDose,
  missedCount: number,
  context: AdviceContext,
): number {
  const rules = getRules(dose, context.table);
  if (missedCount < rules.backupFromMissedCount) return 0;
  const thresholdStart = dose.takeBy - rules.missThresholdHours * HOUR_MS;
  const overdueMs = (dose.takenAt ?? context.now) - thresholdStart;
  return rules.extendedBackup !== null && overdueMs > rules.extendedBackup.afterHours * HOUR_MS
    ? Math.max(rules.backupDays, rules.extendedBackup.backupDays)
    : rules.backupDays;
}

function getEpisodeBackupDays(episode: Episode, context: AdviceContext): number {
  const missedCount = episode.doses.length + episode.earlierUntakenDoses.length;
  const days = Math.max(
    episode.isLateStart ? context.table.afterBreakBackupDays : 0,
    ...episode.doses.map((dose) => getDoseBackupDays(dose, missedCount, context)),
  );

  // When the user changes pill the day after a miss or during its backup, the stricter rules apply.
  const { date } = episode.lastDose;
  const endDate = addDays(date, days + 1);
  const laterPillDays = context.doses
    .filter((dose) => dose.isActive && dose.date > date && dose.date <= endDate)
    .map((dose) => getRules(dose, context.table))
    .filter((rules) => days > 0 || missedCount >= rules.backupFromMissedCount)
    .map((rules) => rules.backupDays);
  return Math.max(days, ...laterPillDays);
}

/** Returns when the episode's last pill, or any later active pill, was first taken. */
function findResumedAt({ lastDose }: Episode, { doses }: AdviceContext): number | null {
  const instants = doses
    .filter((dose) => dose.isActive && dose.date >= lastDose.date)
    .flatMap((dose) => getTakenAt(dose) ?? []);
  return instants.length === 0 ? null : Math.max(Math.min(...instants), lastDose.dueAt);
}

export function findNextBreakDose(
  { lastDose }: Episode,
  { doses }: AdviceContext,
): ScheduledDose | undefined {
  return doses.find((dose) => !dose.isActive && dose.date > lastDose.date);
}

function getLatestDate(firstDate: CalendarDate, secondDate: CalendarDate): CalendarDate {
  return firstDate > secondDate ? firstDate : secondDate;
}

/** `previousBackup` belongs to an earlier episode. A miss while it runs restarts it. */
export function getBackup(
  episode: Episode,
  previousBackup: Backup | null,
  context: AdviceContext,
): Backup | null {
  const isDuringBackup =
    previousBackup !== null &&
    episode.doses.some(
      (dose) => getLocalDate(dose.dueAt, context.timeZone) <= previousBackup.untilDate,
    );
  const days = Math.max(
    getEpisodeBackupDays(episode, context),
    isDuringBackup ? previousBackup.days : 0,
  );
  if (days === 0) return null;

  const resumedAt = findResumedAt(episode, context);
  const startDate = getLocalDate(resumedAt ?? context.now, context.timeZone);
  const baseUntilDate = addDays(startDate, days);
  const backup: Backup = {
    days,
    startDate,
    hasResumed: resumedAt !== null,
    untilDate: baseUntilDate,
    includesBreak: false,
    untilDateIfSkipped: baseUntilDate,
  };

  const breakDose = findNextBreakDose(episode, context);
  if (breakDose === undefined || breakDose.date > baseUntilDate) return backup;

  const getUntilDate = (packStartDate: CalendarDate): CalendarDate =>
    getLatestDate(
      baseUntilDate,
      addDays(packStartDate, Math.max(days, context.table.afterBreakBackupDays)),
    );
  const today = getLocalDate(context.now, context.timeZone);
  const nextStartDate = addDays(breakDose.pack.lastDate, 1);
  // A break day past its threshold cannot become a pack's first day, which would be missed at once.
  const earliestStartDate =
    context.doses.find(
      (dose) => dose.date >= getLatestDate(breakDose.date, today) && dose.missedAt > context.now,
    )?.date ?? nextStartDate;
  return {
    ...backup,
    untilDate: getUntilDate(nextStartDate),
    includesBreak: true,
    untilDateIfSkipped:
      earliestStartDate > breakDose.date ? getUntilDate(earliestStartDate) : baseUntilDate,
  };
}
