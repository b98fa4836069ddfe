from fastapi import APIRouter, Response

from pawcours.errors import ApiError, declare_errors
from pawcours.routes.dependencies import Context, Limiter, Session
from pawcours.schemas.auth import (
    AuthResponse,
    LoginRequest,
    PasswordResetConfirmRequest,
    PasswordResetRequest,
    RefreshRequest,
    RefreshResponse,
    RegisterRequest,
)
from pawcours.schemas.errors import ErrorCode
from pawcours.services import accounts, password_resets, refresh_tokens
from pawcours.services.rate_limits import Action

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=201, responses=declare_errors(409, 429))
async def register_user(
    body: RegisterRequest, context: Context, session: Session, limiter: Limiter
) -> AuthResponse:
    await limiter.count_address_attempt(Action.REGISTER)
    user = await accounts.create_user(session, context.hasher, body)
    return await refresh_tokens.issue_tokens(session, context.settings, user)


@router.post("/login", responses=declare_errors(401, 429))
async def log_in(
    body: LoginRequest, context: Context, session: Session, limiter: Limiter
) -> AuthResponse:
    await limiter.count_address_attempt(Action.LOG_IN)
    await limiter.count_account_attempt(Action.LOG_IN, body.email)
    user = await accounts.authenticate_user(session, context.hasher, body.email, body.password)
    if user is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    await limiter.clear_account_attempts(Action.LOG_IN, body.email)
    return await refresh_tokens.issue_tokens(session, context.settings, user)


@router.post("/refresh", responses=declare_errors(401))
async def refresh_access_token(
    body: RefreshRequest, context: Context, session: Session
) -> RefreshResponse:
    return await refresh_tokens.renew_access_token(session, context.settings, body.refresh_token)


@router.post("/logout", status_code=204)
async def log_out(body: RefreshRequest, session: Session) -> None:
    await refresh_tokens.revoke_refresh_token(session, body.refresh_token)


@router.post(
    "/password-reset", status_code=202, response_class=Response, responses=declare_errors(429)
)
async def request_password_reset(
    body: PasswordResetRequest, context: Context, limiter: Limiter
) -> None:
    """The job looks up the address, so neither the reply nor its timing reveals an account."""
    await limiter.count_address_attempt(Action.REQUEST_RESET)
    await limiter.count_account_attempt(Action.REQUEST_RESET, body.email)
    await context.job_queue.enqueue_reset_mail(body.email)


@router.post("/password-reset/confirm", status_code=204, responses=declare_errors(400, 429))
async def confirm_password_reset(
    body: PasswordResetConfirmRequest, context: Context, session: Session, limiter: Limiter
) -> None:
    """Set the password and sign out every device."""
    await limiter.count_address_attempt(Action.CONFIRM_RESET)
    user = await password_resets.consume_reset_token(session, body.token)
    password_hash = await context.hasher.hash_password(body.password)
    await limiter.clear_account_attempts(Action.LOG_IN, user.email)
    await accounts.replace_password(session, user.id, password_hash)
