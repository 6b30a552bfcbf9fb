from uuid import UUID

from sqlalchemy import bindparam, select, union_all
from sqlmodel.ext.asyncio.session import AsyncSession

from daypearl.changes.schemas import ChangesPage
from daypearl.doses.service import dose_repository
from daypearl.entries.service import entry_repository
from daypearl.packs.service import pack_repository
from daypearl.profile.service import get_profile, profile_repository

SYNCED_TABLES = (
    profile_repository.table,
    pack_repository.table,
    dose_repository.table,
    entry_repository.table,
)
SELECT_NEXT_SEQUENCES = (
    union_all(
        *(
            select(table.c.change_sequence)
            .where(table.c.user_id == bindparam("user_id"))
            .where(table.c.change_sequence > bindparam("since"))
            .order_by(table.c.change_sequence)
            .limit(bindparam("row_count"))
            for table in SYNCED_TABLES
        )
    )
    .order_by("change_sequence")
    .limit(bindparam("row_count"))
)


async def get_changes_page(
    session: AsyncSession, user_id: UUID, since: int, page_size: int
) -> ChangesPage:
    """Return the next page_size records whose change sequence is above since.

    Writes commit in sequence order, so a snapshot holds every change up to the cursor.
    """
    # Ends the authentication transaction. The queries below share one snapshot; otherwise a
    # record that is rewritten between two of them would be missing from a final page.
    await session.commit()
    connection = await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    result = await connection.scalars(
        SELECT_NEXT_SEQUENCES, {"user_id": user_id, "since": since, "row_count": page_size + 1}
    )
    sequences = result.all()
    cursor = max(sequences[:page_size], default=since)

    if since == 0:
        profiles = [await get_profile(session, user_id)]
    else:
        profiles = await profile_repository.list_changed_records(session, user_id, since, cursor)
    return ChangesPage(
        profile=next(iter(profiles), None),
        packs=await pack_repository.list_changed_records(session, user_id, since, cursor),
        doses=await dose_repository.list_changed_records(session, user_id, since, cursor),
        entries=await entry_repository.list_changed_records(session, user_id, since, cursor),
        cursor=cursor,
        has_more=len(sequences) > page_size,
    )
