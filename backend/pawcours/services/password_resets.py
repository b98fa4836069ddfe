from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pawcours.errors import ApiError
from pawcours.models import ResetTokenRow, UserRow
from pawcours.schemas.errors import ErrorCode
from pawcours.services.opaque_tokens import generate_token, hash_token

RESET_TOKEN_LIFETIME_MINUTES = 30


async def create_reset_token(session: AsyncSession, user_id: UUID) -> str:
    token = generate_token()
    expires_at = func.now() + timedelta(minutes=RESET_TOKEN_LIFETIME_MINUTES)
    session.add(ResetTokenRow(token_hash=hash_token(token), user_id=user_id, expires_at=expires_at))
    await session.commit()
    return token


async def consume_reset_token(session: AsyncSession, token: str) -> UserRow:
    """Delete the token and return its user. The caller commits."""
    is_valid_token = (ResetTokenRow.token_hash == hash_token(token)) & (
        ResetTokenRow.expires_at > func.now()
    )
    # Every transaction locks the user before the user's tokens, which prevents deadlocks.
    user = await session.scalar(
        select(UserRow).join(ResetTokenRow).where(is_valid_token).with_for_update(of=UserRow)
    )
    deleted_hash = await session.scalar(
        delete(ResetTokenRow).where(is_valid_token).returning(ResetTokenRow.token_hash)
    )
    if user is None or deleted_hash is None:
        raise ApiError(ErrorCode.INVALID_RESET_TOKEN, "reset token is invalid, used or expired")
    return user
