import { colors, tabColors } from '@/constants/colors';
import type { DoseText } from '@/lib/pill/createDoseText';
import { getDoseStatus } from '@/lib/pill/doseStatus';
import { getBreakDayName } from '@/lib/pill/regimen';
import { isNeededEarly } from '@/lib/pill/takeBy';
import type { ScheduledDose } from '@/lib/pill/types';

export interface DoseDescription {
  text: string;
  color: string;
}

function describePendingDose(
  dose: ScheduledDose,
  now: number,
  doseText: DoseText,
): DoseDescription {
  const time = doseText.formatTime(dose.dueAt);
  const isEarly = isNeededEarly(dose);
  if (dose.displacedAt !== null || (isEarly && now > dose.takeBy)) {
    return { text: 'Take it now', color: colors.warning };
  }
  if (isEarly) {
    const deadline = doseText.isToday(dose.takeBy)
      ? doseText.formatTime(dose.takeBy)
      : doseText.formatDayAndTime(dose.takeBy);
    return { text: `Take by ${deadline}`, color: colors.warning };
  }
  if (now <= dose.dueAt) return { text: `Due at ${time}`, color: tabColors.today };
  return {
    text: doseText.isToday(dose.dueAt) ? `Was due at ${time}` : 'Was due yesterday',
    color: colors.warning,
  };
}

/** Returns the dose's state as one short line. */
export function describeDose(
  dose: ScheduledDose,
  now: number,
  doseText: DoseText,
): DoseDescription {
  const takenTime = dose.takenAt === null ? null : doseText.formatTime(dose.takenAt);
  switch (getDoseStatus(dose, now)) {
    case 'pending':
      return describePendingDose(dose, now, doseText);
    case 'taken':
      return { text: takenTime ? `Taken at ${takenTime}` : 'Taken', color: colors.primary };
    case 'late':
      return { text: `Taken late, ${takenTime}`, color: colors.warning };
    case 'missed':
      return { text: takenTime ? 'Missed, then taken' : 'Missed', color: colors.error };
    case 'placebo':
      return takenTime
        ? { text: `Taken at ${takenTime}`, color: colors.primary }
        : { text: getBreakDayName(dose.pack.pillType.breakType), color: tabColors.today };
  }
}
