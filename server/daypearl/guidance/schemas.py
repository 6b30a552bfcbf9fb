from pydantic import Field

from daypearl.packs.schemas import RuleSetName
from daypearl.schemas import ApiModel


class GuidanceStep(ApiModel):
    title: str
    detail: str


class ExtendedBackup(ApiModel):
    after_hours: int
    backup_days: int


class LeafletNote(ApiModel):
    text: str
    pill_type_id: str | None = Field(description="Limits the note to one catalog product.")


class GuidanceRuleSet(ApiModel):
    miss_threshold_hours: int
    backup_days: int
    backup_from_missed_count: int
    extended_backup: ExtendedBackup | None
    allows_catch_up: bool = Field(
        description="Whether a missed pill may still be taken after the following pill."
    )
    take_missed_pill: GuidanceStep
    take_latest_missed_pill: GuidanceStep
    next_pill_detail: str
    leaflet_note: LeafletNote | None


class GuidanceText(ApiModel):
    """Text shared by all rule sets. The app fills {pill}, {time}, {days} and {date}."""

    take_next_pill: str
    take_due_pill: str
    use_backup: GuidanceStep
    use_backup_across_break: str
    no_backup: GuidanceStep
    skip_break: GuidanceStep
    end_break: GuidanceStep
    late_start: str
    long_gap: str
    backup_not_started: str
    backup_across_break: str
    backup_after_break: str
    emergency_contraception: GuidanceStep


class GuidanceTable(ApiModel):
    version: int
    last_active_week_days: int
    after_break_backup_days: int
    rule_sets: dict[RuleSetName, GuidanceRuleSet]
    text: GuidanceText
