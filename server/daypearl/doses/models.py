from datetime import datetime
from uuid import UUID

from daypearl.sync.models import SyncedRow, create_change_index


class DoseRow(SyncedRow, table=True):
    __tablename__ = "doses"
    __table_args__ = (create_change_index("doses"),)

    # Not a foreign key, because a dose may arrive before its pack.
    pack_id: UUID
    day_index: int
    due_at: datetime
    taken_at: datetime | None
    source: str
