from typing import ClassVar, Literal

from pydantic import Field

from daypearl.clock import get_current_time
from daypearl.field_types import CodeInput, InstantInput, TimeZoneInput
from daypearl.sync.schemas import Record, RecordInput

TravelMode = Literal["local", "home"]


class Profile(Record):
    home_time_zone: str
    travel_mode: TravelMode
    enabled_conditions: list[str]


class ProfileInput(RecordInput):
    merged_fields: ClassVar = {
        "homeTimeZone": ("home_time_zone",),
        "travelMode": ("travel_mode",),
        "enabledConditions": ("enabled_conditions",),
    }

    updated_at: InstantInput = Field(default_factory=get_current_time)
    home_time_zone: TimeZoneInput = "UTC"
    travel_mode: TravelMode = "local"
    enabled_conditions: list[CodeInput] = Field(default=[], max_length=100)
