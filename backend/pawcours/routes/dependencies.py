"""Typed dependencies of the routes. All are async so that FastAPI runs none in a thread."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from pawcours.database import SessionFactory
from pawcours.jobs.queue import JobQueue
from pawcours.models import UserRow
from pawcours.services import access_tokens, accounts
from pawcours.services.access_tokens import AccessClaims, InvalidTokenError
from pawcours.services.notifications import NotificationListener
from pawcours.services.passwords import PasswordHasher
from pawcours.services.rate_limits import RateLimiter
from pawcours.settings import ApiSettings


@dataclass(frozen=True)
class AppContext:
    """The objects that live as long as the server process."""

    settings: ApiSettings
    job_queue: JobQueue
    session_factory: SessionFactory
    listener: NotificationListener
    hasher: PasswordHasher


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_request_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.session_factory() as session:
        yield session
        # Reads commit too, because psycopg discards its prepared statements on a rollback.
        await session.commit()


# The function scope releases the connection before the response is sent to a slow client.
Session = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
Bearer = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_claims(bearer: Bearer, context: Context, session: Session) -> AccessClaims:
    if bearer is None:
        raise InvalidTokenError
    claims = access_tokens.decode_access_token(context.settings, bearer.credentials)
    await access_tokens.verify_not_revoked(session, claims)
    return claims


Claims = Annotated[AccessClaims, Depends(get_claims)]


async def get_current_user(claims: Claims, session: Session) -> UserRow:
    return await accounts.get_user(session, claims.user_id)


async def create_rate_limiter(request: Request, context: Context, session: Session) -> RateLimiter:
    return RateLimiter(session, context.settings, request.client.host if request.client else "")


CurrentUser = Annotated[UserRow, Depends(get_current_user)]
Limiter = Annotated[RateLimiter, Depends(create_rate_limiter)]
CourseId = Annotated[UUID, Path(alias="courseId")]
