from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from daypearl.sync.models import SyncedRow


class ProfileRow(SyncedRow, table=True):
    """One row per user, created at registration. Its id equals its user_id."""

    __tablename__ = "profiles"

    home_time_zone: str
    travel_mode: str
    enabled_conditions: list[str] = Field(sa_type=JSONB)
