from uuid import UUID

from fastapi import APIRouter

from daypearl.auth.dependencies import UserIdDependency
from daypearl.database import SessionDependency
from daypearl.errors import declare_errors
from daypearl.packs.schemas import Pack, PackInput
from daypearl.packs.service import pack_repository
from daypearl.sync.service import save_record

router = APIRouter(tags=["packs"])


@router.put("/packs/{id}", responses=declare_errors(401, 413, 422, 503))
async def put_pack(
    id: UUID, body: PackInput, user_id: UserIdDependency, session: SessionDependency
) -> Pack:
    """Merge a pack and return the stored result."""
    return await save_record(session, pack_repository, user_id, id, body)
