"""Stores the billing fake's entitlement per account, so that a second device sees it."""

from typing import Literal

import psycopg
from fastapi import APIRouter
from sqlalchemy import text

from daypearl.auth.dependencies import UserIdDependency
from daypearl.database import SessionDependency
from daypearl.field_types import Instant
from daypearl.schemas import ApiModel

# A separate schema keeps the table out of Alembic's comparison with the production models.
CREATE_TABLE = """
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.entitlements (
        user_id uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
        status text NOT NULL,
        current_period_end timestamptz
    )
"""
SELECT_ENTITLEMENT = text(
    "SELECT status, current_period_end FROM dev.entitlements WHERE user_id = :user_id"
)
UPSERT_ENTITLEMENT = text("""
    INSERT INTO dev.entitlements VALUES (:user_id, :status, :current_period_end)
    ON CONFLICT (user_id) DO UPDATE
    SET status = excluded.status, current_period_end = excluded.current_period_end
""")

router = APIRouter(prefix="/dev/entitlement", tags=["dev"])


class Entitlement(ApiModel):
    status: Literal["active", "in_trial", "cancelled", "expired", "none"]
    current_period_end: Instant | None = None


def create_entitlement_table(database_url: str) -> None:
    with psycopg.connect(database_url) as connection:
        connection.execute(CREATE_TABLE)


@router.get("")
async def get_entitlement(user_id: UserIdDependency, session: SessionDependency) -> Entitlement:
    connection = await session.connection()
    row = (await connection.execute(SELECT_ENTITLEMENT, {"user_id": user_id})).first()
    return Entitlement.model_validate(row._asdict()) if row else Entitlement(status="none")


@router.put("")
async def put_entitlement(
    body: Entitlement, user_id: UserIdDependency, session: SessionDependency
) -> Entitlement:
    connection = await session.connection()
    await connection.execute(UPSERT_ENTITLEMENT, {"user_id": user_id, **body.model_dump()})
    await session.commit()
    return body
