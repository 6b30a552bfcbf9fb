from uuid import UUID

from fastapi import APIRouter

from daypearl.auth.dependencies import UserIdDependency
from daypearl.database import SessionDependency
from daypearl.doses.schemas import Dose, DoseInput
from daypearl.doses.service import dose_repository
from daypearl.errors import declare_errors
from daypearl.sync.service import save_record

router = APIRouter(tags=["doses"])


@router.put("/doses/{id}", responses=declare_errors(401, 413, 422, 503))
async def put_dose(
    id: UUID, body: DoseInput, user_id: UserIdDependency, session: SessionDependency
) -> Dose:
    """Merge a dose and return the stored result."""
    return await save_record(session, dose_repository, user_id, id, body)
