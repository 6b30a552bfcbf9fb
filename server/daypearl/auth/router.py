from fastapi import APIRouter, BackgroundTasks, Depends, Request, Response

from daypearl.auth.dependencies import BearerDependency, get_user_id
from daypearl.auth.password_reset import replace_password, send_reset_code
from daypearl.auth.schemas import (
    AuthResponse,
    Credentials,
    ForgotPasswordRequest,
    ResetPasswordRequest,
)
from daypearl.auth.service import complete_authentication, create_user, verify_credentials
from daypearl.auth.tokens import revoke_token
from daypearl.database import SessionDependency
from daypearl.errors import declare_errors
from daypearl.rate_limits.dependencies import RateLimiterDependency

router = APIRouter(prefix="/auth", tags=["auth"], responses=declare_errors(503))


@router.post("/register", status_code=201, responses=declare_errors(409, 413, 422, 429))
async def register(
    body: Credentials, session: SessionDependency, rate_limiter: RateLimiterDependency
) -> AuthResponse:
    """Create an account and return its first token."""
    await rate_limiter.record_attempt("register", body.email)
    user = await create_user(session, body.email, body.password)
    return await complete_authentication(session, rate_limiter, user)


@router.post("/login", responses=declare_errors(401, 413, 422, 429))
async def login(
    body: Credentials, session: SessionDependency, rate_limiter: RateLimiterDependency
) -> AuthResponse:
    """Return a new token for an existing account."""
    await rate_limiter.record_attempt("login", body.email)
    user = await verify_credentials(session, body.email, body.password)
    return await complete_authentication(session, rate_limiter, user)


@router.post(
    "/forgot", status_code=202, response_class=Response, responses=declare_errors(413, 422, 429)
)
async def request_password_reset(
    body: ForgotPasswordRequest,
    request: Request,
    background_tasks: BackgroundTasks,
    rate_limiter: RateLimiterDependency,
) -> None:
    """Mail a reset code. The response is the same for an unknown email."""
    await rate_limiter.record_attempt("forgot", body.email)
    state = request.app.state
    background_tasks.add_task(send_reset_code, state.engine, state.mailer, body.email)


@router.post("/reset", responses=declare_errors(400, 413, 422, 429))
async def reset_password(
    body: ResetPasswordRequest, session: SessionDependency, rate_limiter: RateLimiterDependency
) -> AuthResponse:
    """Set a new password, revoke every earlier token and return a new one."""
    await rate_limiter.record_attempt("reset", body.email)
    user = await replace_password(session, body.email, body.code, body.password)
    return await complete_authentication(session, rate_limiter, user)


@router.post(
    "/logout", status_code=204, dependencies=[Depends(get_user_id)], responses=declare_errors(401)
)
async def logout(bearer: BearerDependency, session: SessionDependency) -> None:
    """Revoke the request's token."""
    await revoke_token(session, bearer.credentials)
