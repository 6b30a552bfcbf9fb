import { getLocalDate } from '@/lib/dates/timeZone';
import type { Formatters } from '@/lib/format/createFormatters';
import { formatCount, formatList } from '@/lib/format/text';
import { createDoseText } from '@/lib/pill/createDoseText';
import type { ScheduledDose } from '@/lib/pill/types';

import type { MissedPillAdvice } from './advice';
import type { GuidanceStep, GuidanceTable } from './tableSchema';

/** Kept out of the table, so that a download cannot change it. */
export const MEDICAL_DISCLAIMER = 'Not medical advice; ask your clinician.';

const MAX_LISTED_PILL_COUNT = 4;

export interface AdviceTextContext {
  table: GuidanceTable;
  formatters: Formatters;
  now: number;
  timeZone: string;
}

export interface AdviceText {
  /** 2 pills missed */
  headline: string;
  /** Yaz · pills 10 and 11 */
  subject: string;
  steps: GuidanceStep[];
  /** Explanations of the backup's end date. */
  backupNotes: string[];
  emergencyContraception: GuidanceStep | null;
  leafletNote: string | null;
}

function fillTemplate(template: string, values: Record<string, string>): string {
  return template.replace(/\{(\w+)\}/g, (placeholder, name: string) => values[name] ?? placeholder);
}

function describeMissedPills(doses: ScheduledDose[], { formatDate }: Formatters): string {
  const [firstDose] = doses;
  if (firstDose !== undefined && doses.length > MAX_LISTED_PILL_COUNT) {
    return `since ${formatDate(firstDose.date, 'short')}`;
  }
  const pillNumbers = formatList(doses.map((dose) => String(dose.dayIndex + 1)));
  return `${doses.length === 1 ? 'pill' : 'pills'} ${pillNumbers}`;
}

function describeNextPill(takeAt: number, context: AdviceTextContext): string {
  const { table, formatters, now, timeZone } = context;
  const doseText = createDoseText(getLocalDate(now, timeZone), timeZone, formatters);
  return fillTemplate(takeAt > now ? table.text.takeNextPill : table.text.takeDuePill, {
    pill: doseText.formatDoseName({ dueAt: takeAt }),
    time: doseText.formatTime(takeAt),
  });
}

function listSteps(advice: MissedPillAdvice, context: AdviceTextContext): GuidanceStep[] {
  const { missedDoses, doseToTake, nextPillAt, backup, breakToSkip } = advice;
  const { text, ruleSets } = context.table;
  const rules = ruleSets[advice.pack.pillType.ruleSet];
  const steps: GuidanceStep[] = [];

  if (doseToTake !== null) {
    steps.push(missedDoses.length > 1 ? rules.takeLatestMissedPill : rules.takeMissedPill);
  }
  if (nextPillAt !== null) {
    steps.push({ title: describeNextPill(nextPillAt, context), detail: rules.nextPillDetail });
  }
  if (backup !== null) {
    const days = formatCount(backup.days, 'day');
    const template = backup.includesBreak ? text.useBackupAcrossBreak : text.useBackup.title;
    steps.push({ title: fillTemplate(template, { days }), detail: text.useBackup.detail });
  }
  if (breakToSkip !== null) {
    const hasBreakBegun = breakToSkip.date <= getLocalDate(context.now, context.timeZone);
    steps.push(hasBreakBegun ? text.endBreak : text.skipBreak);
  }
  if (backup === null) steps.push(text.noBackup);
  return steps;
}

/** True for a dose that counts because the previous pill was early, and whose status is not missed. */
function isMissedOnlyByGap({ takenAt, takeBy, missedAt }: ScheduledDose, now: number): boolean {
  const instant = takenAt ?? now;
  return takeBy < instant && instant <= missedAt;
}

function listBackupNotes(advice: MissedPillAdvice, context: AdviceTextContext): string[] {
  const { missedDoses, backup, breakToSkip, isLateStart } = advice;
  if (backup === null) return [];
  const { text } = context.table;
  const notes: string[] = [];
  if (missedDoses.some((dose) => isMissedOnlyByGap(dose, context.now))) notes.push(text.longGap);
  if (isLateStart) notes.push(text.lateStart);
  if (backup.includesBreak) {
    const date = context.formatters.formatDate(backup.untilDateIfSkipped, 'full');
    notes.push(
      breakToSkip ? fillTemplate(text.backupAcrossBreak, { date }) : text.backupAfterBreak,
    );
  }
  if (!backup.hasResumed) notes.push(text.backupNotStarted);
  return notes;
}

export function describeAdvice(advice: MissedPillAdvice, context: AdviceTextContext): AdviceText {
  const { pillType } = advice.pack;
  const { leafletNote } = context.table.ruleSets[pillType.ruleSet];
  const hasLeafletNote =
    leafletNote !== null && (leafletNote.pillTypeId ?? pillType.id) === pillType.id;
  return {
    headline: `${formatCount(advice.missedDoses.length, 'pill')} missed`,
    subject: `${pillType.name} · ${describeMissedPills(advice.missedDoses, context.formatters)}`,
    steps: listSteps(advice, context),
    backupNotes: listBackupNotes(advice, context),
    emergencyContraception: advice.backup && context.table.text.emergencyContraception,
    leafletNote: hasLeafletNote ? leafletNote.text : null,
  };
}

export function formatAdviceAsPlainText(adviceText: AdviceText): string {
  const { headline, steps, backupNotes, emergencyContraception, leafletNote } = adviceText;
  return [
    `${headline}.`,
    ...steps.map(({ title, detail }) => `${title}. ${detail}`),
    ...backupNotes,
    emergencyContraception && `${emergencyContraception.title} ${emergencyContraception.detail}`,
    leafletNote,
    MEDICAL_DISCLAIMER,
  ]
    .filter((line) => line !== null)
    .join('\n');
}
