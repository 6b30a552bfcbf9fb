import { HOUR_MS } from '@/lib/dates/durations';
import type { GuidanceTable } from '@/lib/guidance/tableSchema';
import type { BreakType, PillType } from '@/lib/records/types';

type Regimen = Pick<PillType, 'activeDays' | 'placeboDays'>;

export const BREAK_DAY_LABELS: Record<BreakType, string> = {
  placebo: 'Placebo',
  pill_free: 'Pill-free',
  low_dose_estrogen: 'Low-dose',
  none: 'Placebo',
};

export function getRegimenLength({ activeDays, placeboDays }: Regimen): number {
  return activeDays + placeboDays;
}

export function getTabletCount(pillType: PillType): number {
  return pillType.breakType === 'pill_free' ? pillType.activeDays : getRegimenLength(pillType);
}

/** "24/4". */
export function formatRegimen({ activeDays, placeboDays }: Regimen): string {
  return `${activeDays}/${placeboDays}`;
}

export function getMissThresholdMs(pillType: PillType, guidanceTable: GuidanceTable): number {
  return guidanceTable.ruleSets[pillType.ruleSet].missThresholdHours * HOUR_MS;
}
