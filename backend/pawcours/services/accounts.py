from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pawcours.errors import ApiError
from pawcours.models import RefreshTokenRow, ResetTokenRow, UserRow
from pawcours.schemas.accounts import AccountUpdateRequest
from pawcours.schemas.auth import RegisterRequest
from pawcours.schemas.errors import ErrorCode
from pawcours.services.access_tokens import InvalidTokenError
from pawcours.services.notifications import notify_tokens_revoked
from pawcours.services.passwords import PasswordHasher


async def create_user(
    session: AsyncSession, hasher: PasswordHasher, request: RegisterRequest
) -> UserRow:
    """Insert the user. The caller commits."""
    password_hash = await hasher.hash_password(request.password)
    user = await session.scalar(
        insert(UserRow)
        .values(password_hash=password_hash, **request.model_dump(exclude={"password"}))
        .on_conflict_do_nothing()
        .returning(UserRow)
    )
    if user is None:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "email is already registered", field="email")
    return user


async def get_user(session: AsyncSession, user_id: UUID, *, for_update: bool = False) -> UserRow:
    user = await session.get(UserRow, user_id, with_for_update=for_update)
    if user is None:
        raise InvalidTokenError
    return user


async def find_user_by_email(session: AsyncSession, email: str) -> UserRow | None:
    """Return the user, whose deletion is then blocked until the caller commits."""
    query = select(UserRow).filter_by(email=email).with_for_update(read=True, key_share=True)
    return (await session.scalars(query)).first()


async def authenticate_user(
    session: AsyncSession, hasher: PasswordHasher, email: str, password: str
) -> UserRow | None:
    """Return the user with these credentials, with the row locked until the caller commits."""
    password_hash = await session.scalar(
        select(UserRow.password_hash).where(UserRow.email == email)
    )
    await session.commit()  # Releases the connection while the hash is computed.
    if not await hasher.verify_password(password, password_hash):
        return None
    # Matching password_hash again refuses a password that was changed during the check.
    users = await session.scalars(
        select(UserRow).filter_by(email=email, password_hash=password_hash).with_for_update()
    )
    return users.first()


async def update_preferences(
    session: AsyncSession, user_id: UUID, request: AccountUpdateRequest
) -> UserRow:
    user = await get_user(session, user_id, for_update=True)
    user.units = request.units or user.units
    user.language = request.language or user.language
    await session.commit()
    return user


async def replace_password(
    session: AsyncSession,
    user_id: UUID,
    password_hash: str,
    retained_refresh_token_id: UUID | None = None,
) -> None:
    """Store password_hash and revoke every token of the user but retained_refresh_token_id."""
    await session.execute(update(UserRow).filter_by(id=user_id).values(password_hash=password_hash))
    await session.execute(delete(ResetTokenRow).filter_by(user_id=user_id))
    await session.execute(
        delete(RefreshTokenRow)
        .filter_by(user_id=user_id)
        .where(RefreshTokenRow.id.is_distinct_from(retained_refresh_token_id))
    )
    await notify_tokens_revoked(session, user_id)
    await session.commit()


async def delete_user(session: AsyncSession, user_id: UUID) -> None:
    """Delete the user. Foreign keys cascade to tokens, courses, thumbnails and share links."""
    await session.execute(delete(UserRow).filter_by(id=user_id))
    await notify_tokens_revoked(session, user_id)
    await session.commit()
