from fastapi import APIRouter

from daypearl.auth.dependencies import UserIdDependency
from daypearl.database import SessionDependency
from daypearl.errors import declare_errors
from daypearl.profile.schemas import Profile, ProfileInput
from daypearl.profile.service import profile_repository
from daypearl.sync.service import save_record

router = APIRouter(tags=["profile"])


@router.put("/profile", responses=declare_errors(401, 413, 422, 503))
async def put_profile(
    body: ProfileInput, user_id: UserIdDependency, session: SessionDependency
) -> Profile:
    """Merge the profile and return the stored result."""
    return await save_record(session, profile_repository, user_id, user_id, body)
