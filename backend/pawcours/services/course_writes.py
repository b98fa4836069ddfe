"""Writes a course with optimistic concurrency control."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import Text, bindparam, cast, delete, func, select, update
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.ext.asyncio import AsyncSession

from pawcours.models import CourseRow, ShareLinkRow, UserRow
from pawcours.schemas.courses import Course, CourseWriteRequest, ServerCourse, SyncFields
from pawcours.services.access_tokens import InvalidTokenError
from pawcours.services.course_reads import read_server_course, serialize_server_course
from pawcours.services.notifications import Channel

DOCUMENT_FIELDS = set(Course.model_fields)

# Locks the user's row until commit. The user's writes are therefore serialised, and their
# timestamps increase strictly in commit order, so a `since` cursor misses none of them.
ADVANCE_CHANGE_TIME = (
    update(UserRow)
    .where(UserRow.id == bindparam("owner_id"))
    .values(
        last_change_at=func.greatest(
            func.date_trunc("milliseconds", func.clock_timestamp()),
            UserRow.last_change_at + timedelta(milliseconds=1),
        )
    )
    .returning(UserRow.last_change_at)
)
SELECT_REVISION = select(CourseRow.version, CourseRow.revision_id).where(
    CourseRow.owner_id == bindparam("owner_id"), CourseRow.id == bindparam("id")
)
INSERT_COURSE = insert(CourseRow).values(
    document=cast(bindparam("document_json", type_=Text), JSONB)
)
UPSERT_COURSE_AND_NOTIFY = INSERT_COURSE.on_conflict_do_update(
    index_elements=[CourseRow.owner_id, CourseRow.id],
    set_={column.name: column for column in INSERT_COURSE.excluded if not column.primary_key},
).returning(func.pg_notify(Channel.COURSES_CHANGED.value, cast(CourseRow.owner_id, Text)))


class VersionConflictError(Exception):
    def __init__(self, server_course: ServerCourse) -> None:
        super().__init__(f"request is not based on the stored version {server_course.version}")
        self.server_course = server_course


def is_based_on(request: CourseWriteRequest, version: int, revision_id: str) -> bool:
    if revision_id in request.unacknowledged_revision_ids:
        return True
    # The revision is compared too because a restored backup reuses version numbers.
    return request.base_version == version and request.base_revision_id in (None, revision_id)


async def write_course(session: AsyncSession, owner_id: UUID, request: CourseWriteRequest) -> str:
    """Store the course and return it as ServerCourse JSON, or raise VersionConflictError."""
    document_json = request.model_dump_json(include=DOCUMENT_FIELDS)
    key = {"owner_id": owner_id, "id": request.id}
    connection = await session.connection()

    updated_at = await connection.scalar(ADVANCE_CHANGE_TIME, {"owner_id": owner_id})
    if updated_at is None:  # The account was deleted during this request.
        raise InvalidTokenError

    stored = (await connection.execute(SELECT_REVISION, key)).first()
    if stored is not None:
        is_retry = stored.revision_id == request.revision_id
        if is_retry or not is_based_on(request, stored.version, stored.revision_id):
            server_course = await read_server_course(session, owner_id, request.id)
            await session.rollback()
            if is_retry:
                return server_course.model_dump_json()
            raise VersionConflictError(server_course)

    sync_fields = SyncFields(
        owner_id=owner_id,
        version=1 if stored is None else stored.version + 1,
        updated_at=updated_at,
        revision_id=request.revision_id or str(uuid4()),
    )
    content = {"document_json": document_json, "document_bytes": len(document_json.encode())}
    await connection.execute(UPSERT_COURSE_AND_NOTIFY, {**key, **content, **dict(sync_fields)})
    if request.deleted_at is not None:
        await connection.execute(
            delete(ShareLinkRow).filter_by(owner_id=owner_id, course_id=request.id)
        )
    await session.commit()
    return serialize_server_course(document_json, sync_fields)
