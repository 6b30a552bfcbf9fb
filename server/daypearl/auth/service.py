from fastapi import HTTPException
from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from daypearl.account.models import User
from daypearl.auth import schemas
from daypearl.auth.passwords import hash_secret, verify_secret
from daypearl.auth.tokens import issue_token
from daypearl.profile.service import create_default_profile, get_profile
from daypearl.rate_limits.service import RateLimiter


async def complete_authentication(
    session: AsyncSession, rate_limiter: RateLimiter, user: User
) -> schemas.AuthResponse:
    """Issue a token for user and commit."""
    token = issue_token(session, user.id)
    profile = await get_profile(session, user.id)
    await rate_limiter.clear_login_attempts(user.email)
    await session.commit()
    return schemas.AuthResponse(
        token=token,
        user=schemas.User(
            id=user.id,
            email=user.email,
            created_at=user.created_at,
            home_time_zone=profile.home_time_zone,
            travel_mode=profile.travel_mode,
            enabled_conditions=profile.enabled_conditions,
        ),
    )


async def create_user(session: AsyncSession, email: str, password: str) -> User:
    user = User(email=email, password_hash=await hash_secret(password))
    session.add(user)
    try:
        await session.flush()
    except IntegrityError:
        raise HTTPException(409, "Email is already registered") from None
    await create_default_profile(session, user.id)
    return user


async def verify_credentials(session: AsyncSession, email: str, password: str) -> User:
    """Return the user, locked until the transaction ends, or raise 401."""
    result = await session.exec(select(User.password_hash).where(User.email == email))
    password_hash = result.first()
    # Returns the connection to the pool while the password is hashed.
    await session.commit()

    if await verify_secret(password_hash, password):
        # Finds no row if a reset or a deletion committed meanwhile; the lock orders later ones.
        users = await session.exec(
            select(User)
            .where(User.email == email, User.password_hash == password_hash)
            .with_for_update()
        )
        if user := users.first():
            return user
    raise HTTPException(401, "Incorrect email or password")
