from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class RateLimitAttempt(SQLModel, table=True):
    """One admitted request. It counts toward the limits until expires_at."""

    __tablename__ = "rate_limit_attempts"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    action: str
    email_hash: bytes = Field(index=True)
    address_hash: bytes = Field(index=True)
    expires_at: datetime
