from collections.abc import Sequence
from uuid import UUID

from fastapi.exceptions import RequestValidationError
from sqlalchemy import bindparam
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from daypearl.account.models import User
from daypearl.auth.errors import InvalidTokenError
from daypearl.sync.merge import RecordT, merge_record
from daypearl.sync.repository import RecordRepository
from daypearl.sync.schemas import IdentifiedRecordInput, RecordInput

ADVANCE_CHANGE_SEQUENCE = (
    update(User)
    .where(col(User.id) == bindparam("user_id"))
    .values(change_sequence=col(User.change_sequence) + bindparam("sequence_count"))
    .returning(col(User.change_sequence))
)


async def reserve_sequences(session: AsyncSession, user_id: UUID, sequence_count: int) -> int:
    """Return the first of sequence_count new change sequences.

    The user's row stays locked until the transaction ends, so a user's writes commit in sequence
    order and the change feed cannot skip one.
    """
    connection = await session.connection()
    last_sequence: int | None = await connection.scalar(
        ADVANCE_CHANGE_SEQUENCE, {"user_id": user_id, "sequence_count": sequence_count}
    )
    if last_sequence is None:
        # The account was deleted after this request was authenticated.
        raise InvalidTokenError
    return last_sequence - sequence_count + 1


async def save_records(
    session: AsyncSession,
    repository: RecordRepository[RecordT],
    user_id: UUID,
    inputs: Sequence[tuple[UUID, RecordInput]],
) -> list[RecordT]:
    """Merge (record id, input) pairs in order, commit, and return the result of each merge."""
    record_ids = {record_id for record_id, _ in inputs}
    first_sequence = await reserve_sequences(session, user_id, len(record_ids))
    records = await repository.find_records(session, user_id, record_ids)

    changed_records = {}
    merged_records = []
    for record_id, incoming in inputs:
        stored = records.get(record_id)
        merged = merge_record(repository.schema, record_id, stored, incoming)
        if merged != stored:
            records[record_id] = changed_records[record_id] = merged
        merged_records.append(merged)

    if changed_records:
        await repository.write_records(session, user_id, changed_records, first_sequence)
        await session.commit()
    else:
        # Releases the reserved sequences, so that the cursor does not advance.
        await session.rollback()
    return merged_records


async def save_record(
    session: AsyncSession,
    repository: RecordRepository[RecordT],
    user_id: UUID,
    record_id: UUID,
    incoming: RecordInput,
) -> RecordT:
    if isinstance(incoming, IdentifiedRecordInput) and incoming.id not in (None, record_id):
        raise RequestValidationError(
            [{"type": "id_mismatch", "loc": ("body", "id"), "msg": "Input should match the path"}]
        )
    [record] = await save_records(session, repository, user_id, [(record_id, incoming)])
    return record
