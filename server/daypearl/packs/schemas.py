from datetime import date
from typing import Annotated, ClassVar, Literal, Self
from uuid import UUID

from pydantic import Field, StrictBool, StringConstraints, model_validator

from daypearl.field_types import (
    WITHOUT_NUL,
    DateInput,
    Instant,
    InstantInput,
    TimeOfDayInput,
    TimeZoneInput,
)
from daypearl.schemas import ApiModel
from daypearl.sync.schemas import IdentifiedRecordInput, Record

PillKind = Literal["combination", "progestin_only"]
BreakType = Literal["placebo", "pill_free", "low_dose_estrogen", "none"]
RuleSetName = Literal[
    "combined", "progestin_only", "desogestrel_only", "drospirenone_only", "estradiol_valerate"
]
PackStatus = Literal["active", "finished"]
DayIndexInput = Annotated[int, Field(strict=True, ge=0, le=400)]
LabelInput = Annotated[str, StringConstraints(min_length=1, max_length=200), WITHOUT_NUL]


class PillType(ApiModel):
    id: str
    name: str
    kind: PillKind
    active_days: int
    placebo_days: int
    is_custom: bool
    break_type: BreakType
    rule_set: RuleSetName


class ScheduleSegment(ApiModel):
    first_day_index: int
    reminder_time: str
    time_zone: str
    changed_at: Instant | None


class Pack(Record):
    id: UUID
    pill_type_id: str
    pill_type: PillType
    start_date: date
    reminder_times: list[str]
    packs_on_hand: int
    refill_alert_days_before: int
    status: PackStatus
    schedule_segments: list[ScheduleSegment]
    tracking_start_date: date | None
    end_date: date | None
    previous_pack_id: UUID | None
    previous_due_at: Instant | None
    started_at: Instant | None


def derive_rule_set(kind: PillKind, placebo_days: int) -> RuleSetName:
    if kind == "combination":
        return "combined"
    return "drospirenone_only" if placebo_days > 0 else "progestin_only"


class PillTypeInput(ApiModel):
    """An omitted breakType or ruleSet is derived from kind and placeboDays."""

    id: LabelInput
    name: LabelInput
    kind: PillKind
    active_days: int = Field(strict=True, ge=1, le=365)
    placebo_days: int = Field(strict=True, ge=0, le=7)
    is_custom: StrictBool
    break_type: BreakType | None = None
    rule_set: RuleSetName | None = None

    @model_validator(mode="after")
    def derive_omitted_fields(self) -> Self:
        self.break_type = self.break_type or ("placebo" if self.placebo_days > 0 else "none")
        self.rule_set = self.rule_set or derive_rule_set(self.kind, self.placebo_days)
        return self


class ScheduleSegmentInput(ApiModel):
    first_day_index: DayIndexInput
    reminder_time: TimeOfDayInput
    time_zone: TimeZoneInput
    changed_at: InstantInput | None = None


class PackInput(IdentifiedRecordInput):
    merged_fields: ClassVar = {
        "pillTypeId": ("pill_type_id",),
        "pillType": ("pill_type",),
        "startDate": ("start_date",),
        "reminderTimes": ("reminder_times",),
        "packsOnHand": ("packs_on_hand",),
        "refillAlertDaysBefore": ("refill_alert_days_before",),
        "status": ("status",),
        "scheduleSegments": ("schedule_segments",),
        "trackingStartDate": ("tracking_start_date",),
        "endDate": ("end_date",),
        "previousPackId": ("previous_pack_id",),
        "previousDueAt": ("previous_due_at",),
        "startedAt": ("started_at",),
    }

    pill_type_id: LabelInput
    pill_type: PillTypeInput
    start_date: DateInput
    reminder_times: list[TimeOfDayInput] = Field(min_length=1, max_length=3)
    packs_on_hand: int = Field(strict=True, ge=0, le=99)
    refill_alert_days_before: int = Field(strict=True, ge=0, le=60)
    status: PackStatus
    schedule_segments: list[ScheduleSegmentInput] = Field(default=[], max_length=400)
    tracking_start_date: DateInput | None = None
    end_date: DateInput | None = None
    previous_pack_id: UUID | None = None
    previous_due_at: InstantInput | None = None
    started_at: InstantInput | None = None
