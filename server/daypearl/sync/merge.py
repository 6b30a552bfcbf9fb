"""The per-field last-writer-wins merge of every record type."""

from typing import Any, TypeVar
from uuid import UUID

from daypearl.field_types import FormattedInstant, format_instant
from daypearl.sync.schemas import Record, RecordInput

RecordT = TypeVar("RecordT", bound=Record)


def get_field_timestamps(incoming: RecordInput) -> dict[str, FormattedInstant]:
    if incoming.field_updated_at is None:
        return dict.fromkeys(incoming.merged_fields, format_instant(incoming.updated_at))
    return {name: format_instant(instant) for name, instant in incoming.field_updated_at.items()}


def build_initial_values(record_id: UUID, incoming: RecordInput) -> dict[str, Any]:
    """Return a record with no field timestamps: defaults, and incoming's required values."""
    fields = type(incoming).model_fields
    required_names = {name for name, field in fields.items() if field.is_required()}
    values = incoming.model_dump(include=required_names)
    for name in fields.keys() - required_names:
        values[name] = fields[name].get_default(call_default_factory=True)
    return values | {"id": record_id, "updated_at": incoming.updated_at, "field_updated_at": {}}


def merge_record(
    schema: type[RecordT], record_id: UUID, stored: RecordT | None, incoming: RecordInput
) -> RecordT:
    """Apply each field of incoming that is newer than in stored. On a tie, stored wins."""
    values = build_initial_values(record_id, incoming) if stored is None else stored.model_dump()
    incoming_values = incoming.model_dump()
    timestamps = values["field_updated_at"]
    for field_name, timestamp in get_field_timestamps(incoming).items():
        if field_name not in timestamps or timestamps[field_name] < timestamp:
            timestamps[field_name] = timestamp
            for attribute in incoming.merged_fields[field_name]:
                values[attribute] = incoming_values[attribute]
    # A deletion is stamped after updated_at, so updated_at must not be earlier than any field.
    field_instants = (incoming.field_updated_at or {}).values()
    values["updated_at"] = max(values["updated_at"], incoming.updated_at, *field_instants)
    return schema.model_validate(values)
