"""Completes a restore from a backup: `python -m pawcours.finish_restore`."""

import asyncio
from uuid import UUID, uuid4

from sqlalchemy import delete, update

from pawcours.database import open_session
from pawcours.models import DatabaseEpochRow, RefreshTokenRow, ResetTokenRow, ShareLinkRow
from pawcours.settings import DatabaseSettings


async def finish_restore(database_url: str) -> UUID:
    """Revoke every token, change the database epoch and return it.

    A client that sees a new epoch discards its cursor, which may be later than every restored
    timestamp, and uploads its courses again. users.last_change_at therefore needs no repair.
    """
    epoch = uuid4()
    async with open_session(database_url) as session:
        await session.execute(update(DatabaseEpochRow).values(epoch=epoch))
        # The backup does not record which tokens were revoked or used after it was made.
        for model in (RefreshTokenRow, ResetTokenRow, ShareLinkRow):
            await session.execute(delete(model))
        await session.commit()
    return epoch


if __name__ == "__main__":
    print(f"databaseEpoch is now {asyncio.run(finish_restore(DatabaseSettings().database_url))}")
