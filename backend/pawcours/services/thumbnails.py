from io import BytesIO
from uuid import UUID

from PIL import PngImagePlugin
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pawcours.errors import ApiError
from pawcours.limits import MAX_THUMBNAIL_SIDE_PIXELS
from pawcours.models import ThumbnailRow
from pawcours.schemas.errors import ErrorCode
from pawcours.services.course_reads import lock_course


def validate_png(content: bytes) -> None:
    """Check the PNG's chunks, checksums and size without decoding its pixels."""
    try:
        with PngImagePlugin.PngImageFile(BytesIO(content)) as image:
            image.verify()
    except Exception as error:  # Pillow raises many unrelated types for a malformed file.
        raise ApiError(ErrorCode.INVALID_THUMBNAIL, "body must be a complete PNG file") from error
    if max(image.size) > MAX_THUMBNAIL_SIDE_PIXELS:
        raise ApiError(
            ErrorCode.INVALID_THUMBNAIL,
            f"each side must be at most {MAX_THUMBNAIL_SIDE_PIXELS} pixels, got {image.size}",
            limit=MAX_THUMBNAIL_SIDE_PIXELS,
        )


async def store_thumbnail(
    session: AsyncSession, owner_id: UUID, course_id: UUID, png: bytes
) -> None:
    validate_png(png)
    await lock_course(session, owner_id, course_id, include_deleted=True)
    statement = insert(ThumbnailRow).values(owner_id=owner_id, course_id=course_id, png=png)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[ThumbnailRow.owner_id, ThumbnailRow.course_id],
            set_={"png": statement.excluded.png},
        )
    )
    await session.commit()


async def find_thumbnail(session: AsyncSession, owner_id: UUID, course_id: UUID) -> bytes | None:
    row = await session.get(ThumbnailRow, (owner_id, course_id))
    return None if row is None else row.png
