import asyncio
import logging
import secrets
from datetime import timedelta

from fastapi import HTTPException
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from daypearl.account.models import User
from daypearl.auth.models import AccessToken, PasswordResetCode
from daypearl.auth.passwords import hash_secret, verify_secret
from daypearl.clock import get_current_time
from daypearl.database import create_session
from daypearl.logs import log_exception
from daypearl.mail.mailer import Mailer

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5
MAIL_SUBJECT = "Your Daypearl code"
MAIL_BODY = """\
Your code is {code}

Enter it in Daypearl to choose a new password.
It works once and expires in {minutes} minutes.

If you didn't ask for a code, you can ignore this email.
Your password hasn't changed.
"""


async def lock_user(session: AsyncSession, email: str) -> User | None:
    result = await session.exec(select(User).where(User.email == email).with_for_update())
    return result.first()


async def create_reset_code(session: AsyncSession, email: str) -> str | None:
    """Replace the user's reset code and return it. Return None for an unknown email."""
    code = f"{secrets.randbelow(10**8):08d}"
    code_hash = await hash_secret(code)
    user = await lock_user(session, email)
    if user is None:
        return None
    expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    await session.merge(
        PasswordResetCode(
            user_id=user.id, code_hash=code_hash, attempt_count=0, expires_at=expires_at
        )
    )
    await session.commit()
    return code


async def send_reset_code(engine: AsyncEngine, mailer: Mailer, email: str) -> None:
    """Runs after the response is sent, so that its timing does not reveal a registered email."""
    try:
        async with create_session(engine) as session:
            code = await create_reset_code(session, email)
        if code is not None:
            body = MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
            await asyncio.to_thread(mailer.send_mail, email, MAIL_SUBJECT, body)
    except Exception as error:
        log_exception(logger, "Sending a reset code", error)


async def record_code_attempt(session: AsyncSession, email: str) -> str | None:
    """Commit one attempt and return the code's hash, or None if email has no usable code."""
    result = await session.exec(
        update(PasswordResetCode)
        .where(
            col(PasswordResetCode.user_id).in_(select(User.id).where(User.email == email)),
            col(PasswordResetCode.attempt_count) < MAX_CODE_ATTEMPTS,
            col(PasswordResetCode.expires_at) > get_current_time(),
        )
        .values(attempt_count=col(PasswordResetCode.attempt_count) + 1)
        .returning(col(PasswordResetCode.code_hash))
    )
    code_hash: str | None = result.scalar_one_or_none()
    await session.commit()
    return code_hash


async def replace_password(session: AsyncSession, email: str, code: str, password: str) -> User:
    """Consume code, set password and revoke every token, or raise 400. The caller commits."""
    invalid_code_error = HTTPException(400, "Incorrect or expired code")
    code_hash = await record_code_attempt(session, email)
    if not await verify_secret(code_hash, code):
        raise invalid_code_error
    password_hash = await hash_secret(password)

    user = await lock_user(session, email)
    if user is None:
        raise invalid_code_error
    deletion = await session.exec(
        delete(PasswordResetCode).where(
            col(PasswordResetCode.user_id) == user.id, col(PasswordResetCode.code_hash) == code_hash
        )
    )
    if deletion.rowcount == 0:
        # A concurrent request consumed or replaced the code.
        raise invalid_code_error

    user.password_hash = password_hash
    await session.exec(delete(AccessToken).where(col(AccessToken.user_id) == user.id))
    return user
