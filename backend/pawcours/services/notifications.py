"""Notifications between server processes through PostgreSQL LISTEN/NOTIFY.

The payload is a user id. PostgreSQL delivers a notification only when its transaction commits.
"""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from enum import StrEnum, auto
from uuid import UUID

import psycopg
from psycopg import sql
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pawcours.database import build_libpq_url

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 5
RECONNECT_DELAY_SECONDS = 1


class Channel(StrEnum):
    COURSES_CHANGED = auto()
    TOKENS_REVOKED = auto()


async def notify_tokens_revoked(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(select(func.pg_notify(Channel.TOKENS_REVOKED.value, str(user_id))))


class NotificationListener:
    """Distributes the notifications of one database connection to this process's sockets."""

    def __init__(self, database_url: str) -> None:
        self._libpq_url = build_libpq_url(database_url)
        self._queues_by_user_id: dict[str, set[asyncio.Queue[Channel]]] = defaultdict(set)
        self._first_attempt_finished = asyncio.Event()

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Queue[Channel]]:
        queue: asyncio.Queue[Channel] = asyncio.Queue()
        queues = self._queues_by_user_id[str(user_id)]
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user_id[str(user_id)]

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnection())
        await self._first_attempt_finished.wait()
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_with_reconnection(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed, reconnecting: %s", error)
            finally:
                self._first_attempt_finished.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._libpq_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=30,
            keepalives_interval=5,
        ) as connection:
            for channel in Channel:
                await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
                # Notifications sent while disconnected are lost, so assume that there were some.
                for user_id in self._queues_by_user_id:
                    self._dispatch(channel, user_id)
            self._first_attempt_finished.set()
            async for notification in connection.notifies():
                self._dispatch(Channel(notification.channel), notification.payload)

    def _dispatch(self, channel: Channel, user_id: str) -> None:
        for queue in self._queues_by_user_id.get(user_id, ()):
            queue.put_nowait(channel)
