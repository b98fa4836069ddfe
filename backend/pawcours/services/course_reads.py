"""Reads courses as JSON text.

Documents were validated when they were written, so they are sent without being parsed.
"""

import json
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pawcours.errors import ApiError
from pawcours.limits import MAX_PAGE_BYTES
from pawcours.models import CourseRow, DatabaseEpochRow
from pawcours.schemas.courses import ServerCourse, SyncFields
from pawcours.schemas.errors import ErrorCode

EARLIEST_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)

CHANGES = (
    select(
        CourseRow,
        func.sum(CourseRow.document_bytes).over(order_by=CourseRow.updated_at).label("page_bytes"),
        func.lead(CourseRow.id).over(order_by=CourseRow.updated_at).label("next_id"),
    )
    .where(CourseRow.owner_id == bindparam("owner_id"), CourseRow.updated_at > bindparam("since"))
    .order_by(CourseRow.updated_at)
    .limit(bindparam("limit"))
    .subquery()
)
SELECT_PAGE = (
    select(
        cast(CHANGES.c.document, Text),
        CHANGES.c.version,
        CHANGES.c.updated_at,
        CHANGES.c.revision_id,
        CHANGES.c.next_id.is_not(None).label("has_more"),
    )
    .where(CHANGES.c.page_bytes <= MAX_PAGE_BYTES)
    .order_by(CHANGES.c.updated_at)
)
SELECT_EPOCH = select(DatabaseEpochRow.epoch)


def serialize_server_course(document_json: str, sync_fields: SyncFields) -> str:
    """Merge the members of two JSON objects into one ServerCourse."""
    return f"{document_json[:-1]},{sync_fields.model_dump_json()[1:]}"


async def read_page_json(
    session: AsyncSession, owner_id: UUID, since: datetime | None, limit: int
) -> str:
    """Return a CoursePage of at most `limit` courses and MAX_PAGE_BYTES of documents."""
    parameters = {"owner_id": owner_id, "since": since or EARLIEST_CURSOR, "limit": limit}
    connection = await session.connection()
    rows = (await connection.execute(SELECT_PAGE, parameters)).all()
    epoch = await connection.scalar(SELECT_EPOCH)
    courses_json = ",".join(
        serialize_server_course(
            document_json,
            SyncFields(
                owner_id=owner_id, version=version, updated_at=updated_at, revision_id=revision_id
            ),
        )
        for document_json, version, updated_at, revision_id, _ in rows
    )
    has_more_json = json.dumps(bool(rows) and rows[-1].has_more)
    return f'{{"courses":[{courses_json}],"hasMore":{has_more_json},"databaseEpoch":"{epoch}"}}'


async def read_server_course(
    session: AsyncSession, owner_id: UUID, course_id: UUID
) -> ServerCourse:
    row = await session.get_one(CourseRow, (owner_id, course_id))
    return ServerCourse(
        **row.document,
        owner_id=row.owner_id,
        version=row.version,
        updated_at=row.updated_at,
        revision_id=row.revision_id,
    )


async def lock_course(
    session: AsyncSession, owner_id: UUID, course_id: UUID, *, include_deleted: bool
) -> None:
    """Block writes to the course until the transaction ends, or raise if it does not exist."""
    query = select(CourseRow.id).filter_by(owner_id=owner_id, id=course_id)
    if not include_deleted:
        query = query.where(CourseRow.document["deletedAt"].astext.is_(None))
    if await session.scalar(query.with_for_update(read=True)) is None:
        raise ApiError(ErrorCode.COURSE_NOT_FOUND, f"course {course_id} does not exist")
