from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from fastapi import HTTPException
from pydantic import ValidationError
from sqlmodel.ext.asyncio.session import AsyncSession

from daypearl.clock import get_current_time
from daypearl.entries.models import EntryRow
from daypearl.entries.schemas import BatchEntryInput, Entry, EntryBatchResult, EntryInput
from daypearl.errors import describe_validation_errors
from daypearl.sync.repository import RecordRepository
from daypearl.sync.service import save_record, save_records

entry_repository = RecordRepository(EntryRow, Entry)


def get_deletion_time(stored: Entry | None) -> datetime:
    """Return a time after every field of stored, even if a device's clock was ahead."""
    now = get_current_time()
    return max(now, stored.updated_at + timedelta(milliseconds=1)) if stored else now


async def clear_entry(
    session: AsyncSession,
    user_id: UUID,
    entry_id: UUID,
    entry_date: date | None,
    updated_at: datetime | None,
) -> Entry:
    """Merge an empty entry as of updated_at. Creating the tombstone requires entry_date."""
    stored = (await entry_repository.find_records(session, user_id, [entry_id])).get(entry_id)
    entry_date = stored.date if stored else entry_date
    if entry_date is None:
        raise HTTPException(404, "Entry not found")
    # Not validated, because the deletion time can be 1 ms past the latest valid instant.
    tombstone = EntryInput.model_construct(
        date=entry_date, updated_at=updated_at or get_deletion_time(stored)
    )
    return await save_record(session, entry_repository, user_id, entry_id, tombstone)


def find_entry_id(raw_entry: object) -> UUID | None:
    try:
        return UUID(str(raw_entry.get("id"))) if isinstance(raw_entry, dict) else None
    except ValueError:
        return None


async def save_entry_batch(
    session: AsyncSession, user_id: UUID, raw_entries: Sequence[object]
) -> list[EntryBatchResult]:
    """Save the valid entries in one transaction and return a result for each, in order."""
    valid_entries: dict[int, BatchEntryInput] = {}
    results: dict[int, EntryBatchResult] = {}
    for index, raw_entry in enumerate(raw_entries):
        try:
            valid_entries[index] = BatchEntryInput.model_validate(raw_entry)
        except ValidationError as error:
            results[index] = EntryBatchResult(
                id=find_entry_id(raw_entry),
                status=422,
                error=describe_validation_errors(error.errors()),
            )

    inputs = [(entry.id, entry) for entry in valid_entries.values()]
    saved_entries = await save_records(session, entry_repository, user_id, inputs)
    for index, entry in zip(valid_entries, saved_entries, strict=True):
        results[index] = EntryBatchResult(id=entry.id, status=200, entry=entry)
    return [results[index] for index in range(len(raw_entries))]
