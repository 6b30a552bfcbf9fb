from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from daypearl.account.models import User
from daypearl.rate_limits.service import delete_attempts


async def delete_user(session: AsyncSession, user_id: UUID) -> None:
    """Delete every row of the user in one transaction."""
    result = await session.exec(
        delete(User).where(col(User.id) == user_id).returning(col(User.email))
    )
    # Other tables cascade. Attempts have no foreign key, because they cover unknown emails too.
    if email := result.scalar_one_or_none():
        await delete_attempts(session, email)
    await session.commit()
