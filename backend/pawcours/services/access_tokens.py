"""Short-lived JWTs. Each is valid only while the refresh token that issued it exists."""

import time
from dataclasses import dataclass
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pawcours.errors import ApiError
from pawcours.models import RefreshTokenRow
from pawcours.schemas.errors import ErrorCode
from pawcours.settings import ApiSettings

ALGORITHM = "HS256"

SELECT_REFRESH_TOKEN = select(RefreshTokenRow.id).where(RefreshTokenRow.id == bindparam("id"))


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.INVALID_TOKEN,
            "token is missing, invalid, expired or revoked",
            headers={"WWW-Authenticate": "Bearer"},
        )


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    refresh_token_id: UUID
    expires_at: float


def load_key(settings: ApiSettings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)


def create_access_token(settings: ApiSettings, refresh_token: RefreshTokenRow) -> str:
    payload = {
        "sub": str(refresh_token.user_id),
        "sid": str(refresh_token.id),
        "exp": int(time.time()) + settings.access_token_lifetime_seconds,
    }
    return jwt.encode(payload, load_key(settings))


def decode_access_token(settings: ApiSettings, token: str) -> AccessClaims:
    try:
        payload = jwt.decode(token, load_key(settings), options={"require": ["sub", "sid", "exp"]})
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return AccessClaims(UUID(payload["sub"]), UUID(payload["sid"]), payload["exp"])


async def verify_not_revoked(session: AsyncSession, claims: AccessClaims) -> None:
    connection = await session.connection()
    if await connection.scalar(SELECT_REFRESH_TOKEN, {"id": claims.refresh_token_id}) is None:
        raise InvalidTokenError
