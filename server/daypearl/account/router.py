from fastapi import APIRouter

from daypearl.account.service import delete_user
from daypearl.auth.dependencies import UserIdDependency
from daypearl.database import SessionDependency
from daypearl.errors import declare_errors

router = APIRouter(tags=["account"])


@router.delete("/account", status_code=204, responses=declare_errors(401, 503))
async def delete_account(user_id: UserIdDependency, session: SessionDependency) -> None:
    """Delete the account and all of its records."""
    await delete_user(session, user_id)
