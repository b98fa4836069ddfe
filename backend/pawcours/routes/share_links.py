"""The owner's management of share links."""

from fastapi import APIRouter

from pawcours.errors import declare_errors
from pawcours.models import ShareLinkRow
from pawcours.routes.dependencies import Claims, Context, CourseId, Session
from pawcours.schemas.enums import ShareKind
from pawcours.schemas.shares import ShareLink
from pawcours.services import shares
from pawcours.settings import SiteSettings

router = APIRouter(
    prefix="/courses/{courseId}/shares", tags=["shares"], responses=declare_errors(401, 404)
)


def build_share_link(settings: SiteSettings, row: ShareLinkRow) -> ShareLink:
    url = settings.build_public_url(f"/s/{row.token}")
    return ShareLink(kind=ShareKind(row.kind), token=row.token, url=url, created_at=row.created_at)


@router.get("")
async def list_share_links(
    course_id: CourseId, claims: Claims, context: Context, session: Session
) -> list[ShareLink]:
    rows = await shares.list_links(session, claims.user_id, course_id)
    return [build_share_link(context.settings, row) for row in rows]


@router.put("/{kind}")
async def create_share_link(
    course_id: CourseId, kind: ShareKind, claims: Claims, context: Context, session: Session
) -> ShareLink:
    """Create the link, or return the existing link of this kind."""
    row = await shares.get_or_create_link(session, claims.user_id, course_id, kind)
    return build_share_link(context.settings, row)


@router.delete("/{kind}", status_code=204)
async def revoke_share_link(
    course_id: CourseId, kind: ShareKind, claims: Claims, session: Session
) -> None:
    await shares.delete_link(session, claims.user_id, course_id, kind)
