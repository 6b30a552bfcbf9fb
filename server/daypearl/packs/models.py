from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from daypearl.sync.models import SyncedRow, create_change_index


class PackRow(SyncedRow, table=True):
    __tablename__ = "packs"
    __table_args__ = (create_change_index("packs"),)

    pill_type_id: str
    pill_type: dict[str, Any] = Field(sa_type=JSONB)
    start_date: date
    reminder_times: list[str] = Field(sa_type=JSONB)
    packs_on_hand: int
    refill_alert_days_before: int
    status: str
    schedule_segments: list[dict[str, Any]] = Field(sa_type=JSONB)
    tracking_start_date: date | None
    end_date: date | None
    previous_pack_id: UUID | None
    previous_due_at: datetime | None
    started_at: datetime | None
