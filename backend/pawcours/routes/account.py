from fastapi import APIRouter

from pawcours.errors import ApiError, declare_errors
from pawcours.routes.dependencies import Claims, Context, CurrentUser, Limiter, Session
from pawcours.schemas.accounts import (
    AccountDeletionRequest,
    AccountUpdateRequest,
    PasswordChangeRequest,
    User,
)
from pawcours.schemas.errors import ErrorCode
from pawcours.services import accounts
from pawcours.services.rate_limits import Action

router = APIRouter(prefix="/account", tags=["account"], responses=declare_errors(401))


async def confirm_password(
    email: str, password: str, context: Context, session: Session, limiter: Limiter
) -> None:
    await limiter.count_account_attempt(Action.CONFIRM_PASSWORD, email)
    if await accounts.authenticate_user(session, context.hasher, email, password) is None:
        # Not a 401, which would make the app refresh its token and retry.
        raise ApiError(ErrorCode.WRONG_PASSWORD, "password is incorrect")
    await limiter.clear_account_attempts(Action.CONFIRM_PASSWORD, email)


@router.get("")
async def get_account(user: CurrentUser) -> User:
    return User.model_validate(user)


@router.patch("")
async def update_account(body: AccountUpdateRequest, claims: Claims, session: Session) -> User:
    return User.model_validate(await accounts.update_preferences(session, claims.user_id, body))


@router.post("/password", status_code=204, responses=declare_errors(403, 429))
async def change_password(
    body: PasswordChangeRequest,
    user: CurrentUser,
    claims: Claims,
    context: Context,
    session: Session,
    limiter: Limiter,
) -> None:
    """Set the password and sign out every other device."""
    await confirm_password(user.email, body.current_password, context, session, limiter)
    password_hash = await context.hasher.hash_password(body.new_password)
    await accounts.replace_password(session, user.id, password_hash, claims.refresh_token_id)


@router.post("/deletion", status_code=204, responses=declare_errors(403, 429))
async def delete_account(
    body: AccountDeletionRequest,
    user: CurrentUser,
    context: Context,
    session: Session,
    limiter: Limiter,
) -> None:
    await confirm_password(user.email, body.password, context, session, limiter)
    await accounts.delete_user(session, user.id)
