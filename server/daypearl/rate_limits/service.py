"""Sliding-window rate limits, kept in PostgreSQL so that all processes share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal

from fastapi import HTTPException
from sqlalchemy import BigInteger, ColumnElement, cast
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from daypearl.clock import get_current_time
from daypearl.hashing import compute_sha256
from daypearl.rate_limits.models import RateLimitAttempt
from daypearl.settings import Settings

Action = Literal["register", "login", "forgot", "reset"]

# An email's limit across all addresses is this multiple of its limit at one address, so one
# client cannot lock the account's owner out.
ALL_ADDRESSES_MULTIPLIER = 3


async def delete_attempts(
    session: AsyncSession, email: str, *conditions: ColumnElement[bool]
) -> None:
    same_email = col(RateLimitAttempt.email_hash) == compute_sha256(email)
    await session.exec(delete(RateLimitAttempt).where(same_email, *conditions))


async def acquire_transaction_lock(session: AsyncSession, key_hash: bytes) -> None:
    lock_id = int.from_bytes(key_hash[:8], signed=True)
    await session.exec(select(func.pg_advisory_xact_lock(cast(lock_id, BigInteger))))


@dataclass(frozen=True)
class RateLimiter:
    """The limits that apply to requests from one client address."""

    session: AsyncSession
    settings: Settings
    address_hash: bytes

    async def record_attempt(self, action: Action, email: str) -> None:
        """Commit an attempt, or raise 429. A refused request is not counted."""
        email_hash = compute_sha256(email)
        # The locks keep concurrent requests from all passing the same count.
        await acquire_transaction_lock(self.session, email_hash)
        await acquire_transaction_lock(self.session, self.address_hash)

        now = get_current_time()
        retry_at = await self.find_retry_time(action, email_hash, now)
        if retry_at > now:
            retry_after_seconds = math.ceil((retry_at - now).total_seconds())
            raise HTTPException(
                429, "Rate limit exceeded", {"Retry-After": str(retry_after_seconds)}
            )

        self.session.add(
            RateLimitAttempt(
                action=action,
                email_hash=email_hash,
                address_hash=self.address_hash,
                expires_at=now + timedelta(seconds=self.settings.rate_limit_window_seconds),
            )
        )
        await self.session.commit()

    async def clear_login_attempts(self, email: str) -> None:
        """Stop counting this address's logins for email, once it has proved ownership."""
        await delete_attempts(
            self.session,
            email,
            col(RateLimitAttempt.action) == "login",
            col(RateLimitAttempt.address_hash) == self.address_hash,
        )

    async def find_retry_time(self, action: Action, email_hash: bytes, now: datetime) -> datetime:
        """Return the earliest time, from now on, at which every limit admits a request."""
        same_email = col(RateLimitAttempt.email_hash) == email_hash
        same_address = col(RateLimitAttempt.address_hash) == self.address_hash
        email_limit = (
            self.settings.rate_limit_forgot_per_email
            if action == "forgot"
            else self.settings.rate_limit_per_email
        )
        limits = (
            (same_address, self.settings.rate_limit_per_address),
            (same_email & same_address, email_limit),
            (same_email, email_limit * ALL_ADDRESSES_MULTIPLIER),
        )
        # A limit of N admits a request when the Nth most recent attempt has expired.
        expiry_times = (
            select(RateLimitAttempt.expires_at)
            .where(RateLimitAttempt.action == action, condition)
            .order_by(col(RateLimitAttempt.expires_at).desc())
            .offset(limit - 1)
            .limit(1)
            .scalar_subquery()
            for condition, limit in limits
        )
        result = await self.session.exec(select(func.greatest(now, *expiry_times)))
        retry_at: datetime = result.one()
        return retry_at
