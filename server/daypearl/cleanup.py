"""Periodic deletion of expired rows. Every process runs it, and concurrent runs are harmless."""

import asyncio
import logging

from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col, delete

from daypearl.auth.models import AccessToken, PasswordResetCode
from daypearl.clock import get_current_time
from daypearl.database import create_session
from daypearl.logs import log_exception
from daypearl.rate_limits.models import RateLimitAttempt

logger = logging.getLogger(__name__)


async def delete_expired_rows(engine: AsyncEngine) -> None:
    async with create_session(engine) as session:
        for model in (AccessToken, PasswordResetCode, RateLimitAttempt):
            await session.exec(delete(model).where(col(model.expires_at) <= get_current_time()))
            await session.commit()


async def run_periodic_cleanup(engine: AsyncEngine, interval_seconds: int) -> None:
    while True:
        await asyncio.sleep(interval_seconds)
        try:
            await delete_expired_rows(engine)
        except Exception as error:
            log_exception(logger, "Cleanup of expired rows", error)
