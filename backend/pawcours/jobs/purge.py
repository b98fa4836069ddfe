from sqlalchemy import delete, func

from pawcours.database import open_session
from pawcours.models import RateLimitRow, RefreshTokenRow, ResetTokenRow


async def purge_expired_rows(database_url: str) -> None:
    async with open_session(database_url) as session:
        for model in (RefreshTokenRow, ResetTokenRow, RateLimitRow):
            await session.execute(delete(model).where(model.expires_at <= func.now()))
            await session.commit()
