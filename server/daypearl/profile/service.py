from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from daypearl.auth.errors import InvalidTokenError
from daypearl.clock import EPOCH
from daypearl.profile.models import ProfileRow
from daypearl.profile.schemas import Profile, ProfileInput
from daypearl.sync.merge import merge_record
from daypearl.sync.repository import RecordRepository

profile_repository = RecordRepository(ProfileRow, Profile)


async def create_default_profile(session: AsyncSession, user_id: UUID) -> None:
    defaults = ProfileInput(updated_at=EPOCH, field_updated_at={})
    profile = merge_record(Profile, user_id, None, defaults)
    await profile_repository.write_records(session, user_id, {user_id: profile}, first_sequence=0)


async def get_profile(session: AsyncSession, user_id: UUID) -> Profile:
    profiles = await profile_repository.find_records(session, user_id, [user_id])
    if user_id not in profiles:
        # The account was deleted after this request was authenticated.
        raise InvalidTokenError
    return profiles[user_id]
