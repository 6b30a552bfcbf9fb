import { HOUR_MS } from '@/lib/dates/durations';
import { formatCount } from '@/lib/format/text';
import type { GuidanceTable } from '@/lib/guidance/tableSchema';
import type { BreakType, PillKind, PillType } from '@/lib/records/types';

type Regimen = Pick<PillType, 'activeDays' | 'placeboDays'>;

export const KIND_LABELS: Record<PillKind, string> = {
  combination: 'Combination',
  progestin_only: 'Progestin-only',
};

export const BREAK_DAY_LABELS: Record<BreakType, string> = {
  placebo: 'Placebo',
  pill_free: 'Pill-free',
  low_dose_estrogen: 'Low-dose',
  none: 'Placebo',
};

export function getRegimenLength({ activeDays, placeboDays }: Regimen): number {
  return activeDays + placeboDays;
}

export function getTabletCount(pillType: Regimen & Pick<PillType, 'breakType'>): number {
  return pillType.breakType === 'pill_free' ? pillType.activeDays : getRegimenLength(pillType);
}

/** "24/4". */
export function formatRegimen({ activeDays, placeboDays }: Regimen): string {
  return `${activeDays}/${placeboDays}`;
}

export function getMissThresholdMs(pillType: PillType, guidanceTable: GuidanceTable): number {
  return guidanceTable.ruleSets[pillType.ruleSet].missThresholdHours * HOUR_MS;
}

/** "24 active pills, then 4 placebo pills". */
export function describeRegimen({ activeDays, placeboDays, breakType }: PillType): string {
  const activePills = formatCount(activeDays, 'active pill');
  if (placeboDays === 0) return `${activePills}, no break`;
  return `${activePills}, then ${formatCount(placeboDays, getBreakDayName(breakType).toLowerCase())}`;
}

/** "Placebo pill", or "Pill-free day". */
export function getBreakDayName(breakType: BreakType): string {
  return `${BREAK_DAY_LABELS[breakType]} ${breakType === 'pill_free' ? 'day' : 'pill'}`;
}
