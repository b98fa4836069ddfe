"""Fixed-window rate limits. The counters are in PostgreSQL, so all processes share them."""

import math
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum, auto
from ipaddress import AddressValueError, IPv6Address, IPv6Network

from sqlalchemy import case, delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pawcours.errors import ApiError
from pawcours.models import RateLimitRow
from pawcours.schemas.errors import ErrorCode
from pawcours.services.opaque_tokens import hash_token
from pawcours.settings import ApiSettings

WINDOW = timedelta(minutes=15)
IPV6_PREFIX_LENGTH = 64


class Action(StrEnum):
    REGISTER = auto()
    LOG_IN = auto()
    REQUEST_RESET = auto()
    CONFIRM_RESET = auto()
    CONFIRM_PASSWORD = auto()


@dataclass(frozen=True)
class RateLimiter:
    session: AsyncSession
    settings: ApiSettings
    client_address: str

    async def count_address_attempt(self, action: Action) -> None:
        key_hash = hash_key(action, get_client_network(self.client_address))
        await self._count_attempt(key_hash, self.settings.rate_limit_per_address)

    async def count_account_attempt(self, action: Action, email: str) -> None:
        await self._count_attempt(hash_key(action, email), self.settings.rate_limit_per_account)

    async def clear_account_attempts(self, action: Action, email: str) -> None:
        """Delete the counter after a success, so that only failures add up. The caller commits."""
        await self.session.execute(delete(RateLimitRow).filter_by(key_hash=hash_key(action, email)))

    async def _count_attempt(self, key_hash: str, limit: int) -> None:
        is_expired = RateLimitRow.expires_at <= func.now()
        window_end = func.now() + WINDOW
        result = await self.session.execute(
            insert(RateLimitRow)
            .values(key_hash=key_hash, attempt_count=1, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=[RateLimitRow.key_hash],
                set_={
                    "attempt_count": case((is_expired, 1), else_=RateLimitRow.attempt_count + 1),
                    "expires_at": case((is_expired, window_end), else_=RateLimitRow.expires_at),
                },
            )
            .returning(RateLimitRow.attempt_count, RateLimitRow.expires_at, func.now())
        )
        attempt_count, expires_at, now = result.one()
        await self.session.commit()
        if attempt_count > limit:
            retry_delay_seconds = math.ceil((expires_at - now).total_seconds())
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"more than {limit} attempts; retry in {retry_delay_seconds} s",
                headers={"Retry-After": str(retry_delay_seconds)},
            )


def get_client_network(address: str) -> str:
    """Reduce an IPv6 address to its prefix, within which a client can choose any address."""
    try:
        ipv6_address = IPv6Address(address)
    except AddressValueError:
        return address
    network = IPv6Network((int(ipv6_address), IPV6_PREFIX_LENGTH), strict=False)
    return str(ipv6_address.ipv4_mapped or network)


def hash_key(action: Action, subject: str) -> str:
    return hash_token(f"{action}:{subject}")
