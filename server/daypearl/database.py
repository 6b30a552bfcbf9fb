"""The connection pool and the per-request session."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from pydantic_core import from_json, to_json
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from daypearl.settings import Settings


def build_database_url(database_url: str) -> URL:
    """Select the psycopg 3 driver for a plain postgresql:// URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        build_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=settings.database_timeout_seconds,
        pool_pre_ping=True,
        connect_args={
            "connect_timeout": settings.database_timeout_seconds,
            "tcp_user_timeout": settings.database_timeout_seconds * 1000,
        },
        hide_parameters=True,
        json_serializer=to_json,
        json_deserializer=from_json,
    )


def create_session(engine: AsyncEngine) -> AsyncSession:
    return AsyncSession(engine, expire_on_commit=False)


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with create_session(request.app.state.engine) as session:
        yield session


# The function scope returns the connection to the pool before a slow client reads the response.
SessionDependency = Annotated[AsyncSession, Depends(get_session, scope="function")]
