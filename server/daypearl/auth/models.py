from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class AccessToken(SQLModel, table=True):
    __tablename__ = "access_tokens"

    token_hash: bytes = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)


class PasswordResetCode(SQLModel, table=True):
    __tablename__ = "password_reset_codes"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    code_hash: str
    attempt_count: int = 0
    expires_at: datetime
