from daypearl.packs.schemas import RuleSetName
from daypearl.schemas import ApiModel


class ExtendedBackup(ApiModel):
    after_hours: int
    backup_days: int


class GuidanceRuleSet(ApiModel):
    miss_threshold_hours: int
    backup_days: int
    extended_backup: ExtendedBackup | None = None


class GuidanceTable(ApiModel):
    version: int
    rule_sets: dict[RuleSetName, GuidanceRuleSet]
