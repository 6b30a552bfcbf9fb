import datetime
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from daypearl.sync.models import SyncedRow, create_change_index


class EntryRow(SyncedRow, table=True):
    __tablename__ = "entries"
    __table_args__ = (create_change_index("entries"),)

    date: datetime.date
    flow: str | None
    moods: list[str] = Field(sa_type=JSONB)
    body: list[str] = Field(sa_type=JSONB)
    sex: dict[str, Any] | None = Field(sa_type=JSONB)
    condition_symptoms: list[dict[str, Any]] = Field(sa_type=JSONB)
    note: str
