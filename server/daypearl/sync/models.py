from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class SyncedRow(SQLModel):
    """The columns of every table whose rows sync to devices."""

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    change_sequence: int = Field(sa_type=BigInteger)
    updated_at: datetime
    field_updated_at: dict[str, str] = Field(sa_type=JSONB)


def create_change_index(table_name: str) -> Index:
    return Index(f"ix_{table_name}_changes", "user_id", "change_sequence")
