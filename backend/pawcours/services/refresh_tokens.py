from datetime import timedelta

from sqlalchemy import delete, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from pawcours.models import RefreshTokenRow, UserRow
from pawcours.schemas.accounts import User
from pawcours.schemas.auth import AuthResponse, RefreshResponse
from pawcours.services.access_tokens import InvalidTokenError, create_access_token
from pawcours.services.accounts import get_user
from pawcours.services.notifications import notify_tokens_revoked
from pawcours.services.opaque_tokens import generate_token, hash_token
from pawcours.settings import ApiSettings

IDLE_LIFETIME = timedelta(days=90)


async def issue_tokens(session: AsyncSession, settings: ApiSettings, user: UserRow) -> AuthResponse:
    refresh_token = generate_token()
    row = RefreshTokenRow(
        user_id=user.id, token_hash=hash_token(refresh_token), expires_at=func.now() + IDLE_LIFETIME
    )
    session.add(row)
    await session.commit()
    return AuthResponse(
        token=create_access_token(settings, row),
        refresh_token=refresh_token,
        user=User.model_validate(user),
    )


async def renew_access_token(
    session: AsyncSession, settings: ApiSettings, refresh_token: str
) -> RefreshResponse:
    row = await session.scalar(
        update(RefreshTokenRow)
        .where(RefreshTokenRow.token_hash == hash_token(refresh_token))
        .where(RefreshTokenRow.expires_at > func.now())
        .values(expires_at=func.now() + IDLE_LIFETIME)
        .returning(RefreshTokenRow)
    )
    if row is None:
        raise InvalidTokenError
    user = await get_user(session, row.user_id)
    await session.commit()
    return RefreshResponse(token=create_access_token(settings, row), user=User.model_validate(user))


async def revoke_refresh_token(session: AsyncSession, refresh_token: str) -> None:
    user_id = await session.scalar(
        delete(RefreshTokenRow)
        .where(RefreshTokenRow.token_hash == hash_token(refresh_token))
        .returning(RefreshTokenRow.user_id)
    )
    if user_id is not None:
        await notify_tokens_revoked(session, user_id)
    await session.commit()
