from typing import ClassVar, Literal
from uuid import UUID

from daypearl.field_types import Instant, InstantInput
from daypearl.packs.schemas import DayIndexInput
from daypearl.sync.schemas import IdentifiedRecordInput, Record

DoseSource = Literal["manual", "case"]


class Dose(Record):
    id: UUID
    pack_id: UUID
    day_index: int
    due_at: Instant
    taken_at: Instant | None
    source: DoseSource


class DoseInput(IdentifiedRecordInput):
    merged_fields: ClassVar = {"dueAt": ("due_at",), "takenAt": ("taken_at", "source")}

    pack_id: UUID
    day_index: DayIndexInput
    due_at: InstantInput
    taken_at: InstantInput | None = None
    source: DoseSource = "manual"
