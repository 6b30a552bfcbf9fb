from collections.abc import Collection, Mapping
from typing import Generic
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import bindparam, select, text
from sqlmodel.ext.asyncio.session import AsyncSession

from daypearl.sync.merge import RecordT
from daypearl.sync.models import SyncedRow


class RecordRepository(Generic[RecordT]):
    """Reads and writes one synced table. Every statement is scoped to one user."""

    def __init__(self, model: type[SyncedRow], schema: type[RecordT]) -> None:
        self.schema = schema
        self.table = table = model.metadata.tables[str(model.__tablename__)]

        select_rows = select(table).where(table.c.user_id == bindparam("user_id"))
        self.select_by_ids = select_rows.where(table.c.id.in_(bindparam("ids")))
        self.select_changed = select_rows.where(
            table.c.change_sequence > bindparam("since"),
            table.c.change_sequence <= bindparam("until"),
        ).order_by(table.c.change_sequence)

        # One statement with one parameter writes any number of rows. It is SQL text because
        # SQLAlchemy 2.0 recompiles an ON CONFLICT construct on every execution.
        assignments = ", ".join(
            f'"{column.name}" = excluded."{column.name}"'
            for column in table.columns
            if not column.primary_key
        )
        self.upsert_rows = text(
            f"INSERT INTO {table.name} "
            f"SELECT * FROM json_populate_recordset(NULL::{table.name}, :rows) "
            f"ON CONFLICT (user_id, id) DO UPDATE SET {assignments}"
        )

    async def find_records(
        self, session: AsyncSession, user_id: UUID, record_ids: Collection[UUID]
    ) -> dict[UUID, RecordT]:
        connection = await session.connection()
        result = await connection.execute(
            self.select_by_ids, {"user_id": user_id, "ids": list(record_ids)}
        )
        return {row.id: self.schema.model_validate(row._asdict()) for row in result}

    async def list_changed_records(
        self, session: AsyncSession, user_id: UUID, since: int, until: int
    ) -> list[RecordT]:
        """Return the records with since < change_sequence <= until."""
        connection = await session.connection()
        result = await connection.execute(
            self.select_changed, {"user_id": user_id, "since": since, "until": until}
        )
        return [self.schema.model_validate(row._asdict()) for row in result]

    async def write_records(
        self,
        session: AsyncSession,
        user_id: UUID,
        records: Mapping[UUID, RecordT],
        first_sequence: int,
    ) -> None:
        """Upsert records by id, with consecutive change sequences from first_sequence."""
        rows = [
            record.model_dump() | {"user_id": user_id, "id": record_id, "change_sequence": sequence}
            for sequence, (record_id, record) in enumerate(records.items(), first_sequence)
        ]
        connection = await session.connection()
        await connection.execute(self.upsert_rows, {"rows": to_json(rows).decode()})
