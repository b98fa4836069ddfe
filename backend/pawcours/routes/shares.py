"""Public, read-only access through a share token."""

from typing import Annotated

from fastapi import APIRouter, Depends, Response
from fastapi.responses import RedirectResponse

from pawcours.errors import ApiError, declare_errors
from pawcours.responses import PNG_CONTENT
from pawcours.routes.dependencies import Context, Session
from pawcours.schemas.enums import ShareKind
from pawcours.schemas.errors import ErrorCode
from pawcours.schemas.shares import CrewShare, FullShare
from pawcours.services.crew_layout import build_crew_layout
from pawcours.services.link_previews import APP_ICON_PATH
from pawcours.services.shares import SharedCourse, find_shared_course
from pawcours.services.thumbnails import find_thumbnail

router = APIRouter(prefix="/shares/{token}", tags=["shares"], responses=declare_errors(404))


async def get_shared_course(token: str, session: Session) -> SharedCourse:
    share = await find_shared_course(session, token)
    if share is None:
        raise ApiError(ErrorCode.SHARE_NOT_FOUND, "share token is unknown or revoked")
    return share


Share = Annotated[SharedCourse, Depends(get_shared_course)]


@router.get("")
async def get_share(share: Share) -> FullShare | CrewShare:
    if share.kind is ShareKind.CREW:
        return CrewShare(kind="crew", layout=build_crew_layout(share.course))
    # Labels and the underlay describe the owner's private library.
    course = share.course.model_copy(update={"labels": [], "underlay_course_id": None})
    return FullShare(kind="full", course=course)


@router.get(
    "/preview.png",
    response_class=Response,
    responses={200: PNG_CONTENT, 307: {"description": "Redirect to the app icon"}},
)
@router.head("/preview.png", include_in_schema=False)
async def get_share_preview(share: Share, context: Context, session: Session) -> Response:
    """Return the thumbnail. It shows the sequence, so a crew link gets the app icon instead."""
    if share.kind is ShareKind.FULL:
        png = await find_thumbnail(session, share.owner_id, share.course.id)
        if png is not None:
            return Response(png, media_type="image/png")
    return RedirectResponse(context.settings.build_public_url(APP_ICON_PATH))
