import type { RuleSet } from '@/lib/records/types';

import bundledTable from './generated/guidanceTable.json';
import { guidanceTableSchema, type GuidanceRules, type GuidanceTable } from './tableSchema';

export const BUNDLED_GUIDANCE_TABLE: GuidanceTable = bundledTable;

const RULE_SETS = Object.keys(BUNDLED_GUIDANCE_TABLE.ruleSets) as RuleSet[];

function areRulesAsCautious(rules: GuidanceRules, baseline: GuidanceRules): boolean {
  const keepsExtendedBackup =
    baseline.extendedBackup === null ||
    (rules.extendedBackup !== null &&
      rules.extendedBackup.afterHours <= baseline.extendedBackup.afterHours &&
      rules.extendedBackup.backupDays >= baseline.extendedBackup.backupDays);
  return (
    keepsExtendedBackup &&
    rules.missThresholdHours <= baseline.missThresholdHours &&
    rules.backupDays >= baseline.backupDays &&
    rules.backupFromMissedCount <= baseline.backupFromMissedCount
  );
}

function isTableAsCautious(table: GuidanceTable, baseline: GuidanceTable): boolean {
  return (
    table.lastActiveWeekDays >= baseline.lastActiveWeekDays &&
    table.afterBreakBackupDays >= baseline.afterBreakBackupDays &&
    RULE_SETS.every((name) => areRulesAsCautious(table.ruleSets[name], baseline.ruleSets[name]))
  );
}

/** True for a valid table, newer than `current`, that is no less cautious than the bundled one. */
export function isTableUpgrade(
  candidate: unknown,
  current: GuidanceTable,
): candidate is GuidanceTable {
  return (
    guidanceTableSchema.isValidSync(candidate) &&
    candidate.version > current.version &&
    isTableAsCautious(candidate, BUNDLED_GUIDANCE_TABLE)
  );
}
