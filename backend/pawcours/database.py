from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

POOL_SIZE = 10

SessionFactory = async_sessionmaker[AsyncSession]


def build_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_libpq_url(database_url: str) -> str:
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


@asynccontextmanager
async def open_pool(database_url: str) -> AsyncIterator[SessionFactory]:
    engine = create_async_engine(
        build_sqlalchemy_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=10,
        connect_args={"connect_timeout": 5},
        hide_parameters=True,  # Keeps tokens and hashes out of logged exceptions.
    )
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()


@asynccontextmanager
async def open_session(database_url: str) -> AsyncIterator[AsyncSession]:
    """Open a single session, for jobs and commands that run outside a request."""
    async with open_pool(database_url) as session_factory, session_factory() as session:
        yield session
