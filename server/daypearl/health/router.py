from typing import Literal

from fastapi import APIRouter
from sqlmodel import literal, select

from daypearl.database import SessionDependency
from daypearl.errors import declare_errors
from daypearl.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=declare_errors(503))
async def get_health(session: SessionDependency) -> Health:
    """Report whether this process can query the database."""
    await session.exec(select(literal(1)))
    return Health(status="ok")
