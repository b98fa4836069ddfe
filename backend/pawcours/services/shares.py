from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pawcours.models import CourseRow, ShareLinkRow
from pawcours.schemas.courses import Course
from pawcours.schemas.enums import ShareKind
from pawcours.services.course_reads import lock_course
from pawcours.services.opaque_tokens import generate_token

# 128 bits are unguessable and keep the QR code coarse enough to scan from a screen.
TOKEN_BYTE_COUNT = 16


@dataclass(frozen=True)
class SharedCourse:
    kind: ShareKind
    owner_id: UUID
    course: Course


async def list_links(
    session: AsyncSession, owner_id: UUID, course_id: UUID
) -> Sequence[ShareLinkRow]:
    await lock_course(session, owner_id, course_id, include_deleted=True)
    links = await session.scalars(
        select(ShareLinkRow)
        .filter_by(owner_id=owner_id, course_id=course_id)
        .order_by(ShareLinkRow.created_at)
    )
    return links.all()


async def get_or_create_link(
    session: AsyncSession, owner_id: UUID, course_id: UUID, kind: ShareKind
) -> ShareLinkRow:
    await lock_course(session, owner_id, course_id, include_deleted=False)
    key = {"owner_id": owner_id, "course_id": course_id, "kind": kind}
    links = await session.scalars(
        insert(ShareLinkRow)
        .values(token=generate_token(TOKEN_BYTE_COUNT), **key)
        # An update that changes nothing makes RETURNING yield an existing row.
        .on_conflict_do_update(index_elements=list(key), set_={"kind": kind})
        .returning(ShareLinkRow)
    )
    link = links.one()
    await session.commit()
    return link


async def delete_link(
    session: AsyncSession, owner_id: UUID, course_id: UUID, kind: ShareKind
) -> None:
    await lock_course(session, owner_id, course_id, include_deleted=True)
    await session.execute(
        delete(ShareLinkRow).filter_by(owner_id=owner_id, course_id=course_id, kind=kind)
    )
    await session.commit()


async def find_shared_course(session: AsyncSession, token: str) -> SharedCourse | None:
    if not token.isalnum():  # PostgreSQL refuses a parameter that contains NUL.
        return None
    result = await session.execute(
        select(ShareLinkRow.kind, CourseRow.owner_id, CourseRow.document)
        .join_from(ShareLinkRow, CourseRow)
        .where(ShareLinkRow.token == token)
    )
    row = result.first()
    if row is None:
        return None
    return SharedCourse(ShareKind(row.kind), row.owner_id, Course.model_validate(row.document))
