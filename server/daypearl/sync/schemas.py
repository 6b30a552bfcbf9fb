from typing import ClassVar
from uuid import UUID

from pydantic import field_validator

from daypearl.field_types import FormattedInstant, Instant, InstantInput
from daypearl.schemas import ApiModel


class Record(ApiModel):
    """A stored record, as responses return it."""

    updated_at: Instant
    # Stored formatted, because formatting these on each read slows the change feed.
    field_updated_at: dict[str, FormattedInstant]


class RecordInput(ApiModel):
    """A device's version of a record."""

    # Each fieldUpdatedAt key, with the attributes that merge under it. Others are identity.
    merged_fields: ClassVar[dict[str, tuple[str, ...]]]

    updated_at: InstantInput
    field_updated_at: dict[str, InstantInput] | None = None

    @field_validator("field_updated_at", mode="before")
    @classmethod
    def ignore_unknown_fields(cls, timestamps: object) -> object:
        if not isinstance(timestamps, dict):
            return timestamps
        return {key: value for key, value in timestamps.items() if key in cls.merged_fields}


class IdentifiedRecordInput(RecordInput):
    id: UUID | None = None
