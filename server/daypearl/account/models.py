from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel

from daypearl.clock import get_current_time


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str
    created_at: datetime = Field(default_factory=get_current_time)
    # The highest change sequence issued to this user's records.
    change_sequence: int = Field(default=0, sa_type=BigInteger)
