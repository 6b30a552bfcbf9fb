"""Bearer tokens: random, stored as SHA-256, and expiring after TOKEN_LIFETIME without use."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from daypearl.auth.errors import InvalidTokenError
from daypearl.auth.models import AccessToken
from daypearl.clock import get_current_time
from daypearl.hashing import compute_sha256

TOKEN_LIFETIME = timedelta(days=90)
# Extending the expiry at most this often keeps most authentications read-only.
TOKEN_EXTENSION_INTERVAL = timedelta(hours=1)

SELECT_TOKEN = select(AccessToken.user_id, AccessToken.expires_at).where(
    col(AccessToken.token_hash) == bindparam("token_hash")
)


def issue_token(session: AsyncSession, user_id: UUID) -> str:
    token = secrets.token_urlsafe(32)
    session.add(
        AccessToken(
            token_hash=compute_sha256(token),
            user_id=user_id,
            expires_at=get_current_time() + TOKEN_LIFETIME,
        )
    )
    return token


async def authenticate_token(session: AsyncSession, token: str) -> UUID:
    """Return the id of token's user and extend its expiry, or raise InvalidTokenError."""
    token_hash = compute_sha256(token)
    now = get_current_time()
    connection = await session.connection()
    row = (await connection.execute(SELECT_TOKEN, {"token_hash": token_hash})).first()
    if row is None or row.expires_at <= now:
        raise InvalidTokenError
    if row.expires_at < now + TOKEN_LIFETIME - TOKEN_EXTENSION_INTERVAL:
        await session.exec(
            update(AccessToken)
            .where(col(AccessToken.token_hash) == token_hash)
            .values(expires_at=now + TOKEN_LIFETIME)
        )
        await session.commit()
    user_id: UUID = row.user_id
    return user_id


async def revoke_token(session: AsyncSession, token: str) -> None:
    await session.exec(
        delete(AccessToken).where(col(AccessToken.token_hash) == compute_sha256(token))
    )
    await session.commit()
