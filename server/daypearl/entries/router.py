from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request

from daypearl.auth.dependencies import UserIdDependency
from daypearl.database import SessionDependency
from daypearl.entries.schemas import (
    MAX_BATCH_BYTES,
    Entry,
    EntryBatchRequest,
    EntryBatchResponse,
    EntryDeletionInput,
    EntryInput,
)
from daypearl.entries.service import clear_entry, entry_repository, save_entry_batch
from daypearl.errors import declare_errors
from daypearl.field_types import DateInput, InstantInput
from daypearl.middleware import check_body_size
from daypearl.sync.service import save_record

router = APIRouter(prefix="/entries", tags=["entries"], responses=declare_errors(401, 422, 503))


async def limit_batch_size(request: Request) -> None:
    check_body_size(len(await request.body()), MAX_BATCH_BYTES)


@router.put("/{id}", responses=declare_errors(413))
async def put_entry(
    id: UUID, body: EntryInput, user_id: UserIdDependency, session: SessionDependency
) -> Entry:
    """Merge an entry and return the stored result."""
    return await save_record(session, entry_repository, user_id, id, body)


@router.delete("/{id}", responses=declare_errors(404))
async def delete_entry(
    id: UUID,
    user_id: UserIdDependency,
    session: SessionDependency,
    updated_at: Annotated[InstantInput | None, Query(alias="updatedAt")] = None,
    date: DateInput | None = None,
    body: EntryDeletionInput | None = None,
) -> Entry:
    """Clear every field as of updatedAt, which the query or the body gives.

    With date, an unknown id creates the tombstone.
    """
    body_updated_at = body.updated_at if body else None
    return await clear_entry(session, user_id, id, date, updated_at or body_updated_at)


@router.post("/batch", dependencies=[Depends(limit_batch_size)], responses=declare_errors(413))
async def post_entry_batch(
    body: EntryBatchRequest, user_id: UserIdDependency, session: SessionDependency
) -> EntryBatchResponse:
    """Merge up to 512,000 bytes of entries and return a result for each, in order."""
    return EntryBatchResponse(results=await save_entry_batch(session, user_id, body.entries))
