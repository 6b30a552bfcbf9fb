from typing import Annotated

from fastapi import APIRouter, Query

from daypearl.auth.dependencies import UserIdDependency
from daypearl.changes.schemas import ChangesPage
from daypearl.changes.service import get_changes_page
from daypearl.database import SessionDependency
from daypearl.errors import declare_errors
from daypearl.settings import SettingsDependency

# The largest integer that a JavaScript number holds exactly.
MAX_CURSOR = 2**53 - 1

router = APIRouter(tags=["changes"])


@router.get("/changes", responses=declare_errors(401, 422, 503))
async def get_changes(
    user_id: UserIdDependency,
    session: SessionDependency,
    settings: SettingsDependency,
    since: Annotated[int, Query(ge=0, le=MAX_CURSOR)] = 0,
) -> ChangesPage:
    """Return one page of the records that changed after the cursor since."""
    return await get_changes_page(session, user_id, since, settings.changes_page_size)
